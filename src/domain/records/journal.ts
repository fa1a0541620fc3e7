import type { z } from 'zod';
import { compareTimestamps, toEpochMs } from '../dates/timestamp';
import { compareStrings } from '../sortedArrays';
import { alertStateSchema, type AlertState } from './alertState';
import { chapterSchema, type Chapter } from './chapter';
import { healthSyncStateSchema, type HealthSyncState } from './healthSyncState';
import { heartRateSampleSchema, type HeartRateSample } from './heartRateSample';
import { injectionSchema, type Injection } from './injection';
import { profileSchema, type Profile } from './profile';
import { reminderSchema, type Reminder } from './reminder';
import { sideEffectLogSchema, type SideEffectLog } from './sideEffectLog';
import { tagSchema, type Tag } from './tag';
import { taperCheckInSchema, type TaperCheckIn } from './taperCheckIn';
import { taperPlanSchema, type TaperPlan } from './taperPlan';
import { weighInSchema, type WeighIn } from './weighIn';

/** The version of the record schemas, shared by the database file and backups. */
export const FORMAT_VERSION = 1;

export interface RecordByCollection {
  /** Empty until the disclaimer is accepted, then one record. */
  profiles: Profile;
  weighIns: WeighIn;
  chapters: Chapter;
  tags: Tag;
  injections: Injection;
  sideEffectLogs: SideEffectLog;
  taperPlans: TaperPlan;
  taperCheckIns: TaperCheckIn;
  reminders: Reminder;
  alertStates: AlertState;
  heartRateSamples: HeartRateSample;
  /** At most one record. */
  healthSyncStates: HealthSyncState;
}

export type CollectionName = keyof RecordByCollection;

/** Every stored record. Each collection is in the order that compareRecords defines. */
export type Journal = { readonly [Name in CollectionName]: readonly RecordByCollection[Name][] };

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordByCollection[Name]> } = {
  profiles: profileSchema,
  weighIns: weighInSchema,
  chapters: chapterSchema,
  tags: tagSchema,
  injections: injectionSchema,
  sideEffectLogs: sideEffectLogSchema,
  taperPlans: taperPlanSchema,
  taperCheckIns: taperCheckInSchema,
  reminders: reminderSchema,
  alertStates: alertStateSchema,
  heartRateSamples: heartRateSampleSchema,
  healthSyncStates: healthSyncStateSchema,
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export const EMPTY_JOURNAL: Journal = {
  profiles: [],
  weighIns: [],
  chapters: [],
  tags: [],
  injections: [],
  sideEffectLogs: [],
  taperPlans: [],
  taperCheckIns: [],
  reminders: [],
  alertStates: [],
  heartRateSamples: [],
  healthSyncStates: [],
};

type Comparator<Item> = (first: Item, second: Item) => number;

const COMPARATORS: { [Name in CollectionName]?: Comparator<RecordByCollection[Name]> } = {
  weighIns: (first, second) => compareTimestamps(first.measuredAt, second.measuredAt),
  injections: (first, second) => compareTimestamps(first.injectedAt, second.injectedAt),
  chapters: (first, second) => compareStrings(first.startDate, second.startDate),
  tags: (first, second) => compareStrings(first.label.toLowerCase(), second.label.toLowerCase()),
  taperPlans: (first, second) => toEpochMs(first.createdAt) - toEpochMs(second.createdAt),
};

/** Orders records oldest first and tags by label. Ties and date-keyed records order by id. */
export function compareRecords<Name extends CollectionName>(
  collectionName: Name,
  first: RecordByCollection[Name],
  second: RecordByCollection[Name],
): number {
  return COMPARATORS[collectionName]?.(first, second) || compareStrings(first.id, second.id);
}
