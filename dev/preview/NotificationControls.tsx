import { useState, useSyncExternalStore, type ReactNode } from 'react';
import type { NotificationPermission } from '../../src/services/Notifications';
import type { FakeServices } from '../fakes/createFakeServices';
import { SelectControl } from './SelectControl';

export function NotificationControls({ services }: { services: FakeServices }): ReactNode {
  const { appLifecycle, clock, notifications } = services;
  const [statusText, setStatusText] = useState<string>();
  const permission = useSyncExternalStore(
    notifications.subscribeToPromptAnswers,
    () => notifications.state.permission,
  );

  function setPermission(newPermission: NotificationPermission): void {
    notifications.state.permission = newPermission;
    appLifecycle.emitForeground();
  }

  function tapNextNotification(): void {
    const [notification] = notifications.listPendingNotifications();
    setStatusText(notification ? `Tapped “${notification.title}”.` : 'No reminder is scheduled.');
    if (notification) {
      clock.advanceTime(notification.epochMs - clock.getEpochMs());
      notifications.tapNotification(notification.id);
      appLifecycle.emitForeground();
    }
  }

  return (
    <>
      <SelectControl
        key={permission}
        label="Notification permission"
        options={['undetermined', 'granted', 'denied']}
        initialValue={permission}
        onChange={setPermission}
      />
      <button onClick={tapNextNotification}>Advance to the next notification and tap it</button>
      {statusText && <output>{statusText}</output>}
    </>
  );
}
