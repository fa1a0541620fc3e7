import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { clampValue } from '../../domain/math';
import { getMaintenancePosition } from '../../domain/weight/goal';
import { useFormatter } from '../../services/useFormatter';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

const MARKER_SIZE = 18;
/** The part of the track that lies between the goal and one end of the range. */
const HALF_RANGE_PERCENT = 30;

const POSITION_LABELS = { below: 'Below', within: 'Within', above: 'Above' };

interface MaintenanceRangeProps {
  currentKg: number;
  goalKg: number;
  rangeKg: number;
}

export function MaintenanceRange({ currentKg, goalKg, rangeKg }: MaintenanceRangeProps): ReactNode {
  const styles = useStyles();
  const { formatWeight, unit } = useFormatter();
  const position = getMaintenancePosition(currentKg, goalKg, rangeKg, unit);
  const markerPercent = clampValue(
    50 + ((currentKg - goalKg) / rangeKg) * HALF_RANGE_PERCENT,
    2,
    98,
  );

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.track}>
        <View style={styles.range} />
        <View style={[styles.marker, { left: `${markerPercent}%` }]} />
      </View>
      <Text preset="caption" color="textMuted" align="center">
        {POSITION_LABELS[position]} your range of {formatWeight(goalKg - rangeKg)} to{' '}
        {formatWeight(goalKg + rangeKg)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.md, paddingTop: SPACING.xs },
  track: {
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  range: {
    width: `${2 * HALF_RANGE_PERCENT}%`,
    height: 8,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    opacity: 0.4,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
