import { toEpochDay, type EpochDay } from '../dates/epochDay';
import { getInjectionDay } from '../records/injection';
import { getCurrentTaper, isPlanInEffect, type DoseHistory } from '../taper/taperStatus';

export interface DayCounter {
  kind: 'sinceLastShot' | 'offGlp1';
  /** The day that counts as Day 1: the last injection's day, or the stop date. */
  startDay: EpochDay;
  dayNumber: number;
}

interface DoseSchedule {
  intervalDays: number;
  /** Undefined without an injection, and when it would fall after the stop date. */
  nextInjectionDay: EpochDay | undefined;
}

/** Returns the current plan's stop date, unless the plan was cancelled or injections resumed. */
export function getEffectiveStopDay(history: DoseHistory, today: EpochDay): EpochDay | undefined {
  const taper = getCurrentTaper(history, today);
  if (!taper || !isPlanInEffect(taper)) {
    return undefined;
  }
  return toEpochDay(taper.plan.stopDate);
}

export function createOffGlp1Counter(stopDay: EpochDay, today: EpochDay): DayCounter {
  return { kind: 'offGlp1', startDay: stopDay, dayNumber: today - stopDay + 1 };
}

export function getDayCounter(history: DoseHistory, today: EpochDay): DayCounter | undefined {
  const stopDay = getEffectiveStopDay(history, today);
  if (stopDay !== undefined && today > stopDay) {
    return createOffGlp1Counter(stopDay, today);
  }
  const lastInjection = history.injections.at(-1);
  if (!lastInjection) {
    return undefined;
  }
  const startDay = getInjectionDay(lastInjection);
  // After westward travel, the injection's local date can be later than `today`.
  return { kind: 'sinceLastShot', startDay, dayNumber: Math.max(today - startDay + 1, 1) };
}

/** The current taper step's interval takes precedence over `doseIntervalDays`. */
export function getDoseSchedule(
  history: DoseHistory,
  doseIntervalDays: number,
  today: EpochDay,
): DoseSchedule {
  const currentStep = getCurrentTaper(history, today)?.currentStep;
  const intervalDays = currentStep?.intervalDays ?? doseIntervalDays;
  const lastInjection = history.injections.at(-1);
  if (!lastInjection) {
    return { intervalDays, nextInjectionDay: undefined };
  }
  const nextDay = getInjectionDay(lastInjection) + intervalDays;
  const stopDay = getEffectiveStopDay(history, today) ?? Infinity;
  const isScheduled = Math.max(nextDay, today) <= stopDay;
  return { intervalDays, nextInjectionDay: isScheduled ? nextDay : undefined };
}
