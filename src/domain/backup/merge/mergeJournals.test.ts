import { EARLIER, mergeSeeds } from '../../../../test/backup/backupBuilders';
import { buildInjection, buildTag, buildWeighIn, NOW } from '../../../../test/builders';
import { createHealthSyncState } from '../../records/healthSyncState';

const DATED_RECORD = { id: '2027-01-04', date: '2027-01-04', note: '', updatedAt: NOW };

describe('the profile', () => {
  it('of a freshly onboarded phone does not overwrite the goal', () => {
    const { profiles } = mergeSeeds(
      { profile: { goalKg: 90 } },
      { profile: { goalKg: 75, createdAt: EARLIER, updatedAt: EARLIER } },
    );

    expect(profiles).toMatchObject([{ goalKg: 75 }]);
  });

  it('stays if it was created before the incoming one', () => {
    const { profiles } = mergeSeeds(
      { profile: { goalKg: 90, createdAt: EARLIER, updatedAt: EARLIER } },
      { profile: { goalKg: 75 } },
    );

    expect(profiles).toMatchObject([{ goalKg: 90 }]);
  });

  it('takes the later settings of the same journal', () => {
    const { profiles } = mergeSeeds(
      { profile: { goalKg: 90, updatedAt: EARLIER } },
      { profile: { goalKg: 75 } },
    );

    expect(profiles).toMatchObject([{ goalKg: 75 }]);
  });

  it('takes the later backup time', () => {
    const { profiles } = mergeSeeds(
      { profile: { lastBackupAt: EARLIER } },
      { profile: { lastBackupAt: NOW } },
    );

    expect(profiles).toMatchObject([{ lastBackupAt: NOW }]);
  });

  it('does not take the time of a backup that lacks an earlier entry', () => {
    const { profiles } = mergeSeeds(
      { weighIns: [buildWeighIn({ updatedAt: EARLIER })] },
      { profile: { lastBackupAt: NOW } },
    );

    expect(profiles[0].lastBackupAt).toBeUndefined();
  });

  it('takes the time of a backup that lacks only later entries', () => {
    const { profiles } = mergeSeeds(
      { weighIns: [buildWeighIn()] },
      { profile: { lastBackupAt: EARLIER } },
    );

    expect(profiles).toMatchObject([{ lastBackupAt: EARLIER }]);
  });
});

describe('tags', () => {
  it('hold each built-in tag once', () => {
    expect(mergeSeeds({}, {}).tags).toHaveLength(32);
  });

  it('with the same label become the stored one', () => {
    const journal = mergeSeeds(
      { tags: [buildTag({ id: 'stored', label: 'Rowing' })] },
      {
        tags: [buildTag({ id: 'incoming', label: 'rowing' })],
        weighIns: [buildWeighIn({ tagIds: ['incoming'] })],
      },
    );

    expect(journal).toMatchObject({ tags: [{ id: 'stored' }], weighIns: [{ tagIds: ['stored'] }] });
  });

  it('take a later label', () => {
    const { tags } = mergeSeeds(
      { tags: [buildTag({ id: 'a', updatedAt: EARLIER })] },
      { tags: [buildTag({ id: 'a', label: 'Sculling' })] },
    );

    expect(tags).toMatchObject([{ label: 'Sculling' }]);
  });

  it('do not take a later label that another tag has', () => {
    const { tags } = mergeSeeds(
      { tags: [buildTag({ id: 'a', updatedAt: EARLIER }), buildTag({ label: 'Sculling' })] },
      { tags: [buildTag({ id: 'a', label: 'Sculling' })] },
    );

    expect(tags).toMatchObject([{ label: 'Rowing' }, { label: 'Sculling' }]);
  });

  it('do not take the label of a tag whose own rename was refused', () => {
    const storedTags = ['Cycling', 'Rowing', 'Sculling'].map((label) =>
      buildTag({ id: label, label, updatedAt: EARLIER }),
    );
    const incomingTags = [
      buildTag({ id: 'Cycling', label: 'Rowing' }),
      buildTag({ id: 'Rowing', label: 'Sculling' }),
    ];

    expect(mergeSeeds({ tags: storedTags }, { tags: incomingTags }).tags).toEqual(storedTags);
  });
});

it('merges duplicate injections into one with the values of both', () => {
  const { injections } = mergeSeeds(
    { injections: [buildInjection({ note: 'Easy' })] },
    { injections: [buildInjection({ note: 'New pen', site: 'Left thigh', updatedAt: EARLIER })] },
  );

  expect(injections).toMatchObject([{ note: 'Easy\n\nNew pen', site: 'Left thigh' }]);
});

it('keeps two injections of a split dose that both journals imported', () => {
  const { injections } = mergeSeeds(
    { injections: [buildInjection(), buildInjection()] },
    { injections: [buildInjection(), buildInjection()] },
  );

  expect(injections).toHaveLength(2);
});

it('keeps the time of an injection whose later duplicate is date-only', () => {
  const injectedAt = '2027-01-04T20:15:00+00:00';
  const { injections } = mergeSeeds(
    { injections: [buildInjection({ injectedAt: '2027-01-04T12:00:00+00:00', isDateOnly: true })] },
    { injections: [buildInjection({ injectedAt, updatedAt: EARLIER })] },
  );

  expect(injections).toMatchObject([{ injectedAt, isDateOnly: undefined }]);
});

it('merges the side-effect logs of one date, preferring the later severity', () => {
  const nausea = { key: 'glp1-nausea', severity: 0 };
  const fatigue = { key: 'glp1-fatigue', severity: 1 };
  const { sideEffectLogs } = mergeSeeds(
    { sideEffectLogs: [{ ...DATED_RECORD, symptoms: [nausea] }] },
    {
      sideEffectLogs: [
        { ...DATED_RECORD, symptoms: [{ ...nausea, severity: 3 }, fatigue], updatedAt: EARLIER },
      ],
    },
  );

  expect(sideEffectLogs).toMatchObject([{ symptoms: [nausea, fatigue] }]);
});

it('keeps the later check-in of one date', () => {
  const checkIn = { ...DATED_RECORD, hunger: 4, stability: 'up' } as const;
  const { taperCheckIns } = mergeSeeds(
    { taperCheckIns: [{ ...checkIn, hunger: 1, updatedAt: EARLIER }] },
    { taperCheckIns: [checkIn] },
  );

  expect(taperCheckIns).toEqual([checkIn]);
});

it.each([
  ['07:30', 1],
  ['07:31', 2],
])('merges daily reminders at 07:30 and %s into %d', (time, expectedCount) => {
  const reminder = {
    kind: 'weighIn',
    schedule: { type: 'daily' },
    enabled: true,
    updatedAt: NOW,
  } as const;
  const { reminders } = mergeSeeds(
    { reminders: [{ ...reminder, id: 'a', time: '07:30' }] },
    { reminders: [{ ...reminder, id: 'b', time }] },
  );

  expect(reminders).toHaveLength(expectedCount);
});

it.each(['deletedExternalIds', 'duplicateExternalIds'])(
  'keeps the %s of both journals',
  (fieldName) => {
    const { healthSyncStates } = mergeSeeds(
      { healthSyncStates: [{ ...createHealthSyncState(NOW), [fieldName]: ['a', 'b'] }] },
      { healthSyncStates: [{ ...createHealthSyncState(NOW), [fieldName]: ['b', 'c'] }] },
    );

    expect(healthSyncStates).toMatchObject([{ [fieldName]: ['a', 'b', 'c'] }]);
  },
);
