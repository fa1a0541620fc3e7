import { NOW, TODAY } from '../../../test/builders';
import { buildDoseHistory, buildTwoStepPlan } from '../../../test/doseBuilders';
import { getCurrentTaper } from './taperStatus';

describe.each([
  ['the day before the first step', { stopDaysAgo: -61 }, 'planned', undefined],
  ['the first day of the first step', { stopDaysAgo: -60 }, 'active', 5],
  ['the last day of the first step', { stopDaysAgo: -31 }, 'active', 5],
  ['the first day of the second step', { stopDaysAgo: -30 }, 'active', 2.5],
  ['the day before the stop date', { stopDaysAgo: -1 }, 'active', 2.5],
  ['the stop date', { stopDaysAgo: 0 }, 'completed', 2.5],
  ['the day after the stop date', { stopDaysAgo: 1 }, 'completed', undefined],
  [
    'an injection on the stop date',
    { stopDaysAgo: 3, injectionDaysAgo: 3 },
    'completed',
    undefined,
  ],
  [
    'an injection after the stop date',
    { stopDaysAgo: 3, injectionDaysAgo: 2 },
    'resumed',
    undefined,
  ],
  ['a cancellation', { stopDaysAgo: -10, cancelledAt: NOW }, 'cancelled', undefined],
])('%s', (_, options, expectedStatus, expectedDoseMg) => {
  const history = buildDoseHistory(options);

  it(`has the status ${expectedStatus}`, () => {
    expect(getCurrentTaper(history, TODAY).status).toBe(expectedStatus);
  });

  it(`has the step dose ${expectedDoseMg}`, () => {
    expect(getCurrentTaper(history, TODAY).currentStep?.doseMg).toBe(expectedDoseMg);
  });
});

it('uses the most recently created plan', () => {
  const taperPlans = [buildTwoStepPlan(100), buildTwoStepPlan(-10)];

  expect(getCurrentTaper({ injections: [], taperPlans }, TODAY).plan).toBe(taperPlans[1]);
});

it('returns undefined without a plan', () => {
  expect(getCurrentTaper(buildDoseHistory({}), TODAY)).toBeUndefined();
});
