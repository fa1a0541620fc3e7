import { MS_PER_DAY, type EpochDay } from '../dates/epochDay';
import { readTwoDigits, readWallClockMs } from '../dates/readWallClockMs';
import { MS_PER_MINUTE, type Timestamp } from '../dates/timestamp';

export const MINUTES_PER_DAY = MS_PER_DAY / MS_PER_MINUTE;

/** A timestamp as the integers that the duplicate rules compare. Minutes count from 1970. */
export interface RecordTime {
  localDay: EpochDay;
  utcDay: EpochDay;
  localMinute: number;
  utcMinute: number;
  /** False for a date-only record, and for the placeholder times 00:00 and 23:59. */
  hasTime: boolean;
}

function getOffsetMinutes(timestamp: Timestamp): number {
  const magnitude = readTwoDigits(timestamp, 20) * 60 + readTwoDigits(timestamp, 23);
  return timestamp[19] === '-' ? -magnitude : magnitude;
}

export function createRecordTime(
  localMinute: number,
  offsetMinutes: number,
  isDateOnly: boolean,
): RecordTime {
  const utcMinute = localMinute - offsetMinutes;
  const localDay = Math.floor(localMinute / MINUTES_PER_DAY);
  const minuteOfDay = localMinute - localDay * MINUTES_PER_DAY;
  return {
    localDay,
    utcDay: Math.floor(utcMinute / MINUTES_PER_DAY),
    localMinute,
    utcMinute,
    hasTime: !isDateOnly && minuteOfDay !== 0 && minuteOfDay !== MINUTES_PER_DAY - 1,
  };
}

export function toRecordTime(timestamp: Timestamp, isDateOnly = false): RecordTime {
  const localMinute = Math.floor(readWallClockMs(timestamp) / MS_PER_MINUTE);
  return createRecordTime(localMinute, getOffsetMinutes(timestamp), isDateOnly);
}

/**
 * Compares minutes, or local dates if either record has no time. Equal wall-clock minutes match
 * at any offset, because a file without offsets takes those of the zone in which it is imported.
 */
export function isSameTime(first: RecordTime, second: RecordTime): boolean {
  if (first.utcMinute === second.utcMinute) {
    return true;
  }
  return first.hasTime && second.hasTime
    ? first.localMinute === second.localMinute
    : first.localDay === second.localDay;
}

/** Two times that satisfy isSameTime have at least one of these days in common. */
export function listIndexDays({ localDay, utcDay }: RecordTime): EpochDay[] {
  return localDay === utcDay ? [localDay] : [localDay, utcDay];
}
