import { toEpochMs, type Timestamp } from '../../dates/timestamp';

interface MergeableRecord {
  id: string;
  updatedAt: Timestamp;
}

export interface DuplicateIndex<Item> {
  findDuplicate: (candidate: Item, isEligible: (record: Item) => boolean) => Item | undefined;
}

type CreateIndex<Item> = (records: readonly Item[]) => DuplicateIndex<Item>;

export interface MergeRules<Item> {
  /** Returns the record that replaces a pair. Defaults to the later one. */
  mergePair?: (storedRecord: Item, incomingRecord: Item) => Item;
  /** Finds the pairs whose ids differ. */
  createIndex?: CreateIndex<Item>;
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
 * one pair, so the two equal injections of a split dose stay separate.
 */
export function mergeRecords<Item extends MergeableRecord>(
  storedRecords: readonly Item[],
  incomingRecords: readonly Item[],
  { mergePair = selectLaterRecord, createIndex }: MergeRules<Item> = {},
): Item[] {
  const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
  const incomingIds = new Set(incomingRecords.map(({ id }) => id));
  const unpairedRecords = new Set(storedRecords.filter(({ id }) => !incomingIds.has(id)));
  const isUnpaired = (record: Item): boolean => unpairedRecords.has(record);
  const duplicateIndex = createIndex?.([...unpairedRecords]);

  const mergedRecords = incomingRecords.map((incomingRecord) => {
    const storedRecord =
      storedRecordsById.get(incomingRecord.id) ??
      duplicateIndex?.findDuplicate(incomingRecord, isUnpaired);
    if (!storedRecord) {
      return incomingRecord;
    }
    unpairedRecords.delete(storedRecord);
    // With the incoming id, a repeated merge finds exactly the same pairs.
    return { ...mergePair(storedRecord, incomingRecord), id: incomingRecord.id };
  });
  return [...unpairedRecords, ...mergedRecords];
}
