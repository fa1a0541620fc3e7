import { isDayInRange, toEpochDay, type DayRange, type EpochDay } from '../dates/epochDay';
import { normalizeForSearch } from '../format/normalizeForSearch';
import { getInjectionDay, type Injection } from '../records/injection';
import type { TaperPlan } from '../records/taperPlan';
import { findLowerBound } from '../sortedArrays';
import type { DoseHistory } from '../taper/taperStatus';

/** Injections this far apart stay in one period, whatever the scheduled interval. */
const MAX_CONTINUOUS_GAP_DAYS = 31;

/** A run of injections of one drug and dose. `startDay` is the first injection's day. */
export interface DosePeriod extends DayRange {
  drug: string;
  doseMg: number;
  injectionCount: number;
}

interface InjectionSchedule {
  intervalDays: number;
  /** The first stop date on or after the injection's day, or Infinity. */
  stopDay: EpochDay;
}

function getInjectionSchedule(
  day: EpochDay,
  plans: readonly TaperPlan[],
  doseIntervalDays: number,
): InjectionSchedule {
  const plan = plans.find(({ stopDate }) => toEpochDay(stopDate) >= day);
  const step = plan?.steps.findLast(({ startDate }) => toEpochDay(startDate) <= day);
  return {
    intervalDays: step?.intervalDays ?? doseIntervalDays,
    stopDay: plan ? toEpochDay(plan.stopDate) : Infinity,
  };
}

function hasBreakBetween(day: EpochDay, nextDay: EpochDay, schedule: InjectionSchedule): boolean {
  const maxGapDays = Math.max(MAX_CONTINUOUS_GAP_DAYS, 2 * schedule.intervalDays);
  return nextDay > schedule.stopDay || nextDay - day > maxGapDays;
}

function isSameDose(period: DosePeriod, { drug, doseMg }: Injection): boolean {
  return (
    period.doseMg === doseMg &&
    (period.drug === drug || normalizeForSearch(period.drug) === normalizeForSearch(drug))
  );
}

/**
 * Returns the periods oldest first. A period ends on the day before another drug or dose starts.
 * At a break or a stop date it ends one interval after its last injection, and before the stop date.
 */
export function computeDosePeriods(
  { injections, taperPlans }: DoseHistory,
  doseIntervalDays: number,
  today: EpochDay,
): DosePeriod[] {
  const plans = taperPlans
    .filter(({ cancelledAt }) => cancelledAt === undefined)
    .sort((first, second) => toEpochDay(first.stopDate) - toEpochDay(second.stopDate));
  const periods: DosePeriod[] = [];
  let openPeriod: DosePeriod | undefined;

  injections.forEach((injection, index) => {
    const day = getInjectionDay(injection);
    if (!openPeriod || !isSameDose(openPeriod, injection)) {
      const { drug, doseMg } = injection;
      openPeriod = { drug, doseMg, startDay: day, endDay: day, injectionCount: 0 };
      periods.push(openPeriod);
    }
    openPeriod.injectionCount += 1;

    const schedule = getInjectionSchedule(day, plans, doseIntervalDays);
    const nextInjection = injections[index + 1];
    const nextDay = nextInjection ? getInjectionDay(nextInjection) : Infinity;
    if (hasBreakBetween(day, nextDay, schedule)) {
      const lastDay = Math.min(day + schedule.intervalDays, schedule.stopDay - 1, today);
      openPeriod.endDay = Math.max(day, lastDay);
      openPeriod = undefined;
    } else {
      openPeriod.endDay = Math.max(day, nextDay - 1);
    }
  });
  return periods;
}

/** Returns the period that covers `day`. Of two that share the day, it returns the later one. */
export function findDosePeriod(
  periods: readonly DosePeriod[],
  day: EpochDay,
): DosePeriod | undefined {
  const period = periods[findLowerBound(periods, ({ startDay }) => startDay > day) - 1];
  return period && isDayInRange(day, period) ? period : undefined;
}
