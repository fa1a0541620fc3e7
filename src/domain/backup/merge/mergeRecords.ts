import { toEpochMs, type Timestamp } from '../../dates/timestamp';

interface MergeableRecord {
  id: string;
  updatedAt: Timestamp;
}

export interface DuplicateIndex<Item> {
  findDuplicate: (record: Item) => Item | undefined;
}

export interface MergeRules<Item> {
  /** Returns the record that replaces a pair, with the id of either. Defaults to the later one. */
  mergePair?: (storedRecord: Item, incomingRecord: Item) => Item;
  /** Finds the pairs whose ids differ. */
  createIndex?: (records: readonly Item[]) => DuplicateIndex<Item>;
}

/** Returns the later record, then the earlier one. With equal times `storedRecord` is the later. */
export function orderByRecency<Item extends MergeableRecord>(
  storedRecord: Item,
  incomingRecord: Item,
): [Item, Item] {
  return toEpochMs(incomingRecord.updatedAt) > toEpochMs(storedRecord.updatedAt)
    ? [incomingRecord, storedRecord]
    : [storedRecord, incomingRecord];
}

export function selectLaterRecord<Item extends MergeableRecord>(
  storedRecord: Item,
  incomingRecord: Item,
): Item {
  return orderByRecency(storedRecord, incomingRecord)[0];
}

/**
 * Pairs records by id and then as duplicates, and keeps every unpaired one. A record is in at most
 * one pair, so two records that either journal holds separately stay separate.
 */
export function mergeRecords<Item extends MergeableRecord>(
  storedRecords: readonly Item[],
  incomingRecords: readonly Item[],
  { mergePair = selectLaterRecord, createIndex }: MergeRules<Item> = {},
): Item[] {
  const unpairedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
  const incomingIds = new Set(incomingRecords.map(({ id }) => id));
  const index = createIndex?.(storedRecords.filter(({ id }) => !incomingIds.has(id)));

  function findPairedRecord(incomingRecord: Item): Item | undefined {
    const record =
      unpairedRecordsById.get(incomingRecord.id) ?? index?.findDuplicate(incomingRecord);
    return record && unpairedRecordsById.get(record.id);
  }

  const mergedRecords = incomingRecords.map((incomingRecord) => {
    const storedRecord = findPairedRecord(incomingRecord);
    if (!storedRecord) {
      return incomingRecord;
    }
    unpairedRecordsById.delete(storedRecord.id);
    return mergePair(storedRecord, incomingRecord);
  });
  return [...unpairedRecordsById.values(), ...mergedRecords];
}
