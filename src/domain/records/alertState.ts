import { z } from 'zod';
import { toEpochDay, type EpochDay } from '../dates/epochDay';
import { baseRecordSchema, localDateSchema, timestampSchema } from './fields';

/** Records that the user dismissed a card or acknowledged a one-time notice. */
export const alertStateSchema = baseRecordSchema.extend({
  kind: z.enum(['plateau', 'rapidLoss', 'maintenanceOffer', 'backup', 'milestone', 'camera']),
  shownAt: timestampSchema,
  /** The first date on which the alert may show again. Absent for a permanent dismissal. */
  dismissedUntil: localDateSchema.optional(),
});

export type AlertState = z.infer<typeof alertStateSchema>;

export interface AlertKey {
  kind: AlertState['kind'];
  /** Distinguishes alerts of one kind that are dismissed separately, such as milestones. */
  subject?: string;
}

export function getAlertId({ kind, subject }: AlertKey): string {
  return subject === undefined ? kind : `${kind}:${subject}`;
}

export function isAlertDismissed(
  alertStates: readonly AlertState[],
  alertKey: AlertKey,
  today: EpochDay,
): boolean {
  const alertId = getAlertId(alertKey);
  const state = alertStates.find(({ id }) => id === alertId);
  if (!state) {
    return false;
  }
  return state.dismissedUntil === undefined || today < toEpochDay(state.dismissedUntil);
}
