import type { Injection } from '../src/domain/records/injection';
import type { SideEffectLog } from '../src/domain/records/sideEffectLog';
import type { TaperCheckIn } from '../src/domain/records/taperCheckIn';
import type { TaperPlan } from '../src/domain/records/taperPlan';
import {
  buildInjection,
  buildTaperPlan,
  getDateDaysAgo,
  getTimestampDaysAgo,
  NOW,
} from './builders';

export const GLP1_PROFILE = { glp1Mode: true };

/** Defaults to Zepbound 5 mg at 08:00. */
export function buildInjectionDaysAgo(dayCount: number, overrides: Partial<Injection> = {}) {
  return buildInjection({ injectedAt: getTimestampDaysAgo(dayCount, '08:00'), ...overrides });
}

/**
 * Zepbound 5 mg every 10 days from 60 days before the stop date, then 2.5 mg every 14 days from 30
 * days before it. A negative `stopDaysAgo` is in the future.
 */
export function buildTwoStepPlan(stopDaysAgo: number, overrides: Partial<TaperPlan> = {}) {
  return buildTaperPlan({
    steps: [
      { doseMg: 5, intervalDays: 10, startDate: getDateDaysAgo(stopDaysAgo + 60) },
      { doseMg: 2.5, intervalDays: 14, startDate: getDateDaysAgo(stopDaysAgo + 30) },
    ],
    stopDate: getDateDaysAgo(stopDaysAgo),
    ...overrides,
  });
}

/** An omitted number of days leaves that collection empty. */
export function buildDoseHistory({
  injectionDaysAgo,
  stopDaysAgo,
  cancelledAt,
}: {
  injectionDaysAgo?: number;
  stopDaysAgo?: number;
  cancelledAt?: string;
}) {
  return {
    injections: injectionDaysAgo === undefined ? [] : [buildInjectionDaysAgo(injectionDaysAgo)],
    taperPlans: stopDaysAgo === undefined ? [] : [buildTwoStepPlan(stopDaysAgo, { cancelledAt })],
  };
}

export function buildSideEffectLog(
  daysAgo: number,
  severityByTagId: Record<string, number>,
): SideEffectLog {
  const date = getDateDaysAgo(daysAgo);
  const symptoms = Object.entries(severityByTagId).map(([key, severity]) => ({ key, severity }));
  return { id: date, date, symptoms, note: '', updatedAt: NOW };
}

export function buildCheckIn(daysAgo: number, hunger: number): TaperCheckIn {
  const date = getDateDaysAgo(daysAgo);
  return { id: date, date, hunger, stability: 'stable', note: '', updatedAt: NOW };
}
