import { createMissingChapters, hasWeighInInRange } from '../../chapters/automaticChapters';
import { findChapter } from '../../chapters/findChapter';
import { doRangesOverlap, toLocalDate, type DayRange } from '../../dates/epochDay';
import { getChapterRange, type Chapter } from '../../records/chapter';
import { getWeighInDay, type WeighIn } from '../../records/weighIn';
import type { WriteContext } from '../../records/writeContext';
import { sortRecords } from '../sortRecords';
import { mergeRecords, orderByRecency } from './mergeRecords';
import { mergeTexts } from './mergeTexts';

function selectEditedChapters(chapters: readonly Chapter[]): Chapter[] {
  return chapters.filter(({ isAutomatic }) => !isAutomatic);
}

/** Returns them oldest first. */
function selectOverlappingChapters(chapters: readonly Chapter[], range: DayRange): Chapter[] {
  return sortRecords(
    'chapters',
    chapters.filter((chapter) => doRangesOverlap(getChapterRange(chapter), range)),
  );
}

function mergeChapterPair(stored: Chapter, incoming: Chapter): Chapter {
  const [later, earlier] = orderByRecency(stored, incoming);
  return { ...later, reflection: mergeTexts(later.reflection, earlier.reflection) };
}

/** Returns the first consecutive days of `range` that `overlappingChapters` leaves free. */
function findFreeRange(
  range: DayRange,
  overlappingChapters: readonly Chapter[],
): DayRange | undefined {
  let { startDay } = range;
  for (const occupiedRange of overlappingChapters.map(getChapterRange)) {
    if (occupiedRange.startDay > startDay) {
      return { startDay, endDay: occupiedRange.startDay - 1 };
    }
    if (occupiedRange.endDay >= range.endDay) {
      return undefined;
    }
    startDay = occupiedRange.endDay + 1;
  }
  return { startDay, endDay: range.endDay };
}

/** Appends the title and the reflection of `source` to the reflection of `target`. */
function appendChapterText(target: Chapter, source: Chapter): Chapter {
  const title = source.title === target.title ? '' : source.title;
  const reflection = mergeTexts(mergeTexts(target.reflection, title), source.reflection);
  return { ...target, reflection };
}

/** Trims `chapter` to its first free days. Without any, its text joins the first overlapping one. */
function insertChapter(chapters: Chapter[], chapter: Chapter): Chapter[] {
  const range = getChapterRange(chapter);
  const overlappingChapters = selectOverlappingChapters(chapters, range);
  const freeRange = findFreeRange(range, overlappingChapters);
  if (!freeRange) {
    return chapters.map((target) =>
      target === overlappingChapters[0] ? appendChapterText(target, chapter) : target,
    );
  }
  const startDate = toLocalDate(freeRange.startDay);
  const endDate = freeRange.endDay === Infinity ? undefined : toLocalDate(freeRange.endDay);
  return [...chapters, { ...chapter, startDate, endDate }];
}

/** Stored ranges cannot overlap, so only the new and the changed ranges need insertChapter. */
function mergeEditedChapters(
  storedChapters: readonly Chapter[],
  incomingChapters: readonly Chapter[],
): Chapter[] {
  const storedChaptersById = new Map(storedChapters.map((chapter) => [chapter.id, chapter]));
  function hasStoredRange({ id, startDate, endDate }: Chapter): boolean {
    const storedChapter = storedChaptersById.get(id);
    return storedChapter?.startDate === startDate && storedChapter.endDate === endDate;
  }

  const chapters = mergeRecords(storedChapters, incomingChapters, { mergePair: mergeChapterPair });
  return chapters
    .filter((chapter) => !hasStoredRange(chapter))
    .reduce(insertChapter, chapters.filter(hasStoredRange));
}

/**
 * Edited chapters take their days from automatic ones. A weigh-in stays without a chapter only if
 * neither journal covers its date. `weighIns` is the merged collection; every list is oldest first.
 */
export function mergeChapters(
  storedChapters: readonly Chapter[],
  incomingChapters: readonly Chapter[],
  weighIns: readonly WeighIn[],
  context: WriteContext,
): Chapter[] {
  const editedChapters = mergeEditedChapters(
    selectEditedChapters(storedChapters),
    selectEditedChapters(incomingChapters),
  );
  const editedIds = new Set(editedChapters.map(({ id }) => id));
  const automaticChapters = storedChapters.filter(
    (chapter) =>
      chapter.isAutomatic &&
      !editedIds.has(chapter.id) &&
      hasWeighInInRange(weighIns, getChapterRange(chapter)) &&
      selectOverlappingChapters(editedChapters, getChapterRange(chapter)).length === 0,
  );

  const retainedChapters = sortRecords('chapters', [...editedChapters, ...automaticChapters]);
  const coveredDays = weighIns
    .map(getWeighInDay)
    .filter((day) => findChapter(storedChapters, day) ?? findChapter(incomingChapters, day));
  return [...retainedChapters, ...createMissingChapters(retainedChapters, coveredDays, context)];
}
