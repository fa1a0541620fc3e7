import { parseDecimal } from '../format/numbers';

const UNIT_NAMES = {
  kg: 'kilograms',
  lb: 'pounds',
  st: 'stones',
  cm: 'centimeters',
  ft: 'feet',
  in: 'inches',
};

export type MeasurementUnit = keyof typeof UNIT_NAMES;

/** Typed text by unit: `{ kg: '93,5' }` or `{ st: '13', lb: '9.8' }`. */
export type MeasurementInput = Partial<Record<MeasurementUnit, string>>;

export function getPartLabel(fieldLabel: string, unit: MeasurementUnit): string {
  return `${fieldLabel} in ${UNIT_NAMES[unit]}`;
}

export function isInputEmpty(input: MeasurementInput): boolean {
  return Object.values(input).every((text) => text.trim() === '');
}

export function areInputsEqual(first: MeasurementInput, second: MeasurementInput): boolean {
  const units = Object.keys(UNIT_NAMES) as MeasurementUnit[];
  return units.every((unit) => (first[unit] ?? '') === (second[unit] ?? ''));
}

/**
 * Returns a two-part measurement in its minor unit, such as stones and pounds in pounds.
 * `majorText` must be a whole number. `minorText` may be empty, and must be below `minorPerMajor`.
 */
export function parseCompoundInput(
  majorText: string | undefined,
  minorText: string | undefined,
  minorPerMajor: number,
): number | undefined {
  const major = parseDecimal(majorText ?? '');
  const minor = minorText?.trim() ? parseDecimal(minorText) : 0;
  if (major === undefined || minor === undefined) {
    return undefined;
  }
  return Number.isInteger(major) && minor < minorPerMajor
    ? major * minorPerMajor + minor
    : undefined;
}
