import type { Unsubscribe } from './Unsubscribe';

export type ColorScheme = 'light' | 'dark';

export interface Display {
  getColorScheme: () => ColorScheme;
  /** The system text size, where 1 is the default. */
  getFontScale: () => number;
  subscribeToChanges: (listener: () => void) => Unsubscribe;
}
