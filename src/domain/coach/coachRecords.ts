import { toEpochDay, type DayRange, type EpochDay, type LocalDate } from '../dates/epochDay';
import { computeDosePeriods, type DosePeriod } from '../doses/dosePeriods';
import { getInjectionDay } from '../records/injection';
import type { Journal } from '../records/journal';
import { getWeighInDay } from '../records/weighIn';
import { findLowerBound, sliceByDayRange } from '../sortedArrays';
import {
  computeWeightSeries,
  listSevenDayAverages,
  type DailyWeight,
  type WeightSeries,
} from '../weight/weightSeries';

type DatedRecords = Pick<Journal, 'weighIns' | 'injections' | 'sideEffectLogs' | 'taperCheckIns'>;

export interface CoachSource extends DatedRecords, Pick<Journal, 'tags' | 'taperPlans'> {
  series: WeightSeries;
  doseIntervalDays: number;
}

/** The part of the journal within `range`. */
export interface CoachRecords extends DatedRecords, Pick<Journal, 'tags'> {
  range: DayRange;
  /** The series of `weighIns`. */
  series: WeightSeries;
  /** As on Charts, so the first ones also rest on the six days before `range`. */
  averages: readonly DailyWeight[];
  dosePeriods: readonly DosePeriod[];
}

function getLogDay({ date }: { date: LocalDate }): EpochDay {
  return toEpochDay(date);
}

/** Returns the range from the earliest record to `today`. */
export function getJournalRange(records: DatedRecords, today: EpochDay): DayRange {
  const firstDays = [
    records.weighIns[0]?.measuredAt,
    records.injections[0]?.injectedAt,
    records.sideEffectLogs[0]?.date,
    records.taperCheckIns[0]?.date,
  ]
    .filter((date) => date !== undefined)
    .map(toEpochDay);
  return { startDay: Math.min(today, ...firstDays), endDay: today };
}

/** A dose that was already being taken starts on `startDay`, not at its next injection. */
function computeClippedDosePeriods(
  { injections, taperPlans, doseIntervalDays }: CoachSource,
  { startDay, endDay }: DayRange,
): DosePeriod[] {
  const startIndex = findLowerBound(
    injections,
    (injection) => getInjectionDay(injection) >= startDay,
  );
  const endIndex = findLowerBound(injections, (injection) => getInjectionDay(injection) > endDay);
  // One earlier injection shows whether the first dose continues. It is not counted.
  const history = {
    injections: injections.slice(Math.max(startIndex - 1, 0), endIndex),
    taperPlans,
  };
  return computeDosePeriods(history, doseIntervalDays, endDay)
    .map((period) =>
      period.startDay < startDay
        ? { ...period, startDay, injectionCount: period.injectionCount - 1 }
        : period,
    )
    .filter(({ injectionCount }) => injectionCount > 0);
}

export function sliceCoachRecords(source: CoachSource, range: DayRange): CoachRecords {
  const weighIns = sliceByDayRange(source.weighIns, range, getWeighInDay);
  return {
    range,
    tags: source.tags,
    weighIns,
    series: computeWeightSeries(weighIns),
    averages: weighIns.length > 0 ? listSevenDayAverages(source.series, range) : [],
    injections: sliceByDayRange(source.injections, range, getInjectionDay),
    dosePeriods: computeClippedDosePeriods(source, range),
    sideEffectLogs: sliceByDayRange(source.sideEffectLogs, range, getLogDay),
    taperCheckIns: sliceByDayRange(source.taperCheckIns, range, getLogDay),
  };
}
