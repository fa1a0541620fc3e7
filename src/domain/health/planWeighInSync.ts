import { toEpochMs } from '../dates/timestamp';
import { createWeighInIndex } from '../duplicates/createWeighInIndex';
import type { Journal } from '../records/journal';
import { isManagedBySync, type WeighIn } from '../records/weighIn';
import type { DeletedIdsByType, HealthChanges } from './healthChanges';
import type { HealthWeighIn } from './joinSamples';

const SYNCED_FIELDS = ['measuredAt', 'weightKg', 'bodyFatPct', 'leanKg'] as const;

type SyncedJournal = Pick<Journal, 'weighIns' | 'healthSyncStates'>;
type WeighInChanges = Pick<HealthChanges, 'weighIns' | 'deletedIds'>;

interface WeighInSyncPlan {
  newWeighIns: HealthWeighIn[];
  updatedWeighIns: WeighIn[];
  removedWeighIns: WeighIn[];
  /** The next value of HealthSyncState's field of this name. */
  duplicateExternalIds: string[];
  /** How many of the read weigh-ins the user has deleted from the journal. */
  userDeletedCount: number;
}

function applySampleValues(
  stored: WeighIn,
  sample: HealthWeighIn,
  deletedIds: DeletedIdsByType,
): WeighIn {
  const isSameInstant = toEpochMs(stored.measuredAt) === toEpochMs(sample.measuredAt);
  return {
    ...stored,
    // A read in another time zone must not move the weigh-in's local date.
    measuredAt: isSameInstant ? stored.measuredAt : sample.measuredAt,
    weightKg: sample.weightKg,
    // A denied type reads as empty, so only a reported deletion clears a stored value.
    bodyFatPct: sample.bodyFatPct ?? (deletedIds.bodyFat.size > 0 ? undefined : stored.bodyFatPct),
    leanKg: sample.leanKg ?? (deletedIds.leanMass.size > 0 ? undefined : stored.leanKg),
  };
}

function findUpdatedWeighIns(journal: SyncedJournal, changes: WeighInChanges): WeighIn[] {
  const sampleById = new Map(changes.weighIns.map((sample) => [sample.externalId, sample]));
  return journal.weighIns.filter(isManagedBySync).flatMap((stored) => {
    const sample = stored.externalId && sampleById.get(stored.externalId);
    const updated = sample ? applySampleValues(stored, sample, changes.deletedIds) : stored;
    return SYNCED_FIELDS.some((field) => updated[field] !== stored[field]) ? [updated] : [];
  });
}

function planAdditions(
  journal: SyncedJournal,
  samples: readonly HealthWeighIn[],
  removedWeighIns: readonly WeighIn[],
): Pick<WeighInSyncPlan, 'newWeighIns' | 'duplicateExternalIds' | 'userDeletedCount'> {
  const [state] = journal.healthSyncStates;
  const storedIds = new Set(journal.weighIns.map(({ externalId }) => externalId));
  const userDeletedIds = new Set(state?.deletedExternalIds);
  const duplicateIds = new Set(state?.duplicateExternalIds);
  const wasImported = ({ externalId }: HealthWeighIn): boolean =>
    storedIds.has(externalId) || userDeletedIds.has(externalId);

  // When one of two copies is deleted in the health store, the skipped copy replaces it.
  const removedIndex = createWeighInIndex(removedWeighIns);
  samples
    .filter((sample) => removedIndex.findDuplicate(sample))
    .forEach(({ externalId }) => duplicateIds.delete(externalId));
  const candidates = samples.filter(
    (sample) => !wasImported(sample) && !duplicateIds.has(sample.externalId),
  );

  const newWeighIns: HealthWeighIn[] = [];
  if (candidates.length > 0) {
    const removedSet = new Set(removedWeighIns);
    // Imported samples are indexed too, so that a late copy cannot undo an edit or a deletion.
    const index = createWeighInIndex([
      ...journal.weighIns.filter((weighIn) => !removedSet.has(weighIn)),
      ...samples.filter(wasImported),
    ]);
    for (const candidate of candidates) {
      if (index.addIfUnique(candidate)) {
        newWeighIns.push(candidate);
      } else {
        duplicateIds.add(candidate.externalId);
      }
    }
  }
  return {
    newWeighIns,
    duplicateExternalIds: [...duplicateIds],
    userDeletedCount: samples.filter(({ externalId }) => userDeletedIds.has(externalId)).length,
  };
}

export function planWeighInSync(journal: SyncedJournal, changes: WeighInChanges): WeighInSyncPlan {
  const removedWeighIns = journal.weighIns
    .filter(isManagedBySync)
    .filter(({ externalId }) => externalId && changes.deletedIds.weight.has(externalId));
  return {
    ...planAdditions(journal, changes.weighIns, removedWeighIns),
    updatedWeighIns: findUpdatedWeighIns(journal, changes),
    removedWeighIns,
  };
}
