import { createFakeHealthStore } from '../dev/fakes/createFakeHealthStore';
import { createHealthSyncState } from '../src/domain/records/healthSyncState';
import type { Journal } from '../src/domain/records/journal';
import { syncHealthStore } from '../src/features/health/syncHealthStore';
import { getTimestampDaysAgo, NOW } from './builders';
import { openTestDatabase } from './testDatabase';

export const ENABLED_SYNC_STATE = { ...createHealthSyncState(NOW), isEnabled: true };

/** The sample is taken at 07:00, the default time of buildWeighIn. */
export function buildHealthSample(id: string, value: number, daysAgo = 0) {
  return { id, value, epochMs: Date.parse(getTimestampDaysAgo(daysAgo)) };
}

/** Opens a real database that has sync enabled, beside an empty health store with permission. */
export async function openSyncedDatabase(records: Partial<Journal> = {}) {
  const { clock, database, sqlFaults } = await openTestDatabase({
    healthSyncStates: [ENABLED_SYNC_STATE],
    ...records,
  });
  const healthStore = createFakeHealthStore(clock);
  healthStore.state.permission = 'granted';

  return {
    clock,
    database,
    healthStore,
    sqlFaults,
    runSync: () => syncHealthStore({ clock, healthStore }, database),
    getWeighIns: () => database.getJournal().weighIns,
    getWeightsKg: () => database.getJournal().weighIns.map(({ weightKg }) => weightKg),
  };
}
