import { toLocalDate } from '../dates/epochDay';
import type { Draft } from '../records/fields';
import type { HeartRateSample } from '../records/heartRateSample';
import type { DailyHeartRate, HeartRateType } from './healthSample';

/** Returns one whole-number value per day: the resting rate, else the mean. */
export function selectDailyHeartRates({
  resting,
  mean,
}: Record<HeartRateType, readonly DailyHeartRate[]>): DailyHeartRate[] {
  const rates = [...mean, ...resting]
    .map(({ day, bpm }) => ({ day, bpm: Math.round(bpm) }))
    .filter(({ bpm }) => bpm > 0);
  return [...new Map(rates.map((rate) => [rate.day, rate])).values()];
}

/** Returns a record for each of `rates` that is absent from `storedSamples` or differs. */
export function findChangedHeartRates(
  storedSamples: readonly HeartRateSample[],
  rates: readonly DailyHeartRate[],
): Draft<HeartRateSample>[] {
  const storedBpmByDate = new Map(storedSamples.map(({ date, bpm }) => [date, bpm]));
  return rates.flatMap(({ day, bpm }) => {
    const date = toLocalDate(day);
    return storedBpmByDate.get(date) === bpm ? [] : [{ id: date, date, bpm }];
  });
}
