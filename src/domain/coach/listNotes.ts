import { toEpochDay, type EpochDay } from '../dates/epochDay';
import type { CoachRecords } from './coachRecords';

export interface DatedNote {
  day: EpochDay;
  text: string;
}

function selectNotes<Item extends { note: string }>(
  items: readonly Item[],
  getDate: (item: Item) => string,
): DatedNote[] {
  return items
    .filter(({ note }) => note.trim() !== '')
    .map((item) => ({ day: toEpochDay(getDate(item)), text: item.note }));
}

/** Returns the notes of every kind of record, oldest first. */
export function listNotes(records: CoachRecords): DatedNote[] {
  return [
    ...selectNotes(records.weighIns, ({ measuredAt }) => measuredAt),
    ...selectNotes(records.injections, ({ injectedAt }) => injectedAt),
    ...selectNotes(records.sideEffectLogs, ({ date }) => date),
    ...selectNotes(records.taperCheckIns, ({ date }) => date),
  ].sort((first, second) => first.day - second.day);
}
