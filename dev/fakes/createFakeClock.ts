import { MS_PER_DAY } from '../../src/domain/dates/epochDay';
import type { Clock } from '../../src/services/Clock';
import { createEmitter } from '../../src/services/createEmitter';
import { createNamedTimeZone } from './createNamedTimeZone';

export interface FakeClock extends Clock {
  /** Moves the clock forward, and runs the callbacks that become due. */
  advanceTime: (durationMs: number) => void;
  advanceDays: (dayCount: number) => void;
  setTimeZone: (timeZoneName: string) => void;
}

export function createFakeClock(initialEpochMs: number, initialTimeZoneName = 'UTC'): FakeClock {
  const ticks = createEmitter();
  let currentEpochMs = initialEpochMs;
  let timeZone = createNamedTimeZone(initialTimeZoneName);

  function advanceTime(durationMs: number): void {
    currentEpochMs += durationMs;
    ticks.emitEvent();
  }

  return {
    getEpochMs: () => currentEpochMs,
    timeZone: { getUtcOffsetMinutes: (epochMs) => timeZone.getUtcOffsetMinutes(epochMs) },
    scheduleCallback: (epochMs, callback) => {
      const removeListener = ticks.addListener(() => {
        if (currentEpochMs >= epochMs) {
          removeListener();
          callback();
        }
      });
      return removeListener;
    },
    advanceTime,
    advanceDays: (dayCount) => advanceTime(dayCount * MS_PER_DAY),
    setTimeZone: (timeZoneName) => {
      timeZone = createNamedTimeZone(timeZoneName);
    },
  };
}
