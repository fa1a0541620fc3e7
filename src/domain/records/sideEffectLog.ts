import { z } from 'zod';
import { baseRecordSchema, idSchema, localDateSchema } from './fields';

export const MAX_SEVERITY = 3;

/** `id` equals `date`, so the primary key enforces one log per date. */
export const sideEffectLogSchema = baseRecordSchema
  .extend({
    date: localDateSchema,
    /** `key` is the id of a `glp1` tag. An absent symptom was not logged, which differs from 0. */
    symptoms: z.array(z.object({ key: idSchema, severity: z.int().min(0).max(MAX_SEVERITY) })),
    note: z.string(),
  })
  .refine(({ id, date }) => id === date, { message: 'id must equal date' });

export type SideEffectLog = z.infer<typeof sideEffectLogSchema>;
