import { TODAY } from '../../../test/builders';
import {
  buildHealthSample,
  ENABLED_SYNC_STATE,
  openSyncedDatabase,
} from '../../../test/openSyncedDatabase';
import { disableHealthSync } from '../../database/operations/healthOperations';

/** Holds three weights in three pages, none of them synced yet. */
async function openWithPendingSamples() {
  const context = await openSyncedDatabase();
  context.healthStore.state.pageSize = 1;
  context.healthStore.state.heartRates.resting = [{ day: TODAY, bpm: 60 }];
  context.healthStore.upsertSample('weight', buildHealthSample('first', 82, 20));
  context.healthStore.upsertSample('weight', buildHealthSample('second', 81, 10));
  context.healthStore.upsertSample('weight', buildHealthSample('third', 80, 5));
  return context;
}

describe('repeated syncs', () => {
  it.each(['weighIns', 'chapters', 'heartRateSamples'])(
    'does not rewrite unchanged %s in a full read',
    async (collectionName) => {
      const { database, healthStore, runSync } = await openWithPendingSamples();
      await runSync();
      const records = database.getJournal()[collectionName];

      healthStore.expireAnchors();
      await runSync();

      expect(database.getJournal()[collectionName]).toBe(records);
    },
  );

  it('adds nothing in a second sync', async () => {
    const { runSync, getWeightsKg } = await openWithPendingSamples();

    await runSync();
    await runSync();

    expect(getWeightsKg()).toEqual([82, 81, 80]);
  });

  it('adds nothing twice in two concurrent syncs', async () => {
    const { runSync, getWeightsKg } = await openWithPendingSamples();

    await Promise.all([runSync(), runSync()]);

    expect(getWeightsKg()).toEqual([82, 81, 80]);
  });

  it('continues from the stored anchor', async () => {
    const { healthStore, runSync } = await openWithPendingSamples();
    await runSync();
    const readChanges = jest.spyOn(healthStore, 'readChanges');

    await runSync();

    expect(readChanges.mock.calls).toEqual([
      ['weight', '0:3'],
      ['bodyFat', '0:0'],
      ['leanMass', '0:0'],
    ]);
  });

  it('finds a sample that was added before the anchor expired', async () => {
    const { healthStore, runSync, getWeightsKg } = await openWithPendingSamples();
    await runSync();

    healthStore.upsertSample('weight', buildHealthSample('fourth', 79));
    healthStore.expireAnchors();
    await runSync();

    expect(getWeightsKg()).toEqual([82, 81, 80, 79]);
  });
});

describe('failures', () => {
  it('stores nothing after a failure between pages', async () => {
    const { database, healthStore, runSync } = await openWithPendingSamples();
    const journal = database.getJournal();

    healthStore.state.remainingReadCount = 2;
    await expect(runSync()).rejects.toThrow('read failed');

    expect(database.getJournal()).toBe(journal);
  });

  it.each([0, 1, 2, 3, 4, 5])(
    'recovers every sample after a failure that follows %i reads',
    async (readCount) => {
      const { healthStore, runSync, getWeightsKg } = await openWithPendingSamples();
      healthStore.state.remainingReadCount = readCount;
      await expect(runSync()).rejects.toThrow('read failed');

      healthStore.state.remainingReadCount = Infinity;
      await runSync();

      expect(getWeightsKg()).toEqual([82, 81, 80]);
    },
  );

  it('recovers every sample after a failed commit', async () => {
    const { sqlFaults, runSync, getWeightsKg } = await openWithPendingSamples();
    sqlFaults.failNextWrite();
    await expect(runSync()).rejects.toThrow('SQLITE_IOERR');

    await runSync();

    expect(getWeightsKg()).toEqual([82, 81, 80]);
  });

  it('rejects when a full read reports an expired anchor', async () => {
    const { healthStore, runSync } = await openWithPendingSamples();
    jest.spyOn(healthStore, 'readChanges').mockResolvedValue({ status: 'anchorExpired' });

    await expect(runSync()).rejects.toThrow('expired during a full read');
  });
});

describe('preconditions', () => {
  it.each(['undetermined', 'denied', 'unavailable'])(
    'reads nothing with %s permission',
    async (permission) => {
      const { healthStore, runSync } = await openWithPendingSamples();
      healthStore.state.permission = permission;

      await expect(runSync()).resolves.toBeUndefined();
    },
  );

  it('adds nothing while sync is disabled', async () => {
    const { database, runSync, getWeighIns } = await openWithPendingSamples();
    await database.runTransaction(disableHealthSync);

    await runSync();

    expect(getWeighIns()).toEqual([]);
  });

  it.each([
    ['an erase', (transaction) => transaction.deleteRecords('healthSyncStates', ['healthSync'])],
    [
      'a restore',
      (transaction) => transaction.upsertRecords('healthSyncStates', [ENABLED_SYNC_STATE]),
    ],
    ['disabling sync', disableHealthSync],
  ])('discards a read that was in flight during %s', async (_, operation) => {
    const { database, healthStore, runSync } = await openWithPendingSamples();
    await runSync();
    healthStore.upsertSample('weight', buildHealthSample('fourth', 79));
    const resumeReads = healthStore.pauseReads();
    const pendingSync = runSync();
    await database.runTransaction(operation);
    const journal = database.getJournal();

    resumeReads();
    await pendingSync;

    expect(database.getJournal()).toBe(journal);
  });
});
