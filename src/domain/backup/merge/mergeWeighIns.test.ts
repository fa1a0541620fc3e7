import { EARLIER, mergeSeeds } from '../../../../test/backup/backupBuilders';
import { buildPhoto, buildWeighIn } from '../../../../test/builders';
import { createHealthSyncState } from '../../records/healthSyncState';
import type { WeighIn } from '../../records/weighIn';

function mergeWeighIns(stored: Partial<WeighIn>, ...incoming: Partial<WeighIn>[]) {
  return mergeSeeds({ weighIns: [buildWeighIn(stored)] }, { weighIns: incoming.map(buildWeighIn) })
    .weighIns;
}

describe('two versions of one weigh-in', () => {
  it.each([
    ['2027-01-08T08:59:59+00:00', 80],
    ['2027-01-08T09:00:00+00:00', 80],
    ['2027-01-08T09:00:01+00:00', 85],
    ['2027-01-08T14:00:00+05:30', 80],
  ])('with the incoming one updated at %s keep %d kg', (updatedAt, weightKg) => {
    expect(mergeWeighIns({ id: 'a' }, { id: 'a', weightKg: 85, updatedAt })).toMatchObject([
      { weightKg },
    ]);
  });

  it('keep both notes, the later one first', () => {
    const weighIns = mergeWeighIns(
      { id: 'a', note: 'Tired', updatedAt: EARLIER },
      { id: 'a', note: 'Calm' },
    );

    expect(weighIns).toMatchObject([{ note: 'Calm\n\nTired' }]);
  });

  it('do not regain a value that the later version removed', () => {
    const [weighIn] = mergeWeighIns({ id: 'a' }, { id: 'a', bodyFatPct: 30, updatedAt: EARLIER });

    expect(weighIn.bodyFatPct).toBeUndefined();
  });

  it('keep the photos of both', () => {
    const photos = [buildPhoto(), buildPhoto({ takenAt: EARLIER })];

    expect(
      mergeWeighIns({ id: 'a', photos: [photos[0]] }, { id: 'a', photos: [photos[1]] }),
    ).toMatchObject([{ photos }]);
  });

  it('keep only the stored id of a rematched photo', () => {
    const weighIns = mergeWeighIns(
      { id: 'a', photos: [buildPhoto({ assetId: 'ph://new' })], updatedAt: EARLIER },
      { id: 'a', photos: [buildPhoto({ assetId: 'ph://old' })] },
    );

    expect(weighIns).toMatchObject([{ photos: [{ assetId: 'ph://new' }] }]);
  });

  it('keep each frame of a burst', () => {
    const photos = [buildPhoto(), buildPhoto()];

    expect(mergeWeighIns({ id: 'a', photos: [photos[0]] }, { id: 'a', photos })).toMatchObject([
      { photos },
    ]);
  });
});

describe('weigh-ins with different ids', () => {
  it.each([
    [{ weightKg: 80.05 }, 1],
    [{ weightKg: 80.06 }, 2],
    [{ measuredAt: '2027-01-08T07:01:00+00:00' }, 2],
    [{ measuredAt: '2027-01-08T12:00:00+00:00', isDateOnly: true }, 1],
    [{ weightKg: 90, externalId: 'sample' }, 1],
  ])('that differ by %j merge into %d', (incoming, expectedCount) => {
    expect(mergeWeighIns({ externalId: 'sample' }, incoming)).toHaveLength(expectedCount);
  });

  it('keep the values that only the earlier duplicate has', () => {
    const values = {
      bodyFatPct: 30,
      leanKg: 56,
      externalId: 'sample',
      tagIds: ['mood-calm'],
      note: 'Calm',
    };

    expect(mergeWeighIns({}, { ...values, updatedAt: EARLIER })).toMatchObject([values]);
  });

  it('keep a correction instead of a later sync of the same sample', () => {
    const sample = { source: 'health', externalId: 'sample' } as const;

    expect(
      mergeWeighIns(sample, { ...sample, weightKg: 78, isEdited: true, updatedAt: EARLIER }),
    ).toMatchObject([{ weightKg: 78 }]);
  });

  it('keep a manual entry instead of a later sync of the same measurement', () => {
    const weighIns = mergeWeighIns(
      { source: 'health', externalId: 'sample', weightKg: 80.05 },
      { updatedAt: EARLIER },
    );

    expect(weighIns).toMatchObject([{ source: 'manual', externalId: 'sample', weightKg: 80 }]);
  });

  it('keep the local date of a sample that was synced again in another time zone', () => {
    const sample = { source: 'health', externalId: 'sample' } as const;
    const weighIns = mergeWeighIns(
      { ...sample, measuredAt: '2027-01-07T23:00:00-08:00' },
      { ...sample, updatedAt: EARLIER },
    );

    expect(weighIns).toMatchObject([{ measuredAt: '2027-01-08T07:00:00+00:00' }]);
  });

  it('keep the time when the later duplicate is date-only', () => {
    const weighIns = mergeWeighIns(
      { measuredAt: '2027-01-08T12:00:00+00:00', isDateOnly: true },
      { updatedAt: EARLIER },
    );

    expect(weighIns).toMatchObject([
      { measuredAt: '2027-01-08T07:00:00+00:00', isDateOnly: undefined },
    ]);
  });

  it('stay separate if the backup holds them separately', () => {
    expect(mergeWeighIns({}, {}, {})).toHaveLength(2);
  });
});

describe('a synced weigh-in that the backup lists as deleted', () => {
  const sample = buildWeighIn({ source: 'health', externalId: 'sample' });
  const backupSeed = {
    healthSyncStates: [{ ...createHealthSyncState(EARLIER), deletedExternalIds: ['sample'] }],
  };

  it('is removed', () => {
    expect(mergeSeeds({ weighIns: [sample] }, backupSeed).weighIns).toEqual([]);
  });

  it('is kept if the user edited it on this phone', () => {
    const weighIns = [{ ...sample, isEdited: true }];

    expect(mergeSeeds({ weighIns }, backupSeed).weighIns).toEqual(weighIns);
  });

  it('is kept if an earlier merge restored it', () => {
    expect(mergeSeeds({ ...backupSeed, weighIns: [sample] }, backupSeed).weighIns).toEqual([
      sample,
    ]);
  });
});
