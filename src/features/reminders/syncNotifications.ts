import { createTaskQueue } from '../../domain/createTaskQueue';
import type { EpochDay } from '../../domain/dates/epochDay';
import type { TimeZone } from '../../domain/dates/timestamp';
import type { Journal } from '../../domain/records/journal';
import {
  listReminderOccurrences,
  type ReminderOccurrence,
} from '../../domain/reminders/reminderOccurrences';
import { listVisibleReminders } from '../../domain/reminders/visibleReminders';
import type { Services } from '../../services/Services';
import { DETAILS_BY_KIND } from './reminderKinds';

// An overlapping earlier call could schedule a notification that a later call has cancelled.
const enqueueSync = createTaskQueue();

function listJournalOccurrences(
  journal: Journal,
  today: EpochDay,
  timeZone: TimeZone,
): ReminderOccurrence[] {
  const [profile] = journal.profiles;
  if (!profile) {
    return [];
  }
  const reminders = listVisibleReminders(journal.reminders, profile.glp1Mode);
  const history = { ...journal, doseIntervalDays: profile.doseIntervalDays };
  return listReminderOccurrences(reminders, history, today, timeZone);
}

/** Schedules the reminders of `journal`. Removes every other pending or delivered notification. */
export function syncNotifications(
  { clock, notifications }: Pick<Services, 'clock' | 'notifications'>,
  journal: Journal,
  today: EpochDay,
): Promise<void> {
  return enqueueSync(async () => {
    const isPermitted = (await notifications.getPermission()) === 'granted';
    const occurrences = isPermitted ? listJournalOccurrences(journal, today, clock.timeZone) : [];
    const expectedIds = new Set(occurrences.map(({ id }) => id));

    for (const id of await notifications.listNotificationIds()) {
      if (!expectedIds.has(id)) {
        await notifications.cancelNotification(id);
      }
    }
    // Listed ids are scheduled again: the time zone may have changed, and Android drops its alarms
    // on a force stop.
    for (const { id, kind, epochMs } of occurrences) {
      const { notificationText } = DETAILS_BY_KIND[kind];
      await notifications.scheduleNotification({ id, epochMs, ...notificationText });
    }
  });
}
