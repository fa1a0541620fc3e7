import type { ChartMetric } from '../../domain/charts/chartMetrics';
import { roundToDecimals } from '../../domain/math';
import { isChangeTowardGoal } from '../../domain/weight/isChangeTowardGoal';
import { roundToDisplayedValue } from '../../domain/weight/units';
import { useChartInputs } from './useChartInputs';

/** Returns whether a change is progress: weight toward the goal, less body fat or more lean mass. */
export function useProgressCheck(metric: ChartMetric): (change: number) => boolean {
  const { profile, weighIns } = useChartInputs();
  switch (metric) {
    case 'weightKg':
      return (change) => isChangeTowardGoal(change, profile, weighIns);
    case 'bodyFatPct':
      return (change) => roundToDecimals(change, 1) < 0;
    case 'leanKg':
      return (change) => roundToDisplayedValue(change, profile.unit) > 0;
  }
}
