import { normalizeForSearch } from '../format/normalizeForSearch';
import type { Injection } from '../records/injection';

const DAILY_INTERVAL_DAYS = 1;
const WEEKLY_INTERVAL_DAYS = 7;
const MAX_CUSTOM_DRUG_COUNT = 5;

interface Product {
  name: string;
  intervalDays: number;
  /** In ascending order. */
  dosesMg: readonly number[];
}

const TIRZEPATIDE_DOSES_MG = [2.5, 5, 7.5, 10, 12.5, 15];
const SEMAGLUTIDE_DOSES_MG = [0.25, 0.5, 1, 1.7, 2.4];

// The figures come from transcriptions of the US labels. Verify them before each release.
const PRODUCTS: readonly Product[] = [
  { name: 'Zepbound', intervalDays: WEEKLY_INTERVAL_DAYS, dosesMg: TIRZEPATIDE_DOSES_MG },
  { name: 'Mounjaro', intervalDays: WEEKLY_INTERVAL_DAYS, dosesMg: TIRZEPATIDE_DOSES_MG },
  { name: 'Wegovy', intervalDays: WEEKLY_INTERVAL_DAYS, dosesMg: [...SEMAGLUTIDE_DOSES_MG, 7.2] },
  { name: 'Ozempic', intervalDays: WEEKLY_INTERVAL_DAYS, dosesMg: [0.25, 0.5, 1, 2] },
  {
    name: 'Compounded tirzepatide',
    intervalDays: WEEKLY_INTERVAL_DAYS,
    dosesMg: TIRZEPATIDE_DOSES_MG,
  },
  {
    name: 'Compounded semaglutide',
    intervalDays: WEEKLY_INTERVAL_DAYS,
    dosesMg: SEMAGLUTIDE_DOSES_MG,
  },
  { name: 'Trulicity', intervalDays: WEEKLY_INTERVAL_DAYS, dosesMg: [0.75, 1.5, 3, 4.5] },
  { name: 'Saxenda', intervalDays: DAILY_INTERVAL_DAYS, dosesMg: [0.6, 1.2, 1.8, 2.4, 3] },
  { name: 'Victoza', intervalDays: DAILY_INTERVAL_DAYS, dosesMg: [0.6, 1.2, 1.8] },
];

const PRODUCT_NAMES = PRODUCTS.map(({ name }) => name);

export function isSameDrug(firstDrug: string, secondDrug: string): boolean {
  return normalizeForSearch(firstDrug) === normalizeForSearch(secondDrug);
}

/** Ignores case. An ingredient name alone, such as `tirzepatide`, finds its compounded product. */
export function findProduct(drug: string): Product | undefined {
  return PRODUCTS.find(
    ({ name }) => isSameDrug(name, drug) || isSameDrug(name, `Compounded ${drug.trim()}`),
  );
}

/** Returns the most recent names in `injections` that are not products, then the products. */
export function listDrugNames(injections: readonly Injection[]): string[] {
  const usedNames = new Set(injections.map(({ drug }) => drug).reverse());
  const customNames = [...usedNames].filter((name) => !PRODUCT_NAMES.includes(name));
  return [...customNames.slice(0, MAX_CUSTOM_DRUG_COUNT), ...PRODUCT_NAMES];
}

/** False for a drug that is not in the product table. */
export function isAboveLargestDose({ drug, doseMg }: Pick<Injection, 'drug' | 'doseMg'>): boolean {
  const largestDoseMg = findProduct(drug)?.dosesMg.at(-1);
  return largestDoseMg !== undefined && doseMg > largestDoseMg;
}

/** Each drug is that of the journal's latest injection, or undefined without one. */
interface DrugChange {
  previousDrug: string | undefined;
  drug: string | undefined;
  currentIntervalDays: number;
}

function getUsualIntervalDays(drug: string | undefined): number | undefined {
  return drug === undefined ? WEEKLY_INTERVAL_DAYS : findProduct(drug)?.intervalDays;
}

/**
 * Returns the usual interval of `drug`. `currentIntervalDays` is kept instead if `drug` is not a
 * product, or if its usual interval equals that of `previousDrug`.
 */
export function getIntervalAfterDrugChange({
  previousDrug,
  drug,
  currentIntervalDays,
}: DrugChange): number {
  const usualIntervalDays = getUsualIntervalDays(drug);
  if (usualIntervalDays === undefined || usualIntervalDays === getUsualIntervalDays(previousDrug)) {
    return currentIntervalDays;
  }
  return usualIntervalDays;
}
