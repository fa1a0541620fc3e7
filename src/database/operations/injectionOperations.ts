import { getIntervalAfterDrugChange } from '../../domain/doses/products';
import type { Draft } from '../../domain/records/fields';
import type { Injection } from '../../domain/records/injection';
import type { Transaction } from '../createTransaction';
import { updateProfile } from './profileOperations';

function getLatestDrug(transaction: Transaction): string | undefined {
  return transaction.getJournal().injections.at(-1)?.drug;
}

/** Keeps a weekly product from inheriting a daily schedule, and the reverse. */
async function updateDoseInterval(
  transaction: Transaction,
  previousDrug: string | undefined,
): Promise<void> {
  const [profile] = transaction.getJournal().profiles;
  if (!profile) {
    return;
  }
  const doseIntervalDays = getIntervalAfterDrugChange({
    previousDrug,
    drug: getLatestDrug(transaction),
    currentIntervalDays: profile.doseIntervalDays,
  });
  if (doseIntervalDays !== profile.doseIntervalDays) {
    await updateProfile(transaction, { doseIntervalDays });
  }
}

/** Stores `injections`. The profile's interval follows a change of the latest drug. */
export async function addInjections(
  transaction: Transaction,
  injections: readonly Injection[],
): Promise<void> {
  const previousDrug = getLatestDrug(transaction);
  await transaction.upsertRecords('injections', injections);
  await updateDoseInterval(transaction, previousDrug);
}

/** `doseIntervalDays` is the interval that the user entered together with a new drug. */
export async function saveInjection(
  transaction: Transaction,
  draft: Draft<Injection>,
  doseIntervalDays?: number,
): Promise<void> {
  await addInjections(transaction, [{ ...draft, updatedAt: transaction.now }]);
  if (doseIntervalDays !== undefined) {
    await updateProfile(transaction, { doseIntervalDays });
  }
}

export async function deleteInjection(
  transaction: Transaction,
  injectionId: string,
): Promise<void> {
  const previousDrug = getLatestDrug(transaction);
  await transaction.deleteRecords('injections', [injectionId]);
  await updateDoseInterval(transaction, previousDrug);
}
