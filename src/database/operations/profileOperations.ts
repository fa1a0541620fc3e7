import type { Draft } from '../../domain/records/fields';
import { createProfile, type Profile } from '../../domain/records/profile';
import { BUILT_IN_TAGS } from '../../domain/tags/builtInTags';
import type { WeightUnit } from '../../domain/weight/units';
import type { Transaction } from '../createTransaction';

/** Starts a journal: creates the profile and the built-in tags. */
export async function acceptDisclaimer(transaction: Transaction, unit: WeightUnit): Promise<void> {
  await transaction.upsertRecords('profiles', [createProfile(unit, transaction.now)]);
  await transaction.upsertRecords('tags', BUILT_IN_TAGS);
}

/** A property of `changes` that is set to undefined clears that optional field. */
export async function updateProfile(
  transaction: Transaction,
  changes: Partial<Draft<Profile>>,
): Promise<void> {
  const [profile] = transaction.getJournal().profiles;
  if (!profile) {
    throw new Error('updateProfile requires a stored profile');
  }
  await transaction.upsertRecords('profiles', [
    { ...profile, ...changes, updatedAt: transaction.now },
  ]);
}
