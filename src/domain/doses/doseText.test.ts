import { buildFormatter, buildInjection, TODAY } from '../../../test/builders';
import { formatInterval, formatNextInjection, formatTimeAndSite } from './doseText';

it.each([
  [-1, undefined],
  [0, 'next one today'],
  [1, 'next one tomorrow'],
  [2, 'next Jan 10'],
])('formats a next injection in %d days as %s', (dayCount, expectedText) => {
  expect(formatNextInjection(TODAY + dayCount, TODAY, buildFormatter())).toBe(expectedText);
});

it.each([
  [1, 'Every day'],
  [10, 'Every 10 days'],
])('formats an interval of %d as %s', (intervalDays, expectedText) => {
  expect(formatInterval(intervalDays)).toBe(expectedText);
});

it.each([
  [{ site: 'Left arm' }, '8:00 AM · Left arm'],
  [{ site: 'Left arm', isDateOnly: true }, 'Left arm'],
  [{}, '8:00 AM'],
])('formats an injection with %j as "%s"', (overrides, expectedText) => {
  expect(formatTimeAndSite(buildInjection(overrides), buildFormatter())).toBe(expectedText);
});
