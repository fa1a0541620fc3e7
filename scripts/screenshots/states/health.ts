import type { Page } from '@playwright/test';
import type { FakeHealthStore } from '../../../dev/fakes/createFakeHealthStore';
import { getButton, openTab, pressButtons } from '../../browser/openPreview';
import type { ScreenState } from '../ScreenState';

const SOURCE_ROW = /^Read from Apple Health/;
const SETTINGS_ROW = /^Apple Health/;

async function updateStoreState(
  page: Page,
  changes: Partial<FakeHealthStore['state']>,
): Promise<void> {
  await page.evaluate((values) => {
    Object.assign(window.previewServices.healthStore.state, values);
    window.previewServices.appLifecycle.emitForeground();
  }, changes);
}

/** Runs `prepareStore` before the permission prompt is answered. */
function defineFirstReadState(
  name: string,
  prepareStore?: (page: Page) => Promise<unknown>,
): ScreenState {
  return {
    name,
    scenario: 'empty',
    reachState: async (page) => {
      await prepareStore?.(page);
      await pressButtons(page, SOURCE_ROW, 'Continue');
    },
  };
}

async function importHistory(page: Page): Promise<void> {
  await pressButtons(page, SOURCE_ROW, 'Continue', /^Import \d/);
  await getButton(page, 'Done').waitFor();
}

/** Runs `continueFromSettings` on the Settings tab, with sync enabled. */
function defineSyncedState(
  name: string,
  continueFromSettings: (page: Page) => Promise<unknown>,
): ScreenState {
  return {
    name,
    scenario: 'empty',
    reachState: async (page) => {
      await importHistory(page);
      await pressButtons(page, 'Done');
      await openTab(page, 'Settings');
      await continueFromSettings(page);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'undetermined', scenario: 'empty', reachState: (page) => pressButtons(page, SOURCE_ROW) },
  {
    name: 'unavailable',
    scenario: 'empty',
    reachState: async (page) => {
      await pressButtons(page, SOURCE_ROW);
      await updateStoreState(page, { permission: 'unavailable' });
    },
  },
  defineFirstReadState('denied', (page) => updateStoreState(page, { promptAnswer: 'denied' })),
  defineFirstReadState('reading', (page) =>
    page.evaluate(() => {
      window.previewServices.healthStore.pauseReads();
    }),
  ),
  defineFirstReadState('read-failure', (page) => updateStoreState(page, { remainingReadCount: 1 })),
  defineFirstReadState('nothing-found', (page) =>
    page.evaluate(() => window.previewServices.healthStore.clearSamples()),
  ),
  defineFirstReadState('preview'),
  defineFirstReadState('preview-sparse', (page) =>
    page.evaluate(() => {
      const { healthStore } = window.previewServices;
      healthStore.clearSamples();
      healthStore.upsertSample('weight', { value: 90.7 });
      healthStore.upsertSample('weight', { value: 0 });
    }),
  ),
  { name: 'result', scenario: 'empty', reachState: importHistory },
  defineSyncedState('settings-row', (page) =>
    getButton(page, /^Disclaimer/).scrollIntoViewIfNeeded(),
  ),
  defineSyncedState('sync', (page) => pressButtons(page, SETTINGS_ROW)),
  defineSyncedState('sync-failure', async (page) => {
    await updateStoreState(page, { remainingReadCount: 0 });
    await pressButtons(page, SETTINGS_ROW);
  }),
  defineSyncedState('turn-off', async (page) => {
    await pressButtons(page, SETTINGS_ROW);
    await page.getByRole('switch', { name: /^Sync/ }).click();
  }),
];
