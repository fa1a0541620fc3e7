import { buildWeighIn, getTimestampDaysAgo } from '../../../test/builders';
import { buildHealthSample, openSyncedDatabase } from '../../../test/openSyncedDatabase';
import { deleteWeighIn, saveWeighIn } from '../../database/operations/weighInOperations';

/** Syncs one 80 kg sample with the id `weight`. */
async function openWithSyncedWeight() {
  const context = await openSyncedDatabase();
  context.healthStore.upsertSample('weight', buildHealthSample('weight', 80));
  await context.runSync();
  return { ...context, weighIn: context.getWeighIns()[0] };
}

describe('measurements', () => {
  it('joins samples that arrive in different pages', async () => {
    const { healthStore, runSync, getWeighIns } = await openSyncedDatabase();
    healthStore.state.pageSize = 1;
    healthStore.upsertSample('weight', buildHealthSample('earlier', 81, 1));
    healthStore.upsertSample('weight', buildHealthSample('weight', 80));
    healthStore.upsertSample('bodyFat', buildHealthSample('fat', 25));

    await runSync();

    expect(getWeighIns().map(({ bodyFatPct }) => bodyFatPct)).toEqual([undefined, 25]);
  });

  it('adds body fat that arrives one sync after its weight', async () => {
    const { healthStore, runSync, getWeighIns, weighIn } = await openWithSyncedWeight();

    healthStore.upsertSample('bodyFat', buildHealthSample('fat', 25));
    await runSync();

    expect(getWeighIns()).toEqual([{ ...weighIn, bodyFatPct: 25 }]);
  });

  it('adds body fat that arrived one sync before its weight', async () => {
    const { healthStore, runSync, getWeighIns } = await openSyncedDatabase();
    healthStore.upsertSample('bodyFat', buildHealthSample('fat', 25));
    await runSync();

    healthStore.upsertSample('weight', buildHealthSample('weight', 80));
    await runSync();

    expect(getWeighIns()).toMatchObject([{ weightKg: 80, bodyFatPct: 25 }]);
  });

  it('follows a weight that was corrected in the health store', async () => {
    const { healthStore, runSync, getWeightsKg } = await openWithSyncedWeight();

    healthStore.upsertSample('weight', buildHealthSample('weight', 81));
    await runSync();

    expect(getWeightsKg()).toEqual([81]);
  });

  it('moves a sample with a corrected date to the chapter of that month', async () => {
    const { database, healthStore, runSync } = await openWithSyncedWeight();

    healthStore.upsertSample('weight', buildHealthSample('weight', 80, 30));
    await runSync();

    expect(database.getJournal().chapters).toMatchObject([{ startDate: '2026-12-01' }]);
  });

  it('keeps the local date when a sample is read again in another time zone', async () => {
    const { clock, healthStore, runSync, getWeighIns } = await openWithSyncedWeight();

    clock.setTimeZone('America/Los_Angeles');
    healthStore.expireAnchors();
    await runSync();

    expect(getWeighIns()).toMatchObject([{ measuredAt: getTimestampDaysAgo(0) }]);
  });
});

