import { z } from 'zod';
import { baseRecordSchema, localDateSchema } from './fields';

/** One cached value per date from the health store. `id` equals `date`. */
export const heartRateSampleSchema = baseRecordSchema
  .extend({
    date: localDateSchema,
    bpm: z.number().positive(),
  })
  .refine(({ id, date }) => id === date, { message: 'id must equal date' });

export type HeartRateSample = z.infer<typeof heartRateSampleSchema>;
