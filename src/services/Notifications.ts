import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The delivery time. */
  epochMs: number;
}

export interface Notifications {
  /** Never shows a prompt. */
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission: () => Promise<void>;
  /** Calls `listener` once the user has answered the prompt. */
  subscribeToPromptAnswers: (listener: () => void) => Unsubscribe;
  /** Replaces a pending notification with the same id, or cancels it if `epochMs` has passed. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  /** Returns the ids of the pending and the delivered notifications. */
  listNotificationIds: () => Promise<string[]>;
  /** Removes a pending or a delivered notification. */
  cancelNotification: (id: string) => Promise<void>;
  /** Delivers the id of each tapped notification once, including the one that launched the app. */
  subscribeToTaps: (listener: (id: string) => void) => Unsubscribe;
}
