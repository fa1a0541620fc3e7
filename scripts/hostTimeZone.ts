import type { TimeZone } from '../src/domain/dates/timestamp';

/** The time zone of this process, which the TZ environment variable sets. */
export const HOST_TIME_ZONE: TimeZone = {
  getUtcOffsetMinutes: (epochMs) => -Math.round(new Date(epochMs).getTimezoneOffset()),
};
