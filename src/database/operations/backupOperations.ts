import { areJsonValuesEqual } from '../../domain/backup/areJsonValuesEqual';
import type { Backup } from '../../domain/backup/backupPayload';
import {
  computeRestoredJournal,
  type RestoreMode,
} from '../../domain/backup/computeRestoredJournal';
import type { Timestamp } from '../../domain/dates/timestamp';
import {
  COLLECTION_NAMES,
  EMPTY_JOURNAL,
  type CollectionName,
  type Journal,
  type RecordByCollection,
} from '../../domain/records/journal';
import type { Transaction } from '../createTransaction';

/** Writes only the differences, which are few when a recent backup is restored. */
async function replaceCollection<Name extends CollectionName>(
  transaction: Transaction,
  collectionName: Name,
  records: readonly RecordByCollection[Name][],
): Promise<void> {
  const storedRecords = transaction.getJournal()[collectionName];
  const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
  const retainedIds = new Set(records.map(({ id }) => id));

  await transaction.deleteRecords(
    collectionName,
    [...storedRecordsById.keys()].filter((id) => !retainedIds.has(id)),
  );
  await transaction.upsertRecords(
    collectionName,
    records.filter((record) => !areJsonValuesEqual(record, storedRecordsById.get(record.id))),
  );
}

async function replaceJournal(transaction: Transaction, journal: Journal): Promise<void> {
  for (const collectionName of COLLECTION_NAMES) {
    await replaceCollection(transaction, collectionName, journal[collectionName]);
  }
}

export async function restoreBackup(
  transaction: Transaction,
  backup: Backup,
  mode: RestoreMode,
): Promise<void> {
  const storedJournal = transaction.getJournal();
  const journal = computeRestoredJournal(storedJournal, backup.journal, mode, transaction);
  await replaceJournal(transaction, journal);
}

export async function eraseJournal(transaction: Transaction): Promise<void> {
  await replaceJournal(transaction, EMPTY_JOURNAL);
}

/** Leaves `updatedAt` unchanged: making a backup must not make these settings win a merge. */
export async function saveLastBackupTime(
  transaction: Transaction,
  lastBackupAt: Timestamp,
): Promise<void> {
  const profiles = transaction
    .getJournal()
    .profiles.map((profile) => ({ ...profile, lastBackupAt }));
  await transaction.upsertRecords('profiles', profiles);
}
