import { createTimestampAtInstant, type Timestamp, type TimeZone } from '../domain/dates/timestamp';
import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getEpochMs: () => number;
  /** Follows the phone's current time zone setting. */
  timeZone: TimeZone;
  /** Calls `callback` once, when the clock reaches `epochMs`. */
  scheduleCallback: (epochMs: number, callback: () => void) => Unsubscribe;
}

export function getCurrentTimestamp(clock: Clock): Timestamp {
  return createTimestampAtInstant(clock.getEpochMs(), clock.timeZone);
}
