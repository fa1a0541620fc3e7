import {
  prepareQuery,
  type RxCollection,
  type RxDocumentData,
  type RxStorageChangeEvent,
} from 'rxdb/plugins/core';
import {
  COLLECTION_NAMES,
  compareRecords,
  EMPTY_JOURNAL,
  type CollectionName,
  type Journal,
  type RecordByCollection,
} from '../domain/records/journal';
import { insertSorted } from '../domain/sortedArrays';
import type { Collections, StoredRecord } from './openConnection';

type StoredDocument = RxDocumentData<StoredRecord>;

export interface JournalCache {
  /** Includes the writes of a transaction that is still open. */
  getJournal: () => Journal;
}

/** Removes rxdb's metadata. Records are validated when they are written, not when they are read. */
function toRecord<Name extends CollectionName>(document: StoredDocument): RecordByCollection[Name] {
  const { _attachments, _deleted, _meta, _rev, ...record } = document;
  return record as RecordByCollection[Name];
}

/**
 * Returns every document in insertion order, which is close to the sorted order. An RxQuery
 * would sort them by their random ids first, and retain an RxDocument for each.
 */
async function loadDocuments({
  schema,
  storageInstance,
}: RxCollection<StoredRecord>): Promise<StoredDocument[]> {
  const query = prepareQuery(schema.jsonSchema, { selector: {}, sort: [], skip: 0 });
  return (await storageInstance.query(query)).documents;
}

/** Loads each collection as sorted plain records, and follows rxdb's change events from then on. */
export async function createJournalCache(collections: Collections): Promise<JournalCache> {
  let journal = EMPTY_JOURNAL;

  function setRecords<Name extends CollectionName>(
    name: Name,
    unchangedRecords: readonly RecordByCollection[Name][],
    writtenDocuments: readonly StoredDocument[],
  ): void {
    const records = insertSorted(
      unchangedRecords,
      writtenDocuments.filter((document) => !document._deleted).map(toRecord<Name>),
      (first, second) => compareRecords(name, first, second),
    );
    journal = { ...journal, [name]: records };
  }

  function applyEvents(name: CollectionName, events: RxStorageChangeEvent<StoredRecord>[]): void {
    const changedIds = new Set(events.map((event) => event.documentId));
    setRecords(
      name,
      journal[name].filter((record) => !changedIds.has(record.id)),
      events.map((event) => event.documentData),
    );
  }

  for (const name of COLLECTION_NAMES) {
    const collection = collections[name];
    setRecords(name, [], await loadDocuments(collection));
    collection.eventBulks$.subscribe(({ events }) => applyEvents(name, events));
  }
  return { getJournal: () => journal };
}
