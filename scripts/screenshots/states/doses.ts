import type { Page } from '@playwright/test';
import type { JournalSeed } from '../../../dev/scenarios/completeJournal';
import { generateInjections } from '../../../dev/scenarios/generateMedicationRecords';
import { listDaysAgo, type ScenarioContext } from '../../../dev/scenarios/scenarioContext';
import { BUILT_IN_TAGS } from '../../../src/domain/tags/builtInTags';
import { openTab, pressButtons } from '../../browser/openPreview';
import { LONG_TEXT } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';

function buildEmptyScenario(): JournalSeed {
  return { profile: { glp1Mode: true } };
}

function buildSingleInjectionScenario(context: ScenarioContext): JournalSeed {
  const injections = generateInjections(context, {
    daysAgo: [1],
    drug: 'Wegovy',
    getDoseMg: () => 0.25,
  });
  return { ...buildEmptyScenario(), injections };
}

/** Injections 14 days apart with a long name, an imported site and long notes, and many symptoms. */
function buildCrowdedDosesScenario(context: ScenarioContext): JournalSeed {
  const injections = generateInjections(context, {
    daysAgo: listDaysAgo(72, 2, 14),
    drug: 'Compounded tirzepatide',
    getDoseMg: () => 11.25,
  });
  return {
    profile: { glp1Mode: true, doseIntervalDays: 14 },
    injections: injections.map((injection) => ({
      ...injection,
      site: 'Stomach - Upper Left',
      note: LONG_TEXT,
    })),
    sideEffectLogs: listDaysAgo(30, 2, 2).map((daysAgo) => ({
      id: context.getDate(daysAgo),
      date: context.getDate(daysAgo),
      symptoms: BUILT_IN_TAGS.slice(-5).map(({ id }) => ({
        key: id,
        severity: Math.floor(context.getRandom() * 4),
      })),
      note: LONG_TEXT,
      updatedAt: context.now,
    })),
  };
}

function defineState(
  name: string,
  scenario: ScreenState['scenario'],
  ...buttonNames: (string | RegExp)[]
): ScreenState {
  return { name, scenario, reachState: (page) => openTab(page, 'Doses', ...buttonNames) };
}

async function chooseOption(
  page: Page,
  optionName: RegExp,
  ...buttonNames: RegExp[]
): Promise<void> {
  await pressButtons(page, 'Log shot', ...buttonNames);
  await page.getByRole('radio', { name: optionName }).click();
}

export const SCREEN_STATES: ScreenState[] = [
  { ...defineState('tab', 'glp1', 'Previous month'), height: 1400 },
  defineState('tab-empty', buildEmptyScenario),
  defineState('tab-single', buildSingleInjectionScenario),
  { ...defineState('tab-crowded', buildCrowdedDosesScenario), height: 1400 },
  { ...defineState('tab-off-glp1', 'off-glp1'), height: 1400 },
  { ...defineState('tab-daily', 'ten-years', 'Previous month'), height: 1400 },
  defineState('tab-month-jump', 'glp1', /choose month and year/),
  defineState('day', 'glp1', /^Thursday, January 7/),
  defineState('day-empty', 'glp1', /^Friday, January 8/),
  defineState('day-crowded', buildCrowdedDosesScenario, /^Wednesday, January 6/),
  defineState('list', 'glp1', 'All shots'),
  defineState('list-crowded', buildCrowdedDosesScenario, 'All shots'),
  defineState(
    'list-empty',
    buildSingleInjectionScenario,
    'All shots',
    /Wegovy/,
    'Delete shot',
    'Delete',
  ),
  { name: 'editor', scenario: 'glp1', reachState: (page) => chooseOption(page, /least recent/) },
  defineState('editor-invalid', buildEmptyScenario, 'Log shot', 'Save'),
  defineState('editor-date', 'glp1', 'Log shot', /^Date/),
  defineState('editor-products', 'glp1', 'Log shot', /^Medication/),
  {
    name: 'editor-daily-product',
    scenario: 'glp1',
    reachState: (page) => chooseOption(page, /Saxenda/, /^Medication/),
  },
  {
    name: 'editor-typed-name',
    scenario: 'glp1',
    reachState: (page) => chooseOption(page, /Another/, /^Medication/),
  },
  defineState('editor-imported', buildCrowdedDosesScenario, /Compounded/),
  defineState('editor-second-shot', 'glp1', /^Wednesday, January 6/, 'Log shot', 'Save'),
  {
    name: 'editor-large-dose',
    scenario: 'glp1',
    reachState: async (page) => {
      await pressButtons(page, 'Log shot', 'Other dose');
      await page.getByLabel('Dose in mg').fill('50');
      await pressButtons(page, 'Save');
    },
  },
  {
    name: 'editor-write-failure',
    scenario: 'glp1',
    reachState: async (page) => {
      await page.evaluate(() => window.previewServices.sqlFaults.failNextWrite());
      await pressButtons(page, 'Log shot', 'Save');
      await page.getByText('Couldn’t save').waitFor();
    },
  },
  defineState('side-effects', 'glp1', /^Thursday, January 7/, 'Side effects'),
  { ...defineState('side-effects-invalid', 'glp1', 'Side effects', 'Save'), height: 1400 },
  defineState('interval', 'taper', /^Schedule/),
];
