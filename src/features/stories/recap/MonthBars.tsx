import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatEpochDay } from '../../../domain/dates/calendar';
import type { BestMonth, MonthChange } from '../../../domain/recap/computeRecap';
import { useFormatter } from '../../../services/useFormatter';
import { SPACING } from '../../../theme/tokens';
import { RECAP_PALETTES } from './recapPalettes';

const CHART_HEIGHT = 280;
const MIN_BAR_HEIGHT = 3;

interface MonthBarsProps {
  months: readonly MonthChange[];
  bestMonth: BestMonth;
}

/** Each month's change as a bar: downward from the baseline for a loss, upward for a gain. */
export function MonthBars({ months, bestMonth }: MonthBarsProps): ReactNode {
  const { formatWeightChange } = useFormatter();
  const changesKg = months.map(({ changeKg = 0 }) => changeKg);
  const maxGainKg = Math.max(0, ...changesKg);
  const pointsPerKg = CHART_HEIGHT / (maxGainKg - Math.min(0, ...changesKg));
  const descriptions = months.flatMap(({ startDay, changeKg }) =>
    changeKg === undefined
      ? []
      : `${formatEpochDay(startDay, 'MMMM')} ${formatWeightChange(changeKg)}`,
  );

  return (
    <View accessible role="img" aria-label={descriptions.join(', ')} style={styles.chart}>
      {months.map(({ startDay, changeKg = 0 }) => {
        const isBest = startDay === bestMonth.startDay;
        const barPosition = {
          marginTop: (maxGainKg - Math.max(changeKg, 0)) * pointsPerKg,
          height: Math.max(Math.abs(changeKg) * pointsPerKg, MIN_BAR_HEIGHT),
        };
        return (
          <View key={startDay} style={styles.column}>
            <Text preset="caption" align="center" maxScale={1.3}>
              {formatEpochDay(startDay, 'MMM').charAt(0)}
            </Text>
            <View style={[styles.bar, isBest && styles.bestBar, barPosition]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, gap: SPACING.md },
  bar: { borderRadius: 8, backgroundColor: '#BC7249' },
  bestBar: { backgroundColor: RECAP_PALETTES.amber.highlight },
});
