import type { Page } from '@playwright/test';
import type { FakePhotoLibrary } from '../../../dev/fakes/createFakePhotoLibrary';
import { pressButtons } from '../../browser/openPreview';
import { buildCrowdedScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';

function defineEditorState(name: string, ...buttonNames: (string | RegExp)[]): ScreenState {
  return {
    name,
    scenario: 'glp1',
    reachState: (page) => pressButtons(page, 'Add weigh-in', ...buttonNames),
  };
}

function defineLibraryState(name: string, state: Partial<FakePhotoLibrary['state']>): ScreenState {
  return {
    name: `photos-${name}`,
    scenario: 'empty',
    reachState: async (page) => {
      await page.evaluate((changes) => {
        Object.assign(window.previewServices.photoLibrary.state, changes);
        window.previewServices.appLifecycle.emitForeground();
      }, state);
      await pressButtons(page, 'Add weigh-in');
    },
  };
}

async function submitWeight(page: Page, text: string): Promise<void> {
  await pressButtons(page, 'Add weigh-in');
  await page.getByLabel('Weight in pounds').fill(text);
  await pressButtons(page, 'Save');
}

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'new',
    scenario: 'glp1',
    reachState: async (page) => {
      await pressButtons(page, 'Add weigh-in');
      await page
        .getByRole('checkbox', { name: /^Photo/ })
        .first()
        .click();
      await page.getByRole('checkbox', { name: 'Proud' }).click();
    },
  },
  {
    name: 'crowded',
    scenario: buildCrowdedScenario,
    height: 1300,
    reachState: (page) => pressButtons(page, 'Latest photo', 'Edit weigh-in'),
  },
  { ...defineEditorState('all-tags', 'All tags'), height: 1400 },
  defineEditorState('all-photos', 'All photos'),
  defineEditorState('camera-notice', 'Camera'),
  defineEditorState('date', /^Date/),
  defineEditorState('month-jump', /^Date/, /choose month and year/, 'Previous year'),
  defineEditorState('time', /^Time,/),
  defineEditorState('discard', 'Increase weight', 'Close'),
  defineLibraryState('none', { photos: [] }),
  defineLibraryState('failed', { isListingFailing: true }),
  defineLibraryState('undetermined', { permission: 'undetermined' }),
  defineLibraryState('limited', { permission: 'limited' }),
  defineLibraryState('denied', { permission: 'denied' }),
  { name: 'invalid', scenario: 'glp1', reachState: (page) => submitWeight(page, '900.0') },
  { name: 'implausible', scenario: 'glp1', reachState: (page) => submitWeight(page, '287') },
  {
    name: 'write-failure',
    scenario: 'glp1',
    reachState: async (page) => {
      await page.evaluate(() => window.previewServices.sqlFaults.failNextWrite());
      await submitWeight(page, '187');
      await page.getByText('Couldn’t save').waitFor();
    },
  },
];
