import type { EpochDay } from '../dates/epochDay';
import type { Formatter } from '../format/createFormatter';
import { EPSILON } from '../math';
import { computePeriodChange, type PeriodChange } from '../weight/computePeriodChange';
import type { WeightUnit } from '../weight/units';
import { getDailyMeans, type DailyWeight, type WeightSeries } from '../weight/weightSeries';

const MAX_STOP_WEIGHT_DISTANCE_DAYS = 14;
const STEADY_TOLERANCE_KG = 1;

export interface StopWeightComparison {
  stopWeight: DailyWeight;
  /** From `stopWeight` to the latest daily mean. Undefined until a later day has a weigh-in. */
  change: PeriodChange | undefined;
}

/**
 * The stop weight is the last daily mean in `stopDay - 14` to `stopDay`, else the first in the 14
 * days after it. Returns undefined if there is neither.
 */
export function compareWithStopWeight(
  series: WeightSeries,
  stopDay: EpochDay,
  unit: WeightUnit,
): StopWeightComparison | undefined {
  const nearbyWeights = getDailyMeans(series, {
    startDay: stopDay - MAX_STOP_WEIGHT_DISTANCE_DAYS,
    endDay: stopDay + MAX_STOP_WEIGHT_DISTANCE_DAYS,
  });
  const stopWeight = nearbyWeights.findLast(({ day }) => day <= stopDay) ?? nearbyWeights[0];
  if (!stopWeight) {
    return undefined;
  }
  const change = computePeriodChange(series, { startDay: stopWeight.day, endDay: Infinity }, unit);
  return { stopWeight, change };
}

function isSteady(changeKg: number): boolean {
  return Math.abs(changeKg) <= STEADY_TOLERANCE_KG + EPSILON;
}

export function isRegain(changeKg: number): boolean {
  return changeKg > 0 && !isSteady(changeKg);
}

/** `At stopping · Dec 16`, with `Before` or `After` for a weight from another day. */
export function formatStopWeightLabel(
  { day }: DailyWeight,
  stopDay: EpochDay,
  { formatDateWithoutYear }: Formatter,
): string {
  const otherDayPrefix = day < stopDay ? 'Before' : 'After';
  return `${day === stopDay ? 'At' : otherDayPrefix} stopping · ${formatDateWithoutYear(day)}`;
}

/** `Within 1.0 lb of your stop weight` or `4.2 lb above your stop weight`. */
export function formatStopWeightChange(
  { changeKg }: PeriodChange,
  { formatWeightDifference }: Formatter,
): string {
  if (changeKg === 0) {
    return 'Right at your stop weight';
  }
  const differenceText = formatWeightDifference(changeKg);
  if (isSteady(changeKg)) {
    return `Within ${differenceText} of your stop weight`;
  }
  return `${differenceText} ${changeKg > 0 ? 'above' : 'below'} your stop weight`;
}
