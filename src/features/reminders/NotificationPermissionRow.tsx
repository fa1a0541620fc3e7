import type { ReactNode } from 'react';

export function NotificationPermissionRow(): ReactNode {
  return null;
}
