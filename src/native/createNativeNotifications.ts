import type { Notifications } from '../services/Notifications';

export function createNativeNotifications(): Notifications {
  return {};
}
