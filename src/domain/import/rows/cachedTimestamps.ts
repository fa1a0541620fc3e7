import { MS_PER_DAY, toLocalDate, type EpochDay } from '../../dates/epochDay';
import {
  formatUtcOffset,
  resolveOffsetMinutes,
  type Timestamp,
  type TimeZone,
} from '../../dates/timestamp';
import { memoizeByKey } from '../memoizeByKey';

const TWO_DIGIT_TEXTS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));

/** A time zone lookup is a platform call, so only a day with a transition has one per row. */
export function createOffsetResolver(timeZone: TimeZone): (wallClockMs: number) => number {
  const getMidnightOffset = memoizeByKey((day: EpochDay) =>
    resolveOffsetMinutes(day * MS_PER_DAY, timeZone),
  );
  const getConstantOffset = memoizeByKey((day: EpochDay) =>
    getMidnightOffset(day) === getMidnightOffset(day + 1) ? getMidnightOffset(day) : undefined,
  );
  return (wallClockMs) =>
    getConstantOffset(Math.floor(wallClockMs / MS_PER_DAY)) ??
    resolveOffsetMinutes(wallClockMs, timeZone);
}

export function createTimestampFormatter(): (
  wallClockMs: number,
  offsetMinutes: number,
) => Timestamp {
  const getLocalDate = memoizeByKey(toLocalDate);
  const getOffsetText = memoizeByKey(formatUtcOffset);
  const getMinuteText = memoizeByKey(
    (minuteOfDay: number) =>
      `T${TWO_DIGIT_TEXTS[Math.floor(minuteOfDay / 60)]}:${TWO_DIGIT_TEXTS[minuteOfDay % 60]}:`,
  );
  return (wallClockMs, offsetMinutes) => {
    const day = Math.floor(wallClockMs / MS_PER_DAY);
    const secondOfDay = (wallClockMs - day * MS_PER_DAY) / 1000;
    const timeText =
      getMinuteText(Math.floor(secondOfDay / 60)) + TWO_DIGIT_TEXTS[secondOfDay % 60];
    return getLocalDate(day) + timeText + getOffsetText(offsetMinutes);
  };
}
