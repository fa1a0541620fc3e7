import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { DAYS_PER_WEEK, MS_PER_DAY, type DayRange, type EpochDay } from './epochDay';

dayjs.extend(utc);

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

const EPOCH_WEEKDAY: Weekday = 4;

function toDayjs(day: EpochDay): Dayjs {
  return dayjs.utc(day * MS_PER_DAY);
}

function fromDayjs(date: Dayjs): EpochDay {
  return Math.floor(date.valueOf() / MS_PER_DAY);
}

/** Formats `day` with a dayjs template. Screens use DateFormatter, which follows the region. */
export function formatEpochDay(day: EpochDay, template: string): string {
  return toDayjs(day).format(template);
}

export function getWeekday(day: EpochDay): Weekday {
  return (((day + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getWeekStart(day: EpochDay, firstWeekday: Weekday): EpochDay {
  return day - getWeekday(day - firstWeekday);
}

export function getYear(day: EpochDay): number {
  return toDayjs(day).year();
}

export function getMonthRange(day: EpochDay): DayRange {
  const date = toDayjs(day);
  return { startDay: fromDayjs(date.startOf('month')), endDay: fromDayjs(date.endOf('month')) };
}

export function getYearRange(year: number): DayRange {
  const firstDate = toDayjs(0).year(year);
  return { startDay: fromDayjs(firstDate), endDay: fromDayjs(firstDate.endOf('year')) };
}

/** Clamps to the last day of the resulting month. */
export function addMonths(day: EpochDay, monthCount: number): EpochDay {
  return fromDayjs(toDayjs(day).add(monthCount, 'month'));
}
