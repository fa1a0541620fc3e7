import { formatEpochDay, getMonthRange } from '../dates/calendar';
import { toLocalDate, type DayRange, type EpochDay } from '../dates/epochDay';
import { getChapterRange, type Chapter } from '../records/chapter';
import { getWeighInDay, type WeighIn } from '../records/weighIn';
import type { WriteContext } from '../records/writeContext';
import { sliceByDayRange } from '../sortedArrays';
import { findChapter, findNextChapterIndex } from './findChapter';

export function createAutomaticChapter(range: DayRange, context: WriteContext): Chapter {
  return {
    id: context.createId(),
    title: formatEpochDay(range.startDay, 'MMMM YYYY'),
    startDate: toLocalDate(range.startDay),
    endDate: toLocalDate(range.endDay),
    reflection: '',
    isAutomatic: true,
    updatedAt: context.now,
  };
}

/** Returns the consecutive days around the uncovered `day`, in its month, without a chapter. */
function getFreeRange(chapters: readonly Chapter[], day: EpochDay): DayRange {
  const nextIndex = findNextChapterIndex(chapters, day);
  const previousChapter = chapters[nextIndex - 1];
  const nextChapter = chapters[nextIndex];
  const firstFreeDay = previousChapter ? getChapterRange(previousChapter).endDay + 1 : -Infinity;
  const lastFreeDay = nextChapter ? getChapterRange(nextChapter).startDay - 1 : Infinity;
  const month = getMonthRange(day);
  return {
    startDay: Math.max(month.startDay, firstFreeDay),
    endDay: Math.min(month.endDay, lastFreeDay),
  };
}

/** Returns the new automatic chapters that cover those `days` that `chapters` does not. */
export function createMissingChapters(
  chapters: readonly Chapter[],
  days: readonly EpochDay[],
  context: WriteContext,
): Chapter[] {
  const newChapters: Chapter[] = [];
  let lastCoveredDay = -Infinity;
  for (const day of [...new Set(days)].sort((first, second) => first - second)) {
    if (day > lastCoveredDay && !findChapter(chapters, day)) {
      const range = getFreeRange(chapters, day);
      newChapters.push(createAutomaticChapter(range, context));
      lastCoveredDay = range.endDay;
    }
  }
  return newChapters;
}

/** `weighIns` is oldest first. */
export function hasWeighInInRange(weighIns: readonly WeighIn[], range: DayRange): boolean {
  return sliceByDayRange(weighIns, range, getWeighInDay).length > 0;
}

export function findEmptyAutomaticChapters(
  chapters: readonly Chapter[],
  weighIns: readonly WeighIn[],
): Chapter[] {
  return chapters.filter(
    (chapter) => chapter.isAutomatic && !hasWeighInInRange(weighIns, getChapterRange(chapter)),
  );
}
