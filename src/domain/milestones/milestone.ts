import type { DayRange } from '../dates/epochDay';
import type { Formatter } from '../format/createFormatter';
import type { GoalDirection } from '../weight/goal';

export type WeightThreshold =
  /** `amount` is positive and in the profile's unit. */
  | { kind: 'change'; amount: number }
  | { kind: 'percent'; percent: number }
  | { kind: 'halfway' }
  | { kind: 'goal' };

interface BaseMilestone {
  id: string;
  /** From the day on which counting began to the day on which the milestone was reached. */
  range: DayRange;
}

export type WeightMilestone = BaseMilestone &
  WeightThreshold & {
    category: 'weight';
    direction: GoalDirection;
    startKg: number;
    reachedKg: number;
  };

export type MedicationMilestone = BaseMilestone & {
  category: 'medication';
  kind: 'injectionCount' | 'daysOffGlp1';
  count: number;
};

export type Milestone = WeightMilestone | MedicationMilestone;

/** `2.5` or `35`, and `1½` in stones, where `1.5` could be read as 1 st 5 lb. */
export function formatMilestoneAmount(amount: number, { formatNumber, unit }: Formatter): string {
  if (unit !== 'st' || Number.isInteger(amount)) {
    return formatNumber(amount);
  }
  return amount < 1 ? '½' : `${Math.floor(amount)}½`;
}

/** `35 lb down`, `Halfway to your goal` or `30 days off GLP-1`. */
export function formatMilestone(milestone: Milestone, formatter: Formatter): string {
  switch (milestone.kind) {
    case 'change': {
      const amount = formatMilestoneAmount(milestone.amount, formatter);
      return `${amount} ${formatter.unit} ${formatDirection(milestone.direction)}`;
    }
    case 'percent':
      return `${milestone.percent}% ${formatDirection(milestone.direction)}`;
    case 'halfway':
      return 'Halfway to your goal';
    case 'goal':
      return 'Goal reached';
    case 'injectionCount':
      return milestone.count === 1 ? 'First shot' : `${milestone.count} shots`;
    case 'daysOffGlp1':
      return `${milestone.count} days off GLP-1`;
  }
}

function formatDirection(direction: GoalDirection): string {
  return direction === 1 ? 'up' : 'down';
}
