import { toLocalDate, type EpochDay } from '../dates/epochDay';
import { isAlertDismissed, type AlertKey, type AlertState } from '../records/alertState';
import type { Milestone } from './milestone';

const OFFER_DAY_COUNT = 7;
const CATEGORIES: readonly Milestone['category'][] = ['weight', 'medication'];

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
  alertStates: readonly AlertState[],
  today: EpochDay,
): Milestone | undefined {
  return CATEGORIES.flatMap(
    (category) => milestones.findLast((milestone) => milestone.category === category) ?? [],
  ).find(
    (milestone) =>
      today - milestone.range.endDay < OFFER_DAY_COUNT &&
      !isAlertDismissed(alertStates, getMilestoneAlertKey(milestone), today),
  );
}
