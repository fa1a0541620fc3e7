import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground, but not at launch. */
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  /** Calls `listener` each time the app stops being active, such as for the app switcher. */
  subscribeToDeactivation: (listener: () => void) => Unsubscribe;
}
