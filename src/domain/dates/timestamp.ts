import { compareStrings } from '../sortedArrays';
import { MS_PER_DAY, toLocalDate, type EpochDay, type LocalDate } from './epochDay';

/** Wall-clock time with the UTC offset at which it was entered: `2027-01-08T07:00:00+00:00`. */
export type Timestamp = string;

/** Wall-clock time as `HH:mm`. */
export type LocalTime = string;

export interface TimeZone {
  /** Positive east of Greenwich. */
  getUtcOffsetMinutes: (epochMs: number) => number;
}

export const MS_PER_MINUTE = 60_000;
export const UTC: TimeZone = { getUtcOffsetMinutes: () => 0 };

export function formatUtcOffset(offsetMinutes: number): string {
  const totalMinutes = Math.abs(offsetMinutes);
  const hours = String(Math.floor(totalMinutes / 60)).padStart(2, '0');
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function createTimestampAtInstant(epochMs: number, timeZone: TimeZone): Timestamp {
  const offsetMinutes = timeZone.getUtcOffsetMinutes(epochMs);
  const wallClockText = new Date(epochMs + offsetMinutes * MS_PER_MINUTE).toISOString();
  return wallClockText.slice(0, 19) + formatUtcOffset(offsetMinutes);
}

/**
 * Returns the offset in effect at a wall-clock time. A time that a daylight saving transition
 * skips or repeats takes the offset from before the transition.
 */
export function resolveOffsetMinutes(wallClockMs: number, timeZone: TimeZone): number {
  const earlierOffset = timeZone.getUtcOffsetMinutes(wallClockMs - MS_PER_DAY);
  const laterOffset = timeZone.getUtcOffsetMinutes(wallClockMs + MS_PER_DAY);
  if (earlierOffset === laterOffset) {
    return earlierOffset;
  }
  const validOffset = [earlierOffset, laterOffset].find(
    (offset) => timeZone.getUtcOffsetMinutes(wallClockMs - offset * MS_PER_MINUTE) === offset,
  );
  return validOffset ?? earlierOffset;
}

export function createTimestampAtLocalTime(
  date: LocalDate,
  time: LocalTime,
  timeZone: TimeZone,
): Timestamp {
  const wallClockText = `${date}T${time}:00`;
  const offsetMinutes = resolveOffsetMinutes(Date.parse(`${wallClockText}Z`), timeZone);
  return wallClockText + formatUtcOffset(offsetMinutes);
}

/** Returns the instant at which `day` begins in `timeZone`. */
export function getDayStartEpochMs(day: EpochDay, timeZone: TimeZone): number {
  return toEpochMs(createTimestampAtLocalTime(toLocalDate(day), '00:00', timeZone));
}

export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

export function getLocalTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(11, 16);
}

/** Returns the offset as `+01:00`. */
export function getUtcOffset(timestamp: Timestamp): string {
  return timestamp.slice(19);
}

export function toEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

/** Orders by local date, then by instant, so that travel never interleaves two dates. */
export function compareTimestamps(first: Timestamp, second: Timestamp): number {
  // With equal offsets, text order is time order, which avoids parsing.
  if (first.startsWith(getLocalDate(second)) && !first.endsWith(getUtcOffset(second))) {
    return toEpochMs(first) - toEpochMs(second);
  }
  return compareStrings(first, second);
}
