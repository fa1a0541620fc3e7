import type { BulkWriteRow, RxDocumentData, RxStorageWriteError } from 'rxdb/plugins/core';
import {
  RECORD_SCHEMAS,
  type CollectionName,
  type Journal,
  type RecordByCollection,
} from '../domain/records/journal';
import type { WriteContext } from '../domain/records/writeContext';
import type { JournalCache } from './createJournalCache';
import type { Collections, StoredRecord } from './openConnection';

export interface Transaction extends WriteContext {
  /** Returns the journal with this transaction's writes so far. */
  getJournal: () => Journal;
  /** Validates `records`, then inserts them or replaces the stored records with their ids. */
  upsertRecords: <Name extends CollectionName>(
    collectionName: Name,
    records: readonly RecordByCollection[Name][],
  ) => Promise<void>;
  /** Removes the records and their text from the file. Unknown ids are ignored. */
  deleteRecords: (collectionName: CollectionName, ids: readonly string[]) => Promise<void>;
}

/** rxdb's bulk operations resolve even when rows fail. */
function assertNoWriteErrors(
  collectionName: CollectionName,
  [firstError]: RxStorageWriteError<StoredRecord>[],
): void {
  if (firstError) {
    const { documentId, status } = firstError;
    throw new Error(`Write to ${collectionName} failed for id ${documentId}, status ${status}`);
  }
}

function toDeletionRow(previous: RxDocumentData<StoredRecord>): BulkWriteRow<StoredRecord> {
  const { id, _attachments, _meta, _rev } = previous;
  return { previous, document: { id, _attachments, _meta, _rev, _deleted: true } };
}

export function createTransaction(
  collections: Collections,
  cache: JournalCache,
  context: WriteContext,
): Transaction {
  return {
    ...context,
    getJournal: cache.getJournal,

    upsertRecords: async (collectionName, records) => {
      const validRecords = records.map((record) => RECORD_SCHEMAS[collectionName].parse(record));
      const { error } = await collections[collectionName].bulkUpsert(validRecords);
      assertNoWriteErrors(collectionName, error);
    },

    deleteRecords: async (collectionName, ids) => {
      if (ids.length === 0) {
        return;
      }
      // RxCollection.bulkRemove would create and deep-clone an RxDocument for every record.
      const { storageInstance } = collections[collectionName];
      const documents = await storageInstance.findDocumentsById([...ids], false);
      const { error } = await storageInstance.bulkWrite(
        documents.map(toDeletionRow),
        'deleteRecords',
      );
      assertNoWriteErrors(collectionName, error);
      await storageInstance.cleanup(0);
    },
  };
}
