import type { Page } from '@playwright/test';
import { pressButtons } from '../../browser/openPreview';
import { buildCrowdedScenario, buildSingleWeighInScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';
import { buildBlurredScenario, denyPhotoAccess } from '../storyJournals';

function openCompare(page: Page): Promise<void> {
  return pressButtons(page, 'Compare');
}

async function openMode(page: Page, name: string): Promise<void> {
  await openCompare(page);
  await page.getByRole('radio', { name }).click();
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'side-by-side', scenario: 'glp1', reachState: openCompare },
  { name: 'slider', scenario: 'glp1', reachState: (page) => openMode(page, 'Slider') },
  { name: 'overlay', scenario: 'glp1', reachState: (page) => openMode(page, 'Overlay') },
  { name: 'no-photos', scenario: 'weekly', reachState: openCompare },
  { name: 'empty', scenario: buildSingleWeighInScenario, reachState: openCompare },
  { name: 'blurred', scenario: buildBlurredScenario, reachState: openCompare },
  { name: 'stones', scenario: buildCrowdedScenario, reachState: openCompare, height: 1100 },
  {
    name: 'picker',
    scenario: 'glp1',
    reachState: (page) => pressButtons(page, 'Compare', /^After/),
  },
  {
    name: 'one-photo',
    scenario: 'glp1',
    reachState: (page) => pressButtons(page, 'Compare', /^Before/, /, weigh-in$/),
  },
  {
    name: 'missing-photos',
    scenario: 'glp1',
    reachState: async (page) => {
      await denyPhotoAccess(page);
      await openCompare(page);
    },
  },
  {
    name: 'access-denied',
    scenario: 'glp1',
    reachState: async (page) => {
      await denyPhotoAccess(page);
      await openCompare(page);
      await page.evaluate(() => window.previewServices.appLifecycle.emitForeground());
    },
  },
];
