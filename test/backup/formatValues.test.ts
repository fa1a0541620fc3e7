import { RECORD_SCHEMAS } from '../../src/domain/records/journal';
import journal from '../fixtures/format-1/journal.json';

// The fixtures hold every field, but not every enum value, range limit and absent optional field.
// A schema that rejects one of these makes existing backups impossible to restore.
it.each([
  ['profiles', 'unit', ['kg', 'lb', 'st']],
  ['profiles', 'heightCm', [undefined, 90, 250]],
  ['profiles', 'goalKg', [undefined, 20, 400]],
  ['profiles', 'goalMode', ['reach', 'maintain']],
  ['profiles', 'maintenanceRangeKg', [0.4, 10]],
  ['profiles', 'startDate', [undefined, '1900-01-01', '2999-12-31']],
  ['profiles', 'doseIntervalDays', [1, 90]],
  ['profiles', 'lastBackupAt', [undefined]],
  ['weighIns', 'measuredAt', ['1900-01-01T00:00:00-12:00', '2999-12-31T23:59:59+14:00']],
  ['weighIns', 'weightKg', [20, 400]],
  ['weighIns', 'bodyFatPct', [2, 70]],
  ['weighIns', 'leanKg', [0.01, 400]],
  [
    'weighIns',
    'photos',
    [[{ assetId: '1', takenAt: '1970-01-01T00:00:00+00:00', width: 0, height: 0 }]],
  ],
  ['injections', 'doseMg', [0.001, 1000]],
  ['sideEffectLogs', 'symptoms', [[], [{ key: 'glp1-nausea', severity: 3 }]]],
  ['taperCheckIns', 'hunger', [1, 5]],
  ['taperCheckIns', 'stability', ['stable', 'up', 'down']],
  ['reminders', 'schedule', [{ type: 'weekly', weekday: 6 }]],
  ['reminders', 'time', ['00:00', '23:59']],
  [
    'alertStates',
    'kind',
    ['plateau', 'rapidLoss', 'maintenanceOffer', 'backup', 'milestone', 'camera'],
  ],
  ['heartRateSamples', 'bpm', [61.5]],
  ['healthSyncStates', 'lastSyncedAt', [undefined]],
])('accepts the format 1 values of %s.%s', (collectionName, fieldName, values) => {
  const records = values.map((value) => ({ ...journal[collectionName][0], [fieldName]: value }));

  expect(RECORD_SCHEMAS[collectionName].array().parse(records)).toEqual(records);
});
