import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
} from 'react-native-notify-kit';
import { createBufferedEmitter, createEmitter } from '../services/createEmitter';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../services/Notifications';
import { COLORS_BY_SCHEME } from '../theme/tokens';

const ANDROID_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(ANDROID_CHANNEL.id));
  return isDenied ? 'denied' : 'granted';
}

/** Keeps a trigger whose time has passed, because Android can deliver an inexact alarm late. */
async function cancelFutureTrigger(id: string): Promise<void> {
  const triggerNotifications = await notifee.getTriggerNotifications();
  const trigger = triggerNotifications.find(({ notification }) => notification.id === id)?.trigger;
  if (trigger?.type === TriggerType.TIMESTAMP && trigger.timestamp > Date.now()) {
    await notifee.cancelTriggerNotification(id);
  }
}

async function scheduleNotification({ epochMs, ...content }: LocalNotification): Promise<void> {
  await notifee.createChannel(ANDROID_CHANNEL);
  // createTriggerNotification throws for a time that has passed. After eastward travel, the trigger
  // from the previous time zone is still pending.
  if (epochMs <= Date.now()) {
    await cancelFutureTrigger(content.id);
    return;
  }
  await notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId: ANDROID_CHANNEL.id,
        smallIcon: 'ic_notification',
        color: COLORS_BY_SCHEME.light.primary,
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: epochMs,
      // An inexact alarm needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function listNotificationIds(): Promise<string[]> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const deliveredNotifications = await notifee.getDisplayedNotifications();
  return [...pendingIds, ...deliveredNotifications.flatMap(({ id }) => id ?? [])];
}

/**
 * Depending on the app's state, notify-kit reports one tap as a foreground event, a background
 * event, the initial notification, or several of these.
 */
function observeTaps(): Notifications['subscribeToTaps'] {
  const taps = createBufferedEmitter<string>();
  const tappedIds = new Set<string>();

  function emitTapOnce(id: string | undefined): void {
    if (id !== undefined && !tappedIds.has(id)) {
      tappedIds.add(id);
      taps.emitEvent(id);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      emitTapOnce(detail.notification?.id);
    }
  }

  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  notifee.onForegroundEvent(handleEvent);
  return (listener) => {
    void notifee.getInitialNotification().then((launch) => emitTapOnce(launch?.notification.id));
    return taps.addListener(listener);
  };
}

export function createNativeNotifications(): Notifications {
  const promptAnswers = createEmitter();
  return {
    getPermission,
    requestPermission: async () => {
      if ((await getPermission()) === 'undetermined') {
        await notifee.requestPermission({ alert: true, sound: true, badge: false });
        promptAnswers.emitEvent();
      }
    },
    subscribeToPromptAnswers: promptAnswers.addListener,
    scheduleNotification,
    listNotificationIds,
    cancelNotification: (id) => notifee.cancelNotification(id),
    subscribeToTaps: observeTaps(),
  };
}
