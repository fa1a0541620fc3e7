import { UTC, type TimeZone } from '../../src/domain/dates/timestamp';

/** `name` is an IANA name, such as `America/New_York`. The result ignores the host's time zone. */
export function createNamedTimeZone(name: string): TimeZone {
  if (name === 'UTC') {
    return UTC;
  }
  const format = new Intl.DateTimeFormat('en-US', { timeZone: name, timeZoneName: 'longOffset' });
  return {
    getUtcOffsetMinutes: (epochMs) => {
      const [, sign, hours = '0', minutes = '0'] =
        /GMT([+-])(\d\d):(\d\d)/.exec(format.format(epochMs)) ?? [];
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    },
  };
}
