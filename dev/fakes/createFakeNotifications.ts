import type { Clock } from '../../src/services/Clock';
import type { Notifications } from '../../src/services/Notifications';

export type FakeNotifications = Notifications;

export function createFakeNotifications(_clock: Clock): FakeNotifications {
  return {};
}
