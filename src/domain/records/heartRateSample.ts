import { z } from 'zod';
import { baseRecordSchema, localDateSchema } from './fields';

/** One cached value per date from the health store. `id` equals `date`. */
export const heartRateSampleSchema = baseRecordSchema.extend({
  date: localDateSchema,
  bpm: z.number().positive(),
});

export type HeartRateSample = z.infer<typeof heartRateSampleSchema>;
