import { createInjectionIndex } from '../../duplicates/createInjectionIndex';
import { createWeighInIndex } from '../../duplicates/createWeighInIndex';
import type { CollectionName, Journal, RecordByCollection } from '../../records/journal';
import type { Reminder } from '../../records/reminder';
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
    findDuplicate: ({ kind, schedule, time }) =>
      reminders.find(
        (reminder) =>
          reminder.kind === kind &&
          reminder.time === time &&
          areJsonValuesEqual(reminder.schedule, schedule),
      ),
  };
}

/** docs/backup-format.md states the rules. Merging `backupJournal` again changes nothing. */
export function mergeJournals(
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
