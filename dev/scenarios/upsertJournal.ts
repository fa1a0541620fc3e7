import { COLLECTION_NAMES, type Journal } from '../../src/domain/records/journal';
import type { Transaction } from '../../src/database/createTransaction';

/** Stores the records of `journal` exactly as they are. */
export async function upsertJournal(transaction: Transaction, journal: Journal): Promise<void> {
  for (const collectionName of COLLECTION_NAMES) {
    await transaction.upsertRecords(collectionName, journal[collectionName]);
  }
}
