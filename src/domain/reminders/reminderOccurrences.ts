import { toLocalDate, type EpochDay } from '../dates/epochDay';
import { createTimestampAtLocalTime, toEpochMs, type TimeZone } from '../dates/timestamp';
import { REMINDER_KINDS, type Reminder, type ReminderKind } from '../records/reminder';
import { compareStrings } from '../sortedArrays';
import { listReminderDays, type ReminderHistory } from './reminderDays';

/** iOS keeps at most 64 pending notifications. */
const MAX_OCCURRENCE_COUNT = 60;

export interface ReminderOccurrence {
  /** `weighIn/2027-01-08T08:00`. It holds no offset, so it is the same in every time zone. */
  id: string;
  kind: ReminderKind;
  epochMs: number;
}

/**
 * Returns the earliest occurrences of the enabled `reminders`. It starts at the beginning of
 * `today`, so a notification that was delivered earlier today remains until its entry exists.
 */
export function listReminderOccurrences(
  reminders: readonly Reminder[],
  history: ReminderHistory,
  today: EpochDay,
  timeZone: TimeZone,
): ReminderOccurrence[] {
  const occurrences = reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) =>
      listReminderDays(reminder, history, today).map((day) => ({ reminder, day })),
    )
    .sort(
      (first, second) =>
        first.day - second.day || compareStrings(first.reminder.time, second.reminder.time),
    )
    .slice(0, MAX_OCCURRENCE_COUNT)
    .map(({ reminder: { kind, time }, day }) => {
      const date = toLocalDate(day);
      const epochMs = toEpochMs(createTimestampAtLocalTime(date, time, timeZone));
      return { id: `${kind}/${date}T${time}`, kind, epochMs };
    });
  return [...new Map(occurrences.map((occurrence) => [occurrence.id, occurrence])).values()];
}

export function parseOccurrenceKind(occurrenceId: string): ReminderKind | undefined {
  return REMINDER_KINDS.find((kind) => occurrenceId.startsWith(`${kind}/`));
}
