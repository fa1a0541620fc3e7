import { computeDisplayedChange } from './units';

it('computes 0.6 lb between weights that are displayed as 187.0 and 187.6 lb', () => {
  expect(computeDisplayedChange(84.8, 85.1, 'lb')).toBeCloseTo(0.6, 9);
});
