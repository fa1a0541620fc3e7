import { buildFormatter } from '../../../test/builders';
import { formatHeight, parseHeightInput, validateHeightInput } from './heightInput';

it.each([
  [{ cm: '167,5' }, 'kg', 167.5],
  [{ ft: '5', in: '7' }, 'lb', 170.18],
  [{ ft: '6' }, 'st', 182.88],
  [{ ft: '5.7' }, 'lb', undefined],
])('reads %j with unit %s as %s cm', (input, unit, expectedCm) => {
  expect(parseHeightInput(input, unit)).toBe(expectedCm);
});

it('carries rounded inches into feet', () => {
  expect(formatHeight(182.8, buildFormatter('lb'))).toBe('6 ft 0 in');
});

it.each([
  [{ cm: '1.70' }, 'kg', 'Enter a height between 90 cm and 250 cm.'],
  [{ ft: '57' }, 'lb', 'Enter a height between 3 ft 0 in and 8 ft 2 in.'],
  [{ cm: '' }, 'kg', undefined],
])('validates %j with unit %s', (input, unit, expectedMessage) => {
  expect(validateHeightInput(input, buildFormatter(unit))).toBe(expectedMessage);
});
