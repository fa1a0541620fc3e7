import { DAYS_PER_WEEK, toEpochDay, type DayRange, type EpochDay } from '../dates/epochDay';
import { computeDosePeriods, type DosePeriod } from '../doses/dosePeriods';
import type { HeartRateSample } from '../records/heartRateSample';
import { getInjectionDay } from '../records/injection';
import type { Profile } from '../records/profile';
import type { WeighIn } from '../records/weighIn';
import type { DoseHistory } from '../taper/taperStatus';
import { computeProjection, getProjectedWeight, type Projection } from '../weight/projection';
import { listSevenDayAverages, type WeightSeries } from '../weight/weightSeries';
import { buildChartLine, type ChartLine, type LineSegment } from './chartLine';
import type { ChartMetric } from './chartMetrics';
import { getGoalOutlook, type GoalOutlook } from './goalOutlook';
import {
  computeMetricSeries,
  listMetricPoints,
  toChartPoint,
  type MetricSeries,
  type WeighInPoint,
} from './metricSeries';
import { MIN_VIEWPORT_DAYS } from './viewport';

/** Monthly weigh-ins are joined by a line. A longer gap is left empty. */
export const MAX_WEIGH_IN_GAP_DAYS = 45;
/** The average breaks on every day on which it is undefined. */
export const MAX_AVERAGE_GAP_DAYS = 1;
const MAX_HEART_RATE_GAP_DAYS = DAYS_PER_WEEK;
const UNDATED_PROJECTION_DAYS = 12 * DAYS_PER_WEEK;

export interface ChartInputs {
  profile: Profile;
  weighIns: readonly WeighIn[];
  weightSeries: WeightSeries;
  doseHistory: DoseHistory;
  heartRateSamples: readonly HeartRateSample[];
  today: EpochDay;
}

/** Everything that does not depend on the viewport. Values are in the metric's stored unit. */
export interface ChartModel {
  metric: ChartMetric;
  today: EpochDay;
  /** The limits of panning and zooming. */
  bounds: DayRange;
  /** One per weigh-in that has the metric, oldest first. Never empty. */
  points: readonly WeighInPoint[];
  series: MetricSeries;
  weighInLine: ChartLine;
  averageLine: ChartLine;
  heartRateLine: ChartLine;
  injectionLine: ChartLine;
  dosePeriods: readonly DosePeriod[];
  /** The projection and the goal exist only for weight. */
  projection: Projection | undefined;
  projectionSegment: LineSegment;
  goal: GoalOutlook | undefined;
}

function buildProjectionSegment(projection: Projection, endDay: EpochDay): LineSegment {
  return [projection.origin.day, endDay].map((day) => ({
    day,
    value: getProjectedWeight(projection, day),
  }));
}

/** Returns undefined when no weigh-in has `metric`. */
export function buildChartModel(inputs: ChartInputs, metric: ChartMetric): ChartModel | undefined {
  const { profile, doseHistory, heartRateSamples, today } = inputs;
  const points = listMetricPoints(inputs.weighIns, metric);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return undefined;
  }

  const isWeight = metric === 'weightKg';
  const series = isWeight ? inputs.weightSeries : computeMetricSeries(points);
  const projection = isWeight ? computeProjection(series, today) : undefined;
  const goal = isWeight ? getGoalOutlook({ ...inputs, projection }) : undefined;
  const projectionEndDay =
    goal?.status === 'dated' ? goal.goalDay : today + UNDATED_PROJECTION_DAYS;
  // After westward travel, a weigh-in's local date can be later than `today`.
  const lastDay = Math.max(lastPoint.day, today);
  const averages = listSevenDayAverages(series, { startDay: firstPoint.day, endDay: lastDay });

  return {
    metric,
    today,
    bounds: {
      startDay: Math.min(firstPoint.day, today - MIN_VIEWPORT_DAYS),
      endDay: projection ? Math.max(lastDay, projectionEndDay) : lastDay,
    },
    points,
    series,
    weighInLine: buildChartLine(points, MAX_WEIGH_IN_GAP_DAYS),
    averageLine: buildChartLine(averages.map(toChartPoint), MAX_AVERAGE_GAP_DAYS),
    heartRateLine: buildChartLine(
      heartRateSamples.map(({ date, bpm }) => ({ day: toEpochDay(date), value: bpm })),
      MAX_HEART_RATE_GAP_DAYS,
    ),
    // Equal values keep one marker per bucket, so a regular schedule stays evenly spaced.
    injectionLine: buildChartLine(
      doseHistory.injections.map((injection) => ({ day: getInjectionDay(injection), value: 0 })),
      Infinity,
    ),
    dosePeriods: computeDosePeriods(doseHistory, profile.doseIntervalDays, today),
    projection,
    projectionSegment: projection ? buildProjectionSegment(projection, projectionEndDay) : [],
    goal,
  };
}
