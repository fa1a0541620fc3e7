import { useProfile, useRecords } from '../database/useJournal';
import { isChangeTowardGoal } from '../domain/weight/isChangeTowardGoal';
import type { ColorName } from '../theme/tokens';

/** Returns the color for a weight change: green toward the goal, otherwise neutral, never red. */
export function useChangeColor(): (changeKg: number | undefined) => ColorName {
  const profile = useProfile();
  const weighIns = useRecords('weighIns');
  return (changeKg = 0) => (isChangeTowardGoal(changeKg, profile, weighIns) ? 'primary' : 'text');
}
