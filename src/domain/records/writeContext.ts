import type { Timestamp } from '../dates/timestamp';

/** What a pure function needs in order to create or change records. */
export interface WriteContext {
  now: Timestamp;
  createId: () => string;
}

export interface RecordChanges<StoredRecord> {
  upsertedRecords: StoredRecord[];
  deletedIds: string[];
}
