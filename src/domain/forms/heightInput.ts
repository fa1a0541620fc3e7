import type { Formatter } from '../format/createFormatter';
import { parseDecimal } from '../format/numbers';
import { roundToDecimals } from '../math';
import { MAX_HEIGHT_CM, MIN_HEIGHT_CM, profileSchema } from '../records/profile';
import type { WeightUnit } from '../weight/units';
import {
  isInputEmpty,
  parseCompoundInput,
  type MeasurementInput,
  type MeasurementUnit,
} from './measurementInput';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

export function getHeightInputUnits(weightUnit: WeightUnit): MeasurementUnit[] {
  return weightUnit === 'kg' ? ['cm'] : ['ft', 'in'];
}

export function createHeightInput(
  heightCm: number | undefined,
  { unit, formatNumber }: Formatter,
): MeasurementInput {
  if (heightCm === undefined) {
    return {};
  }
  if (unit === 'kg') {
    return { cm: formatNumber(roundToDecimals(heightCm, 1)) };
  }
  const totalInches = roundToDecimals(heightCm / CM_PER_INCH, 1);
  return {
    ft: String(Math.floor(totalInches / INCHES_PER_FOOT)),
    in: formatNumber(totalInches % INCHES_PER_FOOT),
  };
}

/** `168 cm` or `5 ft 6 in`. */
export function formatHeight(heightCm: number, formatter: Formatter): string {
  return Object.entries(createHeightInput(heightCm, formatter))
    .map(([unit, text]) => `${text} ${unit}`)
    .join(' ');
}

function parseFeetAndInches(input: MeasurementInput): number | undefined {
  const totalInches = parseCompoundInput(input.ft, input.in, INCHES_PER_FOOT);
  return totalInches === undefined ? undefined : roundToDecimals(totalInches * CM_PER_INCH, 2);
}

/** Returns centimeters, or undefined if `input` is empty or not a valid height. */
export function parseHeightInput(input: MeasurementInput, unit: WeightUnit): number | undefined {
  const heightCm = unit === 'kg' ? parseDecimal(input.cm ?? '') : parseFeetAndInches(input);
  return profileSchema.shape.heightCm.safeParse(heightCm).data;
}

/** Returns the user-facing message if `input` is neither empty nor a valid height. */
export function validateHeightInput(
  input: MeasurementInput,
  formatter: Formatter,
): string | undefined {
  if (isInputEmpty(input) || parseHeightInput(input, formatter.unit) !== undefined) {
    return undefined;
  }
  const unitSizeCm = formatter.unit === 'kg' ? 1 : CM_PER_INCH;
  const minimumText = formatHeight(Math.ceil(MIN_HEIGHT_CM / unitSizeCm) * unitSizeCm, formatter);
  const maximumText = formatHeight(Math.floor(MAX_HEIGHT_CM / unitSizeCm) * unitSizeCm, formatter);
  return `Enter a height between ${minimumText} and ${maximumText}.`;
}
