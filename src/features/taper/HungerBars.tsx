import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Formatter } from '../../domain/format/createFormatter';
import { MAX_HUNGER } from '../../domain/records/taperCheckIn';
import type { HungerTrend } from '../../domain/taper/computeHungerTrend';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { ScaleLabels } from './ScaleLabels';

const CHART_HEIGHT = 60;
const BAR_RADIUS = 5;

function describeTrend({ buckets }: HungerTrend, formatter: Formatter): string {
  const bucketTexts = buckets.flatMap(({ meanHunger, ...range }) =>
    meanHunger === undefined
      ? []
      : `${formatter.formatDateRange(range)}: ${formatter.formatDecimal(meanHunger, 1)}`,
  );
  return [`Hunger out of ${MAX_HUNGER}`, ...bucketTexts].join('; ');
}

export function HungerBars({ trend }: { trend: HungerTrend }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <View accessible role="img" aria-label={describeTrend(trend, formatter)} style={styles.chart}>
      <View style={styles.bars}>
        {trend.buckets.map(({ endDay, meanHunger = 0 }) => (
          <View key={endDay} style={styles.track}>
            <View
              style={[
                styles.bar,
                endDay < trend.endDay && styles.earlierBar,
                { height: (CHART_HEIGHT * meanHunger) / MAX_HUNGER },
              ]}
            />
          </View>
        ))}
      </View>
      <ScaleLabels startLabel={formatter.formatDateWithoutYear(trend.startDay)} endLabel="Today" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: SPACING.sm },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', gap: 6 },
  track: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.background,
  },
  bar: { borderRadius: BAR_RADIUS, backgroundColor: colors.dose },
  earlierBar: { opacity: 0.4 },
}));
