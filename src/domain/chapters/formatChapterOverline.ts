import type { EpochDay } from '../dates/epochDay';
import type { Formatter } from '../format/createFormatter';
import { getChapterRange, type Chapter } from '../records/chapter';

/** `Chapter 9 · Jan 1 to today`. `chapter` must be an element of `chapters`. */
export function formatChapterOverline(
  chapters: readonly Chapter[],
  chapter: Chapter,
  formatter: Formatter,
  today: EpochDay,
): string {
  const { startDay, endDay } = getChapterRange(chapter);
  const elapsedRange = { startDay, endDay: Math.max(Math.min(endDay, today), startDay) };
  return `Chapter ${chapters.indexOf(chapter) + 1} · ${formatter.formatDateRange(elapsedRange)}`;
}
