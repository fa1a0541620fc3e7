import { Platform } from 'react-native';
import type { TimeZone } from '../domain/dates/timestamp';
import type { HealthStore } from '../services/HealthStore';
import type * as HealthConnectAdapter from './health/createHealthConnectStore';
import type * as HealthKitAdapter from './health/createHealthKitStore';

/**
 * Uses `require`, so that only this platform's library is evaluated:
 * react-native-health-connect can throw during module evaluation on iOS.
 */
export function createNativeHealthStore(timeZone: TimeZone): HealthStore {
  if (Platform.OS === 'ios') {
    const adapter = require('./health/createHealthKitStore') as typeof HealthKitAdapter;
    return adapter.createHealthKitStore(timeZone);
  }
  const adapter = require('./health/createHealthConnectStore') as typeof HealthConnectAdapter;
  return adapter.createHealthConnectStore(timeZone);
}
