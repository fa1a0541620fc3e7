import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../components/Gradient';
import type { LandscapePalette } from '../../components/landscape/landscapePalettes';
import { TrendLandscape } from '../../components/landscape/TrendLandscape';
import { Scrim } from '../../components/photos/Scrim';
import { ScrimPill } from '../../components/photos/ScrimPill';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import type { ChapterSummary } from '../../components/useChapterSummary';
import type { Chapter } from '../../domain/records/chapter';
import { useFormatter } from '../../services/useFormatter';
import { COLORS_BY_SCHEME, SPACING } from '../../theme/tokens';

/** Added to the scrim, so that a photo's detail does not show through the reflection. */
const SHADE_STOPS = [0, 0.5, 0.75].map((opacity) => ({
  color: COLORS_BY_SCHEME.dark.scrim,
  opacity,
}));

interface ChapterTextProps {
  chapter: Chapter;
  summary: ChapterSummary;
}

interface ChapterPageProps extends ChapterTextProps {
  /** For the landscape of a chapter without a photo. */
  palette: LandscapePalette;
}

function ChapterText({ chapter, summary }: ChapterTextProps): ReactNode {
  const { formatCount, formatWeightChange, getWeightParts } = useFormatter();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  const { changeKg, dailyMeans, weighIns } = summary;
  const closingWeight = dailyMeans.at(-1);
  const weighInSummary = closingWeight
    ? `Told in ${formatCount(weighIns.length, 'weigh-in')}.`
    : 'A chapter without the scale.';

  return (
    <View style={[styles.text, { paddingBottom }]}>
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
      <Text preset="reflection" color="onScrim" style={styles.reflection}>
        {chapter.reflection || weighInSummary}
      </Text>
    </View>
  );
}

/** The text over the story's background photo, or else on the ground of a landscape. */
export function ChapterPage({ chapter, summary, palette }: ChapterPageProps): ReactNode {
  const text = <ChapterText chapter={chapter} summary={summary} />;
  if (summary.coverPhoto) {
    return (
      <View style={styles.photoPage}>
        <Scrim fadeHeight={160}>
          <View>
            <Gradient stops={SHADE_STOPS} />
            {text}
          </View>
        </Scrim>
      </View>
    );
  }
  return (
    <>
      <View style={styles.landscape}>
        <TrendLandscape weights={summary.dailyMeans} palette={palette} />
      </View>
      <View style={[styles.ground, { backgroundColor: palette.ground }]}>{text}</View>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the top of the photo clear of a long reflection, which scrolls instead.
  photoPage: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: 100 },
  // The padding is relative to the width, like the landscape, and keeps its sun in view.
  landscape: { flexGrow: 1, paddingTop: '84%' },
  // The margin prevents a seam where the landscape ends between two pixels.
  ground: { marginTop: -1, paddingTop: SPACING.xs },
  text: { gap: SPACING.xs, paddingHorizontal: SPACING.xl },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  reflection: { marginTop: SPACING.xs },
});
