import { buildWeighInSequence, getDateDaysAgo } from '../../../test/builders';
import {
  computeGoalPercent,
  findStartWeighIn,
  getMaintenancePosition,
  isGoalBelowHealthyBmi,
} from './goal';

it.each([
  [100, 90, 80, 50],
  [100, 105, 80, 0],
  [100, 80.05, 80, 99],
  [100, 80.04, 80, 100],
  [100, 79, 80, 100],
  [70, 70, 80, 0],
  [70, 72.5, 80, 25],
  [80, 81, 80, 0],
])(
  'from %d kg, now %d kg, a goal of %d kg is %i%% complete',
  (startKg, currentKg, goalKg, expectedPercent) => {
    expect(computeGoalPercent(startKg, currentKg, goalKg, 'kg')).toBe(expectedPercent);
  },
);

it.each([
  [73.99, true],
  [74, false],
])('reports a goal of %d kg at 200 cm as below a BMI of 18.5: %s', (goalKg, expectedResult) => {
  expect(isGoalBelowHealthyBmi({ goalKg, heightCm: 200 })).toBe(expectedResult);
});

it.each([
  [undefined, 100],
  [getDateDaysAgo(7), 95],
  [getDateDaysAgo(6), 90],
])('with start date %s, starts at %d kg', (startDate, expectedKg) => {
  const weighIns = buildWeighInSequence([100, 95, 90], 7);

  expect(findStartWeighIn(weighIns, { startDate }).weightKg).toBe(expectedKg);
});

it.each([
  [75.04, 'below'],
  [75.05, 'within'],
  [79.14, 'within'],
  [79.15, 'above'],
])('reports %d kg as %s the displayed range of 75.1 to 79.1 kg', (currentKg, expectedPosition) => {
  expect(getMaintenancePosition(currentKg, 77.11, 2, 'kg')).toBe(expectedPosition);
});

it('reports 164.0 lb as within the range of 160.0 ± 4.0 lb', () => {
  expect(getMaintenancePosition(74.39, 72.57, 1.81, 'lb')).toBe('within');
});
