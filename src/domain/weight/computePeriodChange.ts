import { DAYS_PER_WEEK, type DayRange } from '../dates/epochDay';
import { findLowerBound } from '../sortedArrays';
import { computeWeightChange, type WeightUnit } from './units';
import type { DailyWeight, WeightSeries } from './weightSeries';

export interface PeriodChange {
  first: DailyWeight;
  last: DailyWeight;
  changeKg: number;
  /** Undefined when `first` and `last` are less than a week apart. */
  kgPerWeek: number | undefined;
}

/** Returns the last daily mean in `range` minus the first, or undefined with fewer than two. */
export function computePeriodChange(
  { dailyMeans }: WeightSeries,
  range: DayRange,
  unit: WeightUnit,
): PeriodChange | undefined {
  const first = dailyMeans[findLowerBound(dailyMeans, ({ day }) => day >= range.startDay)];
  const last = dailyMeans[findLowerBound(dailyMeans, ({ day }) => day > range.endDay) - 1];
  if (!first || !last || last.day <= first.day) {
    return undefined;
  }
  const changeKg = computeWeightChange(first.weightKg, last.weightKg, unit);
  const weekCount = (last.day - first.day) / DAYS_PER_WEEK;
  return { first, last, changeKg, kgPerWeek: weekCount >= 1 ? changeKg / weekCount : undefined };
}
