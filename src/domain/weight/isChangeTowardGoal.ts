import type { Profile } from '../records/profile';
import type { WeighIn } from '../records/weighIn';
import { findStartWeighIn, getGoalDirection } from './goal';
import { roundToDisplayedValue } from './units';

/** A change that is displayed as 0.0 in the profile's unit has no direction. */
export function isChangeTowardGoal(
  changeKg: number,
  profile: Profile,
  weighIns: readonly WeighIn[],
): boolean {
  const direction = getGoalDirection(findStartWeighIn(weighIns, profile)?.weightKg, profile.goalKg);
  return roundToDisplayedValue(changeKg, profile.unit) * direction > 0;
}
