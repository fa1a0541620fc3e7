import { z } from 'zod';
import { baseRecordSchema, localTimeSchema } from './fields';

export const reminderSchema = baseRecordSchema.extend({
  kind: z.enum(['weighIn', 'shot', 'taper']),
  schedule: z.discriminatedUnion('type', [
    z.object({ type: z.literal('daily') }),
    z.object({ type: z.literal('weekly'), weekday: z.int().min(0).max(6) }),
    /** Follows the user's interval from the last injection. Only for the `shot` kind. */
    z.object({ type: z.literal('doseInterval') }),
  ]),
  time: localTimeSchema,
  enabled: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;
