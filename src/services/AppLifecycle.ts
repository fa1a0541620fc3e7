import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground, but not at launch. */
  subscribeToForeground: (listener: () => void) => Unsubscribe;
}
