import type { EpochDay } from '../dates/epochDay';
import { getInjectionDay, type Injection } from '../records/injection';
import { getWeighInDay, type WeighIn } from '../records/weighIn';
import { insertSorted } from '../sortedArrays';

export interface WeighInEntry {
  kind: 'weighIn';
  key: string;
  day: EpochDay;
  weighIn: WeighIn;
  previousWeightKg: number | undefined;
  /** The day's injections, on its last weigh-in only. */
  injections: readonly Injection[];
}

export interface InjectionEntry {
  kind: 'injection';
  key: string;
  day: EpochDay;
  injection: Injection;
}

export type TimelineEntry = WeighInEntry | InjectionEntry;

const NO_INJECTIONS: readonly Injection[] = [];

/** Returns entries oldest first. An injection on a day without a weigh-in is its own entry. */
export function buildTimelineEntries(
  weighIns: readonly WeighIn[],
  injections: readonly Injection[],
): TimelineEntry[] {
  const weighInEntries = weighIns.map((weighIn, index): WeighInEntry => ({
    kind: 'weighIn',
    key: weighIn.id,
    day: getWeighInDay(weighIn),
    weighIn,
    previousWeightKg: weighIns[index - 1]?.weightKg,
    injections: NO_INJECTIONS,
  }));

  const lastEntryByDay = new Map(weighInEntries.map((entry) => [entry.day, entry]));
  const injectionEntries: InjectionEntry[] = [];
  for (const injection of injections) {
    const day = getInjectionDay(injection);
    const weighInEntry = lastEntryByDay.get(day);
    if (weighInEntry) {
      weighInEntry.injections = [...weighInEntry.injections, injection];
    } else {
      injectionEntries.push({ kind: 'injection', key: injection.id, day, injection });
    }
  }
  return insertSorted<TimelineEntry>(
    weighInEntries,
    injectionEntries,
    (first, second) => first.day - second.day,
  );
}
