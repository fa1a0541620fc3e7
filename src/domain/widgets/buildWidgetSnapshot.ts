import { getWeekStart, getYear, getYearRange } from '../dates/calendar';
import { DAYS_PER_WEEK, type EpochDay } from '../dates/epochDay';
import { getEffectiveStopDay } from '../doses/doseSchedule';
import { buildWidgetContent, type WidgetSource } from './buildWidgetContent';
import type { WidgetSnapshot } from './WidgetSnapshot';

/** Returns the days on which the weigh-in's date text or the weekly change's label changes. */
function listWeightTransitionDays({ series, region }: WidgetSource): EpochDay[] {
  const latestDay = series.dailyMeans.at(-1)?.day;
  if (latestDay === undefined) {
    return [];
  }
  const weekStartDay = getWeekStart(latestDay, region.firstWeekday);
  const nextYearStartDay = getYearRange(getYear(latestDay) + 1).startDay;
  const dateTextDays = [latestDay + 1, latestDay + 2, nextYearStartDay];
  const weekLabelDays = [0, 1, 2].map((weekCount) => weekStartDay + weekCount * DAYS_PER_WEEK);
  return [...dateTextDays, ...weekLabelDays];
}

/**
 * Returns the content for `today` and for each later day on which its text changes, so that the
 * widgets stay correct while the app is not running.
 */
export function buildWidgetSnapshot(source: WidgetSource, today: EpochDay): WidgetSnapshot {
  const [profile] = source.journal.profiles;
  if (!profile) {
    return { timeline: [] };
  }
  const stopDay = profile.glp1Mode ? getEffectiveStopDay(source.journal, today) : undefined;
  const counterTransitionDays = stopDay === undefined ? [] : [stopDay + 1];
  const startDays = new Set([today, ...listWeightTransitionDays(source), ...counterTransitionDays]);
  return {
    timeline: [...startDays]
      .filter((day) => day >= today)
      .sort((firstDay, secondDay) => firstDay - secondDay)
      .map((day) => buildWidgetContent(source, profile, day)),
  };
}
