import { doRangesOverlap, toLocalDate, type DayRange } from '../dates/epochDay';
import { getChapterRange, type Chapter } from '../records/chapter';
import type { Journal } from '../records/journal';
import type { RecordChanges, WriteContext } from '../records/writeContext';
import { createAutomaticChapter, hasWeighInInRange } from './automaticChapters';

export type ChapterDraft = Omit<Chapter, 'isAutomatic' | 'updatedAt'>;

function findOverlappingChapters(chapters: readonly Chapter[], draft: ChapterDraft): Chapter[] {
  const range = getChapterRange(draft);
  return chapters.filter(
    (chapter) => chapter.id !== draft.id && doRangesOverlap(getChapterRange(chapter), range),
  );
}

/** Returns a chapter that overlaps `draft` and cannot give up its days to it. */
export function findConflictingChapter(
  chapters: readonly Chapter[],
  draft: ChapterDraft,
): Chapter | undefined {
  return findOverlappingChapters(chapters, draft).find(({ isAutomatic, startDate, endDate }) => {
    const isEarlierOpenEnded = endDate === undefined && startDate < draft.startDate;
    return !isAutomatic && !isEarlierOpenEnded;
  });
}

function isDraftUnchanged(chapters: readonly Chapter[], draft: ChapterDraft): boolean {
  const fieldNames = ['id', 'title', 'startDate', 'endDate', 'reflection'] as const;
  return chapters.some((chapter) => fieldNames.every((name) => chapter[name] === draft[name]));
}

function subtractRange(range: DayRange, removedRange: DayRange): DayRange[] {
  return [
    { startDay: range.startDay, endDay: removedRange.startDay - 1 },
    { startDay: removedRange.endDay + 1, endDay: range.endDay },
  ].filter(({ startDay, endDay }) => startDay <= endDay);
}

/**
 * Returns the changes that store `draft` without overlap. Automatic chapters are trimmed, split
 * or removed, and an earlier open-ended chapter ends on the day before `draft`.
 */
export function planChapterSave(
  { chapters, weighIns }: Pick<Journal, 'chapters' | 'weighIns'>,
  draft: ChapterDraft,
  context: WriteContext,
): RecordChanges<Chapter> {
  if (isDraftUnchanged(chapters, draft)) {
    // An automatic chapter stays automatic until it is edited.
    return { upsertedRecords: [], deletedIds: [] };
  }
  const conflictingChapter = findConflictingChapter(chapters, draft);
  if (conflictingChapter) {
    throw new RangeError(`Chapter ${draft.id} overlaps chapter ${conflictingChapter.id}`);
  }

  const range = getChapterRange(draft);
  const overlappingChapters = findOverlappingChapters(chapters, draft);
  const replacedChapters = overlappingChapters.filter(({ isAutomatic }) => isAutomatic);
  const remainderChapters = replacedChapters
    .flatMap((chapter) => subtractRange(getChapterRange(chapter), range))
    .filter((remainder) => hasWeighInInRange(weighIns, remainder))
    .map((remainder) => createAutomaticChapter(remainder, context));
  const endedChapters = overlappingChapters
    .filter(({ isAutomatic }) => !isAutomatic)
    .map((chapter) => ({
      ...chapter,
      endDate: toLocalDate(range.startDay - 1),
      updatedAt: context.now,
    }));

  return {
    upsertedRecords: [
      { ...draft, isAutomatic: false, updatedAt: context.now },
      ...remainderChapters,
      ...endedChapters,
    ],
    deletedIds: replacedChapters.map(({ id }) => id),
  };
}
