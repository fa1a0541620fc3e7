import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useServices } from '../../services/useServices';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminders } from './useReminders';

export function NotificationBanner(): ReactNode {
  const { linking, notifications } = useServices();
  const permission = useNotificationPermission();
  const hasEnabledReminder = useReminders().some(({ enabled }) => enabled);
  // A journal that is restored on a new phone has reminders before any prompt was shown.
  const needsPrompt = permission === 'undetermined' && hasEnabledReminder;

  if (permission !== 'denied' && !needsPrompt) {
    return null;
  }
  return (
    <Notice
      icon={BellOff}
      message="Notifications are off, so reminders can’t reach you."
      action={{
        label: 'Turn on',
        accessibilityLabel: 'Turn on notifications',
        onPress: needsPrompt ? notifications.requestPermission : linking.openSystemSettings,
      }}
    />
  );
}
