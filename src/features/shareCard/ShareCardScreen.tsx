import Share from 'lucide-react-native/icons/share';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { CaptureFrame } from '../../components/sharing/CaptureFrame';
import { MIN_CARD_HEIGHT, useCardCapture } from '../../components/sharing/useCardCapture';
import { useFileSharing } from '../../components/sharing/useFileSharing';
import type { CardContent, CardTheme } from '../../domain/shareCard/cardTypes';
import type { ModalProps } from '../../navigation/routes';
import { useCloseWhenMissing } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { SPACING } from '../../theme/tokens';
import { CardControls } from './CardControls';
import { LoadingPhotoCountContext } from './cards/CardPhoto';
import { Glp1Card } from './cards/Glp1Card';
import { JournalCard } from './cards/JournalCard';
import { WellnessCard } from './cards/WellnessCard';
import { useShareCard } from './useShareCard';

const CARDS_BY_THEME: Record<CardTheme, ComponentType<{ content: CardContent }>> = {
  wellness: WellnessCard,
  journal: JournalCard,
  glp1: Glp1Card,
};

export function ShareCardScreen({ subject }: ModalProps<'shareCard'>): ReactNode {
  const { clock } = useServices();
  const card = useShareCard(subject);
  const capture = useCardCapture();
  const { isSharing, shareFiles } = useFileSharing();
  const [loadingPhotoCount, setLoadingPhotoCount] = useState(0);
  useCloseWhenMissing(card);
  if (!card) {
    return null;
  }

  // A receiving app may read the file later, so a newer card must not overwrite it.
  const shareCard = (): Promise<void> =>
    shareFiles(async () => [await capture.captureImage(`card-${clock.getEpochMs()}.png`)]);
  const isBusy = isSharing || loadingPhotoCount > 0;
  const ThemedCard = CARDS_BY_THEME[card.content.theme];

  return (
    <Screen
      header={<ModalHeader title="Share card" />}
      footer={<Button label="Share" icon={Share} isBusy={isBusy} onPress={shareCard} />}
    >
      <View style={styles.preview}>
        <CaptureFrame capture={capture}>
          <LoadingPhotoCountContext value={setLoadingPhotoCount}>
            <View style={styles.card}>
              <ThemedCard content={card.content} />
            </View>
          </LoadingPhotoCountContext>
        </CaptureFrame>
      </View>
      <CardControls card={card} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { width: '78%', maxWidth: 400, alignSelf: 'center', marginBottom: SPACING.xs },
  card: { height: MIN_CARD_HEIGHT, overflow: 'hidden' },
});
