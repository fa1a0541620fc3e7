import { parseDecimal, type NumberFormatter } from '../format/numbers';
import { roundToDecimals } from '../math';
import {
  doseMgSchema,
  intervalDaysSchema,
  MAX_DOSE_MG,
  MAX_INTERVAL_DAYS,
} from '../records/injection';
import { isSameDrug } from './products';

/** The precision with which doses are displayed. */
const DOSE_DECIMAL_COUNT = 3;

export function validateDrugInput(text: string): string | undefined {
  return text.trim() === '' ? 'Choose a medication, or type its name.' : undefined;
}

/** Uses the spelling in `knownNames`, so that `zepbound` and `Zepbound` are stored as one drug. */
export function resolveDrugInput(text: string, knownNames: readonly string[]): string {
  return knownNames.find((name) => isSameDrug(name, text)) ?? text.trim();
}

export function createDoseInput(doseMg: number | undefined, formatter: NumberFormatter): string {
  return doseMg === undefined ? '' : formatter.formatNumber(doseMg);
}

/** Returns milligrams, or undefined if `text` is not a valid dose. */
export function parseDoseInput(text: string): number | undefined {
  return doseMgSchema.safeParse(roundToDecimals(parseDecimal(text) ?? 0, DOSE_DECIMAL_COUNT)).data;
}

export function validateDoseInput(text: string): string | undefined {
  if (text.trim() === '') {
    return 'Add the dose in mg.';
  }
  return parseDoseInput(text) === undefined
    ? `Enter a dose above 0 and up to ${MAX_DOSE_MG} mg.`
    : undefined;
}

/** Returns the milligrams of a valid `text`. Throws for any other. */
export function resolveDoseInput(text: string): number {
  return doseMgSchema.parse(parseDoseInput(text));
}

export function validateIntervalInput(text: string): string | undefined {
  return intervalDaysSchema.safeParse(parseDecimal(text)).success
    ? undefined
    : `Enter a whole number of days from 1 to ${MAX_INTERVAL_DAYS}.`;
}

/** Returns the days of a valid `text`. Throws for any other. */
export function resolveIntervalInput(text: string): number {
  return intervalDaysSchema.parse(parseDecimal(text));
}
