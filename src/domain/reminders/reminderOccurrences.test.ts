import { createNamedTimeZone } from '../../../dev/fakes/createNamedTimeZone';
import { buildReminder, buildReminderHistory } from '../../../test/reminderBuilders';
import { toEpochDay } from '../dates/epochDay';
import { listReminderOccurrences, parseOccurrenceKind } from './reminderOccurrences';

function listOccurrences(reminders, { date = '2027-01-08', timeZoneName = 'UTC' } = {}) {
  return listReminderOccurrences(
    reminders.map(buildReminder),
    buildReminderHistory(),
    toEpochDay(date),
    createNamedTimeZone(timeZoneName),
  );
}

function formatInstant({ epochMs }) {
  return new Date(epochMs).toISOString().slice(0, 16);
}

describe('listReminderOccurrences', () => {
  it('returns at most 60 occurrences', () => {
    expect(listOccurrences([{ time: '08:00' }, { time: '20:00' }])).toHaveLength(60);
  });

  it('orders the occurrences of all reminders by time', () => {
    const occurrences = listOccurrences([{ time: '20:00' }, { kind: 'shot', time: '08:00' }]);

    expect(occurrences.slice(0, 3).map(({ id }) => id)).toEqual([
      'shot/2027-01-08T08:00',
      'weighIn/2027-01-08T20:00',
      'shot/2027-01-09T08:00',
    ]);
  });

  it('omits a disabled reminder', () => {
    expect(listOccurrences([{ enabled: false }])).toEqual([]);
  });

  it('merges reminders of one kind at the same time', () => {
    const occurrences = listOccurrences([{}, { schedule: { type: 'weekly', weekday: 5 } }]);

    expect(occurrences.slice(0, 2).map(formatInstant)).toEqual([
      '2027-01-08T10:00',
      '2027-01-09T10:00',
    ]);
  });

  it.each([
    ['08:00', '2027-03-13', ['2027-03-13T13:00', '2027-03-14T12:00']],
    ['08:00', '2027-11-06', ['2027-11-06T12:00', '2027-11-07T13:00']],
    ['02:30', '2027-03-14', ['2027-03-14T07:30', '2027-03-15T06:30']],
    ['01:30', '2027-11-07', ['2027-11-07T05:30', '2027-11-08T06:30']],
  ])(
    'occurs once a day at %s across the daylight saving change from %s',
    (time, date, expectedInstants) => {
      const occurrences = listOccurrences([{ time }], { date, timeZoneName: 'America/New_York' });

      expect(occurrences.slice(0, 2).map(formatInstant)).toEqual(expectedInstants);
    },
  );
});

describe('parseOccurrenceKind', () => {
  it.each([
    ['weighIn/2027-01-08T08:00', 'weighIn'],
    ['taper/2027-01-08T08:00', 'taper'],
    ['2147483647', undefined],
  ])('parses %s as %s', (id, expectedKind) => {
    expect(parseOccurrenceKind(id)).toBe(expectedKind);
  });
});
