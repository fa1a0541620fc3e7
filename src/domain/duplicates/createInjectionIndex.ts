import type { EpochDay } from '../dates/epochDay';
import { normalizeForSearch } from '../format/normalizeForSearch';
import type { Injection } from '../records/injection';
import { appendToBucket } from './appendToBucket';
import { isSameTime, listIndexDays, toRecordTime, type RecordTime } from './recordTime';

type ComparableInjection = Pick<Injection, 'injectedAt' | 'isDateOnly' | 'drug' | 'doseMg'>;

interface InjectionIndex<Item> {
  /** Returns an eligible injection with the time, drug (in any case) and dose of `candidate`. */
  findDuplicate: (
    candidate: ComparableInjection,
    isEligible?: (item: Item) => boolean,
  ) => Item | undefined;
}

function getBucketKey(day: EpochDay, { drug, doseMg }: ComparableInjection): string {
  return `${day} ${doseMg} ${normalizeForSearch(drug)}`;
}

/** Indexes all of `injections`, in any order, for duplicate lookups in constant time. */
export function createInjectionIndex<Item extends ComparableInjection>(
  injections: readonly Item[],
): InjectionIndex<Item> {
  const buckets = new Map<string, { injection: Item; time: RecordTime }[]>();
  for (const injection of injections) {
    const time = toRecordTime(injection.injectedAt, injection.isDateOnly);
    for (const day of listIndexDays(time)) {
      appendToBucket(buckets, getBucketKey(day, injection), { injection, time });
    }
  }

  return {
    findDuplicate: (candidate, isEligible = () => true) => {
      const time = toRecordTime(candidate.injectedAt, candidate.isDateOnly);
      return listIndexDays(time)
        .flatMap((day) => buckets.get(getBucketKey(day, candidate)) ?? [])
        .find((entry) => isSameTime(entry.time, time) && isEligible(entry.injection))?.injection;
    },
  };
}
