import type { HealthChanges } from '../../domain/health/healthChanges';
import { findChangedHeartRates } from '../../domain/health/heartRates';
import { planWeighInSync } from '../../domain/health/planWeighInSync';
import { createHealthSyncState, type HealthSyncState } from '../../domain/records/healthSyncState';
import type { Journal } from '../../domain/records/journal';
import type { WeighIn } from '../../domain/records/weighIn';
import type { Transaction } from '../createTransaction';
import { importRecords, undoImport, type ImportChanges } from './importOperations';
import { addWeighIns, removeWeighIns } from './weighInOperations';

export interface HealthImport extends ImportChanges {
  previousJournal: Pick<Journal, 'healthSyncStates' | 'heartRateSamples'>;
}

async function updateSyncState(
  transaction: Transaction,
  changes: Partial<HealthSyncState>,
): Promise<void> {
  const [state = createHealthSyncState(transaction.now)] =
    transaction.getJournal().healthSyncStates;
  await transaction.upsertRecords('healthSyncStates', [
    { ...state, ...changes, updatedAt: transaction.now },
  ]);
}

/** Only a weigh-in whose time moved gets a chapter, so that a deleted chapter stays deleted. */
async function updateWeighIns(
  transaction: Transaction,
  weighIns: readonly WeighIn[],
): Promise<void> {
  const storedTimeById = new Map(
    transaction.getJournal().weighIns.map(({ id, measuredAt }) => [id, measuredAt]),
  );
  const hasMoved = ({ id, measuredAt }: WeighIn): boolean => storedTimeById.get(id) !== measuredAt;
  const movedWeighIns = weighIns.filter(hasMoved);
  await transaction.upsertRecords(
    'weighIns',
    weighIns.filter((weighIn) => !hasMoved(weighIn)),
  );
  await removeWeighIns(
    transaction,
    movedWeighIns.map(({ id }) => id),
  );
  await addWeighIns(transaction, movedWeighIns);
}

/** Stores `changes` together with their anchors, and leaves sync enabled. */
export async function applyHealthChanges(
  transaction: Transaction,
  changes: HealthChanges,
): Promise<HealthImport> {
  const { now: updatedAt } = transaction;
  const journal = transaction.getJournal();
  const plan = planWeighInSync(journal, changes);

  if (plan.removedWeighIns.length > 0) {
    await removeWeighIns(
      transaction,
      plan.removedWeighIns.map(({ id }) => id),
    );
  }
  if (plan.updatedWeighIns.length > 0) {
    await updateWeighIns(
      transaction,
      plan.updatedWeighIns.map((weighIn) => ({ ...weighIn, updatedAt })),
    );
  }
  const importChanges = await importRecords(transaction, {
    weighIns: plan.newWeighIns,
    injections: [],
  });
  const heartRates = findChangedHeartRates(journal.heartRateSamples, changes.heartRates);
  await transaction.upsertRecords(
    'heartRateSamples',
    heartRates.map((sample) => ({ ...sample, updatedAt })),
  );
  await updateSyncState(transaction, {
    isEnabled: true,
    anchors: changes.anchors,
    duplicateExternalIds: plan.duplicateExternalIds,
    lastSyncedAt: updatedAt,
  });
  return { ...importChanges, previousJournal: journal };
}

/** Synced records are kept. Enabling sync again starts with a full read. */
export function disableHealthSync(transaction: Transaction): Promise<void> {
  return updateSyncState(transaction, { isEnabled: false, anchors: {} });
}

/** Removes the records that applyHealthChanges added, and disables sync. */
export async function undoHealthImport(
  transaction: Transaction,
  { previousJournal, ...importChanges }: HealthImport,
): Promise<void> {
  const previousIds = new Set(previousJournal.heartRateSamples.map(({ id }) => id));
  const addedIds = transaction
    .getJournal()
    .heartRateSamples.map(({ id }) => id)
    .filter((id) => !previousIds.has(id));
  await undoImport(transaction, importChanges);
  await transaction.deleteRecords('heartRateSamples', addedIds);
  await updateSyncState(transaction, {
    duplicateExternalIds: previousJournal.healthSyncStates[0]?.duplicateExternalIds ?? [],
  });
  await disableHealthSync(transaction);
}
