import { removeDuplicates } from '../../domain/duplicates/removeDuplicates';
import type { ImportedRecords } from '../../domain/import/importedRecords';
import type { Injection } from '../../domain/records/injection';
import type { WeighIn } from '../../domain/records/weighIn';
import type { Transaction } from '../createTransaction';
import { updateProfile } from './profileOperations';
import { addWeighIns, removeWeighIns } from './weighInOperations';

/** What one import changed. */
export interface ImportChanges {
  weighIns: readonly WeighIn[];
  injections: readonly Injection[];
  hasEnabledGlp1Mode: boolean;
}

/**
 * Stores the `records` that the journal does not hold yet. Adding an injection enables GLP-1 mode,
 * without which it would be hidden.
 */
export async function importRecords(
  transaction: Transaction,
  records: ImportedRecords,
): Promise<ImportChanges> {
  const { createId, now: updatedAt } = transaction;
  const journal = transaction.getJournal();
  // A health sync can commit between the preview and this transaction.
  const uniqueRecords = removeDuplicates(records, journal);
  const weighIns = uniqueRecords.weighIns.map((weighIn): WeighIn => ({
    ...weighIn,
    id: createId(),
    updatedAt,
    tagIds: [],
    photos: [],
  }));
  const injections = uniqueRecords.injections.map((injection): Injection => ({
    ...injection,
    id: createId(),
    updatedAt,
  }));
  const hasEnabledGlp1Mode = injections.length > 0 && !journal.profiles[0]?.glp1Mode;

  await addWeighIns(transaction, weighIns);
  await transaction.upsertRecords('injections', injections);
  if (hasEnabledGlp1Mode) {
    await updateProfile(transaction, { glp1Mode: true });
  }
  return { weighIns, injections, hasEnabledGlp1Mode };
}

/** Reverts an import. It adds nothing to `deletedExternalIds`, so the import can be repeated. */
export async function undoImport(transaction: Transaction, changes: ImportChanges): Promise<void> {
  const weighInIds = changes.weighIns.map(({ id }) => id);
  const injectionIds = changes.injections.map(({ id }) => id);
  await removeWeighIns(transaction, weighInIds);
  await transaction.deleteRecords('injections', injectionIds);
  if (changes.hasEnabledGlp1Mode) {
    await updateProfile(transaction, { glp1Mode: false });
  }
}
