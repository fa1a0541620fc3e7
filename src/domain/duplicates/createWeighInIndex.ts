import type { EpochDay } from '../dates/epochDay';
import type { WeighIn } from '../records/weighIn';
import { appendToBucket } from './appendToBucket';
import { isSameTime, listIndexDays, toRecordTime, type RecordTime } from './recordTime';

/** Weights are compared as integer hundredths of a kg, since 0.05 is inexact in binary. */
const TOLERANCE_HUNDREDTHS = 5;
/** A bucket holds one whole kilogram of one day. */
const BUCKETS_PER_DAY = 512;

type ComparableWeighIn = Pick<WeighIn, 'measuredAt' | 'isDateOnly' | 'weightKg' | 'externalId'>;

interface WeighInIndex<Item> {
  /** Returns an eligible weigh-in that `candidate` duplicates. An `externalId` match comes first. */
  findDuplicate: (
    candidate: ComparableWeighIn,
    isEligible?: (item: Item) => boolean,
  ) => Item | undefined;
  /**
   * Indexes `weighIn` unless it duplicates an indexed one, and returns whether it was added.
   * Passing its `time` saves parsing `measuredAt`.
   */
  addIfUnique: (weighIn: Item, time?: RecordTime) => boolean;
}

interface Entry<Item> {
  weighIn: Item;
  time: RecordTime;
  hundredths: number;
}

function createEntry<Item extends ComparableWeighIn>(
  weighIn: Item,
  time = toRecordTime(weighIn.measuredAt, weighIn.isDateOnly),
): Entry<Item> {
  return { weighIn, time, hundredths: Math.round(weighIn.weightKg * 100) };
}

function isMatch(first: Entry<unknown>, second: Entry<unknown>): boolean {
  return (
    Math.abs(first.hundredths - second.hundredths) <= TOLERANCE_HUNDREDTHS &&
    isSameTime(first.time, second.time)
  );
}

function getBucketKey(day: EpochDay, hundredths: number): number {
  return day * BUCKETS_PER_DAY + Math.floor(hundredths / 100);
}

/** Indexes all of `weighIns`, in any order, for duplicate lookups in constant time. */
export function createWeighInIndex<Item extends ComparableWeighIn>(
  weighIns: readonly Item[],
): WeighInIndex<Item> {
  const weighInByExternalId = new Map<string, Item>();
  const buckets = new Map<number, Entry<Item>[]>();

  function addEntry(entry: Entry<Item>): void {
    if (entry.weighIn.externalId !== undefined) {
      weighInByExternalId.set(entry.weighIn.externalId, entry.weighIn);
    }
    for (const day of listIndexDays(entry.time)) {
      appendToBucket(buckets, getBucketKey(day, entry.hundredths), entry);
    }
  }

  function findMatch(
    candidate: Entry<ComparableWeighIn>,
    isEligible?: (item: Item) => boolean,
  ): Item | undefined {
    const { weighIn, time, hundredths } = candidate;
    const idMatch = weighIn.externalId && weighInByExternalId.get(weighIn.externalId);
    if (idMatch && (isEligible?.(idMatch) ?? true)) {
      return idMatch;
    }
    for (const day of listIndexDays(time)) {
      const lastKey = getBucketKey(day, hundredths + TOLERANCE_HUNDREDTHS);
      for (let key = getBucketKey(day, hundredths - TOLERANCE_HUNDREDTHS); key <= lastKey; key++) {
        const match = buckets
          .get(key)
          ?.find((entry) => isMatch(entry, candidate) && (isEligible?.(entry.weighIn) ?? true));
        if (match) {
          return match.weighIn;
        }
      }
    }
    return undefined;
  }

  weighIns.forEach((weighIn) => addEntry(createEntry(weighIn)));
  return {
    findDuplicate: (candidate, isEligible) => findMatch(createEntry(candidate), isEligible),
    addIfUnique: (weighIn, time) => {
      const entry = createEntry(weighIn, time);
      const isUnique = findMatch(entry) === undefined;
      if (isUnique) {
        addEntry(entry);
      }
      return isUnique;
    },
  };
}
