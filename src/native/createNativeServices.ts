import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Notifications } from '../services/Notifications';
import type { Services } from '../services/Services';
import { createNativeClock } from './createNativeClock';
import { createNativeCrypto } from './createNativeCrypto';
import { createNativeFileStore } from './createNativeFileStore';
import { createNativeHaptics } from './createNativeHaptics';
import { createNativeHealthStore } from './createNativeHealthStore';
import { createNativeLinking } from './createNativeLinking';
import { createNativeLocale } from './createNativeLocale';
import { createNativePhotoLibrary } from './createNativePhotoLibrary';
import { createNativeShareSheet } from './createNativeShareSheet';
import { createNativeTimePicker } from './createNativeTimePicker';
import { createNativeViewCapture } from './createNativeViewCapture';
import { createNativeWidgets } from './createNativeWidgets';
import { openNativeSqlDriver } from './openNativeSqlDriver';
import {
  createNativeAppLifecycle,
  createNativeBackButton,
  createNativeDisplay,
  createNativeScreenReader,
} from './systemAdapters';

export function createNativeServices(notifications: Notifications): Services {
  const clock = createNativeClock();
  return {
    appLifecycle: createNativeAppLifecycle(),
    backButton: createNativeBackButton(),
    clock,
    crypto: createNativeCrypto(),
    display: createNativeDisplay(),
    fileStore: createNativeFileStore(),
    haptics: createNativeHaptics(),
    healthStore: createNativeHealthStore(clock.timeZone),
    linking: createNativeLinking(),
    locale: createNativeLocale(),
    notifications,
    openSqlDriver: openNativeSqlDriver,
    photoLibrary: createNativePhotoLibrary(),
    SafeAreaProvider,
    screenReader: createNativeScreenReader(),
    shareSheet: createNativeShareSheet(),
    timePicker: createNativeTimePicker(),
    viewCapture: createNativeViewCapture(),
    widgets: createNativeWidgets(),
  };
}
