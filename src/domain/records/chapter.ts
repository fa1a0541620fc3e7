import { z } from 'zod';
import { toEpochDay, type DayRange } from '../dates/epochDay';
import { baseRecordSchema, localDateSchema } from './fields';

export const chapterSchema = baseRecordSchema
  .extend({
    title: z.string().min(1),
    startDate: localDateSchema,
    /** Absent in an open-ended chapter. */
    endDate: localDateSchema.optional(),
    reflection: z.string(),
    /** True for a monthly chapter that the app created and the user has never edited. */
    isAutomatic: z.boolean(),
  })
  .refine(({ startDate, endDate }) => endDate === undefined || endDate >= startDate, {
    message: 'endDate must not be before startDate',
  });

export type Chapter = z.infer<typeof chapterSchema>;

/** `endDay` is Infinity for an open-ended chapter. */
export function getChapterRange({
  startDate,
  endDate,
}: Pick<Chapter, 'startDate' | 'endDate'>): DayRange {
  return {
    startDay: toEpochDay(startDate),
    endDay: endDate === undefined ? Infinity : toEpochDay(endDate),
  };
}
