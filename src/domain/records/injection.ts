import { z } from 'zod';
import { toEpochDay, type EpochDay } from '../dates/epochDay';
import { baseRecordSchema, timestampSchema } from './fields';

export const MAX_DOSE_MG = 1000;
export const MAX_INTERVAL_DAYS = 90;

export const doseMgSchema = z.number().positive().max(MAX_DOSE_MG);
export const intervalDaysSchema = z.int().min(1).max(MAX_INTERVAL_DAYS);

export const injectionSchema = baseRecordSchema.extend({
  injectedAt: timestampSchema,
  /** The source gave no time, so the time in `injectedAt` is a placeholder. */
  isDateOnly: z.boolean().optional(),
  drug: z.string().min(1),
  doseMg: doseMgSchema,
  /** Display text, so that an imported site keeps its own wording. */
  site: z.string().min(1).optional(),
  note: z.string(),
});

export type Injection = z.infer<typeof injectionSchema>;

export function getInjectionDay(injection: Pick<Injection, 'injectedAt'>): EpochDay {
  return toEpochDay(injection.injectedAt);
}
