import type { HealthSyncState } from '../records/healthSyncState';
import type { DailyHeartRate, SampleType } from './healthSample';
import type { HealthWeighIn } from './joinSamples';

export type DeletedIdsByType = Record<SampleType, ReadonlySet<string>>;

/** The result of one complete read of the health store. It is stored in one transaction. */
export interface HealthChanges {
  /** The changed measurements, and possibly unchanged ones. */
  weighIns: readonly HealthWeighIn[];
  /** The number of weight samples with an impossible value or date. */
  invalidCount: number;
  deletedIds: DeletedIdsByType;
  heartRates: readonly DailyHeartRate[];
  anchors: HealthSyncState['anchors'];
}
