import { toEpochDay, type DayRange, type EpochDay, type LocalDate } from '../dates/epochDay';
import { computeDosePeriods, type DosePeriod } from '../doses/dosePeriods';
import { getInjectionDay } from '../records/injection';
import type { Journal } from '../records/journal';
import { getWeighInDay } from '../records/weighIn';
import { sliceByDayRange } from '../sortedArrays';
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

export function sliceCoachRecords(source: CoachSource, range: DayRange): CoachRecords {
  const { doseIntervalDays, tags, taperPlans } = source;
  const weighIns = sliceByDayRange(source.weighIns, range, getWeighInDay);
  const injections = sliceByDayRange(source.injections, range, getInjectionDay);
  return {
    range,
    tags,
    weighIns,
    series: computeWeightSeries(weighIns),
    averages: weighIns.length > 0 ? listSevenDayAverages(source.series, range) : [],
    injections,
    dosePeriods: computeDosePeriods({ injections, taperPlans }, doseIntervalDays, range.endDay),
    sideEffectLogs: sliceByDayRange(source.sideEffectLogs, range, getLogDay),
    taperCheckIns: sliceByDayRange(source.taperCheckIns, range, getLogDay),
  };
}
