import type { Page } from '@playwright/test';
import { pressButtons } from '../../browser/openPreview';
import { buildCrowdedScenario, buildSingleWeighInScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';
import { denyPhotoAccess } from '../storyJournals';

interface CardExample extends Pick<ScreenState, 'name' | 'scenario'> {
  /** The options to choose in the subject sheets. Without them it is the latest weigh-in. */
  choices?: RegExp[];
  switchNames?: string[];
}

const CARD_EXAMPLES: CardExample[] = [
  { name: 'weigh-in' },
  { name: 'weigh-in-photo', switchNames: ['Show photo'] },
  { name: 'first-weigh-in', scenario: buildSingleWeighInScenario },
  { name: 'milestone', choices: [/^Milestone/, /^Halfway/], switchNames: ['Show exact weight'] },
  { name: 'milestone-stones', scenario: 'weekly', choices: [/^Milestone/, /^1½ st/] },
  { name: 'first-shot', choices: [/^Milestone/, /^First shot/] },
  { name: 'comparison', choices: [/^Comparison/], switchNames: ['Show photos'] },
  { name: 'year', choices: [/^Year/, /^2026/] },
  {
    name: 'year-full',
    scenario: buildCrowdedScenario,
    choices: [/^Year/, /^2026/],
    switchNames: ['Show exact weight', 'Show photos'],
  },
];

async function buildCard(page: Page, { choices, switchNames = [] }: CardExample): Promise<void> {
  await pressButtons(page, 'Share card');
  if (choices) {
    await pressButtons(page, /^Weigh-in, /);
    for (const name of choices) {
      await page.getByRole('radio', { name }).click();
    }
  }
  for (const name of switchNames) {
    await page.getByRole('switch', { name }).click();
  }
}

/** The preview downloads a shared file. */
async function saveSharedImage(page: Page, name: string): Promise<void> {
  const downloadPromise = page.waitForEvent('download');
  await page.locator('[aria-busy=false]', { hasText: /^Share$/ }).click();
  await (await downloadPromise).saveAs(`screenshots/shareCard-image-${name}.png`);
}

async function saveImageInEachTheme(page: Page, exampleName: string): Promise<void> {
  await page.getByRole('heading', { name: 'Share card' }).waitFor();
  const themes = await page.getByRole('radiogroup', { name: 'Theme' }).getByRole('radio').all();
  if (themes.length === 0) {
    await saveSharedImage(page, `${exampleName}.glp-1`);
  }
  for (const theme of themes.reverse()) {
    await theme.click();
    await saveSharedImage(page, `${exampleName}.${(await theme.innerText()).toLowerCase()}`);
  }
}

export const SCREEN_STATES: ScreenState[] = [
  ...CARD_EXAMPLES.map((example): ScreenState => ({
    name: example.name,
    scenario: example.scenario ?? 'glp1',
    reachState: async (page) => {
      await buildCard(page, example);
      await saveImageInEachTheme(page, example.name);
    },
  })),
  {
    name: 'subjects',
    scenario: 'glp1',
    reachState: (page) => pressButtons(page, 'Share card', /^Weigh-in, /),
  },
  {
    name: 'missing-photo',
    scenario: 'glp1',
    reachState: async (page) => {
      await pressButtons(page, 'Share card');
      await denyPhotoAccess(page);
      await page.getByRole('switch', { name: 'Show photo' }).click();
    },
  },
  {
    name: 'working',
    scenario: 'weekly',
    reachState: async (page) => {
      await page.evaluate(
        'previewServices.viewCapture.capturePng = () => new Promise(() => {}); 0',
      );
      await pressButtons(page, 'Share card', 'Share');
    },
  },
  {
    name: 'failed',
    scenario: 'glp1',
    reachState: async (page) => {
      await page.evaluate(() => {
        window.previewServices.fileStore.state.exportOutcome = 'failed';
      });
      await pressButtons(page, 'Share card', 'Share');
      await page.getByRole('dialog').waitFor();
    },
  },
];
