import type { DayRange, EpochDay } from '../dates/epochDay';
import { computeSlope } from '../math';
import type { Profile } from '../records/profile';
import { isGoalBelowHealthyBmi } from './goal';
import {
  getDailyMeans,
  listSevenDayAverages,
  type DailyWeight,
  type WeightSeries,
} from './weightSeries';

const PROJECTION_WINDOW_DAYS = 28;
export const MIN_PROJECTION_DAY_COUNT = 10;
const MIN_SLOPE_KG_PER_DAY = 0.001;
const MAX_GOAL_DISTANCE_DAYS = 730;

export interface Projection {
  /** The latest 7-day average. */
  origin: DailyWeight;
  slopeKgPerDay: number;
}

export function getProjectionWindow(today: EpochDay): DayRange {
  return { startDay: today - PROJECTION_WINDOW_DAYS + 1, endDay: today };
}

/** Returns undefined with fewer than 10 days of data or two averages in the last 28 days. */
export function computeProjection(series: WeightSeries, today: EpochDay): Projection | undefined {
  const range = getProjectionWindow(today);
  const averages = listSevenDayAverages(series, range);
  const origin = averages.at(-1);
  const hasEnoughDays = getDailyMeans(series, range).length >= MIN_PROJECTION_DAY_COUNT;
  if (!origin || averages.length < 2 || !hasEnoughDays) {
    return undefined;
  }
  const slope = computeSlope(averages.map(({ day, weightKg }) => ({ x: day, y: weightKg })));
  return { origin, slopeKgPerDay: Math.abs(slope) < MIN_SLOPE_KG_PER_DAY ? 0 : slope };
}

/** Returns kilograms per day. */
export function computeProjectionSlope(series: WeightSeries, today: EpochDay): number | undefined {
  return computeProjection(series, today)?.slopeKgPerDay;
}

export function getProjectedWeight({ origin, slopeKgPerDay }: Projection, day: EpochDay): number {
  return origin.weightKg + slopeKgPerDay * (day - origin.day);
}

/**
 * Returns the day on which `projection` reaches the goal. It is undefined without a goal to reach,
 * for a goal below a BMI of 18.5, and unless that day is within two years after `today`.
 */
export function computeGoalDay(
  { origin, slopeKgPerDay }: Projection,
  profile: Pick<Profile, 'goalKg' | 'goalMode' | 'heightCm'>,
  today: EpochDay,
): EpochDay | undefined {
  const { goalKg, goalMode } = profile;
  if (goalKg === undefined || goalMode === 'maintain' || isGoalBelowHealthyBmi(profile)) {
    return undefined;
  }
  const remainingKg = goalKg - origin.weightKg;
  const isApproachingGoal = remainingKg * slopeKgPerDay > 0;
  if (!isApproachingGoal) {
    return undefined;
  }
  const goalDay = origin.day + Math.round(remainingKg / slopeKgPerDay);
  return goalDay >= today && goalDay - today <= MAX_GOAL_DISTANCE_DAYS ? goalDay : undefined;
}
