import type { Page } from '@playwright/test';
import { openTab } from '../../browser/openPreview';
import { buildCrowdedScenario, buildSingleWeighInScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';

const FULL_HEIGHT = 1250;

function openWidgetsHelp(page: Page): Promise<void> {
  return openTab(page, 'Settings', 'Widgets');
}

function defineState(name: string, scenario: ScreenState['scenario']): ScreenState {
  return { name, scenario, height: FULL_HEIGHT, reachState: openWidgetsHelp };
}

export const SCREEN_STATES: ScreenState[] = [
  defineState('help', 'glp1'),
  defineState('off-glp1', 'off-glp1'),
  defineState('no-medication', 'weekly'),
  defineState('empty', () => ({ profile: { glp1Mode: true } })),
  defineState('sparse', buildSingleWeighInScenario),
  defineState('stones', buildCrowdedScenario),
  {
    ...defineState('hidden-weight', 'glp1'),
    reachState: async (page) => {
      await openWidgetsHelp(page);
      await page.getByRole('switch', { name: 'Hide weight in widgets' }).click();
    },
  },
  {
    name: 'android',
    scenario: 'glp1',
    reachState: async (page) => {
      await page.evaluate(() => {
        window.previewServices.widgets.platform = 'android';
      });
      await openWidgetsHelp(page);
    },
  },
  {
    name: 'failed',
    scenario: 'glp1',
    reachState: async (page) => {
      await page.evaluate(() => {
        window.previewServices.widgets.state.shouldFailWrites = true;
      });
      await openWidgetsHelp(page);
    },
  },
];
