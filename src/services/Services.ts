import type { ComponentType, PropsWithChildren } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { AppLinking } from './AppLinking';
import type { BackButton } from './BackButton';
import type { Clock } from './Clock';
import type { CryptoProvider } from './CryptoProvider';
import type { Display } from './Display';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { HealthStore } from './HealthStore';
import type { Locale } from './Locale';
import type { Notifications } from './Notifications';
import type { PhotoLibrary } from './PhotoLibrary';
import type { ScreenReader } from './ScreenReader';
import type { ShareSheet } from './ShareSheet';
import type { SqlDriver } from './SqlDriver';
import type { TimePicker } from './TimePicker';
import type { ViewCapture } from './ViewCapture';
import type { Widgets } from './Widgets';

/** Everything that the app needs from the device. The entry point chooses the implementations. */
export interface Services {
  appLifecycle: AppLifecycle;
  backButton: BackButton;
  clock: Clock;
  crypto: CryptoProvider;
  display: Display;
  fileStore: FileStore;
  haptics: Haptics;
  healthStore: HealthStore;
  linking: AppLinking;
  locale: Locale;
  notifications: Notifications;
  openSqlDriver: () => Promise<SqlDriver>;
  photoLibrary: PhotoLibrary;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  screenReader: ScreenReader;
  shareSheet: ShareSheet;
  timePicker: TimePicker;
  viewCapture: ViewCapture;
  widgets: Widgets;
}
