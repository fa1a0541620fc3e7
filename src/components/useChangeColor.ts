import { useProfile, useRecords } from '../database/useJournal';
import { roundToDecimals } from '../domain/math';
import { findStartWeighIn, getGoalDirection } from '../domain/weight/goal';
import { convertFromKg, getDecimalUnit } from '../domain/weight/units';
import type { ColorName } from '../theme/tokens';

/** Returns the color for a weight change: green toward the goal, otherwise neutral, never red. */
export function useChangeColor(): (changeKg: number | undefined) => ColorName {
  const profile = useProfile();
  const startWeighIn = findStartWeighIn(useRecords('weighIns'), profile);
  const direction = getGoalDirection(startWeighIn?.weightKg, profile.goalKg);
  return (changeKg = 0) => {
    const displayedChange = roundToDecimals(
      convertFromKg(changeKg, getDecimalUnit(profile.unit)),
      1,
    );
    return displayedChange * direction > 0 ? 'primary' : 'text';
  };
}
