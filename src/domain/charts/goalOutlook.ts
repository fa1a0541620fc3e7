import type { EpochDay } from '../dates/epochDay';
import type { Profile } from '../records/profile';
import type { WeighIn } from '../records/weighIn';
import { computeGoalPercent, findStartWeighIn, isGoalBelowHealthyBmi } from '../weight/goal';
import { computeGoalDay, getProjectedWeight, type Projection } from '../weight/projection';

type GoalStatus =
  | { status: 'dated'; goalDay: EpochDay }
  | { status: 'maintaining' | 'reached' | 'reachedByTrend' | 'belowHealthyBmi' | 'undated' };

export type GoalOutlook = GoalStatus & {
  goalKg: number;
  /** The distance from `goalKg` to each end of the range. Defined only in maintenance. */
  rangeKg?: number;
};

interface GoalOutlookInputs {
  profile: Profile;
  weighIns: readonly WeighIn[];
  projection: Projection | undefined;
  today: EpochDay;
}

/** Returns the goal date or the reason that there is none. It is undefined without a goal. */
export function getGoalOutlook({
  profile,
  weighIns,
  projection,
  today,
}: GoalOutlookInputs): GoalOutlook | undefined {
  const { goalKg } = profile;
  const currentKg = weighIns.at(-1)?.weightKg;
  if (goalKg === undefined || currentKg === undefined) {
    return undefined;
  }
  if (profile.goalMode === 'maintain') {
    return { goalKg, status: 'maintaining', rangeKg: profile.maintenanceRangeKg };
  }
  const startKg = findStartWeighIn(weighIns, profile)?.weightKg ?? currentKg;
  const isAtGoal = (weightKg: number): boolean =>
    computeGoalPercent(startKg, weightKg, goalKg, profile.unit) === 100;
  if (isAtGoal(currentKg)) {
    return { goalKg, status: 'reached' };
  }
  if (isGoalBelowHealthyBmi(profile)) {
    return { goalKg, status: 'belowHealthyBmi' };
  }
  const goalDay = projection && computeGoalDay(projection, profile, today);
  if (goalDay !== undefined) {
    return { goalKg, status: 'dated', goalDay };
  }
  const isTrendAtGoal = projection && isAtGoal(getProjectedWeight(projection, today));
  return { goalKg, status: isTrendAtGoal ? 'reachedByTrend' : 'undated' };
}
