import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

const MAX_SEGMENT_COUNT = 20;

export interface PagePosition {
  pageIndex: number;
  pageCount: number;
}

/** One segment per page, or one continuous bar when the segments would be too short to see. */
export function PageIndicator({ pageIndex, pageCount }: PagePosition): ReactNode {
  const styles = useStyles();
  const filledFractions =
    pageCount > MAX_SEGMENT_COUNT
      ? [(pageIndex + 1) / pageCount]
      : Array.from({ length: pageCount }, (_, index) => (index <= pageIndex ? 1 : 0));

  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {filledFractions.map((fraction, index) => (
        <View key={index} style={styles.track}>
          <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  track: { flex: 1, borderRadius: RADII.pill, backgroundColor: 'rgba(255, 255, 255, 0.3)' },
  fill: { height: 3, borderRadius: RADII.pill, backgroundColor: colors.onScrim },
}));
