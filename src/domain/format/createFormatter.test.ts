import { buildFormatter, GERMAN_SETTINGS, TODAY, US_SETTINGS } from '../../../test/builders';
import { toEpochDay } from '../dates/epochDay';
import { resolveRegion } from './region';

describe('weights', () => {
  it.each([
    [90.72, 'lb', '200.0 lb'],
    [87, 'st', '13 st 9.8 lb'],
    [63.49, 'st', '10 st 0.0 lb'],
    [80.05, 'kg', '80.1 kg'],
  ])('formats %d kg in %s as %s', (weightKg, unit, expectedText) => {
    expect(buildFormatter(unit).formatWeight(weightKg)).toBe(expectedText);
  });

  it.each([
    [-0.04, 'kg', '0.0 kg'],
    [0.04, 'kg', '0.0 kg'],
    [-0.05, 'kg', '−0.1 kg'],
    [0.05, 'kg', '+0.1 kg'],
    [-10, 'st', '−22.0 lb'],
  ])('formats a change of %d kg in %s as %s', (changeKg, unit, expectedText) => {
    expect(buildFormatter(unit).formatWeightChange(changeKg)).toBe(expectedText);
  });

  it('uses the decimal mark of the region', () => {
    expect(buildFormatter('kg', GERMAN_SETTINGS).formatWeight(93.5)).toBe('93,5 kg');
  });
});

describe('dates', () => {
  it.each([
    ['2027-01-08', 'Jan 8', US_SETTINGS],
    ['2026-03-04', 'Mar 4, 2026', US_SETTINGS],
    ['2026-03-04', '4 Mar 2026', GERMAN_SETTINGS],
  ])('formats %s as %s', (date, expectedText, settings) => {
    expect(buildFormatter('kg', settings).formatDate(toEpochDay(date))).toBe(expectedText);
  });

  it.each([
    ['00:05', '12:05 AM', US_SETTINGS],
    ['12:00', '12:00 PM', US_SETTINGS],
    ['20:05', '20:05', GERMAN_SETTINGS],
  ])('formats the time %s as %s', (time, expectedText, settings) => {
    expect(buildFormatter('kg', settings).formatTime(time)).toBe(expectedText);
  });

  it.each([
    ['2027-01-01', '2027-01-08', 'Jan 1 to today'],
    ['2026-12-01', '2026-12-31', 'Dec 1 to Dec 31, 2026'],
    ['2026-12-01', '2027-01-02', 'Dec 1, 2026 to Jan 2, 2027'],
    ['2027-01-02', '2027-01-02', 'Jan 2'],
  ])('formats the range from %s to %s as %s', (startDate, endDate, expectedText) => {
    const range = { startDay: toEpochDay(startDate), endDay: toEpochDay(endDate) };

    expect(buildFormatter().formatDateRange(range)).toBe(expectedText);
  });

  it.each([
    [1, 'Yesterday'],
    [13, '13 days ago'],
    [14, '2 weeks ago'],
    [100, 'Sep 30, 2026'],
  ])('formats %i elapsed days as %s', (dayCount, expectedText) => {
    expect(buildFormatter().formatElapsedDays(TODAY - dayCount)).toBe(expectedText);
  });
});

it.each([
  [1, '1 weigh-in'],
  [3650, '3,650 weigh-ins'],
])('formats a count of %i as %s', (count, expectedText) => {
  expect(buildFormatter().formatCount(count, 'weigh-in')).toBe(expectedText);
});

it.each([
  ['US', { firstWeekday: 0, defaultUnit: 'lb', isMonthFirst: true }],
  ['GB', { firstWeekday: 1, defaultUnit: 'st', isMonthFirst: false }],
  ['EG', { firstWeekday: 6, defaultUnit: 'kg', isMonthFirst: false }],
])('resolves the conventions of %s', (countryCode, expectedRegion) => {
  expect(resolveRegion({ ...US_SETTINGS, countryCode })).toMatchObject(expectedRegion);
});
