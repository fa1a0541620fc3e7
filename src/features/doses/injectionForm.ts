import type { EpochDay } from '../../domain/dates/epochDay';
import { compareTimestamps, type TimeZone } from '../../domain/dates/timestamp';
import {
  createDoseInput,
  resolveDoseInput,
  resolveDrugInput,
  validateDoseInput,
  validateDrugInput,
  validateIntervalInput,
} from '../../domain/doses/doseInput';
import { getIntervalAfterDrugChange, isSameDrug, listDrugNames } from '../../domain/doses/products';
import type { Formatter } from '../../domain/format/createFormatter';
import {
  createDateTimeInput,
  resolveDateTimeInput,
  type DateTimeInput,
} from '../../domain/forms/dateTimeInput';
import type { FormErrors } from '../../domain/forms/FormErrors';
import type { Draft } from '../../domain/records/fields';
import { getInjectionDay, type Injection } from '../../domain/records/injection';
import { getCurrentTaper, type DoseHistory } from '../../domain/taper/taperStatus';

/** The injection that the editor opens with. A journal's first one has no drug or dose yet. */
export type InitialInjection = Omit<Draft<Injection>, 'doseMg'> & { doseMg?: number };

export interface InjectionValues extends Pick<Injection, 'drug' | 'note'> {
  dateTime: DateTimeInput;
  dose: string;
  /** Empty without a site. */
  site: string;
  /** Absent until the user types an interval. */
  typedInterval?: string;
}

interface InjectionFormContext {
  initialInjection: InitialInjection;
  injections: readonly Injection[];
  /** Undefined while a taper step sets the interval. */
  doseIntervalDays: number | undefined;
  formatter: Formatter;
  timeZone: TimeZone;
}

/** Returns the drug and dose of the taper step on `day`, else of the last injection up to `day`. */
export function getUsualDose(
  history: DoseHistory,
  day: EpochDay,
): Pick<InitialInjection, 'drug' | 'doseMg'> {
  const taper = getCurrentTaper(history, day);
  if (taper?.currentStep) {
    return { drug: taper.plan.drug, doseMg: taper.currentStep.doseMg };
  }
  const { injections } = history;
  const usualInjection =
    injections.findLast((injection) => getInjectionDay(injection) <= day) ?? injections[0];
  return { drug: usualInjection?.drug ?? '', doseMg: usualInjection?.doseMg };
}

export function createInjectionValues({
  initialInjection,
  formatter,
}: InjectionFormContext): InjectionValues {
  const { drug, doseMg, injectedAt, isDateOnly, site = '', note } = initialInjection;
  const dateTime = createDateTimeInput(injectedAt, isDateOnly);
  return { drug, dose: createDoseInput(doseMg, formatter), dateTime, site, note };
}

function isLatestDrugChanged(
  { drug, dateTime }: InjectionValues,
  { initialInjection, injections, timeZone }: InjectionFormContext,
): boolean {
  const lastInjection = injections.at(-1);
  if (!lastInjection) {
    return true;
  }
  const injectedAt = resolveDateTimeInput(dateTime, initialInjection.injectedAt, timeZone);
  const lastOther = injections.findLast(({ id }) => id !== initialInjection.id);
  const isLatest = !lastOther || compareTimestamps(injectedAt, lastOther.injectedAt) >= 0;
  return isLatest && !isSameDrug(drug, lastInjection.drug);
}

/**
 * Returns the text of the interval field. Returns undefined, which hides the field, unless
 * `values` change the drug of the journal's latest injection.
 */
export function getIntervalInput(
  values: InjectionValues,
  context: InjectionFormContext,
): string | undefined {
  const { drug, typedInterval } = values;
  const { injections, doseIntervalDays } = context;
  if (
    drug.trim() === '' ||
    doseIntervalDays === undefined ||
    !isLatestDrugChanged(values, context)
  ) {
    return undefined;
  }
  const previousDrug = injections.at(-1)?.drug;
  const change = { previousDrug, drug, currentIntervalDays: doseIntervalDays };
  return typedInterval ?? String(getIntervalAfterDrugChange(change));
}

export function validateInjectionValues(
  values: InjectionValues,
  context: InjectionFormContext,
): FormErrors<InjectionValues> {
  const interval = getIntervalInput(values, context);
  return {
    drug: validateDrugInput(values.drug),
    dose: validateDoseInput(values.dose),
    typedInterval: interval === undefined ? undefined : validateIntervalInput(interval),
  };
}

/** Applies valid `values` to the initial injection. An untouched dose keeps its precision. */
export function applyInjectionValues(
  values: InjectionValues,
  { initialInjection, injections, formatter, timeZone }: InjectionFormContext,
): Draft<Injection> {
  const { id, injectedAt, doseMg } = initialInjection;
  const isDoseUntouched =
    doseMg !== undefined && values.dose === createDoseInput(doseMg, formatter);
  const otherInjections = injections.filter((injection) => injection.id !== id);
  return {
    ...initialInjection,
    injectedAt: resolveDateTimeInput(values.dateTime, injectedAt, timeZone),
    isDateOnly: values.dateTime.isDateOnly || undefined,
    drug: resolveDrugInput(values.drug, listDrugNames(otherInjections)),
    doseMg: isDoseUntouched ? doseMg : resolveDoseInput(values.dose),
    site: values.site || undefined,
    note: values.note.trim(),
  };
}
