import type { DayRange } from '../../domain/dates/epochDay';
import { getDayStartEpochMs, type TimeZone } from '../../domain/dates/timestamp';

/** Returns the midnights that enclose the range in `timeZone`. */
export function getLocalDayBounds(
  { startDay, endDay }: DayRange,
  timeZone: TimeZone,
): { startDate: Date; endDate: Date } {
  return {
    startDate: new Date(getDayStartEpochMs(startDay, timeZone)),
    endDate: new Date(getDayStartEpochMs(endDay + 1, timeZone)),
  };
}
