import { useCallback, useEffect } from 'react';
import { useJournal } from '../../database/useJournal';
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
  const journal = useJournal();
  const today = useToday();
  const scheduleReminders = useCallback(
    () => syncNotifications({ clock, notifications }, journal, today),
    [clock, journal, notifications, today],
  );

  const { hasFailed, reloadValue: retryScheduling } = useDeviceQuery(scheduleReminders);
  useEffect(
    () => notifications.subscribeToPromptAnswers(retryScheduling),
    [notifications, retryScheduling],
  );
  return { hasFailed, retryScheduling };
}
