import { createTaskQueue } from '../../domain/createTaskQueue';
import type { ReminderOccurrence } from '../../domain/reminders/reminderOccurrences';
import type { Notifications } from '../../services/Notifications';
import { DETAILS_BY_KIND } from './reminderKinds';

// An overlapping earlier call could schedule a notification that a later call has cancelled.
const enqueueSync = createTaskQueue();

/** Schedules `occurrences`, and removes every other pending or delivered notification. */
export function syncNotifications(
  notifications: Notifications,
  occurrences: readonly ReminderOccurrence[],
): Promise<void> {
  return enqueueSync(async () => {
    const isPermitted = (await notifications.getPermission()) === 'granted';
    const expectedOccurrences = isPermitted ? occurrences : [];
    const expectedIds = new Set(expectedOccurrences.map(({ id }) => id));

    for (const id of await notifications.listNotificationIds()) {
      if (!expectedIds.has(id)) {
        await notifications.cancelNotification(id);
      }
    }
    // Listed ids are scheduled again, because Android drops their alarms on a force stop.
    for (const { id, kind, epochMs } of expectedOccurrences) {
      const { notificationText } = DETAILS_BY_KIND[kind];
      await notifications.scheduleNotification({ id, epochMs, ...notificationText });
    }
  });
}
