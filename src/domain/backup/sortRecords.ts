import { compareRecords, type CollectionName, type RecordByCollection } from '../records/journal';

/** Returns a copy of `records` in the order that Journal requires. */
export function sortRecords<Name extends CollectionName>(
  collectionName: Name,
  records: readonly RecordByCollection[Name][],
): RecordByCollection[Name][] {
  return [...records].sort((first, second) => compareRecords(collectionName, first, second));
}
