import { roundToDecimals } from '../math';

export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const POUNDS_PER_STONE = 14;
const KG_PER_POUND = 0.45359237;
const KG_PER_UNIT: Record<WeightUnit, number> = {
  kg: 1,
  lb: KG_PER_POUND,
  st: KG_PER_POUND * POUNDS_PER_STONE,
};

/** Returns the stored form of a weight: kilograms, rounded to 0.01. */
export function convertToKg(value: number, unit: WeightUnit): number {
  return roundToDecimals(value * KG_PER_UNIT[unit], 2);
}

export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return weightKg / KG_PER_UNIT[unit];
}

/** Returns the unit for values that are written as one decimal number, such as changes. */
export function getDecimalUnit(unit: WeightUnit): 'kg' | 'lb' {
  return unit === 'kg' ? 'kg' : 'lb';
}

/** Returns a weight or change in the decimal unit of `unit`, rounded to 0.1. */
export function roundToDisplayedValue(weightKg: number, unit: WeightUnit): number {
  return roundToDecimals(convertFromKg(weightKg, getDecimalUnit(unit)), 1);
}

/**
 * Returns `endKg` minus `startKg`, in kilograms. Both are first rounded as displayed in `unit`, so
 * a displayed change always equals the difference of the displayed weights.
 */
export function computeWeightChange(startKg: number, endKg: number, unit: WeightUnit): number {
  const change = roundToDisplayedValue(endKg, unit) - roundToDisplayedValue(startKg, unit);
  return roundToDecimals(change, 1) * KG_PER_UNIT[getDecimalUnit(unit)];
}

/** Rounds to 0.1 lb before splitting, so `pounds` is always below 14. */
export function splitIntoStones(weightKg: number): { stones: number; pounds: number } {
  const totalPounds = roundToDisplayedValue(weightKg, 'lb');
  return {
    stones: Math.floor(totalPounds / POUNDS_PER_STONE),
    pounds: roundToDecimals(totalPounds % POUNDS_PER_STONE, 1),
  };
}
