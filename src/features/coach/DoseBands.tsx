import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { CoachChartLayout } from '../../domain/coach/layoutCoachChart';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

const BAND_HEIGHT = 20;
const BAND_GAP = 1.5;
/** An upper bound for the caption preset, including a margin. */
const CHARACTER_WIDTH = 8;

/** One band per dose period, beneath the plot. Its label is the longest that fits, if any. */
export function DoseBands({ bands }: { bands: CoachChartLayout['doseBands'] }): ReactNode {
  const styles = useStyles();
  const { formatDose, formatNumber } = useFormatter();
  return (
    <View style={styles.track}>
      {bands.map(({ x, width, doseMg }, index) => {
        const isLatest = index === bands.length - 1;
        const position = { left: x, width: Math.max(width - BAND_GAP, BAND_GAP) };
        const label = [formatDose(doseMg), formatNumber(doseMg)].find(
          (text) => text.length * CHARACTER_WIDTH <= width,
        );
        return (
          <View key={index} style={[styles.band, isLatest && styles.latestBand, position]}>
            {label !== undefined && (
              <Text preset="caption" color={isLatest ? 'onDose' : 'dose'} align="center">
                {label}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: BAND_HEIGHT, marginTop: SPACING.xs },
  band: {
    position: 'absolute',
    height: BAND_HEIGHT,
    justifyContent: 'center',
    borderRadius: 5,
    backgroundColor: colors.doseMuted,
  },
  latestBand: { backgroundColor: colors.dose },
}));
