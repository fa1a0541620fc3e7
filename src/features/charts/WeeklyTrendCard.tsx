import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Text } from '../../components/Text';
import { getMetricFormat, METRIC_LABELS } from '../../domain/charts/chartMetrics';
import type { ChartModel } from '../../domain/charts/chartModel';
import { computeRecentMetricTrend } from '../../domain/charts/metricSeries';
import { findWeekBarIndex, listTrendBars, type TrendBarRange } from '../../domain/charts/trendBars';
import { DAYS_PER_WEEK } from '../../domain/dates/epochDay';
import { joinQuantityParts } from '../../domain/format/createWeightFormatter';
import { useFormatter, useRegion } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { TREND_CANVAS_HEIGHT, TrendBarsCanvas } from './canvas/TrendBarsCanvas';
import { DeferredMount } from './DeferredMount';
import { useProgressCheck } from './useProgressCheck';

interface WeeklyTrendCardProps extends TrendBarRange {
  model: ChartModel;
}

function describeExtent(changes: number[], formatChange: (change: number) => string): string {
  const lowestText = formatChange(Math.min(...changes));
  const highestText = formatChange(Math.max(...changes));
  return lowestText === highestText ? lowestText : `between ${lowestText} and ${highestText}`;
}

/** It is memoized, so a selection or the start of a gesture does not redraw the bars. */
export const WeeklyTrendCard = memo(({ model, ...range }: WeeklyTrendCardProps): ReactNode => {
  const formatter = useFormatter();
  const isProgress = useProgressCheck(model.metric);
  const { getChangeParts } = getMetricFormat(model.metric, formatter);
  const formatChange = (change: number): string => joinQuantityParts(getChangeParts(change));

  const recentTrend = computeRecentMetricTrend(model.series, model.today, useRegion().firstWeekday);
  const bars = listTrendBars(model.series, range);
  const changes = bars.filter((change) => change !== undefined);
  const lastDay = range.startDay + range.barCount * range.weeksPerBar * DAYS_PER_WEEK - 1;
  const datesText = formatter.formatDateRange({
    startDay: range.startDay,
    endDay: Math.min(lastDay, model.today),
  });

  return (
    <Card style={styles.card}>
      <CardHeader
        title="Weekly trend"
        value={
          recentTrend &&
          `${formatChange(recentTrend.change)} ${recentTrend.isCurrentWeek ? 'this' : 'last'} week`
        }
        valueColor={recentTrend && isProgress(recentTrend.change) ? 'primary' : 'textMuted'}
      />
      {changes.length > 0 ? (
        <View
          accessible
          role="img"
          aria-label={`Weekly trend, ${datesText}: ${describeExtent(changes, formatChange)} a week`}
        >
          <View style={styles.canvas}>
            <DeferredMount>
              <TrendBarsCanvas
                bars={bars}
                highlightedIndex={recentTrend && findWeekBarIndex(range, recentTrend.weekStartDay)}
                isProgress={isProgress}
                formatTick={(change) => getChangeParts(change)[0]?.value ?? ''}
              />
            </DeferredMount>
          </View>
          <Text preset="caption" color="textMuted">
            {range.weeksPerBar > 1
              ? `Each bar is the average of ${range.weeksPerBar} weeks`
              : `Week of ${datesText}`}
          </Text>
        </View>
      ) : (
        <Text preset="detail" color="textMuted">
          {`A bar appears once this range has your ${METRIC_LABELS[model.metric].toLowerCase()} for two weeks in a row.`}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  canvas: { height: TREND_CANVAS_HEIGHT },
});
