import { createNamedTimeZone } from '../../../dev/fakes/createNamedTimeZone';
import { toEpochDay } from './epochDay';
import {
  compareTimestamps,
  createTimestampAtInstant,
  createTimestampAtLocalTime,
  getDayStartEpochMs,
} from './timestamp';

it.each([
  ['America/Los_Angeles', '2027-01-07T23:00:00-08:00'],
  ['Asia/Kolkata', '2027-01-08T12:30:00+05:30'],
  ['Pacific/Auckland', '2027-01-08T20:00:00+13:00'],
  ['UTC', '2027-01-08T07:00:00+00:00'],
])('formats an instant in %s as %s', (timeZoneName, expectedTimestamp) => {
  const epochMs = Date.parse('2027-01-08T07:00:00Z');

  expect(createTimestampAtInstant(epochMs, createNamedTimeZone(timeZoneName))).toBe(
    expectedTimestamp,
  );
});

it.each([
  ['before the spring transition', '2026-03-08', '01:30', '-05:00'],
  ['skipped by the spring transition', '2026-03-08', '02:30', '-05:00'],
  ['after the spring transition', '2026-03-08', '08:00', '-04:00'],
  ['repeated by the autumn transition', '2026-11-01', '01:30', '-04:00'],
  ['after the autumn transition', '2026-11-01', '08:00', '-05:00'],
])('resolves the offset of a New York time %s', (_description, date, time, expectedOffset) => {
  const timeZone = createNamedTimeZone('America/New_York');

  expect(createTimestampAtLocalTime(date, time, timeZone)).toBe(
    `${date}T${time}:00${expectedOffset}`,
  );
});

it('starts a day at 01:00 when a transition skips its midnight', () => {
  const epochMs = getDayStartEpochMs(
    toEpochDay('2024-09-08'),
    createNamedTimeZone('America/Santiago'),
  );

  expect(epochMs).toBe(Date.parse('2024-09-08T01:00:00-03:00'));
});

it.each([
  ['one date by instant', '2027-01-08T10:00:00+00:00', '2027-01-08T09:00:00-08:00'],
  ['two dates by date', '2027-01-08T20:00:00-08:00', '2027-01-09T07:00:00+13:00'],
])('orders timestamps of %s', (_description, firstTimestamp, secondTimestamp) => {
  expect(compareTimestamps(firstTimestamp, secondTimestamp)).toBeLessThan(0);
});
