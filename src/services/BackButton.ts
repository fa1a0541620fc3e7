import type { Unsubscribe } from './Unsubscribe';

/** Android's system Back. */
export interface BackButton {
  /** Only the most recent subscriber is called. Without one, Back leaves the app. */
  subscribeToPress: (listener: () => void) => Unsubscribe;
}
