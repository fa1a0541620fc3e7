import type { Formatter } from '../format/createFormatter';
import { parseDecimal } from '../format/numbers';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG, weightKgSchema } from '../records/weighIn';
import {
  convertToKg,
  getDecimalUnit,
  POUNDS_PER_STONE,
  roundToDisplayedValue,
  type WeightUnit,
} from '../weight/units';
import {
  areInputsEqual,
  isInputEmpty,
  parseCompoundInput,
  type MeasurementInput,
} from './measurementInput';

const STEP_SIZE = 0.1;

export const WEIGHT_UNIT_OPTIONS: readonly { value: WeightUnit; label: string }[] = [
  { value: 'lb', label: 'Pounds' },
  { value: 'kg', label: 'Kilograms' },
  { value: 'st', label: 'Stones' },
];

export function getWeightInputUnits(unit: WeightUnit): WeightUnit[] {
  return unit === 'st' ? ['st', 'lb'] : [unit];
}

export function createWeightInput(
  weightKg: number | undefined,
  formatter: Formatter,
): MeasurementInput {
  const parts = weightKg === undefined ? [] : formatter.getWeightParts(weightKg);
  return Object.fromEntries(
    getWeightInputUnits(formatter.unit).map((unit, index) => [unit, parts[index]?.value ?? '']),
  );
}

/** Returns kilograms, or undefined if `input` is empty or not a number. It checks no range. */
export function parseWeightInput(input: MeasurementInput, unit: WeightUnit): number | undefined {
  const amount =
    unit === 'st'
      ? parseCompoundInput(input.st, input.lb, POUNDS_PER_STONE)
      : parseDecimal(input[unit] ?? '');
  return amount === undefined ? undefined : convertToKg(amount, getDecimalUnit(unit));
}

/** As parseWeightInput, but an untouched field keeps `storedKg`, which is more precise than it. */
export function resolveWeightInput(
  input: MeasurementInput,
  storedKg: number | undefined,
  formatter: Formatter,
): number | undefined {
  const isUntouched = areInputsEqual(input, createWeightInput(storedKg, formatter));
  return isUntouched ? storedKg : parseWeightInput(input, formatter.unit);
}

/** Returns the user-facing message if `input` is not a valid body weight. */
export function validateWeightInput(
  input: MeasurementInput,
  { unit, formatWeight }: Formatter,
): string | undefined {
  const weightKg = parseWeightInput(input, unit);
  if (weightKgSchema.safeParse(weightKg).success) {
    return undefined;
  }
  if (unit === 'st' && weightKg === undefined && !isInputEmpty(input)) {
    return `Enter whole stones, and pounds below ${POUNDS_PER_STONE}.`;
  }
  const minimumText = formatWeight(MIN_WEIGHT_KG);
  const rangeStartText = unit === 'st' ? minimumText : minimumText.replace(` ${unit}`, '');
  return `Enter a weight between ${rangeStartText} and ${formatWeight(MAX_WEIGHT_KG)}.`;
}

/** Moves `input` by 0.1 kg or 0.1 lb. Returns undefined if the result is not a valid weight. */
export function stepWeightInput(
  input: MeasurementInput,
  direction: -1 | 1,
  formatter: Formatter,
): MeasurementInput | undefined {
  const weightKg = parseWeightInput(input, formatter.unit);
  if (weightKg === undefined) {
    return undefined;
  }
  const unit = getDecimalUnit(formatter.unit);
  const amount = roundToDisplayedValue(weightKg, unit) + direction * STEP_SIZE;
  const { data: steppedKg } = weightKgSchema.safeParse(convertToKg(amount, unit));
  return steppedKg === undefined ? undefined : createWeightInput(steppedKg, formatter);
}
