import type { HealthStore } from '../services/HealthStore';

/**
 * Implemented once per platform, so that each bundle holds one health library:
 * react-native-health-connect can throw during module evaluation on iOS.
 */
export function createNativeHealthStore(): HealthStore;
