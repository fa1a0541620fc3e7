import { z } from 'zod';
import { baseRecordSchema, localDateSchema } from './fields';

export const MAX_HUNGER = 5;

/** `id` equals `date`, so the primary key enforces one check-in per date. */
export const taperCheckInSchema = baseRecordSchema
  .extend({
    date: localDateSchema,
    hunger: z.int().min(1).max(MAX_HUNGER),
    stability: z.enum(['stable', 'up', 'down']),
    note: z.string(),
  })
  .refine(({ id, date }) => id === date, { message: 'id must equal date' });

export type TaperCheckIn = z.infer<typeof taperCheckInSchema>;
