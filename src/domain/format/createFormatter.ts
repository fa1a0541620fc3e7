import type { EpochDay } from '../dates/epochDay';
import type { WeightUnit } from '../weight/units';
import { createDateFormatter, type DateFormatter } from './createDateFormatter';
import { createWeightFormatter, type WeightFormatter } from './createWeightFormatter';
import { createNumberFormatter, type NumberFormatter } from './numbers';
import type { Region } from './region';

export interface Formatter extends DateFormatter, NumberFormatter, WeightFormatter {
  unit: WeightUnit;
}

export function createFormatter(region: Region, unit: WeightUnit, today: EpochDay): Formatter {
  return {
    unit,
    ...createDateFormatter(region, today),
    ...createNumberFormatter(region),
    ...createWeightFormatter(region, unit),
  };
}
