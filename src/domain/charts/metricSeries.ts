import type { Weekday } from '../dates/calendar';
import type { DayRange, EpochDay } from '../dates/epochDay';
import { getWeighInDay, type WeighIn } from '../records/weighIn';
import { computePeriodChange } from '../weight/computePeriodChange';
import type { WeightUnit } from '../weight/units';
import { computeRecentWeeklyTrend } from '../weight/weeklyTrend';
import { computeWeightSeries, type DailyWeight, type WeightSeries } from '../weight/weightSeries';
import type { ChartPoint } from './chartLine';
import type { ChartMetric } from './chartMetrics';
import { computePace, type Pace } from './computePace';

/**
 * The daily means of any metric. Averages and trends hold in any unit, so it reuses the weight
 * rules, and for body fat their `weightKg` and `changeKg` fields hold percentages. Only this module
 * reads those fields of a MetricSeries; it returns them under names without a unit.
 */
export type MetricSeries = WeightSeries;

export interface WeighInPoint extends ChartPoint {
  weighIn: WeighIn;
}

interface MetricChange {
  firstValue: number;
  lastValue: number;
  difference: number;
  pace: Pace | undefined;
}

interface RecentMetricTrend {
  weekStartDay: EpochDay;
  isCurrentWeek: boolean;
  change: number;
}

/** Returns a point for each weigh-in that has `metric`. */
export function listMetricPoints(
  weighIns: readonly WeighIn[],
  metric: ChartMetric,
): WeighInPoint[] {
  const points: WeighInPoint[] = [];
  for (const weighIn of weighIns) {
    const value = weighIn[metric];
    if (value !== undefined) {
      points.push({ day: getWeighInDay(weighIn), value, weighIn });
    }
  }
  return points;
}

export function computeMetricSeries(points: readonly WeighInPoint[]): MetricSeries {
  return computeWeightSeries(
    points.map(({ weighIn, value }) => ({ measuredAt: weighIn.measuredAt, weightKg: value })),
  );
}

export function toChartPoint({ day, weightKg }: DailyWeight): ChartPoint {
  return { day, value: weightKg };
}

/** Returns the last daily mean in `range` minus the first, or undefined with fewer than two. */
export function computeMetricChange(
  { series, metric }: { series: MetricSeries; metric: ChartMetric },
  range: DayRange,
  unit: WeightUnit,
): MetricChange | undefined {
  // 'kg' rounds to 0.1 without a conversion, which is also right for a percentage.
  const change = computePeriodChange(series, range, metric === 'bodyFatPct' ? 'kg' : unit);
  return (
    change && {
      firstValue: change.first.weightKg,
      lastValue: change.last.weightKg,
      difference: change.changeKg,
      pace: computePace(change),
    }
  );
}

export function computeRecentMetricTrend(
  series: MetricSeries,
  today: EpochDay,
  firstWeekday: Weekday,
): RecentMetricTrend | undefined {
  const trend = computeRecentWeeklyTrend(series, today, firstWeekday);
  return trend && { ...trend, change: trend.changeKg };
}
