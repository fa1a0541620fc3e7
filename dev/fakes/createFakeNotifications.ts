import type { Clock } from '../../src/services/Clock';
import { createBufferedEmitter, createEmitter } from '../../src/services/createEmitter';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/services/Notifications';

export interface FakeNotifications extends Notifications {
  /** Mutable. */
  state: {
    permission: NotificationPermission;
    /** The user's answer to the permission prompt. */
    promptAnswer: NotificationPermission;
    isSchedulingFailing: boolean;
  };
  /** Earliest first. A notification is delivered when the clock reaches its time. */
  listPendingNotifications: () => LocalNotification[];
  listDeliveredNotifications: () => LocalNotification[];
  /** A tap before the app subscribes is delivered as the tap that launched it. */
  tapNotification: (id: string) => void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const notificationsById = new Map<string, LocalNotification>();
  const promptAnswers = createEmitter();
  const taps = createBufferedEmitter<string>();
  const state: FakeNotifications['state'] = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isSchedulingFailing: false,
  };

  function listNotifications(): LocalNotification[] {
    return [...notificationsById.values()].sort((first, second) => first.epochMs - second.epochMs);
  }

  function isPending({ epochMs }: LocalNotification): boolean {
    return epochMs > clock.getEpochMs();
  }

  return {
    state,
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.permission === 'undetermined') {
        state.permission = state.promptAnswer;
        promptAnswers.emitEvent();
      }
    },
    subscribeToPromptAnswers: promptAnswers.addListener,
    scheduleNotification: async (notification) => {
      if (state.permission !== 'granted' || state.isSchedulingFailing) {
        throw new Error(`scheduleNotification failed with permission ${state.permission}`);
      }
      const storedNotification = notificationsById.get(notification.id);
      if (isPending(notification)) {
        notificationsById.set(notification.id, notification);
      } else if (storedNotification && isPending(storedNotification)) {
        notificationsById.delete(notification.id);
      }
    },
    listNotificationIds: async () => [...notificationsById.keys()],
    cancelNotification: async (id) => {
      notificationsById.delete(id);
    },
    subscribeToTaps: taps.addListener,
    listPendingNotifications: () => listNotifications().filter(isPending),
    listDeliveredNotifications: () =>
      listNotifications().filter((notification) => !isPending(notification)),
    tapNotification: (id) => {
      notificationsById.delete(id);
      taps.emitEvent(id);
    },
  };
}
