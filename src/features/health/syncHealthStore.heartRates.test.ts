import { TODAY } from '../../../test/builders';
import { openSyncedDatabase } from '../../../test/openSyncedDatabase';

async function openWithHeartRates(heartRates) {
  const context = await openSyncedDatabase();
  Object.assign(context.healthStore.state.heartRates, heartRates);
  await context.runSync();
  const getCachedRates = () =>
    Object.fromEntries(
      context.database.getJournal().heartRateSamples.map(({ id, bpm }) => [id, bpm]),
    );
  return { ...context, getCachedRates };
}

describe('heart rates', () => {
  it('prefers the resting rate to the mean', async () => {
    const { getCachedRates } = await openWithHeartRates({
      resting: [{ day: TODAY, bpm: 58 }],
      mean: [{ day: TODAY, bpm: 74 }],
    });

    expect(getCachedRates()).toEqual({ '2027-01-08': 58 });
  });

  it('caches the rounded mean of a day without a resting rate', async () => {
    const { getCachedRates } = await openWithHeartRates({ mean: [{ day: TODAY, bpm: 73.6 }] });

    expect(getCachedRates()).toEqual({ '2027-01-08': 74 });
  });

  it('reads every day of ten years in the first sync', async () => {
    const resting = Array.from({ length: 3653 }, (_, index) => ({ day: TODAY - index, bpm: 60 }));

    const { getCachedRates } = await openWithHeartRates({ resting });

    expect(Object.keys(getCachedRates())).toHaveLength(3653);
  });

  it.each([
    [7, 61],
    [8, 60],
  ])('caches a rate revised %i days later as %i', async (daysAgo, expectedBpm) => {
    const day = TODAY - daysAgo;
    const { healthStore, runSync, getCachedRates } = await openWithHeartRates({
      resting: [{ day, bpm: 60 }],
    });

    healthStore.state.heartRates.resting = [{ day, bpm: 61 }];
    await runSync();

    expect(Object.values(getCachedRates())).toEqual([expectedBpm]);
  });

  it('reads the days on which the app was not opened', async () => {
    const { clock, healthStore, runSync, getCachedRates } = await openWithHeartRates({
      resting: [{ day: TODAY, bpm: 60 }],
    });

    healthStore.state.heartRates.resting.push({ day: TODAY + 1, bpm: 62 });
    clock.advanceDays(60);
    await runSync();

    expect(getCachedRates()).toEqual({ '2027-01-08': 60, '2027-01-09': 62 });
  });

  it('reads the history when heart rate becomes readable after the first sync', async () => {
    const { healthStore, runSync, getCachedRates } = await openWithHeartRates({});

    healthStore.state.heartRates.resting = [
      { day: TODAY - 365, bpm: 66 },
      { day: TODAY, bpm: 60 },
    ];
    await runSync();

    expect(getCachedRates()).toEqual({ '2026-01-08': 66, '2027-01-08': 60 });
  });
});
