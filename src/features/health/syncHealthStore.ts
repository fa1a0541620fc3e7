import type { JournalDatabase } from '../../database/openJournalDatabase';
import { applyHealthChanges } from '../../database/operations/healthOperations';
import { readHealthChanges, type HealthServices } from './readHealthChanges';

/**
 * Runs one incremental sync, and resolves to the number of weigh-ins that it added. It resolves to
 * undefined, and stores nothing, if sync is disabled or has no permission.
 */
export async function syncHealthStore(
  services: HealthServices,
  database: JournalDatabase,
): Promise<number | undefined> {
  const journal = database.getJournal();
  const [initialState] = journal.healthSyncStates;
  if (!initialState?.isEnabled || (await services.healthStore.getPermission()) !== 'granted') {
    return undefined;
  }
  const changes = await readHealthChanges(services, journal);

  return database.runTransaction(async (transaction) => {
    // Erasing, restoring or disabling sync during the read invalidates its result.
    const [state] = transaction.getJournal().healthSyncStates;
    const hasSameAnchors = JSON.stringify(state?.anchors) === JSON.stringify(initialState.anchors);
    if (!state?.isEnabled || !hasSameAnchors) {
      return undefined;
    }
    const { weighIns } = await applyHealthChanges(transaction, changes);
    return weighIns.length;
  });
}
