import { toLocalDate, type EpochDay } from '../dates/epochDay';
import { isAlertDismissed, type AlertKey, type AlertState } from '../records/alertState';
import type { Profile } from '../records/profile';
import type { Milestone } from './milestone';

const OFFER_DAY_COUNT = 7;
/** A weight to maintain is usually the latest weight, which would count as a newly reached goal. */
const CATEGORIES_BY_GOAL_MODE: Record<Profile['goalMode'], readonly Milestone['category'][]> = {
  reach: ['weight', 'medication'],
  maintain: ['medication'],
};

/** The key omits the threshold, so that a change of unit or goal does not repeat an offer. */
export function getMilestoneAlertKey({ category, range }: Milestone): AlertKey {
  return { kind: 'milestone', subject: `${category}-${toLocalDate(range.endDay)}` };
}

/**
 * Only the latest milestone of each category is offered, and only if it was reached in
 * `today - 6` to `today`, so imported history produces no queue. `milestones` is oldest first.
 */
export function findMilestoneOffer(
  milestones: readonly Milestone[],
  { goalMode }: Profile,
  alertStates: readonly AlertState[],
  today: EpochDay,
): Milestone | undefined {
  return CATEGORIES_BY_GOAL_MODE[goalMode]
    .flatMap(
      (category) => milestones.findLast((milestone) => milestone.category === category) ?? [],
    )
    .find(
      (milestone) =>
        today - milestone.range.endDay < OFFER_DAY_COUNT &&
        !isAlertDismissed(alertStates, getMilestoneAlertKey(milestone), today),
    );
}
