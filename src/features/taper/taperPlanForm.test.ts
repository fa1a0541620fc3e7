import { buildFormatter, GERMAN_SETTINGS } from '../../../test/builders';
import { buildTwoStepPlan } from '../../../test/doseBuilders';
import {
  createTaperPlanValues,
  parseTaperPlanValues,
  validateSteps,
  validateTaperPlanValues,
} from './taperPlanForm';

const FIRST_STEP = { dose: '5', interval: '10', startDate: '2027-01-10' };

function validatePlan(changes) {
  const values = { drug: 'Zepbound', steps: [FIRST_STEP], stopDate: '2027-03-01', ...changes };
  return validateTaperPlanValues(values, buildFormatter());
}

it.each([
  ['2027-01-11', undefined],
  ['2027-01-10', 'Choose a date after Jan 10, when step 1 starts.'],
  ['2026-12-31', 'Choose a date after Jan 10, when step 1 starts.'],
  [undefined, 'Choose when this step starts.'],
])('validates a second step that starts on %s', (startDate, expectedMessage) => {
  const steps = [FIRST_STEP, { ...FIRST_STEP, startDate }];

  expect(validatePlan({ steps })).toEqual({ steps: expectedMessage });
});

it.each([
  ['2027-01-10', undefined],
  ['2027-01-09', 'The stop date can’t be before Jan 10, when the last step starts.'],
  [undefined, 'Choose a stop date.'],
])('validates the stop date %s', (stopDate, expectedMessage) => {
  expect(validatePlan({ stopDate })).toEqual({ stopDate: expectedMessage });
});

it('assigns each message to its own step', () => {
  const steps = [
    { ...FIRST_STEP, dose: '' },
    { dose: '2,5', interval: '0', startDate: '2027-02-01' },
  ];

  expect(validateSteps(steps, buildFormatter())).toEqual([
    { dose: 'Add the dose in mg.' },
    { interval: 'Enter a whole number of days from 1 to 90.' },
  ]);
});

it('round-trips a plan in a region with a decimal comma', () => {
  const plan = buildTwoStepPlan(-10);

  const values = createTaperPlanValues(plan, buildFormatter('kg', GERMAN_SETTINGS));

  expect(parseTaperPlanValues(values, [])).toEqual({
    drug: plan.drug,
    steps: plan.steps,
    stopDate: plan.stopDate,
  });
});
