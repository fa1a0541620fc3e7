import fc from 'fast-check';
import { getTimeZone } from 'react-native-localize';
import { createNamedTimeZone } from '../../dev/fakes/createNamedTimeZone';
import { createNativeClock } from './createNativeClock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

const { DateTimeFormat } = Intl;
const WINTER_EPOCH_MS = Date.parse('2027-01-08T09:00:30Z');

/** As on Hermes, a formatter keeps the zone in which it was created. */
function setSystemTimeZone(timeZone, optionOverrides = {}) {
  getTimeZone.mockReturnValue(timeZone);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { timeZone, ...options, ...optionOverrides }),
    );
}

afterEach(() => jest.useRealTimers());

describe('timeZone', () => {
  it.each([
    ['Europe/London', '2027-01-08T00:00:00Z', 0],
    ['Asia/Kolkata', '2027-01-08T09:00:30Z', 330],
    ['Pacific/Auckland', '2026-12-31T23:00:00Z', 780],
    ['America/Los_Angeles', '2027-01-01T00:00:00Z', -480],
    ['America/New_York', '2027-03-14T06:59:59Z', -300],
    ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ])('in %s at %s has an offset of %i minutes', (timeZoneName, instant, expectedOffset) => {
    setSystemTimeZone(timeZoneName);

    expect(createNativeClock().timeZone.getUtcOffsetMinutes(Date.parse(instant))).toBe(
      expectedOffset,
    );
  });

  it('reads hour 24 as the first hour of the formatted date', () => {
    setSystemTimeZone('Europe/London', { hourCycle: 'h24' });

    expect(createNativeClock().timeZone.getUtcOffsetMinutes(WINTER_EPOCH_MS)).toBe(0);
  });

  it('agrees with the time zone database at any instant', () => {
    setSystemTimeZone('Australia/Lord_Howe');
    const { timeZone } = createNativeClock();
    const expectedTimeZone = createNamedTimeZone('Australia/Lord_Howe');

    fc.assert(
      fc.property(fc.integer({ min: 0, max: WINTER_EPOCH_MS }), (epochMs) => {
        expect(timeZone.getUtcOffsetMinutes(epochMs)).toBe(
          expectedTimeZone.getUtcOffsetMinutes(epochMs),
        );
      }),
      { seed: 1 },
    );
  });

  it('follows a change of the system time zone', () => {
    setSystemTimeZone('Europe/Berlin');
    const { timeZone } = createNativeClock();
    timeZone.getUtcOffsetMinutes(WINTER_EPOCH_MS);

    setSystemTimeZone('Asia/Tokyo');

    expect(timeZone.getUtcOffsetMinutes(WINTER_EPOCH_MS)).toBe(540);
  });
});

describe('scheduleCallback', () => {
  beforeEach(() => jest.useFakeTimers({ now: WINTER_EPOCH_MS }));

  it.each([
    [4999, 0],
    [5000, 1],
  ])('after %i of 5000 ms has made %i calls', (elapsedMs, expectedCallCount) => {
    const callback = jest.fn();
    createNativeClock().scheduleCallback(WINTER_EPOCH_MS + 5000, callback);

    jest.advanceTimersByTime(elapsedMs);

    expect(callback).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('does not run a cancelled callback', () => {
    const callback = jest.fn();
    const cancelCallback = createNativeClock().scheduleCallback(WINTER_EPOCH_MS + 5000, callback);

    cancelCallback();
    jest.runAllTimers();

    expect(callback).not.toHaveBeenCalled();
  });
});
