import { z } from 'zod';
import { baseRecordSchema, localDateSchema, timestampSchema } from './fields';
import { doseMgSchema, intervalDaysSchema } from './injection';

const taperStepSchema = z.object({
  doseMg: doseMgSchema,
  startDate: localDateSchema,
  intervalDays: intervalDaysSchema,
});

export const taperPlanSchema = baseRecordSchema.extend({
  drug: z.string().min(1),
  /** At least one, in ascending order of `startDate`. The first one starts the plan. */
  steps: z.tuple([taperStepSchema], taperStepSchema),
  stopDate: localDateSchema,
  /** Every other status is derived from the dates. */
  cancelledAt: timestampSchema.optional(),
  /** The most recently created plan is the current one. */
  createdAt: timestampSchema,
});

export type TaperStep = z.infer<typeof taperStepSchema>;
export type TaperPlan = z.infer<typeof taperPlanSchema>;
