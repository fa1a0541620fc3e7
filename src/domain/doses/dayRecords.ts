import { toEpochDay, type EpochDay, type LocalDate } from '../dates/epochDay';
import { getInjectionDay, type Injection } from '../records/injection';
import { sliceByDayRange } from '../sortedArrays';

/** A side-effect log or a taper check-in. A date has at most one of each. */
interface DailyLog {
  date: LocalDate;
}

export function getDailyLogDay({ date }: DailyLog): EpochDay {
  return toEpochDay(date);
}

/** `logs` must be oldest first. */
export function findDailyLog<Log extends DailyLog>(
  logs: readonly Log[],
  day: EpochDay,
): Log | undefined {
  return sliceByDayRange(logs, { startDay: day, endDay: day }, getDailyLogDay)[0];
}

/** `injections` must be oldest first. */
export function getInjectionsOnDay(injections: readonly Injection[], day: EpochDay): Injection[] {
  return sliceByDayRange(injections, { startDay: day, endDay: day }, getInjectionDay);
}
