import type { DayRange } from '../domain/dates/epochDay';
import type {
  DailyHeartRate,
  HealthSample,
  HeartRateType,
  SampleType,
  TimeInterval,
} from '../domain/health/healthSample';

/** iOS never reports `denied`: after the prompt it is `granted`, and a denied type is empty. */
export type HealthPermission = 'unavailable' | 'undetermined' | 'granted' | 'denied';

export interface ChangePage {
  status: 'read';
  /** Added and updated samples. They apply after `deletedIds`. */
  samples: HealthSample[];
  deletedIds: string[];
  /** Stays at the requested anchor, which may be undefined, while the type may be denied. */
  nextAnchor: string | undefined;
  hasMore: boolean;
}

/** Apple Health or Health Connect, read-only. Every read requires `granted` permission. */
export interface HealthStore {
  displayName: string;
  /** Tells the user where this app's access is changed. */
  permissionInstructions: string;
  /** Never shows a prompt. */
  getPermission: () => Promise<HealthPermission>;
  requestPermission: () => Promise<void>;
  openPermissionSettings: () => Promise<void>;
  /** Returns the changes after `anchor`. Without one, every existing sample is a change. */
  readChanges: (
    type: SampleType,
    anchor: string | undefined,
  ) => Promise<ChangePage | { status: 'anchorExpired' }>;
  readSamples: (type: SampleType, interval: TimeInterval) => Promise<HealthSample[]>;
  /** Omits the days that have no value. */
  readDailyHeartRates: (type: HeartRateType, range: DayRange) => Promise<DailyHeartRate[]>;
}

export function isHealthSyncOffered(
  permission: HealthPermission | undefined,
): permission is 'undetermined' | 'granted' {
  return permission === 'undetermined' || permission === 'granted';
}
