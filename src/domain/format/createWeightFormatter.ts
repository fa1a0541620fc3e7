import { convertFromKg, getDecimalUnit, splitIntoStones, type WeightUnit } from '../weight/units';
import { createNumberFormatter } from './numbers';
import type { Region } from './region';

/** One number and its unit. A weight in stones has two parts. */
export interface QuantityPart {
  value: string;
  unit?: string;
}

export interface WeightFormatter {
  getWeightParts: (weightKg: number) => QuantityPart[];
  /** A change is signed, and is in pounds when the unit is stones. */
  getWeightChangeParts: (changeKg: number) => QuantityPart[];
  /** `187.4 lb` or `13 st 9.8 lb`. */
  formatWeight: (weightKg: number) => string;
  /** `−1.2 lb`, `+0.4 kg` or `0.0 kg`. */
  formatWeightChange: (changeKg: number) => string;
  /** The magnitude of a change: `1.2 lb`. */
  formatWeightDifference: (changeKg: number) => string;
}

export function joinQuantityParts(parts: readonly QuantityPart[]): string {
  return parts.map(({ value, unit }) => (unit ? `${value} ${unit}` : value)).join(' ');
}

export function createWeightFormatter(region: Region, unit: WeightUnit): WeightFormatter {
  const { formatDecimal, formatSignedDecimal } = createNumberFormatter(region);
  const decimalUnit = getDecimalUnit(unit);

  function getWeightParts(weightKg: number): QuantityPart[] {
    if (unit !== 'st') {
      return [{ value: formatDecimal(convertFromKg(weightKg, unit), 1), unit }];
    }
    const { stones, pounds } = splitIntoStones(weightKg);
    return [
      { value: String(stones), unit: 'st' },
      { value: formatDecimal(pounds, 1), unit: 'lb' },
    ];
  }

  function getWeightChangeParts(changeKg: number): QuantityPart[] {
    const value = formatSignedDecimal(convertFromKg(changeKg, decimalUnit), 1);
    return [{ value, unit: decimalUnit }];
  }

  return {
    getWeightParts,
    getWeightChangeParts,
    formatWeight: (weightKg) => joinQuantityParts(getWeightParts(weightKg)),
    formatWeightChange: (changeKg) => joinQuantityParts(getWeightChangeParts(changeKg)),
    formatWeightDifference: (changeKg) =>
      `${formatDecimal(convertFromKg(Math.abs(changeKg), decimalUnit), 1)} ${decimalUnit}`,
  };
}
