import { buildInjection } from '../../../test/builders';
import {
  findProduct,
  getIntervalAfterDrugChange,
  isAboveLargestDose,
  listDrugNames,
} from './products';

describe('findProduct', () => {
  it.each([
    ['Zepbound', 7, [2.5, 5, 7.5, 10, 12.5, 15]],
    ['Mounjaro', 7, [2.5, 5, 7.5, 10, 12.5, 15]],
    ['Compounded tirzepatide', 7, [2.5, 5, 7.5, 10, 12.5, 15]],
    ['Wegovy', 7, [0.25, 0.5, 1, 1.7, 2.4, 7.2]],
    ['Compounded semaglutide', 7, [0.25, 0.5, 1, 1.7, 2.4]],
    ['Ozempic', 7, [0.25, 0.5, 1, 2]],
    ['Trulicity', 7, [0.75, 1.5, 3, 4.5]],
    ['Saxenda', 1, [0.6, 1.2, 1.8, 2.4, 3]],
    ['Victoza', 1, [0.6, 1.2, 1.8]],
  ])('returns the table entry of %s', (name, intervalDays, dosesMg) => {
    expect(findProduct(name)).toEqual({ name, intervalDays, dosesMg });
  });

  it.each([
    [' wegovy ', 'Wegovy'],
    ['Semaglutide', 'Compounded semaglutide'],
    ['Retatrutide', undefined],
    ['', undefined],
  ])('resolves the typed name "%s" to %s', (drug, expectedName) => {
    expect(findProduct(drug)?.name).toBe(expectedName);
  });
});

describe('listDrugNames', () => {
  it('lists typed names before the products, most recent first', () => {
    const injections = ['Exenatide', 'Retatrutide', 'Wegovy', 'Exenatide'].map((drug) =>
      buildInjection({ drug }),
    );

    expect(listDrugNames(injections).slice(0, 3)).toEqual(['Exenatide', 'Retatrutide', 'Zepbound']);
  });
});

describe('isAboveLargestDose', () => {
  it.each([
    ['Zepbound', 15, false],
    ['Zepbound', 15.1, true],
    ['Retatrutide', 100, false],
  ])('returns for %s at %d mg: %s', (drug, doseMg, expected) => {
    expect(isAboveLargestDose({ drug, doseMg })).toBe(expected);
  });
});

describe('getIntervalAfterDrugChange', () => {
  it.each([
    [undefined, 'Saxenda', 7, 1],
    [undefined, 'Zepbound', 10, 10],
    ['Zepbound', 'Saxenda', 10, 1],
    ['Saxenda', 'Zepbound', 1, 7],
    ['Saxenda', 'Saxenda', 2, 2],
    ['Saxenda', undefined, 1, 7],
    ['Wegovy', 'Zepbound', 10, 10],
    ['Wegovy', 'Retatrutide', 10, 10],
    ['Liraglutide', 'Zepbound', 1, 7],
  ])('from %s to %s turns %d days into %d', (previousDrug, drug, currentIntervalDays, expected) => {
    expect(getIntervalAfterDrugChange({ previousDrug, drug, currentIntervalDays })).toBe(expected);
  });
});