describe('deletions in the health store', () => {
  it('removes the weigh-in of a deleted sample', async () => {
    const { healthStore, runSync, getWeighIns } = await openWithSyncedWeight();

    healthStore.deleteSample('weight', 'weight');
    await runSync();

    expect(getWeighIns()).toEqual([]);
  });

  it('keeps the weigh-in of a deleted sample after the user added a note', async () => {
    const { database, healthStore, runSync, getWeightsKg, weighIn } = await openWithSyncedWeight();
    await database.runTransaction((transaction) =>
      saveWeighIn(transaction, { ...weighIn, note: 'Slept well' }),
    );

    healthStore.deleteSample('weight', 'weight');
    await runSync();

    expect(getWeightsKg()).toEqual([80]);
  });

  it('keeps a weigh-in that the user saved after sync had removed it', async () => {
    const { database, healthStore, runSync, getWeighIns, weighIn } = await openWithSyncedWeight();
    healthStore.deleteSample('weight', 'weight');
    await runSync();
    await database.runTransaction((transaction) =>
      saveWeighIn(transaction, { ...weighIn, note: 'Slept well' }),
    );

    healthStore.expireAnchors();
    await runSync();

    expect(getWeighIns()).toMatchObject([{ note: 'Slept well' }]);
  });

  it('clears the body fat of a deleted sample', async () => {
    const { healthStore, runSync, getWeighIns, weighIn } = await openWithSyncedWeight();
    healthStore.upsertSample('bodyFat', buildHealthSample('fat', 25));
    await runSync();

    healthStore.deleteSample('bodyFat', 'fat');
    await runSync();

    expect(getWeighIns()).toEqual([weighIn]);
  });

  it('keeps body fat that is no longer readable', async () => {
    const stored = buildWeighIn({ source: 'health', externalId: 'weight', bodyFatPct: 25 });
    const { healthStore, runSync, getWeighIns } = await openSyncedDatabase({ weighIns: [stored] });

    healthStore.upsertSample('weight', buildHealthSample('weight', 80));
    await runSync();

    expect(getWeighIns()).toEqual([stored]);
  });

  it('keeps synced weigh-ins when the health store reads as empty', async () => {
    const { healthStore, runSync, getWeightsKg } = await openWithSyncedWeight();

    healthStore.clearSamples();
    await runSync();

    expect(getWeightsKg()).toEqual([80]);
  });

  it('keeps one weigh-in when a sample is rewritten under a new id', async () => {
    const { healthStore, runSync, getWeighIns } = await openWithSyncedWeight();

    healthStore.deleteSample('weight', 'weight');
    healthStore.upsertSample('weight', buildHealthSample('rewritten', 80));
    await runSync();

    expect(getWeighIns()).toMatchObject([{ externalId: 'rewritten' }]);
  });

  it('replaces a deleted sample with the copy that was skipped as its duplicate', async () => {
    const { healthStore, runSync, getWeighIns } = await openWithSyncedWeight();
    healthStore.upsertSample('weight', buildHealthSample('copy', 80));
    await runSync();

    healthStore.deleteSample('weight', 'weight');
    await runSync();

    expect(getWeighIns()).toMatchObject([{ externalId: 'copy' }]);
  });
});

describe('changes by the user', () => {
  it('does not overwrite an edited weigh-in', async () => {
    const { database, healthStore, runSync, getWeightsKg, weighIn } = await openWithSyncedWeight();
    await database.runTransaction((transaction) =>
      saveWeighIn(transaction, { ...weighIn, weightKg: 79 }),
    );

    healthStore.upsertSample('weight', buildHealthSample('weight', 81));
    await runSync();

    expect(getWeightsKg()).toEqual([79]);
  });

  it.each([
    ['a full read', (healthStore) => healthStore.expireAnchors()],
    [
      'a copy from another app',
      (healthStore) => healthStore.upsertSample('weight', buildHealthSample('copy', 80)),
    ],
  ])('does not restore a deleted weigh-in through %s', async (_, changeStore) => {
    const { database, healthStore, runSync, getWeighIns, weighIn } = await openWithSyncedWeight();
    await database.runTransaction((transaction) => deleteWeighIn(transaction, weighIn));

    changeStore(healthStore);
    await runSync();

    expect(getWeighIns()).toEqual([]);
  });
});

describe('a sample that duplicates a manual weigh-in', () => {
  const manualWeighIn = buildWeighIn({ weightKg: 80.05 });

  async function openWithSkippedSample() {
    const context = await openSyncedDatabase({ weighIns: [manualWeighIn] });
    context.healthStore.upsertSample('weight', buildHealthSample('weight', 80));
    await context.runSync();
    return context;
  }

  it('is skipped', async () => {
    const { getWeighIns } = await openWithSkippedSample();

    expect(getWeighIns()).toEqual([manualWeighIn]);
  });

  it('stays skipped after the user deletes the manual weigh-in', async () => {
    const { database, healthStore, runSync, getWeighIns } = await openWithSkippedSample();
    await database.runTransaction((transaction) => deleteWeighIn(transaction, manualWeighIn));

    healthStore.expireAnchors();
    await runSync();

    expect(getWeighIns()).toEqual([]);
  });

  it('leaves the manual weigh-in when it is deleted', async () => {
    const { healthStore, runSync, getWeighIns } = await openWithSkippedSample();

    healthStore.deleteSample('weight', 'weight');
    await runSync();

    expect(getWeighIns()).toEqual([manualWeighIn]);
  });
});
