import type {
  BulkWriteRow,
  RxCollection,
  RxDocumentData,
  RxStorageWriteError,
} from 'rxdb/plugins/core';
import {
  RECORD_SCHEMAS,
  type CollectionName,
  type Journal,
  type RecordByCollection,
} from '../domain/records/journal';
import type { WriteContext } from '../domain/records/writeContext';
import type { JournalCache } from './createJournalCache';
import type { Collections, StoredRecord } from './openConnection';

const CONFLICT_STATUS = 409;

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

async function writeRows(
  collection: RxCollection<StoredRecord>,
  rows: BulkWriteRow<StoredRecord>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  // bulkWrite resolves even when rows fail.
  const [firstError] = (await collection.storageInstance.bulkWrite(rows, 'transaction')).error;
  if (firstError) {
    const { documentId, status } = firstError;
    throw new Error(`Write to ${collection.name} failed for id ${documentId}, status ${status}`);
  }
}

/** Turns an insert that conflicts with a stored document into an update of that document. */
function toReplacementRow(error: RxStorageWriteError<StoredRecord>): BulkWriteRow<StoredRecord> {
  const previous = error.status === CONFLICT_STATUS ? error.documentInDb : undefined;
  return { previous, document: error.writeRow.document };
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
      // RxCollection.bulkUpsert and bulkRemove would create an RxDocument for every record.
      const { error: insertErrors } = await collections[collectionName].bulkInsert(validRecords);
      await writeRows(collections[collectionName], insertErrors.map(toReplacementRow));
    },

    deleteRecords: async (collectionName, ids) => {
      if (ids.length === 0) {
        return;
      }
      const { storageInstance } = collections[collectionName];
      const documents = await storageInstance.findDocumentsById([...ids], false);
      await writeRows(collections[collectionName], documents.map(toDeletionRow));
      await storageInstance.cleanup(0);
    },
  };
}
