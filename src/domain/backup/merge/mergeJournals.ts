import { toEpochMs, type Timestamp } from '../../dates/timestamp';
import { createInjectionIndex } from '../../duplicates/createInjectionIndex';
import { createWeighInIndex } from '../../duplicates/createWeighInIndex';
import type { CollectionName, Journal, RecordByCollection } from '../../records/journal';
import type { Reminder } from '../../records/reminder';
import { isManagedBySync } from '../../records/weighIn';
import type { WriteContext } from '../../records/writeContext';
import { areJsonValuesEqual } from '../areJsonValuesEqual';
import { sortRecords } from '../sortRecords';
import { mergeChapters } from './mergeChapters';
import {
  mergeCheckInPair,
  mergeHealthSyncStatePair,
  mergeInjectionPair,
  mergeProfilePair,
  mergeSideEffectLogPair,
  mergeWeighInPair,
} from './mergeRecordPairs';
import { mergeRecords, type DuplicateIndex, type MergeRules } from './mergeRecords';
import { mergeTags, replaceTagIds } from './mergeTags';

function createReminderIndex(reminders: readonly Reminder[]): DuplicateIndex<Reminder> {
  return {
    findDuplicate: ({ kind, schedule, time }, isEligible) =>
      reminders.find(
        (reminder) =>
          isEligible(reminder) &&
          reminder.kind === kind &&
          reminder.time === time &&
          areJsonValuesEqual(reminder.schedule, schedule),
      ),
  };
}

/** A new phone can sync a sample before a backup reports that the user deleted it. */
function removeDeletedSamples(journal: Journal, backupJournal: Journal): Journal {
  const knownIds = new Set(journal.healthSyncStates[0]?.deletedExternalIds);
  const newlyDeletedIds = new Set<string | undefined>(
    backupJournal.healthSyncStates[0]?.deletedExternalIds.filter((id) => !knownIds.has(id)),
  );
  const weighIns = journal.weighIns.filter(
    (weighIn) => !(isManagedBySync(weighIn) && newlyDeletedIds.has(weighIn.externalId)),
  );
  return { ...journal, weighIns };
}

function listEntries(journal: Journal): { id: string; updatedAt: Timestamp }[] {
  const { injections, sideEffectLogs, taperCheckIns, weighIns } = journal;
  return [...weighIns, ...injections, ...sideEffectLogs, ...taperCheckIns];
}

/** A backup becomes the last one only if it holds every merged entry that is older than it. */
function selectLastBackupTime(
  storedBackupAt: Timestamp | undefined,
  backupJournal: Journal,
  mergedJournal: Journal,
): Timestamp | undefined {
  const backupAt = backupJournal.profiles[0]?.lastBackupAt;
  if (!backupAt || (storedBackupAt && toEpochMs(storedBackupAt) >= toEpochMs(backupAt))) {
    return storedBackupAt;
  }
  const backupIds = new Set(listEntries(backupJournal).map(({ id }) => id));
  const isComplete = listEntries(mergedJournal).every(
    ({ id, updatedAt }) => backupIds.has(id) || toEpochMs(updatedAt) > toEpochMs(backupAt),
  );
  return isComplete ? backupAt : storedBackupAt;
}

function mergeCollections(
  storedJournal: Journal,
  backupJournal: Journal,
  context: WriteContext,
): Journal {
  const { tags, replacementIds } = mergeTags(storedJournal.tags, backupJournal.tags);
  const incomingJournal = replaceTagIds(backupJournal, replacementIds);

  function mergeCollection<Name extends CollectionName>(
    name: Name,
    rules?: MergeRules<RecordByCollection[Name]>,
  ): RecordByCollection[Name][] {
    return sortRecords(
      name,
      mergeRecords<RecordByCollection[Name]>(storedJournal[name], incomingJournal[name], rules),
    );
  }

  const weighIns = mergeCollection('weighIns', {
    mergePair: mergeWeighInPair,
    createIndex: createWeighInIndex,
  });
  const chapters = mergeChapters(
    storedJournal.chapters,
    incomingJournal.chapters,
    weighIns,
    context,
  );
  return {
    profiles: mergeCollection('profiles', { mergePair: mergeProfilePair }),
    weighIns,
    chapters: sortRecords('chapters', chapters),
    tags: sortRecords('tags', tags),
    injections: mergeCollection('injections', {
      mergePair: mergeInjectionPair,
      createIndex: createInjectionIndex,
    }),
    sideEffectLogs: mergeCollection('sideEffectLogs', { mergePair: mergeSideEffectLogPair }),
    taperPlans: mergeCollection('taperPlans'),
    taperCheckIns: mergeCollection('taperCheckIns', { mergePair: mergeCheckInPair }),
    reminders: mergeCollection('reminders', { createIndex: createReminderIndex }),
    alertStates: mergeCollection('alertStates'),
    heartRateSamples: mergeCollection('heartRateSamples'),
    healthSyncStates: mergeCollection('healthSyncStates', { mergePair: mergeHealthSyncStatePair }),
  };
}

/** docs/backup-format.md states the rules. Merging `backupJournal` again changes nothing. */
export function mergeJournals(
  storedJournal: Journal,
  backupJournal: Journal,
  context: WriteContext,
): Journal {
  const journal = mergeCollections(
    removeDeletedSamples(storedJournal, backupJournal),
    backupJournal,
    context,
  );
  const storedBackupAt = storedJournal.profiles[0]?.lastBackupAt;
  const lastBackupAt = selectLastBackupTime(storedBackupAt, backupJournal, journal);
  return {
    ...journal,
    profiles: journal.profiles.map((profile) => ({ ...profile, lastBackupAt })),
  };
}
