import { useCallback, useEffect } from 'react';
import { useJournal } from '../../database/useJournal';
import { listReminderOccurrences } from '../../domain/reminders/reminderOccurrences';
import { listVisibleReminders } from '../../domain/reminders/visibleReminders';
import { useDeviceQuery } from '../../services/useDeviceQuery';
import { useServices } from '../../services/useServices';
import { useToday } from '../../services/useToday';
import { syncNotifications } from './syncNotifications';

interface ReminderScheduling {
  hasFailed: boolean;
  retryScheduling: () => void;
}

/**
 * Updates the phone's notifications at launch, at midnight, on foregrounding, after the permission
 * prompt and when the records change. Without a profile it removes them all.
 */
export function useReminderScheduling(): ReminderScheduling {
  const { clock, notifications } = useServices();
  const { profiles, reminders, weighIns, injections, taperPlans, taperCheckIns } = useJournal();
  const today = useToday();

  const scheduleReminders = useCallback(() => {
    const [profile] = profiles;
    if (!profile) {
      return syncNotifications(notifications, []);
    }
    const { doseIntervalDays, glp1Mode } = profile;
    const history = { doseIntervalDays, weighIns, injections, taperPlans, taperCheckIns };
    const visibleReminders = listVisibleReminders(reminders, glp1Mode);
    return syncNotifications(
      notifications,
      listReminderOccurrences(visibleReminders, history, today, clock.timeZone),
    );
  }, [
    clock,
    injections,
    notifications,
    profiles,
    reminders,
    taperCheckIns,
    taperPlans,
    today,
    weighIns,
  ]);

  const { hasFailed, reloadValue: retryScheduling } = useDeviceQuery(scheduleReminders);
  useEffect(
    () => notifications.subscribeToPromptAnswers(retryScheduling),
    [notifications, retryScheduling],
  );
  return { hasFailed, retryScheduling };
}
