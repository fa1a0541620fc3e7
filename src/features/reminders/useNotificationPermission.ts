import { useEffect } from 'react';
import type { NotificationPermission } from '../../services/Notifications';
import { useDeviceQuery } from '../../services/useDeviceQuery';
import { useServices } from '../../services/useServices';

/** Undefined until the first reply. It follows a prompt that any screen has shown. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices();
  const { value, reloadValue } = useDeviceQuery(notifications.getPermission);
  useEffect(
    () => notifications.subscribeToPromptAnswers(reloadValue),
    [notifications, reloadValue],
  );
  return value;
}
