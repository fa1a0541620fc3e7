import type { HealthStore } from '../services/HealthStore';

export function createNativeHealthStore(): HealthStore {
  return {};
}
