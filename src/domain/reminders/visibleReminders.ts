import { REMINDER_KINDS, type Reminder, type ReminderKind } from '../records/reminder';
import { compareStrings } from '../sortedArrays';

/** Shot and taper reminders are hidden and unscheduled while GLP-1 mode is off. */
export function getVisibleKinds(glp1Mode: boolean): readonly ReminderKind[] {
  return glp1Mode ? REMINDER_KINDS : ['weighIn'];
}

/** Orders by kind, then by time. */
export function listVisibleReminders(
  reminders: readonly Reminder[],
  glp1Mode: boolean,
): Reminder[] {
  return getVisibleKinds(glp1Mode).flatMap((kind) =>
    reminders
      .filter((reminder) => reminder.kind === kind)
      .sort((first, second) => compareStrings(first.time, second.time)),
  );
}
