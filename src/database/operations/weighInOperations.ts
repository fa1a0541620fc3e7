import {
  createMissingChapters,
  findEmptyAutomaticChapters,
} from '../../domain/chapters/automaticChapters';
import type { Draft } from '../../domain/records/fields';
import { createHealthSyncState } from '../../domain/records/healthSyncState';
import { getWeighInDay, isManagedBySync, type WeighIn } from '../../domain/records/weighIn';
import type { Transaction } from '../createTransaction';

async function deleteEmptyAutomaticChapters(transaction: Transaction): Promise<void> {
  const { chapters, weighIns } = transaction.getJournal();
  const emptyChapterIds = findEmptyAutomaticChapters(chapters, weighIns).map(({ id }) => id);
  await transaction.deleteRecords('chapters', emptyChapterIds);
}

/** Stores `weighIns`, and creates automatic chapters for the dates that no chapter covers. */
export async function addWeighIns(
  transaction: Transaction,
  weighIns: readonly WeighIn[],
): Promise<void> {
  const { chapters } = transaction.getJournal();
  await transaction.upsertRecords('weighIns', weighIns);
  await transaction.upsertRecords(
    'chapters',
    createMissingChapters(chapters, weighIns.map(getWeighInDay), transaction),
  );
}

/** Removes the weigh-ins, and the automatic chapters that they leave empty. */
export async function removeWeighIns(
  transaction: Transaction,
  weighInIds: readonly string[],
): Promise<void> {
  await transaction.deleteRecords('weighIns', weighInIds);
  await deleteEmptyAutomaticChapters(transaction);
}

/** Stores a weigh-in that the user entered or changed. */
export async function saveWeighIn(transaction: Transaction, draft: Draft<WeighIn>): Promise<void> {
  const storedWeighIn = transaction.getJournal().weighIns.find(({ id }) => id === draft.id);
  if (!storedWeighIn) {
    // Health sync can remove a weigh-in while its editor is open, and must not remove it again.
    const newWeighIn = isManagedBySync(draft) ? { ...draft, isEdited: true } : draft;
    await addWeighIns(transaction, [{ ...newWeighIn, updatedAt: transaction.now }]);
    return;
  }

  const weighIn = { ...draft, isEdited: true, updatedAt: transaction.now };
  if (getWeighInDay(weighIn) === getWeighInDay(storedWeighIn)) {
    // An edit on the same date must not recreate a chapter that the user deleted.
    await transaction.upsertRecords('weighIns', [weighIn]);
    return;
  }
  await addWeighIns(transaction, [weighIn]);
  await deleteEmptyAutomaticChapters(transaction);
}

/** Deletes a weigh-in at the user's request. Health sync does not add it again. */
export async function deleteWeighIn(
  transaction: Transaction,
  { id, externalId }: Pick<WeighIn, 'id' | 'externalId'>,
): Promise<void> {
  await removeWeighIns(transaction, [id]);
  if (externalId === undefined) {
    return;
  }
  const [state = createHealthSyncState(transaction.now)] =
    transaction.getJournal().healthSyncStates;
  const deletedExternalIds = [...state.deletedExternalIds, externalId];
  await transaction.upsertRecords('healthSyncStates', [
    { ...state, deletedExternalIds, updatedAt: transaction.now },
  ]);
}
