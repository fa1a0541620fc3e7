import type { Formatter } from '../../domain/format/createFormatter';
import { parseDecimal } from '../../domain/format/numbers';
import type { FormErrors } from '../../domain/forms/FormErrors';
import { isInputEmpty, type MeasurementInput } from '../../domain/forms/measurementInput';
import {
  createWeightInput,
  resolveWeightInput,
  validateWeightInput,
} from '../../domain/forms/weightInput';
import {
  MAX_MAINTENANCE_RANGE_KG,
  MIN_MAINTENANCE_RANGE_KG,
  profileSchema,
  type Profile,
} from '../../domain/records/profile';
import { getMaintenancePosition } from '../../domain/weight/goal';
import { convertFromKg, convertToKg, getDecimalUnit } from '../../domain/weight/units';

export type GoalSettings = Pick<
  Profile,
  'goalKg' | 'goalMode' | 'maintenanceRangeKg' | 'startDate'
>;

interface GoalValues extends Pick<Profile, 'goalMode' | 'startDate'> {
  goal: MeasurementInput;
  range: string;
}

function formatRange(rangeKg: number, { formatDecimal, unit }: Formatter): string {
  return formatDecimal(convertFromKg(rangeKg, getDecimalUnit(unit)), 1);
}

/** Returns kilograms, or undefined if `text` is not a valid range. */
function parseRange(text: string, { unit }: Formatter): number | undefined {
  const rangeKg = convertToKg(parseDecimal(text) ?? 0, getDecimalUnit(unit));
  return profileSchema.shape.maintenanceRangeKg.safeParse(rangeKg).data;
}

/** Keeps the goal if `latestWeightKg` is within its range, and otherwise suggests that weight. */
export function suggestMaintenanceSettings(
  profile: Profile,
  latestWeightKg: number | undefined,
): GoalSettings {
  const { goalKg, maintenanceRangeKg, unit } = profile;
  const isNearGoal =
    goalKg !== undefined &&
    getMaintenancePosition(latestWeightKg ?? goalKg, goalKg, maintenanceRangeKg, unit) === 'within';
  return { ...profile, goalMode: 'maintain', goalKg: isNearGoal ? goalKg : latestWeightKg };
}

export function createGoalValues(settings: GoalSettings, formatter: Formatter): GoalValues {
  return {
    goalMode: settings.goalMode,
    startDate: settings.startDate,
    goal: createWeightInput(settings.goalKg, formatter),
    range: formatRange(settings.maintenanceRangeKg, formatter),
  };
}

export function validateGoalValues(
  values: GoalValues,
  formatter: Formatter,
): FormErrors<GoalValues> {
  if (values.goalMode === 'reach') {
    return isInputEmpty(values.goal) ? {} : { goal: validateWeightInput(values.goal, formatter) };
  }
  const minimumText = formatRange(MIN_MAINTENANCE_RANGE_KG, formatter);
  const maximumText = formatter.formatWeightDifference(MAX_MAINTENANCE_RANGE_KG);
  const isRangeValid = parseRange(values.range, formatter) !== undefined;
  return {
    goal: validateWeightInput(values.goal, formatter),
    range: isRangeValid ? undefined : `Enter a range between ${minimumText} and ${maximumText}.`,
  };
}

/** An untouched field keeps its value from `initialSettings`. */
export function applyGoalValues(
  values: GoalValues,
  initialSettings: GoalSettings,
  formatter: Formatter,
): GoalSettings {
  const initialRangeKg = initialSettings.maintenanceRangeKg;
  const isRangeUntouched = values.range === formatRange(initialRangeKg, formatter);
  const newRangeKg = isRangeUntouched ? undefined : parseRange(values.range, formatter);
  return {
    goalMode: values.goalMode,
    startDate: values.startDate,
    goalKg: resolveWeightInput(values.goal, initialSettings.goalKg, formatter),
    maintenanceRangeKg: newRangeKg ?? initialRangeKg,
  };
}
