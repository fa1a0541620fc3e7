import { MS_PER_DAY } from '../dates/epochDay';
import { createTimestampAtInstant, MS_PER_MINUTE, type TimeZone } from '../dates/timestamp';
import type { ImportedWeighIn } from '../import/importedRecords';
import { roundToDecimals } from '../math';
import { bodyFatPctSchema, weightKgSchema } from '../records/weighIn';
import { compareStrings, findLowerBound } from '../sortedArrays';
import type { HealthSample, SamplesByType } from './healthSample';

/** The samples of one measurement are at most this far apart. */
export const JOIN_TOLERANCE_MS = MS_PER_MINUTE;
/** Some apps write today's weight at 23:59, so a sample may be ahead of the clock. */
const MAX_CLOCK_LEAD_MS = MS_PER_DAY;

/** `externalId` is the id of the weight sample. */
export type HealthWeighIn = ImportedWeighIn & { externalId: string };

function roundAndSortSamples(
  samples: readonly HealthSample[],
  decimalCount: number,
): HealthSample[] {
  return samples
    .map((sample) => ({ ...sample, value: roundToDecimals(sample.value, decimalCount) }))
    .sort((first, second) => first.epochMs - second.epochMs || compareStrings(first.id, second.id));
}

function findNearestValue(
  sortedSamples: readonly HealthSample[],
  epochMs: number,
): number | undefined {
  const getDistanceMs = (sample: HealthSample): number => Math.abs(sample.epochMs - epochMs);
  const nextIndex = findLowerBound(sortedSamples, (sample) => sample.epochMs >= epochMs);
  const [nearestSample] = sortedSamples
    .slice(Math.max(nextIndex - 1, 0), nextIndex + 1)
    .filter((sample) => getDistanceMs(sample) <= JOIN_TOLERANCE_MS)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  return nearestSample?.value;
}

/**
 * Returns one weigh-in per valid weight sample, oldest first, with the nearest body fat and lean
 * mass. An invalid body composition value does not discard the weight.
 */
export function joinSamples(
  samples: SamplesByType,
  nowEpochMs: number,
  timeZone: TimeZone,
): HealthWeighIn[] {
  const weights = roundAndSortSamples(samples.weight, 2)
    .filter(({ value }) => weightKgSchema.safeParse(value).success)
    .filter(({ epochMs }) => epochMs > 0 && epochMs <= nowEpochMs + MAX_CLOCK_LEAD_MS);
  const bodyFats = roundAndSortSamples(samples.bodyFat, 1).filter(
    ({ value }) => bodyFatPctSchema.safeParse(value).success,
  );
  const leanMasses = roundAndSortSamples(samples.leanMass, 2).filter(({ value }) => value > 0);

  return weights.map(({ id, epochMs, utcOffsetMinutes, value: weightKg }) => {
    const offsetMinutes = utcOffsetMinutes ?? timeZone.getUtcOffsetMinutes(epochMs);
    const leanKg = findNearestValue(leanMasses, epochMs);
    return {
      externalId: id,
      source: 'health',
      measuredAt: createTimestampAtInstant(epochMs, { getUtcOffsetMinutes: () => offsetMinutes }),
      weightKg,
      bodyFatPct: findNearestValue(bodyFats, epochMs),
      leanKg: leanKg !== undefined && leanKg <= weightKg ? leanKg : undefined,
      note: '',
    };
  });
}
