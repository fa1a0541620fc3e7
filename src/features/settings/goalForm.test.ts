import { buildFormatter, buildProfile } from '../../../test/builders';
import {
  applyGoalValues,
  createGoalValues,
  suggestMaintenanceSettings,
  validateGoalValues,
} from './goalForm';

const FORMATTER = buildFormatter('lb');
const PROFILE = buildProfile({ goalMode: 'maintain', goalKg: 80, maintenanceRangeKg: 1.52 });
const VALUES = createGoalValues(PROFILE, FORMATTER);
const RANGE_MESSAGE = 'Enter a range between 0.9 and 22.0 lb.';

it('converts a maintenance range that is typed in pounds', () => {
  const settings = applyGoalValues({ ...VALUES, range: '3' }, PROFILE, FORMATTER);

  expect(settings.maintenanceRangeKg).toBe(1.36);
});

it('keeps the stored precision of untouched fields', () => {
  expect(applyGoalValues(VALUES, PROFILE, FORMATTER)).toMatchObject({
    goalKg: 80,
    maintenanceRangeKg: 1.52,
  });
});

it.each([
  ['0.8', RANGE_MESSAGE],
  ['0.9', undefined],
  ['22', undefined],
  ['22.1', RANGE_MESSAGE],
])('validates a maintenance range of %s lb', (range, expectedMessage) => {
  expect(validateGoalValues({ ...VALUES, range }, FORMATTER).range).toBe(expectedMessage);
});

it.each([
  [80, 82, 80],
  [80, 82.1, 82.1],
  [undefined, 90, 90],
])(
  'with a goal of %s kg and a latest weight of %d kg suggests maintaining %d kg',
  (goalKg, latestWeightKg, expectedKg) => {
    expect(suggestMaintenanceSettings(buildProfile({ goalKg }), latestWeightKg).goalKg).toBe(
      expectedKg,
    );
  },
);
