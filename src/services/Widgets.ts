import type { WidgetSnapshot } from '../domain/widgets/WidgetSnapshot';

type WidgetPlatform = 'ios' | 'android';

export interface Widgets {
  /** Determines how widgets are added. Only iOS has lock-screen widgets. */
  platform: WidgetPlatform;
  /** Replaces the stored snapshot and redraws every widget. */
  writeSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
