import dayjs from 'dayjs';
import { toLocalDate, type DayRange } from '../../domain/dates/epochDay';

/** Returns the midnights that enclose `range` in the phone's time zone. */
export function getLocalDayBounds({ startDay, endDay }: DayRange): {
  startDate: Date;
  endDate: Date;
} {
  return {
    startDate: dayjs(toLocalDate(startDay)).toDate(),
    endDate: dayjs(toLocalDate(endDay + 1)).toDate(),
  };
}
