import { MS_PER_DAY, toEpochDay, toLocalDate } from '../../domain/dates/epochDay';
import { findAffectedInterval } from '../../domain/health/findAffectedInterval';
import type { HealthChanges } from '../../domain/health/healthChanges';
import { SAMPLE_TYPES, type HealthSample, type SampleType } from '../../domain/health/healthSample';
import { JOIN_TOLERANCE_MS, joinSamples } from '../../domain/health/joinSamples';
import type { Journal } from '../../domain/records/journal';
import { getCurrentTimestamp } from '../../services/Clock';
import type { Services } from '../../services/Services';
import { readChangeFeed, type PageListener } from './readChangeFeed';
import { readHeartRates } from './readHeartRates';

/**
 * How far each type is read beyond the changes. Weights on one date can be duplicates, and each
 * weight that is read needs all the samples that could join it.
 */
const READ_MARGINS_MS: Record<SampleType, number> = {
  weight: MS_PER_DAY,
  bodyFat: MS_PER_DAY + JOIN_TOLERANCE_MS,
  leanMass: MS_PER_DAY + JOIN_TOLERANCE_MS,
};

export type HealthServices = Pick<Services, 'clock' | 'healthStore'>;

async function readEachType<Result>(
  readType: (type: SampleType) => Promise<Result>,
): Promise<Record<SampleType, Result>> {
  return {
    weight: await readType('weight'),
    bodyFat: await readType('bodyFat'),
    leanMass: await readType('leanMass'),
  };
}

/** Reads what has changed since the anchors in `journal`. It stores nothing. */
export async function readHealthChanges(
  { clock, healthStore }: HealthServices,
  journal: Journal,
  onPageRead?: PageListener,
): Promise<HealthChanges> {
  const today = toEpochDay(getCurrentTimestamp(clock));
  const feeds = await readEachType((type) =>
    readChangeFeed(healthStore, type, journal.healthSyncStates[0]?.anchors[type], onPageRead),
  );
  const deletedIds = {
    weight: feeds.weight.deletedIds,
    bodyFat: feeds.bodyFat.deletedIds,
    leanMass: feeds.leanMass.deletedIds,
  };

  // The other samples of a changed measurement may have arrived in an earlier sync.
  const changedSamples = SAMPLE_TYPES.flatMap((type) => feeds[type].samples);
  const interval = findAffectedInterval(changedSamples, deletedIds, journal.weighIns);
  const samples = await readEachType(async (type): Promise<HealthSample[]> => {
    if (feeds[type].isComplete || !interval) {
      return feeds[type].samples;
    }
    return healthStore.readSamples(type, {
      startEpochMs: Math.max(interval.startEpochMs - READ_MARGINS_MS[type], 0),
      endEpochMs: Math.max(interval.endEpochMs, 0) + READ_MARGINS_MS[type],
    });
  });
  const weighIns = joinSamples(samples, clock.getEpochMs(), clock.timeZone);
  const heartRates = await readHeartRates(healthStore, journal, today);

  const anchors: HealthChanges['anchors'] = { heartRate: toLocalDate(today) };
  for (const type of SAMPLE_TYPES) {
    if (feeds[type].anchor !== undefined) {
      anchors[type] = feeds[type].anchor;
    }
  }
  const invalidCount = samples.weight.length - weighIns.length;
  return { weighIns, invalidCount, deletedIds, heartRates, anchors };
}
