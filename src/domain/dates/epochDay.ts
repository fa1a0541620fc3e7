/** The number of days from 1970-01-01 to a local date. */
export type EpochDay = number;

/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DayRange {
  startDay: EpochDay;
  endDay: EpochDay;
}

export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** Accepts a LocalDate, or a Timestamp, of which it reads the local date. */
export function toEpochDay(date: string): EpochDay {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  const dayOfMonth = Number(date.slice(8, 10));
  return Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY;
}

export function toLocalDate(day: EpochDay): LocalDate {
  const date = new Date(day * MS_PER_DAY);
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  const dayOfMonth = String(date.getUTCDate()).padStart(2, '0');
  return `${date.getUTCFullYear()}-${month}-${dayOfMonth}`;
}

export function isDayInRange(day: EpochDay, { startDay, endDay }: DayRange): boolean {
  return day >= startDay && day <= endDay;
}

export function listDays({ startDay, endDay }: DayRange): EpochDay[] {
  return Array.from({ length: endDay - startDay + 1 }, (_, index) => startDay + index);
}

export function doRangesOverlap(first: DayRange, second: DayRange): boolean {
  return first.startDay <= second.endDay && second.startDay <= first.endDay;
}
