import { generateWeighIns } from '../../../dev/scenarios/generateWeighIns';
import { listDaysAgo, type ScenarioContext } from '../../../dev/scenarios/scenarioContext';
import { SCENARIOS, type Scenario } from '../../../dev/scenarios/scenarios';
import type { TaperPlan, TaperStep } from '../../../src/domain/records/taperPlan';
import { openTab, pressButtons, PREVIEW_NOW } from '../../browser/openPreview';
import type { ScreenState } from '../ScreenState';

const STEP_DAY_COUNT = 28;

/** Each step lowers the dose by 2.5 mg and lengthens the interval by a day. */
function buildPlan(context: ScenarioContext, stopDaysAgo: number, stepCount: number): TaperPlan {
  const buildStep = (index: number): TaperStep => ({
    doseMg: 2.5 * (stepCount - index),
    intervalDays: 9 + index,
    startDate: context.getDate(stopDaysAgo + (stepCount - index) * STEP_DAY_COUNT),
  });
  const laterSteps = Array.from({ length: stepCount - 1 }, (_, index) => buildStep(index + 1));
  return {
    id: context.createId(),
    drug: 'Zepbound',
    steps: [buildStep(0), ...laterSteps],
    stopDate: context.getDate(stopDaysAgo),
    createdAt: context.now,
    updatedAt: context.now,
  };
}

function replacePlan(
  scenario: Scenario,
  {
    stopDaysAgo,
    stepCount = 3,
    cancelledAt,
  }: { stopDaysAgo: number; stepCount?: number; cancelledAt?: string },
): Scenario {
  return (context) => ({
    ...scenario(context),
    taperPlans: [{ ...buildPlan(context, stopDaysAgo, stepCount), cancelledAt }],
  });
}

const TAPER_SCENARIOS: Record<string, Scenario> = {
  planned: replacePlan(SCENARIOS.glp1, { stopDaysAgo: -175, stepCount: 6 }),
  active: SCENARIOS.taper,
  'ends-today': replacePlan(SCENARIOS.glp1, { stopDaysAgo: 0, stepCount: 1 }),
  completed: SCENARIOS['off-glp1'],
  regain: (context) => ({
    ...SCENARIOS['off-glp1'](context),
    profile: { glp1Mode: true, unit: 'st' },
    weighIns: generateWeighIns(context, {
      daysAgo: listDaysAgo(28, 0, 7),
      getWeightKg: (daysAgo) => 82 - daysAgo / 10,
    }),
  }),
  'no-weights': (context) => ({ ...SCENARIOS['off-glp1'](context), weighIns: [] }),
  cancelled: replacePlan(SCENARIOS.taper, { stopDaysAgo: -47, cancelledAt: PREVIEW_NOW }),
  resumed: replacePlan(SCENARIOS.taper, { stopDaysAgo: 32 }),
};

function defineState(
  name: string,
  scenario: ScreenState['scenario'],
  ...buttonNames: (string | RegExp)[]
): ScreenState {
  return { name, scenario, reachState: (page) => openTab(page, 'Doses', /^Taper/, ...buttonNames) };
}

export const SCREEN_STATES: ScreenState[] = [
  ...Object.entries(TAPER_SCENARIOS).flatMap(([name, scenario]) => [
    { name: `home-${name}`, scenario, height: 1000 },
    { ...defineState(`screen-${name}`, scenario), height: 1900 },
  ]),
  defineState('empty', 'glp1'),
  { ...defineState('plan-deleted', 'taper', 'Edit plan', 'Delete plan', 'Delete'), height: 1100 },
  defineState('plan-cancellation', 'taper', 'Cancel this plan'),
  defineState('plan-new', 'glp1', 'Create a plan'),
  { ...defineState('plan-invalid', 'glp1', 'Create a plan', 'Add a step', 'Save'), height: 1200 },
  { ...defineState('plan-edit', 'taper', 'Edit plan'), height: 1200 },
  defineState('check-in-incomplete', 'taper', 'Save check-in'),
  defineState('check-in-date', 'taper', 'Add an earlier day'),
  defineState('check-in-list', 'taper', 'See all check-ins'),
  defineState('check-in-edit', 'taper', /^Wednesday, January 6/),
  {
    name: 'check-in-invalid',
    scenario: 'taper',
    reachState: (page) => pressButtons(page, 'Log taper day', 'Save'),
  },
  {
    name: 'check-in-saved',
    scenario: 'taper',
    reachState: async (page) => {
      await pressButtons(page, /^5 mg until/);
      await page.getByRole('radio', { name: 'Hunger 2 of 5' }).click();
      await page.getByRole('radio', { name: 'Stable' }).click();
      await pressButtons(page, 'Save check-in');
      await page.getByText('Check-in saved').waitFor();
    },
  },
];
