import { getWeekStart, type Weekday } from '../dates/calendar';
import { DAYS_PER_WEEK, type EpochDay } from '../dates/epochDay';
import { computeMean } from '../math';
import { getDailyMeans, type WeightSeries } from './weightSeries';

interface RecentWeeklyTrend {
  weekStartDay: EpochDay;
  isCurrentWeek: boolean;
  changeKg: number;
}

function computeWeekMean(series: WeightSeries, startDay: EpochDay): number | undefined {
  const dailyMeans = getDailyMeans(series, { startDay, endDay: startDay + DAYS_PER_WEEK - 1 });
  return dailyMeans.length > 0 ? computeMean(dailyMeans.map((mean) => mean.weightKg)) : undefined;
}

/** Returns the week's mean minus the previous week's, or undefined if either has no weigh-in. */
export function computeWeeklyTrend(
  series: WeightSeries,
  weekStartDay: EpochDay,
): number | undefined {
  const meanKg = computeWeekMean(series, weekStartDay);
  const previousMeanKg = computeWeekMean(series, weekStartDay - DAYS_PER_WEEK);
  return meanKg === undefined || previousMeanKg === undefined ? undefined : meanKg - previousMeanKg;
}

/** Returns the current week's trend, or the previous week's until this one has a weigh-in. */
export function computeRecentWeeklyTrend(
  series: WeightSeries,
  today: EpochDay,
  firstWeekday: Weekday,
): RecentWeeklyTrend | undefined {
  const currentWeekStartDay = getWeekStart(today, firstWeekday);
  const isCurrentWeek = computeWeekMean(series, currentWeekStartDay) !== undefined;
  const weekStartDay = isCurrentWeek ? currentWeekStartDay : currentWeekStartDay - DAYS_PER_WEEK;
  const changeKg = computeWeeklyTrend(series, weekStartDay);
  return changeKg === undefined ? undefined : { weekStartDay, isCurrentWeek, changeKg };
}
