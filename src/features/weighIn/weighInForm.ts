import type { TimeZone } from '../../domain/dates/timestamp';
import type { Formatter } from '../../domain/format/createFormatter';
import { parseDecimal } from '../../domain/format/numbers';
import {
  createDateTimeInput,
  resolveDateTimeInput,
  type DateTimeInput,
} from '../../domain/forms/dateTimeInput';
import type { FormErrors } from '../../domain/forms/FormErrors';
import { isInputEmpty, type MeasurementInput } from '../../domain/forms/measurementInput';
import {
  createWeightInput,
  parseWeightInput,
  resolveWeightInput,
  validateWeightInput,
} from '../../domain/forms/weightInput';
import type { Draft } from '../../domain/records/fields';
import {
  bodyFatPctSchema,
  MAX_BODY_FAT_PCT,
  MIN_BODY_FAT_PCT,
  weightKgSchema,
  type WeighIn,
} from '../../domain/records/weighIn';

/** The weigh-in that the editor opens with. A journal's first one has no weight yet. */
export type InitialWeighIn = Omit<Draft<WeighIn>, 'weightKg'> & { weightKg?: number };

export interface WeighInValues extends Pick<WeighIn, 'note' | 'tagIds' | 'photos'> {
  dateTime: DateTimeInput;
  weight: MeasurementInput;
  bodyFat: string;
  leanMass: MeasurementInput;
}

function formatBodyFat(bodyFatPct: number | undefined, formatter: Formatter): string {
  return bodyFatPct === undefined ? '' : formatter.formatDecimal(bodyFatPct, 1);
}

export function createWeighInValues(weighIn: InitialWeighIn, formatter: Formatter): WeighInValues {
  return {
    dateTime: createDateTimeInput(weighIn.measuredAt, weighIn.isDateOnly),
    weight: createWeightInput(weighIn.weightKg, formatter),
    bodyFat: formatBodyFat(weighIn.bodyFatPct, formatter),
    leanMass: createWeightInput(weighIn.leanKg, formatter),
    note: weighIn.note,
    tagIds: weighIn.tagIds,
    photos: weighIn.photos,
  };
}

function validateBodyFat(text: string): string | undefined {
  const isValid = text.trim() === '' || bodyFatPctSchema.safeParse(parseDecimal(text)).success;
  return isValid
    ? undefined
    : `Enter a body fat between ${MIN_BODY_FAT_PCT} and ${MAX_BODY_FAT_PCT}%.`;
}

function validateLeanMass(
  { leanMass, weight }: WeighInValues,
  formatter: Formatter,
): string | undefined {
  if (isInputEmpty(leanMass)) {
    return undefined;
  }
  const leanKg = parseWeightInput(leanMass, formatter.unit);
  if (leanKg === undefined || leanKg === 0) {
    return 'Enter a lean mass above zero, or leave it empty.';
  }
  const weightKg = parseWeightInput(weight, formatter.unit);
  return weightKg !== undefined && leanKg > weightKg
    ? `Lean mass can’t be more than your weight, ${formatter.formatWeight(weightKg)}.`
    : undefined;
}

export function validateWeighInValues(
  values: WeighInValues,
  formatter: Formatter,
): FormErrors<WeighInValues> {
  return {
    weight: validateWeightInput(values.weight, formatter),
    bodyFat: validateBodyFat(values.bodyFat),
    leanMass: validateLeanMass(values, formatter),
  };
}

/** Applies valid `values` to `initialWeighIn`. An untouched field keeps its stored precision. */
export function applyWeighInValues(
  values: WeighInValues,
  initialWeighIn: InitialWeighIn,
  formatter: Formatter,
  timeZone: TimeZone,
): Draft<WeighIn> {
  const { bodyFatPct, leanKg, measuredAt, weightKg } = initialWeighIn;
  const isBodyFatUntouched = values.bodyFat === formatBodyFat(bodyFatPct, formatter);
  return {
    ...initialWeighIn,
    measuredAt: resolveDateTimeInput(values.dateTime, measuredAt, timeZone),
    isDateOnly: values.dateTime.isDateOnly || undefined,
    weightKg: weightKgSchema.parse(resolveWeightInput(values.weight, weightKg, formatter)),
    bodyFatPct: isBodyFatUntouched ? bodyFatPct : parseDecimal(values.bodyFat),
    leanKg: resolveWeightInput(values.leanMass, leanKg, formatter),
    note: values.note.trim(),
    tagIds: values.tagIds,
    photos: values.photos,
  };
}
