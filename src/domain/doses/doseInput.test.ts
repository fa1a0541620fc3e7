import {
  parseDoseInput,
  resolveDrugInput,
  validateDoseInput,
  validateDrugInput,
  validateIntervalInput,
} from './doseInput';

describe('a typed dose', () => {
  it.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    [' .25 ', 0.25],
    ['0.001', 0.001],
    ['1000', 1000],
  ])('parses "%s" as %d mg', (text, expectedMg) => {
    expect(parseDoseInput(text)).toBe(expectedMg);
  });

  it.each(['0', '0.0004', '-5', '1000.1', '2.5.1', '20 units'])('rejects "%s"', (text) => {
    expect(validateDoseInput(text)).toBe('Enter a dose above 0 and up to 1000 mg.');
  });

  it('is required', () => {
    expect(validateDoseInput(' ')).toBe('Add the dose in mg.');
  });
});

describe('a typed interval', () => {
  it.each(['1', ' 10 ', '90'])('accepts "%s"', (text) => {
    expect(validateIntervalInput(text)).toBeUndefined();
  });

  it.each(['', '0', '3.5', '91', 'weekly'])('rejects "%s"', (text) => {
    expect(validateIntervalInput(text)).toBe('Enter a whole number of days from 1 to 90.');
  });
});

describe('a typed drug', () => {
  it('is required', () => {
    expect(validateDrugInput(' ')).toBe('Choose a medication, or type its name.');
  });

  it('takes the spelling of a known name', () => {
    expect(resolveDrugInput('zepbound ', ['Zepbound'])).toBe('Zepbound');
  });

  it('keeps an unknown name without surrounding spaces', () => {
    expect(resolveDrugInput(' Retatrutide ', ['Zepbound'])).toBe('Retatrutide');
  });
});
