import { MS_PER_DAY, toLocalDate, type EpochDay } from '../../dates/epochDay';
import {
  formatUtcOffset,
  MS_PER_MINUTE,
  resolveOffsetMinutes,
  type Timestamp,
  type TimeZone,
} from '../../dates/timestamp';
import { MINUTES_PER_DAY, type RecordTime } from '../../duplicates/recordTime';
import { memoizeByKey } from '../memoizeByKey';

const TWO_DIGIT_TEXTS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));
/** `T07:05:`, indexed by the minute of the day. */
const MINUTE_TEXTS = TWO_DIGIT_TEXTS.slice(0, 24).flatMap((hour) =>
  TWO_DIGIT_TEXTS.map((minute) => `T${hour}:${minute}:`),
);

/** A time zone lookup is a platform call, so only a day near a transition has one per row. */
export function createOffsetResolver(
  timeZone: TimeZone,
): (day: EpochDay, localMinute: number) => number {
  const getMidnightOffset = memoizeByKey((utcDay: EpochDay) =>
    timeZone.getUtcOffsetMinutes(utcDay * MS_PER_DAY),
  );
  const getConstantOffset = memoizeByKey((day: EpochDay) => {
    const offsetMinutes = getMidnightOffset(day - 1);
    return offsetMinutes === getMidnightOffset(day + 2) ? offsetMinutes : undefined;
  });
  return (day, localMinute) =>
    getConstantOffset(day) ?? resolveOffsetMinutes(localMinute * MS_PER_MINUTE, timeZone);
}

export function createTimestampFormatter(): (time: RecordTime, second: number) => Timestamp {
  const getLocalDate = memoizeByKey(toLocalDate);
  const getOffsetText = memoizeByKey(formatUtcOffset);
  return ({ localDay, localMinute, utcMinute }, second) =>
    getLocalDate(localDay) +
    MINUTE_TEXTS[localMinute - localDay * MINUTES_PER_DAY] +
    (TWO_DIGIT_TEXTS[second] + getOffsetText(localMinute - utcMinute));
}
