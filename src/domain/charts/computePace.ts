import type { PeriodChange } from '../weight/computePeriodChange';

const MEAN_DAYS_PER_YEAR = 365.25;
/** Over a longer period, a weekly rate would mostly round to 0.0. */
const MAX_WEEKLY_PACE_YEARS = 2;

export type RatePeriod = 'week' | 'year';

interface Pace {
  /** The change per `period`. Undefined without a change that spans a week. */
  rate: number | undefined;
  period: RatePeriod;
}

export function computePace(change: PeriodChange | undefined): Pace {
  const yearCount = change ? (change.last.day - change.first.day) / MEAN_DAYS_PER_YEAR : 0;
  return change && yearCount > MAX_WEEKLY_PACE_YEARS
    ? { rate: change.changeKg / yearCount, period: 'year' }
    : { rate: change?.kgPerWeek, period: 'week' };
}
