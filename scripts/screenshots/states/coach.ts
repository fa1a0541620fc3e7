import type { Page } from '@playwright/test';
import type { JournalSeed } from '../../../dev/scenarios/completeJournal';
import { generateWeighIns } from '../../../dev/scenarios/generateWeighIns';
import type { ScenarioContext } from '../../../dev/scenarios/scenarioContext';
import { pressButtons } from '../../browser/openPreview';
import { buildCrowdedScenario, buildSingleWeighInScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';
import { buildMostlyWeeklyScenario } from './charts';

const COACH_ROW = /^Coach summary/;
const SHARE_BUTTON = 'Share image and CSV';

interface CoachChoices {
  preset?: string;
  toggledSections?: string[];
}

function buildLongDrugNameScenario(context: ScenarioContext): JournalSeed {
  const journal = buildCrowdedScenario(context);
  const drug = 'Compounded tirzepatide';
  return {
    ...journal,
    injections: journal.injections?.map((injection) => ({ ...injection, drug })),
  };
}

async function openCoachScreen(
  page: Page,
  { preset = '3M', toggledSections = [] }: CoachChoices = {},
): Promise<void> {
  await pressButtons(page, COACH_ROW);
  await page.getByRole('radio', { name: preset }).click();
  for (const name of toggledSections) {
    await page.getByRole('checkbox', { name }).click();
  }
}

/** Also saves the shared PNG, as `coach-NAME.image.png`. */
function defineSharedState(
  name: string,
  scenario: ScreenState['scenario'],
  choices?: CoachChoices,
): ScreenState {
  return {
    name,
    scenario,
    reachState: async (page) => {
      await openCoachScreen(page, choices);
      const download = page.waitForEvent('download', (file) =>
        file.suggestedFilename().endsWith('.png'),
      );
      await pressButtons(page, SHARE_BUTTON);
      await (await download).saveAs(`screenshots/coach-${name}.image.png`);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  defineSharedState('default', 'glp1'),
  defineSharedState('taper', 'taper', { preset: '6M', toggledSections: ['Notes'] }),
  defineSharedState('crowded', buildLongDrugNameScenario, {
    preset: 'All',
    toggledSections: ['Notes'],
  }),
  defineSharedState('ten-years', 'ten-years', { preset: 'All' }),
  defineSharedState('weekly', 'weekly'),
  defineSharedState('mostly-weekly', buildMostlyWeeklyScenario),
  defineSharedState('no-medication', 'plateau'),
  defineSharedState('one-weigh-in', buildSingleWeighInScenario),
  defineSharedState('no-weights', 'glp1', { toggledSections: ['Weights', 'Averages'] }),
  {
    name: 'nothing-selected',
    scenario: 'weekly',
    reachState: (page) => openCoachScreen(page, { toggledSections: ['Weights'] }),
  },
  {
    name: 'empty-range',
    scenario: (context) => ({
      weighIns: generateWeighIns(context, { daysAgo: [200], getWeightKg: () => 90.7 }),
    }),
    reachState: openCoachScreen,
  },
  {
    name: 'start-date',
    scenario: 'glp1',
    reachState: (page) => pressButtons(page, COACH_ROW, /^From /),
  },
  {
    name: 'share-failure',
    scenario: 'glp1',
    reachState: async (page) => {
      await page.evaluate(() => {
        window.previewServices.fileStore.state.exportOutcome = 'failed';
      });
      await pressButtons(page, COACH_ROW, SHARE_BUTTON);
      await page.getByText('Couldn’t share').waitFor();
    },
  },
];
