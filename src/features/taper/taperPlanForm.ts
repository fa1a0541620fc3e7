import { toEpochDay, type LocalDate } from '../../domain/dates/epochDay';
import {
  createDoseInput,
  resolveDoseInput,
  resolveDrugInput,
  resolveIntervalInput,
  validateDoseInput,
  validateDrugInput,
  validateIntervalInput,
} from '../../domain/doses/doseInput';
import type { Formatter } from '../../domain/format/createFormatter';
import type { FormErrors } from '../../domain/forms/FormErrors';
import { taperPlanSchema, type TaperPlan } from '../../domain/records/taperPlan';

const planFieldsSchema = taperPlanSchema.pick({ drug: true, steps: true, stopDate: true });

export interface StepValues {
  dose: string;
  interval: string;
  startDate?: LocalDate;
}

export interface TaperPlanValues {
  drug: string;
  /** The first step's `startDate` is the plan's start date. */
  steps: StepValues[];
  stopDate?: LocalDate;
}

export function createTaperPlanValues(plan: TaperPlan, formatter: Formatter): TaperPlanValues {
  const steps = plan.steps.map(({ doseMg, intervalDays, startDate }) => ({
    dose: createDoseInput(doseMg, formatter),
    interval: String(intervalDays),
    startDate,
  }));
  return { drug: plan.drug, steps, stopDate: plan.stopDate };
}

function validateStartDate(
  steps: readonly StepValues[],
  stepIndex: number,
  { formatDate }: Formatter,
): string | undefined {
  const startDate = steps[stepIndex]?.startDate;
  const previousStartDate = steps[stepIndex - 1]?.startDate;
  if (startDate === undefined) {
    return 'Choose when this step starts.';
  }
  return previousStartDate !== undefined && startDate <= previousStartDate
    ? `Choose a date after ${formatDate(toEpochDay(previousStartDate))}, when step ${stepIndex} starts.`
    : undefined;
}

function validateStopDate(
  { steps, stopDate }: TaperPlanValues,
  { formatDate }: Formatter,
): string | undefined {
  const lastStartDate = steps.at(-1)?.startDate;
  if (stopDate === undefined) {
    return 'Choose a stop date.';
  }
  return lastStartDate !== undefined && stopDate < lastStartDate
    ? `The stop date can’t be before ${formatDate(toEpochDay(lastStartDate))}, when the last step starts.`
    : undefined;
}

/** Returns the errors of each step, by index. */
export function validateSteps(
  steps: readonly StepValues[],
  formatter: Formatter,
): FormErrors<StepValues>[] {
  return steps.map(({ dose, interval }, stepIndex) => ({
    dose: validateDoseInput(dose),
    interval: validateIntervalInput(interval),
    startDate: validateStartDate(steps, stepIndex, formatter),
  }));
}

/** The `steps` error is the first message of validateSteps. */
export function validateTaperPlanValues(
  values: TaperPlanValues,
  formatter: Formatter,
): FormErrors<TaperPlanValues> {
  const stepMessages = validateSteps(values.steps, formatter).flatMap((errors) =>
    Object.values(errors),
  );
  return {
    drug: validateDrugInput(values.drug),
    steps: stepMessages.find(Boolean),
    stopDate: validateStopDate(values, formatter),
  };
}

/** `values` must be valid. `drugNames` supplies the spelling of a typed name. */
export function parseTaperPlanValues(
  values: TaperPlanValues,
  drugNames: readonly string[],
): Pick<TaperPlan, 'drug' | 'steps' | 'stopDate'> {
  return planFieldsSchema.parse({
    drug: resolveDrugInput(values.drug, drugNames),
    steps: values.steps.map(({ dose, interval, startDate }) => ({
      doseMg: resolveDoseInput(dose),
      intervalDays: resolveIntervalInput(interval),
      startDate,
    })),
    stopDate: values.stopDate,
  });
}
