import type { Page } from '@playwright/test';
import { buildGlp1Scenario } from '../../../dev/scenarios/buildGlp1Scenario';
import type { Scenario } from '../../../dev/scenarios/scenarios';
import { pressButtons } from '../../browser/openPreview';
import { buildCrowdedScenario, buildSingleWeighInScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';
import { denyPhotoAccess } from '../storyJournals';

interface CardSettings {
  /** The options to choose in the subject sheets. Without them it is the latest weigh-in. */
  choices?: RegExp[];
  switchNames?: string[];
}

/** One photo, and the longest built-in tag labels. */
const buildOnePhotoYearScenario: Scenario = (context) => {
  const seed = buildGlp1Scenario(context);
  const weighIns = seed.weighIns?.map((weighIn, index) => ({
    ...weighIn,
    photos: index === 0 ? weighIn.photos : [],
    tagIds: ['glp1-injection-site-reaction', 'meals-home-cooked', 'meals-high-protein'],
  }));
  return { ...seed, weighIns };
};

const CARD_EXAMPLES: (CardSettings & Pick<ScreenState, 'name' | 'scenario'>)[] = [
  { name: 'weigh-in' },
  { name: 'weigh-in-photo', switchNames: ['Show photo'] },
  { name: 'first-weigh-in', scenario: buildSingleWeighInScenario },
  { name: 'milestone', choices: [/^Milestone/, /^Halfway/], switchNames: ['Show exact weight'] },
  { name: 'milestone-stones', scenario: 'weekly', choices: [/^Milestone/, /^1½ st/] },
  { name: 'first-shot', choices: [/^Milestone/, /^First shot/] },
  { name: 'hundredth-shot', scenario: 'ten-years', choices: [/^Milestone/, /^100 shots/] },
  { name: 'comparison', choices: [/^Comparison/], switchNames: ['Show photos'] },
  { name: 'year', choices: [/^Year/, /^2026/] },
  {
    name: 'year-one-photo',
    scenario: buildOnePhotoYearScenario,
    choices: [/^Year/, /^2026/],
    switchNames: ['Show exact weight', 'Show photo'],
  },
  {
    name: 'year-full',
    scenario: buildCrowdedScenario,
    choices: [/^Year/, /^2026/],
    switchNames: ['Show exact weight', 'Show photos'],
  },
];

async function buildCard(page: Page, { choices, switchNames = [] }: CardSettings): Promise<void> {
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
    name: 'milestone-list',
    scenario: 'glp1',
    reachState: (page) => buildCard(page, { choices: [/^Milestone/] }),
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
