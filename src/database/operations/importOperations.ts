import { resolveDrugInput } from '../../domain/doses/doseInput';
import { listDrugNames } from '../../domain/doses/products';
import { removeDuplicates } from '../../domain/duplicates/removeDuplicates';
import type { ImportedRecords } from '../../domain/import/importedRecords';
import { memoizeByKey } from '../../domain/import/memoizeByKey';
import { ignoreProgress, processInBatches } from '../../domain/import/processInBatches';
import type { Injection } from '../../domain/records/injection';
import type { Profile } from '../../domain/records/profile';
import type { WeighIn } from '../../domain/records/weighIn';
import type { Transaction } from '../createTransaction';
import { addInjections } from './injectionOperations';
import { updateProfile } from './profileOperations';
import { addWeighIns, removeWeighIns } from './weighInOperations';

/** What one import changed. */
export interface ImportChanges {
  weighIns: readonly WeighIn[];
  injections: readonly Injection[];
  /** The profile before the import, if the import changed it. */
  previousProfile?: Profile;
}

/**
 * Stores the `records` that the journal does not hold yet. Adding an injection enables GLP-1 mode,
 * without which it would be hidden.
 */
export async function importRecords(
  transaction: Transaction,
  records: ImportedRecords,
  reportProgress = ignoreProgress,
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
  await processInBatches(weighIns, (batch) => addWeighIns(transaction, batch), reportProgress);
  if (uniqueRecords.injections.length === 0) {
    return { weighIns, injections: [] };
  }

  const knownDrugNames = listDrugNames(journal.injections);
  const getDrugName = memoizeByKey((drug: string) => resolveDrugInput(drug, knownDrugNames));
  const injections = uniqueRecords.injections.map((injection): Injection => ({
    ...injection,
    id: createId(),
    updatedAt,
    drug: getDrugName(injection.drug),
  }));
  await addInjections(transaction, injections);
  await updateProfile(transaction, { glp1Mode: true });
  return { weighIns, injections, previousProfile: journal.profiles[0] };
}

/** Reverts an import. It adds nothing to `deletedExternalIds`, so the import can be repeated. */
export async function undoImport(transaction: Transaction, changes: ImportChanges): Promise<void> {
  const weighInIds = changes.weighIns.map(({ id }) => id);
  const injectionIds = changes.injections.map(({ id }) => id);
  await removeWeighIns(transaction, weighInIds);
  await transaction.deleteRecords('injections', injectionIds);
  if (changes.previousProfile) {
    const { glp1Mode, doseIntervalDays } = changes.previousProfile;
    await updateProfile(transaction, { glp1Mode, doseIntervalDays });
  }
}
