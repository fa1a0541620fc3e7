import type { Page } from '@playwright/test';
import { SCENARIOS } from '../../../dev/scenarios/scenarios';
import { openTab, pressButtons } from '../../browser/openPreview';
import { buildCrowdedScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';
import { buildBlurredScenario } from '../storyJournals';

function defineState(
  name: string,
  scenario: ScreenState['scenario'],
  ...buttonNames: (string | RegExp)[]
): ScreenState {
  return { name, scenario, reachState: (page) => openTab(page, 'Timeline', ...buttonNames) };
}

async function searchTimeline(page: Page, query: string): Promise<void> {
  await openTab(page, 'Timeline', 'Search');
  await page.getByLabel('Search the journal').fill(query);
}

async function showMissingPhoto(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { photoLibrary } = window.previewServices;
    const mealPhotos = photoLibrary.state.photos.filter(({ assetId }) => assetId.includes('meal'));
    mealPhotos.forEach(({ assetId }) => photoLibrary.deletePhoto(assetId));
  });
  await openTab(page, 'Timeline');
}

export const SCREEN_STATES: ScreenState[] = [
  defineState('empty', 'empty'),
  defineState('chapters', 'glp1'),
  defineState('weekly', 'weekly'),
  defineState('ten-years', 'ten-years'),
  defineState('crowded', buildCrowdedScenario),
  defineState('no-chapter', (context) => ({ ...SCENARIOS.weekly(context), chapters: [] })),
  defineState('blurred', buildBlurredScenario),
  defineState('blurred-chapter', buildBlurredScenario, /^Finding my pace/),
  defineState('add-menu', 'glp1', 'Add'),
  defineState('grid', 'glp1', 'Show photo grid'),
  defineState('grid-empty', 'weekly', 'Show photo grid'),
  defineState('viewer', 'glp1', /^Photo from/),
  defineState('chapter', 'glp1', /^A quieter holiday/),
  defineState('chapter-no-photo', 'weekly', /^December 2026/),
  defineState('chapter-crowded', buildCrowdedScenario, /^The winter/),
  defineState('chapter-editor', 'glp1', /^A quieter holiday/, 'Edit chapter'),
  defineState(
    'chapter-invalid',
    'glp1',
    'Add',
    /^Start a new chapter/,
    /^Starts/,
    /January 1$/,
    'Save',
  ),
  { name: 'search', scenario: 'glp1', reachState: (page) => searchTimeline(page, 'belt') },
  {
    name: 'search-empty',
    scenario: 'glp1',
    reachState: (page) => searchTimeline(page, 'marathon'),
  },
  { name: 'missing-photo', scenario: 'glp1', reachState: showMissingPhoto },
  {
    name: 'relink',
    scenario: 'glp1',
    reachState: async (page) => {
      await showMissingPhoto(page);
      await pressButtons(page, /^Relink/);
    },
  },
];
