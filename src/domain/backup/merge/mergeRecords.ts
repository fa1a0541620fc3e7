import { toEpochMs, type Timestamp } from '../../dates/timestamp';

interface MergeableRecord {
  id: string;
  updatedAt: Timestamp;
}

export interface DuplicateIndex<Item> {
  findDuplicate: (record: Item) => Item | undefined;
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

/** Maps the id of each incoming record that has a duplicate to a distinct stored record. */
function pairDuplicates<Item extends MergeableRecord>(
  storedRecords: readonly Item[],
  incomingRecords: readonly Item[],
  createIndex: CreateIndex<Item>,
): Map<string, Item> {
  const { findDuplicate } = createIndex(storedRecords);
  const unpairedRecords = new Set(storedRecords);
  const pairs = new Map<string, Item>();
  // The index returns one match, but a split dose is two equal injections in each journal.
  const deferredRecords: Item[] = [];
  for (const incomingRecord of incomingRecords) {
    const duplicate = findDuplicate(incomingRecord);
    if (duplicate && unpairedRecords.has(duplicate)) {
      unpairedRecords.delete(duplicate);
      pairs.set(incomingRecord.id, duplicate);
    } else if (duplicate) {
      deferredRecords.push(incomingRecord);
    }
  }
  return deferredRecords.length === 0
    ? pairs
    : new Map([...pairs, ...pairDuplicates([...unpairedRecords], deferredRecords, createIndex)]);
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
  const duplicatesByIncomingId =
    createIndex &&
    pairDuplicates(
      storedRecords.filter(({ id }) => !incomingIds.has(id)),
      incomingRecords.filter(({ id }) => !unpairedRecordsById.has(id)),
      createIndex,
    );

  const mergedRecords = incomingRecords.map((incomingRecord) => {
    const storedRecord =
      unpairedRecordsById.get(incomingRecord.id) ?? duplicatesByIncomingId?.get(incomingRecord.id);
    if (!storedRecord) {
      return incomingRecord;
    }
    unpairedRecordsById.delete(storedRecord.id);
    // With the incoming id, a repeated merge finds exactly the same pairs.
    return { ...mergePair(storedRecord, incomingRecord), id: incomingRecord.id };
  });
  return [...unpairedRecordsById.values(), ...mergedRecords];
}
