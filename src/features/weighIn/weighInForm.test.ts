import { buildFormatter, buildWeighIn, GERMAN_SETTINGS } from '../../../test/builders';
import { createWeighInValues, validateWeighInValues } from './weighInForm';

function validateChanges(changes) {
  const formatter = buildFormatter('lb');
  const values = createWeighInValues(buildWeighIn({ weightKg: 90.72 }), formatter);
  return validateWeighInValues({ ...values, ...changes }, formatter);
}

it('fills in the weight with the decimal mark of the region', () => {
  const formatter = buildFormatter('kg', GERMAN_SETTINGS);

  const { weight } = createWeighInValues(buildWeighIn({ weightKg: 81.5 }), formatter);

  expect(weight).toEqual({ kg: '81,5' });
});

it.each(['1.9', '70.1', 'abc'])('rejects a body fat of %j', (bodyFat) => {
  expect(validateChanges({ bodyFat }).bodyFat).toBe('Enter a body fat between 2 and 70%.');
});

it.each(['2', '70', ''])('accepts a body fat of %j', (bodyFat) => {
  expect(validateChanges({ bodyFat }).bodyFat).toBeUndefined();
});

it.each([
  ['200.1', 'Lean mass can’t be more than your weight, 200.0 lb.'],
  ['200', undefined],
  ['0', 'Enter a lean mass above zero, or leave it empty.'],
])('validates a lean mass of %s lb at 200 lb', (lb, expectedMessage) => {
  expect(validateChanges({ leanMass: { lb } }).leanMass).toBe(expectedMessage);
});
