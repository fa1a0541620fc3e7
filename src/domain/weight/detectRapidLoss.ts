import { DAYS_PER_WEEK, type EpochDay } from '../dates/epochDay';
import { computeMedian, EPSILON } from '../math';
import {
  computeCentroid,
  getDailyMeans,
  type DailyWeight,
  type WeightSeries,
} from './weightSeries';

const MAX_LATEST_AGE_DAYS = 6;
const WINDOW_DAYS = 14;
const MIN_SPAN_DAYS = 10;
const ENDPOINT_DAY_COUNT = 3;
const OUTLIER_FRACTION = 0.1;
const MAX_WEEKLY_LOSS_FRACTION = 0.01;

interface RecentLoss {
  lossKgPerWeek: number;
  currentKg: number;
}

function removeOutliers(dailyMeans: readonly DailyWeight[]): DailyWeight[] {
  const medianKg = computeMedian(dailyMeans.map(({ weightKg }) => weightKg));
  return dailyMeans.filter(
    ({ weightKg }) => Math.abs(weightKg - medianKg) <= medianKg * OUTLIER_FRACTION + EPSILON,
  );
}

/** Each endpoint averages three days, because single readings vary with water weight. */
export function computeRecentLoss(series: WeightSeries, today: EpochDay): RecentLoss | undefined {
  const recentRange = { startDay: today - MAX_LATEST_AGE_DAYS, endDay: today };
  const latestDay = getDailyMeans(series, recentRange).at(-1)?.day;
  if (latestDay === undefined) {
    return undefined;
  }

  const dailyMeans = removeOutliers(
    getDailyMeans(series, { startDay: latestDay - WINDOW_DAYS, endDay: latestDay }),
  );
  const first = dailyMeans[0];
  const last = dailyMeans.at(-1);
  if (!first || !last || last.day - first.day < MIN_SPAN_DAYS) {
    return undefined;
  }

  const start = computeCentroid(
    dailyMeans.filter(({ day }) => day < first.day + ENDPOINT_DAY_COUNT),
  );
  const end = computeCentroid(dailyMeans.filter(({ day }) => day > last.day - ENDPOINT_DAY_COUNT));
  const lossKgPerDay = (start.weightKg - end.weightKg) / (end.day - start.day);
  return { lossKgPerWeek: lossKgPerDay * DAYS_PER_WEEK, currentKg: last.weightKg };
}

export function detectRapidLoss(series: WeightSeries, today: EpochDay): boolean {
  const loss = computeRecentLoss(series, today);
  return (
    loss !== undefined && loss.lossKgPerWeek > loss.currentKg * MAX_WEEKLY_LOSS_FRACTION + EPSILON
  );
}
