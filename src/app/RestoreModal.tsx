import type { ReactNode } from 'react';
import { RestoreScreen } from '../features/backup/RestoreScreen';
import { HealthPermissionRow } from '../features/health/HealthPermissionRow';
import { NotificationBanner } from '../features/reminders/NotificationBanner';

export function RestoreModal(): ReactNode {
  return (
    <RestoreScreen
      notificationBanner={<NotificationBanner />}
      healthPermissionRow={<HealthPermissionRow />}
    />
  );
}
