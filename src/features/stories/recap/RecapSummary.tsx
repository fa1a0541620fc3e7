import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { LargeQuantity } from '../../../components/LargeQuantity';
import { getLandscapePalette } from '../../../components/landscape/landscapePalettes';
import { TrendLandscape } from '../../../components/landscape/TrendLandscape';
import { Photo } from '../../../components/photos/Photo';
import { PhotoFan } from '../../../components/photos/PhotoFan';
import { usePhotoState } from '../../../components/photos/PhotoStateProvider';
import { Text } from '../../../components/Text';
import { formatEpochDay } from '../../../domain/dates/calendar';
import { clampValue } from '../../../domain/math';
import type { Recap } from '../../../domain/recap/computeRecap';
import { formatChapterCount } from '../../../domain/recap/formatChapterCount';
import { useFormatter } from '../../../services/useFormatter';
import { useInitialFocus } from '../../../services/useInitialFocus';
import { RADII, SPACING } from '../../../theme/tokens';
import { RECAP_PALETTES, RECAP_SURFACE_COLOR } from './recapPalettes';

const MIN_FAN_WIDTH = 150;
const MAX_FAN_WIDTH = 320;
/** The window height at and below which the other content leaves no room for the fan. */
const RESERVED_HEIGHT = 500;

/** Landscapes of the year's trend take the position of absent and missing photos. */
function RecapFan({ recap }: { recap: Recap }): ReactNode {
  const { isPhotoMissing } = usePhotoState();
  const freeHeight = useSafeAreaFrame().height - RESERVED_HEIGHT;
  const photos = recap.featuredPhotos.filter((photo) => !isPhotoMissing(photo));
  const [left, center, right] = (photos.length === 1 ? [-1, 0, 1] : [0, 1, 2]).map(
    (photoIndex, index) => {
      const photo = photos[photoIndex];
      return photo ? (
        <Photo photo={photo} style={StyleSheet.absoluteFill} />
      ) : (
        <TrendLandscape weights={recap.dailyMeans} palette={getLandscapePalette(index)} />
      );
    },
  );
  const width = clampValue(freeHeight, MIN_FAN_WIDTH, MAX_FAN_WIDTH);
  return <PhotoFan width={width} left={left} center={center} right={right} />;
}

function SummaryTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text preset="caption" style={styles.tileLabel}>
        {label}
      </Text>
      <Text preset="heading" maxScale={1.1}>
        {value}
      </Text>
    </View>
  );
}

export function RecapSummary({ recap }: { recap: Recap }): ReactNode {
  const { formatInteger, getWeightChangeParts } = useFormatter();
  // The last page disables the "Next page" area, which had the focus.
  const titleRef = useInitialFocus();
  const { year, chapterCount, change, bestMonth } = recap;
  const counts = [
    { label: 'Weigh-ins', count: recap.weighInCount },
    { label: 'Shots', count: recap.injectionDays.length },
    { label: 'Photos', count: recap.photoCount },
  ].filter(({ count }) => count > 0);

  return (
    <View style={styles.page}>
      <View style={styles.heading}>
        <RecapFan recap={recap} />
        <View ref={titleRef} accessible role="heading" tabIndex={-1} style={styles.title}>
          <Text preset="heading" align="center">
            {year} in {chapterCount > 0 ? formatChapterCount(chapterCount) : 'review'}
          </Text>
        </View>
        {change && (
          <LargeQuantity
            parts={getWeightChangeParts(change.changeKg)}
            fontSize={68}
            color={RECAP_PALETTES.green.highlight}
          />
        )}
        {change?.trend !== 'towardGoal' && (
          <Text preset="reflection" align="center">
            One year in a longer story.
          </Text>
        )}
      </View>
      <View style={styles.wrappingRow}>
        {bestMonth && (
          <SummaryTile label="Best month" value={formatEpochDay(bestMonth.startDay, 'MMMM')} />
        )}
        {counts.map(({ label, count }) => (
          <SummaryTile key={label} label={label} value={formatInteger(count)} />
        ))}
      </View>
      <View style={styles.wrappingRow}>
        {recap.topTags.map(({ tag: { id, label } }) => (
          <View key={id} style={styles.tag}>
            <Text preset="label">{label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
  },
  heading: { alignItems: 'center' },
  title: { marginTop: SPACING.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: RECAP_SURFACE_COLOR,
  },
  tileLabel: { color: RECAP_PALETTES.green.highlight },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.card,
    backgroundColor: RECAP_SURFACE_COLOR,
  },
});
