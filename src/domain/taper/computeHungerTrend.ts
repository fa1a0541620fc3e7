import type { DayRange, EpochDay } from '../dates/epochDay';
import { getDailyLogDay } from '../doses/dayRecords';
import { computeMean } from '../math';
import type { TaperCheckIn } from '../records/taperCheckIn';
import { sliceByDayRange } from '../sortedArrays';

export const HUNGER_BUCKET_COUNT = 14;

interface HungerPeriod extends DayRange {
  /** Undefined for a period without a check-in. */
  meanHunger: number | undefined;
}

export interface HungerTrend extends HungerPeriod {
  /** Oldest first. */
  buckets: HungerPeriod[];
}

function summarizePeriod(checkIns: readonly TaperCheckIn[], range: DayRange): HungerPeriod {
  const ratings = sliceByDayRange(checkIns, range, getDailyLogDay).map(({ hunger }) => hunger);
  return { ...range, meanHunger: ratings.length > 0 ? computeMean(ratings) : undefined };
}

/** Averages hunger over 14 consecutive buckets of `daysPerBucket` days that end on `today`. */
export function computeHungerTrend(
  checkIns: readonly TaperCheckIn[],
  daysPerBucket: number,
  today: EpochDay,
): HungerTrend {
  const firstDay = today - HUNGER_BUCKET_COUNT * daysPerBucket + 1;
  const buckets = Array.from({ length: HUNGER_BUCKET_COUNT }, (_, index) => {
    const startDay = firstDay + index * daysPerBucket;
    return summarizePeriod(checkIns, { startDay, endDay: startDay + daysPerBucket - 1 });
  });
  return { ...summarizePeriod(checkIns, { startDay: firstDay, endDay: today }), buckets };
}
