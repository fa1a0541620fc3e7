import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { CoachChartLayout } from '../../domain/coach/layoutCoachChart';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

const BAND_HEIGHT = 20;
const BAND_GAP = 1.5;
/** An upper bound for the caption preset, including a margin. */
const CHARACTER_WIDTH = 9;

/** One band per dose period, beneath the plot. A band has a label only if that fits. */
export function DoseBands({ bands }: { bands: CoachChartLayout['doseBands'] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {bands.map(({ x, width, label }, index) => {
        const isLatest = index === bands.length - 1;
        const position = { left: x, width: Math.max(width - BAND_GAP, BAND_GAP) };
        return (
          <View key={index} style={[styles.band, isLatest && styles.latestBand, position]}>
            {width >= label.length * CHARACTER_WIDTH && (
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
