import type { HealthSample, SampleType } from '../../domain/health/healthSample';
import type { HealthStore } from '../../services/HealthStore';

/** Receives the number of samples in each page as it arrives. */
export type PageListener = (sampleCount: number) => void;

interface ChangeFeed {
  samples: HealthSample[];
  deletedIds: Set<string>;
  anchor: string | undefined;
  /** True if `samples` holds every sample of the type, because the read had no valid anchor. */
  isComplete: boolean;
}

/** Reads every page after `initialAnchor`. If that has expired, it reads from the beginning. */
export async function readChangeFeed(
  healthStore: HealthStore,
  type: SampleType,
  initialAnchor: string | undefined,
  onPageRead?: PageListener,
): Promise<ChangeFeed> {
  const samplesById = new Map<string, HealthSample>();
  const deletedIds = new Set<string>();
  const isComplete = initialAnchor === undefined;
  let anchor = initialAnchor;
  let hasMore = true;

  while (hasMore) {
    const page = await healthStore.readChanges(type, anchor);
    if (page.status === 'anchorExpired') {
      if (isComplete) {
        throw new Error(`The anchor for type ${type} expired during a full read`);
      }
      return readChangeFeed(healthStore, type, undefined, onPageRead);
    }
    for (const id of page.deletedIds) {
      samplesById.delete(id);
      deletedIds.add(id);
    }
    for (const sample of page.samples) {
      samplesById.set(sample.id, sample);
      deletedIds.delete(sample.id);
    }
    onPageRead?.(page.samples.length);
    anchor = page.nextAnchor;
    hasMore = page.hasMore;
  }
  return { samples: [...samplesById.values()], deletedIds, anchor, isComplete };
}
