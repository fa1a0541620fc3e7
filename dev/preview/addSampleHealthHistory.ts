import { MS_PER_DAY } from '../../src/domain/dates/epochDay';
import { toEpochMs } from '../../src/domain/dates/timestamp';
import { SAMPLE_TYPES } from '../../src/domain/health/healthSample';
import type { Journal } from '../../src/domain/records/journal';
import { getCurrentTimestamp } from '../../src/services/Clock';
import type { FakeServices } from '../fakes/createFakeServices';
import { createScenarioContext, listDaysAgo } from '../scenarios/scenarioContext';

const HISTORY_DAY_COUNT = 720;
const DEFAULT_WEIGHT_KG = 86.4;

/** Fills the fake health store with two years that end at the first weigh-in of `journal`, or today. */
export function addSampleHealthHistory(
  { clock, healthStore }: Pick<FakeServices, 'clock' | 'healthStore'>,
  journal: Journal | undefined,
): void {
  const { getRandom, getTimestamp, today } = createScenarioContext(getCurrentTimestamp(clock));
  const { measuredAt = getTimestamp(0, '06:40'), weightKg: endWeightKg = DEFAULT_WEIGHT_KG } =
    journal?.weighIns[0] ?? {};

  for (const dayOffset of listDaysAgo(HISTORY_DAY_COUNT, 0, 2)) {
    const epochMs = toEpochMs(measuredAt) - dayOffset * MS_PER_DAY;
    const noiseKg = dayOffset === 0 ? 0 : getRandom() - 0.5;
    const weightKg = endWeightKg + dayOffset / 90 + Math.sin(dayOffset / 50) + noiseKg;
    const bodyFatPct = weightKg * 0.38;
    const values = {
      weight: weightKg,
      bodyFat: bodyFatPct,
      leanMass: weightKg * (1 - bodyFatPct / 100),
    };
    for (const type of SAMPLE_TYPES) {
      // An id that depends only on the time stays valid for a saved journal after a reload.
      healthStore.upsertSample(type, { id: `${type}-${epochMs}`, epochMs, value: values[type] });
    }
  }
  healthStore.state.heartRates.resting = listDaysAgo(HISTORY_DAY_COUNT).map((daysAgo) => ({
    day: today - daysAgo,
    bpm: 62 + daysAgo / 80 + 4 * getRandom(),
  }));
}
