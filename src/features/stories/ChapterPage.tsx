import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scrim } from '../../components/photos/Scrim';
import { ScrimPill } from '../../components/photos/ScrimPill';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import type { ChapterSummary } from '../../components/useChapterSummary';
import type { Chapter } from '../../domain/records/chapter';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';

interface ChapterPageProps {
  chapter: Chapter;
  summary: ChapterSummary;
}

export function ChapterPage({ chapter, summary }: ChapterPageProps): ReactNode {
  const { formatCount, formatWeightChange, getWeightParts } = useFormatter();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  const { changeKg, dailyMeans, weighIns } = summary;
  const closingWeight = dailyMeans.at(-1);
  const weighInSummary = closingWeight
    ? `Told in ${formatCount(weighIns.length, 'weigh-in')}.`
    : 'A chapter without the scale.';

  return (
    <View style={styles.page}>
      <Scrim fadeHeight={120} style={[styles.text, { paddingBottom }]}>
        <Text role="heading" preset="title" color="onScrim">
          {chapter.title}
        </Text>
        {closingWeight && (
          <View style={styles.figures}>
            <Quantity
              preset="display"
              color="onScrim"
              parts={getWeightParts(closingWeight.weightKg)}
            />
            {changeKg !== undefined && <ScrimPill label={formatWeightChange(changeKg)} />}
          </View>
        )}
        <Text preset="reflection" color="onScrim">
          {chapter.reflection || weighInSummary}
        </Text>
      </Scrim>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the top of the picture clear of a long reflection, which scrolls instead.
  page: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 140 },
  text: { gap: SPACING.xs, paddingHorizontal: SPACING.xl },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
});
