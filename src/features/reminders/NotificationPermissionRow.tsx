import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { PermissionRow } from '../../components/PermissionRow';
import { useServices } from '../../services/useServices';
import { useNotificationPermission } from './useNotificationPermission';

export function NotificationPermissionRow(): ReactNode {
  const { notifications } = useServices();
  const permission = useNotificationPermission();
  return (
    <PermissionRow
      icon={Bell}
      title="Notifications"
      reason="Only for reminders that you set up in Settings. They never show your numbers."
      status={permission ?? 'undetermined'}
      onRequest={notifications.requestPermission}
    />
  );
}
