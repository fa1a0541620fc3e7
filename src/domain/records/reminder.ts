import { z } from 'zod';
import { baseRecordSchema, localTimeSchema } from './fields';

export const REMINDER_KINDS = ['weighIn', 'shot', 'taper'] as const;

const reminderScheduleSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  z.object({ type: z.literal('weekly'), weekday: z.int().min(0).max(6) }),
  /** Follows the user's interval from the last injection. */
  z.object({ type: z.literal('doseInterval') }),
]);

export const reminderSchema = baseRecordSchema
  .extend({
    kind: z.enum(REMINDER_KINDS),
    schedule: reminderScheduleSchema,
    time: localTimeSchema,
    enabled: z.boolean(),
  })
  .refine(({ kind, schedule }) => kind === 'shot' || schedule.type !== 'doseInterval', {
    message: 'schedule.type doseInterval requires kind shot',
  });

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderKind = Reminder['kind'];
export type ReminderSchedule = Reminder['schedule'];
