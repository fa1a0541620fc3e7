import type { PeriodChange } from '../weight/computePeriodChange';

const MEAN_DAYS_PER_YEAR = 365.25;
/** Over a longer period, a weekly rate would mostly round to 0.0. */
const MAX_WEEKLY_PACE_YEARS = 2;

export interface Pace {
  /** The change per `period`. */
  rate: number;
  period: 'week' | 'year';
}

/** Returns undefined for a change that spans less than a week. */
export function computePace({ first, last, changeKg, kgPerWeek }: PeriodChange): Pace | undefined {
  const yearCount = (last.day - first.day) / MEAN_DAYS_PER_YEAR;
  if (yearCount > MAX_WEEKLY_PACE_YEARS) {
    return { rate: changeKg / yearCount, period: 'year' };
  }
  return kgPerWeek === undefined ? undefined : { rate: kgPerWeek, period: 'week' };
}
