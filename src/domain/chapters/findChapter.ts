import { isDayInRange, toEpochDay, type EpochDay } from '../dates/epochDay';
import { getChapterRange, type Chapter } from '../records/chapter';
import { findLowerBound } from '../sortedArrays';

/** Returns the index of the first chapter that starts after `day`. `chapters` is oldest first. */
export function findNextChapterIndex(chapters: readonly Chapter[], day: EpochDay): number {
  return findLowerBound(chapters, ({ startDate }) => toEpochDay(startDate) > day);
}

/** Returns the chapter whose range covers `day`. `chapters` is oldest first. */
export function findChapter(chapters: readonly Chapter[], day: EpochDay): Chapter | undefined {
  const chapter = chapters[findNextChapterIndex(chapters, day) - 1];
  return chapter && isDayInRange(day, getChapterRange(chapter)) ? chapter : undefined;
}
