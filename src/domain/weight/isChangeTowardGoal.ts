import { roundToDecimals } from '../math';
import type { Profile } from '../records/profile';
import type { WeighIn } from '../records/weighIn';
import { findStartWeighIn, getGoalDirection } from './goal';
import { convertFromKg, getDecimalUnit } from './units';

/** A change that is displayed as 0.0 in the profile's unit has no direction. */
export function isChangeTowardGoal(
  changeKg: number,
  profile: Profile,
  weighIns: readonly WeighIn[],
): boolean {
  const direction = getGoalDirection(findStartWeighIn(weighIns, profile)?.weightKg, profile.goalKg);
  const displayedChange = roundToDecimals(convertFromKg(changeKg, getDecimalUnit(profile.unit)), 1);
  return displayedChange * direction > 0;
}
