import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { usePhotoState } from '../../../components/photos/PhotoStateProvider';
import { useRecapSource } from '../../../components/useRecapSource';
import { computeRecap, type Recap } from '../../../domain/recap/computeRecap';
import type { ModalProps } from '../../../navigation/routes';
import { useNavigation } from '../../../navigation/useNavigation';
import { SPACING, TRANSITION_DURATION_MS } from '../../../theme/tokens';
import { StoryPager } from '../StoryPager';
import { listRecapPages } from './listRecapPages';

function SummaryActions({ recap: { year, featuredPhotos } }: { recap: Recap }): ReactNode {
  const { openModal } = useNavigation();
  const { isPhotoBlurred, isPhotoMissing, revealPhoto } = usePhotoState();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <View style={[styles.actions, { paddingBottom }]}>
      {featuredPhotos.some((photo) => isPhotoBlurred(photo) && !isPhotoMissing(photo)) && (
        <Button
          label="Show photos"
          icon={Eye}
          variant="text"
          onPress={() => featuredPhotos.forEach(revealPhoto)}
        />
      )}
      <Button
        label="Share my year"
        icon={Share}
        onPress={() => openModal({ name: 'shareCard', subject: { kind: 'year', year } })}
      />
    </View>
  );
}

export function RecapScreen({ year }: ModalProps<'recap'>): ReactNode {
  const source = useRecapSource();
  const recap = useMemo(() => computeRecap(source, year), [source, year]);
  const [pageIndex, setPageIndex] = useState(0);
  const pages = listRecapPages(recap);
  const page = pages[pageIndex];

  return (
    <StoryPager
      title={`Year in review · ${year}`}
      pageIndex={pageIndex}
      pageCount={pages.length}
      onPageChange={setPageIndex}
      background={page?.background}
      footer={pageIndex === pages.length - 1 && <SummaryActions recap={recap} />}
    >
      <Animated.View
        key={pageIndex}
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={styles.page}
      >
        {page?.content}
      </Animated.View>
    </StoryPager>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  actions: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
