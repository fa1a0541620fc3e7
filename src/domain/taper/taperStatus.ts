import { toEpochDay, type EpochDay } from '../dates/epochDay';
import { getInjectionDay } from '../records/injection';
import type { Journal } from '../records/journal';
import type { TaperPlan, TaperStep } from '../records/taperPlan';

/** `resumed` is a completed plan with an injection after its stop date. */
type TaperStatus = 'planned' | 'active' | 'completed' | 'resumed' | 'cancelled';

export type DoseHistory = Pick<Journal, 'injections' | 'taperPlans'>;

export interface CurrentTaper {
  plan: TaperPlan;
  status: TaperStatus;
  /** Defined from the first step through the stop date, which can still be a shot day. */
  currentStep: TaperStep | undefined;
}

function getTaperStatus(
  plan: TaperPlan,
  injections: DoseHistory['injections'],
  today: EpochDay,
): TaperStatus {
  if (plan.cancelledAt !== undefined) {
    return 'cancelled';
  }
  if (today < toEpochDay(plan.steps[0].startDate)) {
    return 'planned';
  }
  const stopDay = toEpochDay(plan.stopDate);
  if (today < stopDay) {
    return 'active';
  }
  const lastInjection = injections.at(-1);
  return lastInjection && getInjectionDay(lastInjection) > stopDay ? 'resumed' : 'completed';
}

/** Returns the most recently created plan with its status on `today`. */
export function getCurrentTaper(
  { injections, taperPlans }: DoseHistory,
  today: EpochDay,
): CurrentTaper | undefined {
  const plan = taperPlans.at(-1);
  if (!plan) {
    return undefined;
  }
  const status = getTaperStatus(plan, injections, today);
  const latestStartedStep = plan.steps.findLast((step) => toEpochDay(step.startDate) <= today);
  const areStepsInEffect = status !== 'cancelled' && today <= toEpochDay(plan.stopDate);
  return { plan, status, currentStep: areStepsInEffect ? latestStartedStep : undefined };
}

/** Daily check-ins are offered from the first step, and continue after the stop date. */
export function isCheckInOffered(taper: CurrentTaper | undefined): boolean {
  return taper?.status === 'active' || taper?.status === 'completed';
}

/** True from the day after the stop date, until an injection resumes the medication. */
export function isOffGlp1({ status, currentStep }: CurrentTaper): boolean {
  return status === 'completed' && !currentStep;
}

/** False once the plan was cancelled or injections resumed. Its stop date then has no effect. */
export function isPlanInEffect({ status }: CurrentTaper): boolean {
  return status !== 'cancelled' && status !== 'resumed';
}
