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

/** `35 lb down`, `Halfway to your goal` or `30 days off GLP-1`. */
export function formatMilestone(milestone: Milestone, { formatNumber, unit }: Formatter): string {
  switch (milestone.kind) {
    case 'change':
      return `${formatNumber(milestone.amount)} ${unit} ${formatDirection(milestone.direction)}`;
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
