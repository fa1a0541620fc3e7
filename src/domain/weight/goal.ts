import { toEpochDay } from '../dates/epochDay';
import { clampValue, EPSILON } from '../math';
import type { Profile } from '../records/profile';
import { getWeighInDay, type WeighIn } from '../records/weighIn';
import { findLowerBound } from '../sortedArrays';
import { computeWeightChange, roundToDisplayedValue, type WeightUnit } from './units';

const MIN_HEALTHY_BMI = 18.5;

/** -1 when progress means losing weight, 1 when it means gaining. */
export type GoalDirection = -1 | 1;

type MaintenancePosition = 'below' | 'within' | 'above';

export function isGoalBelowHealthyBmi({
  goalKg,
  heightCm,
}: Pick<Profile, 'goalKg' | 'heightCm'>): boolean {
  if (goalKg === undefined || heightCm === undefined) {
    return false;
  }
  return goalKg / (heightCm / 100) ** 2 < MIN_HEALTHY_BMI - EPSILON;
}

/** Returns the first weigh-in on or after the profile's start date. `weighIns` is oldest first. */
export function findStartWeighIn(
  weighIns: readonly WeighIn[],
  { startDate }: Pick<Profile, 'startDate'>,
): WeighIn | undefined {
  const startDay = startDate === undefined ? -Infinity : toEpochDay(startDate);
  return weighIns[findLowerBound(weighIns, (weighIn) => getWeighInDay(weighIn) >= startDay)];
}

/** The direction is downward unless the goal is above the start weight. */
export function getGoalDirection(
  startKg: number | undefined,
  goalKg: number | undefined,
): GoalDirection {
  return startKg !== undefined && goalKg !== undefined && goalKg > startKg ? 1 : -1;
}

/** Returns a whole percentage from 0 to 100. It is 100 once the displayed weight reaches the goal. */
export function computeGoalPercent(
  startKg: number,
  currentKg: number,
  goalKg: number,
  unit: WeightUnit,
): number {
  const remainingKg = computeWeightChange(currentKg, goalKg, unit);
  const isReached = remainingKg * getGoalDirection(startKg, goalKg) <= 0;
  if (isReached) {
    return 100;
  }
  if (startKg === goalKg) {
    return 0;
  }
  return clampValue(Math.round(((currentKg - startKg) / (goalKg - startKg)) * 100), 0, 99);
}

/** Compares the weights as displayed in `unit`, so a weight that reads as a limit is within it. */
export function getMaintenancePosition(
  currentKg: number,
  goalKg: number,
  rangeKg: number,
  unit: WeightUnit,
): MaintenancePosition {
  const roundWeight = (weightKg: number): number => roundToDisplayedValue(weightKg, unit);
  if (roundWeight(currentKg) < roundWeight(goalKg - rangeKg)) {
    return 'below';
  }
  return roundWeight(currentKg) > roundWeight(goalKg + rangeKg) ? 'above' : 'within';
}
