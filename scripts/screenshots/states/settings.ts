import { openTab } from '../../browser/openPreview';
import type { ScreenState } from '../ScreenState';

function defineState(name: string, ...buttonNames: (string | RegExp)[]): ScreenState {
  return {
    name,
    scenario: 'glp1',
    reachState: (page) => openTab(page, 'Settings', ...buttonNames),
  };
}

export const SCREEN_STATES: ScreenState[] = [
  { ...defineState('list'), height: 1400 },
  defineState('units', /^Units/),
  defineState('goal', /^Goal/),
  defineState('height', /^Height/),
  defineState('tags', 'Tags'),
  defineState('tag-editor', 'Tags', 'Edit Proud'),
  defineState('tag-deletion', 'Tags', 'Edit Proud', 'Delete tag'),
  defineState('disclaimer', /^Disclaimer/),
  {
    name: 'goal-maintain',
    scenario: 'glp1',
    reachState: async (page) => {
      await openTab(page, 'Settings', /^Goal/);
      await page.getByRole('radio', { name: 'Maintain' }).click();
      await page.getByLabel('Weight to maintain in pounds').fill('105');
      await page.getByRole('switch', { name: 'Choose a start date' }).click();
    },
  },
];
