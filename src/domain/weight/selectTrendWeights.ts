import { getDailyMeans, type DailyWeight, type WeightSeries } from './weightSeries';

const TREND_WINDOW_DAYS = 90;
const SPARSE_WEIGHT_COUNT = 12;

/** Returns the daily means within 90 days of the latest one, or the last 12 if it is alone. */
export function selectTrendWeights(series: WeightSeries): DailyWeight[] {
  const endDay = series.dailyMeans.at(-1)?.day;
  if (endDay === undefined) {
    return [];
  }
  const recentMeans = getDailyMeans(series, { startDay: endDay - TREND_WINDOW_DAYS, endDay });
  return recentMeans.length > 1 ? recentMeans : series.dailyMeans.slice(-SPARSE_WEIGHT_COUNT);
}
