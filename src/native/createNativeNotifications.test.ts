import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { createNativeNotifications } from './createNativeNotifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const NOW_EPOCH_MS = Date.parse('2027-01-08T09:00:00Z');
const CONTENT = { id: 'weighIn/2027-01-08T10:00', title: 'Title', body: 'Body' };
const TAP_DETAIL = { notification: CONTENT, pressAction: { id: 'default' } };

function mockAuthorization(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_EPOCH_MS);
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('the permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('with status %s is %s', async (statusName, expectedPermission) => {
    mockAuthorization(AuthorizationStatus[statusName]);

    expect(await createNativeNotifications().getPermission()).toBe(expectedPermission);
  });

  it('is denied while the Android channel is blocked', async () => {
    mockAuthorization(AuthorizationStatus.AUTHORIZED);
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createNativeNotifications().getPermission()).toBe('denied');
  });

  it('is not requested again after a denial', async () => {
    mockAuthorization(AuthorizationStatus.DENIED);

    await createNativeNotifications().requestPermission();

    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it('notifies subscribers after the prompt', async () => {
    mockAuthorization(AuthorizationStatus.NOT_DETERMINED);
    const notifications = createNativeNotifications();
    const listener = jest.fn();
    notifications.subscribeToPromptAnswers(listener);

    await notifications.requestPermission();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('scheduleNotification', () => {
  function scheduleAfter(delayMs) {
    return createNativeNotifications().scheduleNotification({
      ...CONTENT,
      epochMs: NOW_EPOCH_MS + delayMs,
    });
  }

  function mockStoredTrigger(timestamp) {
    notifee.getTriggerNotifications.mockResolvedValueOnce([
      { notification: CONTENT, trigger: { type: TriggerType.TIMESTAMP, timestamp } },
    ]);
  }

  it('creates a one-time trigger with an inexact alarm', async () => {
    await scheduleAfter(60_000);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse('2027-01-08T09:01:00Z'),
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('posts to the Android channel that it creates', async () => {
    await scheduleAfter(1);

    const [{ android }] = notifee.createTriggerNotification.mock.lastCall;
    expect(android.channelId).toBe(notifee.createChannel.mock.lastCall[0].id);
  });

  it('skips a time that has been reached', async () => {
    await scheduleAfter(0);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('cancels the trigger of a previous time zone when the time has passed', async () => {
    mockStoredTrigger(NOW_EPOCH_MS + 1);

    await scheduleAfter(-60_000);

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(CONTENT.id);
  });

  it('keeps the trigger of a delayed alarm', async () => {
    mockStoredTrigger(NOW_EPOCH_MS - 60_000);

    await scheduleAfter(-60_000);

    expect(notifee.cancelTriggerNotification).not.toHaveBeenCalled();
  });
});

it('lists delivered notifications after the pending ones', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['pending']);
  notifee.getDisplayedNotifications.mockResolvedValue([{ id: CONTENT.id, notification: CONTENT }]);

  expect(await createNativeNotifications().listNotificationIds()).toEqual(['pending', CONTENT.id]);
});

describe('subscribeToTaps', () => {
  function emitEvent(registrationName, type = EventType.PRESS) {
    const [handleEvent] = notifee[registrationName].mock.lastCall;
    handleEvent({ type, detail: TAP_DETAIL });
  }

  async function collectTappedIds(notifications) {
    const tappedIds = [];
    const unsubscribe = notifications.subscribeToTaps((id) => tappedIds.push(id));
    await new Promise(setImmediate);
    unsubscribe();
    return tappedIds;
  }

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'delivers a tap that %s reported before the subscription',
    async (registrationName) => {
      const notifications = createNativeNotifications();

      emitEvent(registrationName);

      expect(await collectTappedIds(notifications)).toEqual([CONTENT.id]);
    },
  );

  it('ignores a dismissal', async () => {
    const notifications = createNativeNotifications();

    emitEvent('onBackgroundEvent', EventType.DISMISSED);

    expect(await collectTappedIds(notifications)).toEqual([]);
  });

  describe('after a launch by a tap', () => {
    beforeEach(() => notifee.getInitialNotification.mockResolvedValue(TAP_DETAIL));

    it('delivers the tap', async () => {
      expect(await collectTappedIds(createNativeNotifications())).toEqual([CONTENT.id]);
    });

    it('delivers the tap once when an event also reports it', async () => {
      const notifications = createNativeNotifications();

      emitEvent('onBackgroundEvent');

      expect(await collectTappedIds(notifications)).toEqual([CONTENT.id]);
    });

    it('does not repeat the tap for a recreated activity', async () => {
      const notifications = createNativeNotifications();
      await collectTappedIds(notifications);

      expect(await collectTappedIds(notifications)).toEqual([]);
    });
  });
});
