import type { EpochDay } from '../dates/epochDay';
import type { Profile } from '../records/profile';
import { detectPlateau } from './detectPlateau';
import { detectRapidLoss } from './detectRapidLoss';
import type { WeightSeries } from './weightSeries';

export const DISMISSAL_DAY_COUNTS = { rapidLoss: 7, plateau: 14 };

export type WeightAlertKind = keyof typeof DISMISSAL_DAY_COUNTS;

/** Rapid loss takes precedence. A steady weight is not a plateau in maintenance. */
export function getWeightAlert(
  series: WeightSeries,
  goalMode: Profile['goalMode'],
  today: EpochDay,
): WeightAlertKind | undefined {
  if (detectRapidLoss(series, today)) {
    return 'rapidLoss';
  }
  return goalMode !== 'maintain' && detectPlateau(series, today) ? 'plateau' : undefined;
}
