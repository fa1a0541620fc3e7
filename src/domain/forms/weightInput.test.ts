import { buildFormatter } from '../../../test/builders';
import {
  createWeightInput,
  parseWeightInput,
  resolveWeightInput,
  stepWeightInput,
  validateWeightInput,
} from './weightInput';

describe('parseWeightInput', () => {
  it.each([
    [{ lb: '200.0' }, 'lb', 90.72],
    [{ kg: '93,5' }, 'kg', 93.5],
    [{ kg: ' 93.5 ' }, 'kg', 93.5],
    [{ kg: '٩٣٫٥' }, 'kg', 93.5],
    [{ kg: '９３．５' }, 'kg', 93.5],
    [{ st: '10', lb: '' }, 'st', 63.5],
    [{ kg: '9,3.5' }, 'kg', undefined],
    [{ kg: '1e2' }, 'kg', undefined],
    [{ st: '10', lb: '14' }, 'st', undefined],
    [{ st: '10.5', lb: '0' }, 'st', undefined],
  ])('reads %j in %s as %s kg', (input, unit, expectedKg) => {
    expect(parseWeightInput(input, unit)).toBe(expectedKg);
  });

  it('round-trips every valid value in pounds', () => {
    const formatter = buildFormatter('lb');
    const texts = Array.from({ length: 8818 - 441 + 1 }, (_, index) =>
      ((441 + index) / 10).toFixed(1),
    );

    const roundTrippedTexts = texts.map(
      (lb) => createWeightInput(parseWeightInput({ lb }, 'lb'), formatter).lb,
    );

    expect(roundTrippedTexts).toEqual(texts);
  });
});

describe('validateWeightInput', () => {
  it.each(['19.9', '400.1', 'abc', '', '-80'])('rejects %j kg', (kg) => {
    expect(validateWeightInput({ kg }, buildFormatter())).toBe(
      'Enter a weight between 20.0 and 400.0 kg.',
    );
  });

  it.each(['20', '400'])('accepts %j kg', (kg) => {
    expect(validateWeightInput({ kg }, buildFormatter())).toBeUndefined();
  });

  it.each([
    [{ st: '2', lb: '0' }, 'Enter a weight between 3 st 2.1 lb and 62 st 13.8 lb.'],
    [{ st: '12', lb: '14' }, 'Enter whole stones, and pounds below 14.'],
  ])('rejects %j in stones', (input, expectedMessage) => {
    expect(validateWeightInput(input, buildFormatter('st'))).toBe(expectedMessage);
  });
});

describe('stepWeightInput', () => {
  it('carries pounds into stones', () => {
    expect(stepWeightInput({ st: '9', lb: '13.9' }, 1, buildFormatter('st'))).toEqual({
      st: '10',
      lb: '0.0',
    });
  });

  it('stops at the lowest weight', () => {
    expect(stepWeightInput({ kg: '20.0' }, -1, buildFormatter())).toBeUndefined();
  });
});

it('keeps 180.0 lb through an edit in kilograms that leaves the weight untouched', () => {
  const formatter = buildFormatter('kg');

  const weightKg = resolveWeightInput(createWeightInput(81.65, formatter), 81.65, formatter);

  expect(buildFormatter('lb').formatWeight(weightKg)).toBe('180.0 lb');
});
