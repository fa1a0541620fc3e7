import type { RegionSettings } from '../../src/domain/format/region';
import type { FileContent } from '../../src/services/FileStore';
import type { Services } from '../../src/services/Services';
import type { FakeClock } from './createFakeClock';
import { createFakeFileServices, type FakeFileStore } from './createFakeFileServices';
import { createFakeHealthStore, type FakeHealthStore } from './createFakeHealthStore';
import { createFakeNotifications, type FakeNotifications } from './createFakeNotifications';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakeWidgets, type FakeWidgets } from './createFakeWidgets';
import { createSqlFaultInjector, type SqlFaultInjector } from './createSqlFaultInjector';
import { FakeTimePicker } from './FakeTimePicker';
import { FixedSafeAreaProvider } from './FixedSafeAreaProvider';
import {
  createFakeAppLifecycle,
  createFakeAppLinking,
  createFakeBackButton,
  createFakeDisplay,
  type FakeAppLifecycle,
  type FakeAppLinking,
  type FakeBackButton,
  type FakeDisplay,
} from './systemFakes';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  backButton: FakeBackButton;
  clock: FakeClock;
  display: FakeDisplay;
  fileStore: FakeFileStore;
  healthStore: FakeHealthStore;
  linking: FakeAppLinking;
  notifications: FakeNotifications;
  photoLibrary: FakePhotoLibrary;
  sqlFaults: SqlFaultInjector;
  widgets: FakeWidgets;
}

interface FakeServiceOptions extends Pick<FakeServices, 'clock' | 'crypto' | 'openSqlDriver'> {
  regionSettings: RegionSettings;
  resolveImageUri?: (assetId: string) => string | undefined;
  onExport?: (file: FileContent) => void;
}

/** SQLite and crypto are real implementations that the caller supplies. */
export function createFakeServices(options: FakeServiceOptions): FakeServices {
  const sqlFaults = createSqlFaultInjector(options.openSqlDriver);
  return {
    ...createFakeFileServices(options.onExport),
    appLifecycle: createFakeAppLifecycle(),
    backButton: createFakeBackButton(),
    clock: options.clock,
    crypto: options.crypto,
    display: createFakeDisplay(),
    haptics: { playConfirmation: () => undefined, playSelection: () => undefined },
    healthStore: createFakeHealthStore(options.clock),
    linking: createFakeAppLinking(),
    locale: { getRegionSettings: () => options.regionSettings },
    notifications: createFakeNotifications(options.clock),
    openSqlDriver: sqlFaults.openSqlDriver,
    photoLibrary: createFakePhotoLibrary(options.clock, options.resolveImageUri),
    SafeAreaProvider: FixedSafeAreaProvider,
    screenReader: { focusView: () => undefined, announceText: () => undefined },
    sqlFaults,
    timePicker: { presentation: 'inline', Component: FakeTimePicker },
    viewCapture: { capturePng: async () => new Uint8Array(PNG_SIGNATURE) },
    widgets: createFakeWidgets(),
  };
}
