import {
  toEpochDay,
  toLocalDate,
  type EpochDay,
  type LocalDate,
} from '../../src/domain/dates/epochDay';
import {
  compareTimestamps,
  getUtcOffset,
  type LocalTime,
  type Timestamp,
} from '../../src/domain/dates/timestamp';
import type { WriteContext } from '../../src/domain/records/writeContext';

const RANDOM_MODULUS = 2_147_483_647;
const RANDOM_MULTIPLIER = 48_271;

export interface ScenarioContext extends WriteContext {
  today: EpochDay;
  /** A seeded pseudo-random number from 0 to 1. */
  getRandom: () => number;
  getDate: (daysAgo: number) => LocalDate;
  /** Never later than `now`. */
  getTimestamp: (daysAgo: number, time: LocalTime) => Timestamp;
}

export function createScenarioContext(now: Timestamp): ScenarioContext {
  const today = toEpochDay(now);
  let randomState = 20_270_108;

  function getRandom(): number {
    randomState = (randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return randomState / RANDOM_MODULUS;
  }

  return {
    now,
    today,
    getRandom,
    // As long as a UUID and as unordered, so that benchmarks sort and store realistic ids.
    createId: () => getRandom().toString(16).slice(2, 14).repeat(3),
    getDate: (daysAgo) => toLocalDate(today - daysAgo),
    getTimestamp: (daysAgo, time) => {
      const timestamp = `${toLocalDate(today - daysAgo)}T${time}:00${getUtcOffset(now)}`;
      return compareTimestamps(timestamp, now) > 0 ? now : timestamp;
    },
  };
}

/** Returns `oldest`, `oldest - step` and so on, down to `newest`. */
export function listDaysAgo(oldest: number, newest = 0, step = 1): number[] {
  const length = Math.floor((oldest - newest) / step) + 1;
  return Array.from({ length }, (_, index) => oldest - index * step);
}
