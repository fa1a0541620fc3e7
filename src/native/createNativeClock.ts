import { getTimeZone } from 'react-native-localize';
import { MS_PER_DAY } from '../domain/dates/epochDay';
import { MS_PER_MINUTE, type TimeZone } from '../domain/dates/timestamp';
import type { Clock } from '../services/Clock';

/** In `en-US`: `1/8/2027, 09:00`. */
const WALL_CLOCK_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

function readOffsetMinutes(format: Intl.DateTimeFormat, epochMs: number): number {
  const fields = format.format(epochMs).split(/\D+/).map(Number);
  const [month = NaN, dayOfMonth, year = NaN, hour = NaN, minute] = fields;
  // For `h23`, Hermes on Android requests ICU's hour symbol `k`, in which midnight is hour 24.
  const wallClockMs = Date.UTC(year, month - 1, dayOfMonth, hour % 24, minute);
  return wallClockMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
}

/**
 * Returns the zone that the phone is in at the time of the call. `Date` cannot supply it: Hermes
 * caches its offsets, and React Native never resets that cache. A new formatter asks the system.
 */
function captureSystemTimeZone(): TimeZone {
  const format = new Intl.DateTimeFormat('en-US', WALL_CLOCK_OPTIONS);
  // Formatting is a slow platform call, and an import needs several offsets for each row.
  const offsetsByUtcDay = new Map<number, number>();

  function getDayStartOffset(utcDay: number): number {
    const offset = offsetsByUtcDay.get(utcDay) ?? readOffsetMinutes(format, utcDay * MS_PER_DAY);
    offsetsByUtcDay.set(utcDay, offset);
    return offset;
  }

  return {
    getUtcOffsetMinutes: (epochMs) => {
      const utcDay = Math.floor(epochMs / MS_PER_DAY);
      const dayStartOffset = getDayStartOffset(utcDay);
      const hasTransition = dayStartOffset !== getDayStartOffset(utcDay + 1);
      return hasTransition ? readOffsetMinutes(format, epochMs) : dayStartOffset;
    },
  };
}

export function createNativeClock(): Clock {
  const timeZonesByName = new Map<string, TimeZone>();

  function getCurrentTimeZone(): TimeZone {
    const name = getTimeZone();
    const timeZone = timeZonesByName.get(name) ?? captureSystemTimeZone();
    timeZonesByName.set(name, timeZone);
    return timeZone;
  }

  return {
    getEpochMs: () => Date.now(),
    timeZone: {
      getUtcOffsetMinutes: (epochMs) => getCurrentTimeZone().getUtcOffsetMinutes(epochMs),
    },
    scheduleCallback: (epochMs, callback) => {
      const timer = setTimeout(callback, Math.max(epochMs - Date.now(), 0));
      return () => clearTimeout(timer);
    },
  };
}
