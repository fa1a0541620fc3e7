import { getMonthRange } from '../dates/calendar';
import type { DayRange } from '../dates/epochDay';
import { getChapterRange, type Chapter } from '../records/chapter';
import { sliceByDayRange } from '../sortedArrays';
import type { TimelineEntry } from './buildTimelineEntries';

export interface TimelineSection {
  /** Undefined for consecutive entries that no chapter covers. */
  chapter: Chapter | undefined;
  range: DayRange;
  /** Oldest first. */
  entries: TimelineEntry[];
}

export interface EntryRow {
  kind: 'entry';
  key: string;
  entry: TimelineEntry;
  isFirst: boolean;
  isLast: boolean;
  /** The section's heading alone does not identify this entry's month. */
  needsMonth: boolean;
}

export type TimelineRow =
  | { kind: 'chapter'; key: string; chapter: Chapter }
  | { kind: 'noChapter'; key: string; range: DayRange }
  | EntryRow;

export function buildChapterSection(
  entries: readonly TimelineEntry[],
  chapter: Chapter,
): TimelineSection {
  const range = getChapterRange(chapter);
  return { chapter, range, entries: sliceByDayRange(entries, range, ({ day }) => day) };
}

function buildGapSections(entries: readonly TimelineEntry[], gap: DayRange): TimelineSection[] {
  const gapEntries = sliceByDayRange(entries, gap, ({ day }) => day);
  const startDay = gapEntries[0]?.day;
  const endDay = gapEntries.at(-1)?.day;
  if (startDay === undefined || endDay === undefined) {
    return [];
  }
  return [{ chapter: undefined, range: { startDay, endDay }, entries: gapEntries }];
}

/** Returns every chapter, and every gap between chapters that has entries, oldest first. */
export function groupIntoSections(
  entries: readonly TimelineEntry[],
  chapters: readonly Chapter[],
): TimelineSection[] {
  const sections: TimelineSection[] = [];
  let gapStartDay = -Infinity;
  for (const chapter of chapters) {
    const section = buildChapterSection(entries, chapter);
    const gap = { startDay: gapStartDay, endDay: section.range.startDay - 1 };
    sections.push(...buildGapSections(entries, gap), section);
    gapStartDay = section.range.endDay + 1;
  }
  return [...sections, ...buildGapSections(entries, { startDay: gapStartDay, endDay: Infinity })];
}

/** Returns the section's entries as list rows, newest first. */
export function buildEntryRows({ entries, range }: TimelineSection): EntryRow[] {
  const lastDay = entries.at(-1)?.day ?? range.startDay;
  const needsMonth = lastDay > getMonthRange(range.startDay).endDay;
  return [...entries].reverse().map((entry, index) => ({
    kind: 'entry',
    key: entry.key,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
    needsMonth,
  }));
}

/** Returns each section's heading followed by its entries, newest first. */
export function buildTimelineRows(sections: readonly TimelineSection[]): TimelineRow[] {
  return [...sections].reverse().flatMap((section): TimelineRow[] => {
    const { chapter, range } = section;
    const heading: TimelineRow = chapter
      ? { kind: 'chapter', key: chapter.id, chapter }
      : { kind: 'noChapter', key: `gap-${range.startDay}`, range };
    return [heading, ...buildEntryRows(section)];
  });
}
