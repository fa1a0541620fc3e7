import { getWeekStart, type Weekday } from '../dates/calendar';
import { DAYS_PER_WEEK, type EpochDay } from '../dates/epochDay';
import { computeMean } from '../math';
import { computeWeeklyTrend } from '../weight/weeklyTrend';
import type { MetricSeries } from './metricSeries';
import type { Viewport } from './viewport';

/** A year still gets one bar a week. */
const MAX_BAR_COUNT = 53;

/** The weeks that the bars cover. */
export interface TrendBarRange {
  startDay: EpochDay;
  weeksPerBar: number;
  barCount: number;
}

/** Covers the part of `viewport` up to `today`. Long viewports group weeks in powers of two. */
export function getTrendBarRange(
  viewport: Viewport,
  today: EpochDay,
  firstWeekday: Weekday,
): TrendBarRange {
  const lastDay = Math.min(viewport.endDay, today);
  const minWeeksPerBar = (lastDay - viewport.startDay) / DAYS_PER_WEEK / MAX_BAR_COUNT;
  const weeksPerBar = 2 ** Math.ceil(Math.log2(Math.max(minWeeksPerBar, 1)));
  const barDays = weeksPerBar * DAYS_PER_WEEK;
  // Groups are counted back from the end of the current week, so that the latest one is complete.
  const originDay = getWeekStart(today, firstWeekday) + DAYS_PER_WEEK;
  const firstIndex = Math.floor((Math.ceil(viewport.startDay) - originDay) / barDays);
  const lastIndex = Math.floor((lastDay - originDay) / barDays);
  return {
    startDay: originDay + firstIndex * barDays,
    weeksPerBar,
    barCount: Math.max(lastIndex - firstIndex + 1, 0),
  };
}

/** Returns undefined when the week has no bar of its own. The index can be outside the range. */
export function findWeekBarIndex(
  { startDay, weeksPerBar }: TrendBarRange,
  weekStartDay: EpochDay,
): number | undefined {
  return weeksPerBar === 1 ? (weekStartDay - startDay) / DAYS_PER_WEEK : undefined;
}

/** Returns each bar's mean weekly trend, or undefined when none of its weeks has a trend. */
export function listTrendBars(
  series: MetricSeries,
  { startDay, weeksPerBar, barCount }: TrendBarRange,
): (number | undefined)[] {
  return Array.from({ length: barCount }, (_bar, barIndex) => {
    const trends = Array.from({ length: weeksPerBar }, (_week, weekIndex) =>
      computeWeeklyTrend(series, startDay + (barIndex * weeksPerBar + weekIndex) * DAYS_PER_WEEK),
    ).filter((trend) => trend !== undefined);
    return trends.length > 0 ? computeMean(trends) : undefined;
  });
}
