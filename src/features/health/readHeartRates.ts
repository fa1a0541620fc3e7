import { toEpochDay, type DayRange, type EpochDay } from '../../domain/dates/epochDay';
import type { DailyHeartRate } from '../../domain/health/healthSample';
import { selectDailyHeartRates } from '../../domain/health/heartRates';
import type { Journal } from '../../domain/records/journal';
import type { HealthStore } from '../../services/HealthStore';

const HISTORY_DAY_COUNT = 3660;
/** Bounds the size of each aggregate query and of its reply. */
const QUERY_DAY_COUNT = 366;
/** A watch can deliver or revise a day's values after that day was read. */
const OVERLAP_DAY_COUNT = 7;

async function readRange(healthStore: HealthStore, range: DayRange): Promise<DailyHeartRate[]> {
  const resting: DailyHeartRate[] = [];
  const mean: DailyHeartRate[] = [];
  for (let startDay = range.startDay; startDay <= range.endDay; startDay += QUERY_DAY_COUNT) {
    const queryRange = { startDay, endDay: Math.min(startDay + QUERY_DAY_COUNT - 1, range.endDay) };
    resting.push(...(await healthStore.readDailyHeartRates('resting', queryRange)));
    mean.push(...(await healthStore.readDailyHeartRates('mean', queryRange)));
  }
  return selectDailyHeartRates({ resting, mean });
}

/** Reads the days since `anchors.heartRate`, the date of the last read, or ten years without it. */
export async function readHeartRates(
  healthStore: HealthStore,
  journal: Pick<Journal, 'healthSyncStates' | 'heartRateSamples'>,
  today: EpochDay,
): Promise<DailyHeartRate[]> {
  const lastReadDate = journal.healthSyncStates[0]?.anchors.heartRate;
  if (lastReadDate !== undefined) {
    const startDay = Math.min(toEpochDay(lastReadDate), today) - OVERLAP_DAY_COUNT;
    const recentRates = await readRange(healthStore, { startDay, endDay: today });
    // The first values ever seen can mean that access was just granted, along with a history.
    const areFirstValues = recentRates.length > 0 && journal.heartRateSamples.length === 0;
    if (!areFirstValues) {
      return recentRates;
    }
  }
  return readRange(healthStore, { startDay: today - HISTORY_DAY_COUNT + 1, endDay: today });
}
