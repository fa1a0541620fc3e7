import type { Clock } from '../../src/services/Clock';
import type { HealthStore } from '../../src/services/HealthStore';

export type FakeHealthStore = HealthStore;

export function createFakeHealthStore(_clock: Clock): FakeHealthStore {
  return {};
}
