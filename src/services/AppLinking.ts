import type { Unsubscribe } from './Unsubscribe';

export interface AppLinking {
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
  /** Delivers each deep link once, including the one that launched the app. */
  subscribeToLinks: (listener: (url: string) => void) => Unsubscribe;
}
