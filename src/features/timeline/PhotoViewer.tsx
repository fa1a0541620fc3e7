import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ModalHeader } from '../../components/ModalHeader';
import { usePhotoState } from '../../components/photos/PhotoStateProvider';
import { Quantity } from '../../components/Quantity';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getWeighInDay } from '../../domain/records/weighIn';
import type { ModalProps } from '../../navigation/routes';
import {
  useCloseWhenMissing,
  useIsScreenVisible,
  useNavigation,
} from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { PhotoTile } from './PhotoTile';
import { useJournalPhotos } from './useJournalPhotos';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewer({ photoKey }: ModalProps<'photoViewer'>): ReactNode {
  const items = useJournalPhotos();
  const isVisible = useIsScreenVisible();
  const { openModal } = useNavigation();
  const { isPhotoMissing } = usePhotoState();
  const { formatDateWithYear, formatInteger, getWeightParts } = useFormatter();
  const [currentKey, setCurrentKey] = useState(photoKey);
  const index = items.findIndex(({ key }) => key === currentKey);
  const item = items[index];
  useCloseWhenMissing(item);
  if (!item) {
    return null;
  }

  const { weighIn, photo } = item;
  const movePhoto = (offset: number): void =>
    setCurrentKey(items[index + offset]?.key ?? currentKey);
  const editButton = (
    <IconButton
      icon={Pencil}
      label="Edit weigh-in"
      onPress={() => openModal({ name: 'weighInEditor', weighInId: weighIn.id })}
    />
  );
  const footer = (
    <View style={styles.footer}>
      <IconButton
        icon={ChevronLeft}
        label="Previous photo"
        isDisabled={index === 0}
        onPress={() => movePhoto(-1)}
      />
      <View style={styles.caption}>
        <Quantity preset="title" parts={getWeightParts(weighIn.weightKg)} />
        <Text preset="caption" color="textMuted">
          {formatInteger(index + 1)} of {formatInteger(items.length)}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        label="Next photo"
        isDisabled={index === items.length - 1}
        onPress={() => movePhoto(1)}
      />
    </View>
  );

  return (
    <ThemeProvider colorScheme="dark">
      {isVisible && <StatusBar barStyle="light-content" />}
      <Screen
        header={
          <ModalHeader title={formatDateWithYear(getWeighInDay(weighIn))} action={editButton} />
        }
        footer={footer}
        isScrollable={false}
      >
        {isPhotoMissing(photo) ? (
          <PhotoTile item={item} style={styles.missingPhoto} />
        ) : (
          <ZoomablePhoto photo={photo} onSwipe={movePhoto} />
        )}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, alignItems: 'center' },
  missingPhoto: { flex: 1, margin: SPACING.xl },
});
