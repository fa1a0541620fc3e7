import { pressButtons } from '../../browser/openPreview';
import type { ScreenState } from '../ScreenState';

export const SCREEN_STATES: ScreenState[] = [
  { name: 'disclaimer' },
  {
    name: 'basics',
    reachState: (page) =>
      pressButtons(page, 'I understand').then(() => page.getByText('Make it yours').waitFor()),
  },
  {
    name: 'basics-invalid',
    reachState: async (page) => {
      await pressButtons(page, 'I understand');
      await page.getByLabel('Goal weight in pounds').fill('17');
      await page.getByLabel('Height in feet').fill('57');
      await pressButtons(page, 'Continue');
    },
  },
  {
    name: 'medication',
    reachState: async (page) => {
      await pressButtons(page, 'I understand', 'Continue');
      await page.getByRole('radio', { name: /^Yes/ }).click();
    },
  },
  {
    name: 'permissions',
    reachState: async (page) => {
      await pressButtons(page, 'I understand', 'Continue');
      await page.getByRole('radio', { name: /^No/ }).click();
      await pressButtons(page, 'Continue', 'Allow Photos');
    },
  },
  { name: 'database-failure', scenario: 'empty', query: { failOpen: '' } },
];
