import { toEpochMs } from '../dates/timestamp';
import type { WeighIn } from '../records/weighIn';
import type { DeletedIdsByType } from './healthChanges';
import type { HealthSample, TimeInterval } from './healthSample';

const ALL_TIME: TimeInterval = { startEpochMs: 0, endEpochMs: Date.UTC(3000, 0) };

/** Returns the interval that spans every changed and deleted sample, or undefined without any. */
export function findAffectedInterval(
  changedSamples: readonly HealthSample[],
  deletedIds: DeletedIdsByType,
  storedWeighIns: readonly WeighIn[],
): TimeInterval | undefined {
  // A deletion carries no time, and a weigh-in stores only the id of its weight sample.
  if (deletedIds.bodyFat.size > 0 || deletedIds.leanMass.size > 0) {
    return ALL_TIME;
  }
  const instants = storedWeighIns
    .filter(({ externalId }) => externalId !== undefined && deletedIds.weight.has(externalId))
    .map(({ measuredAt }) => toEpochMs(measuredAt))
    .concat(changedSamples.map(({ epochMs }) => epochMs));
  if (instants.length === 0) {
    return undefined;
  }
  return {
    startEpochMs: instants.reduce((first, second) => Math.min(first, second)),
    endEpochMs: instants.reduce((first, second) => Math.max(first, second)) + 1,
  };
}
