import { toEpochDay, toLocalDate, type EpochDay } from '../dates/epochDay';
import {
  createTimestampAtLocalTime,
  getLocalTime,
  type LocalTime,
  type Timestamp,
  type TimeZone,
} from '../dates/timestamp';

export interface DateTimeInput {
  day: EpochDay;
  time: LocalTime;
  isDateOnly: boolean;
}

export function createDateTimeInput(timestamp: Timestamp, isDateOnly = false): DateTimeInput {
  return { day: toEpochDay(timestamp), time: getLocalTime(timestamp), isDateOnly };
}

/** Returns `initialTimestamp` itself, with its seconds and offset, if `input` still matches it. */
export function resolveDateTimeInput(
  { day, time }: DateTimeInput,
  initialTimestamp: Timestamp,
  timeZone: TimeZone,
): Timestamp {
  const isUnchanged =
    day === toEpochDay(initialTimestamp) && time === getLocalTime(initialTimestamp);
  return isUnchanged
    ? initialTimestamp
    : createTimestampAtLocalTime(toLocalDate(day), time, timeZone);
}
