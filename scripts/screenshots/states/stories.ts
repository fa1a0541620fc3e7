import { generateWeighIns } from '../../../dev/scenarios/generateWeighIns';
import { listDaysAgo } from '../../../dev/scenarios/scenarioContext';
import type { Scenario } from '../../../dev/scenarios/scenarios';
import { getButton, pressButtons } from '../../browser/openPreview';
import { buildCrowdedScenario, buildSingleWeighInScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';
import { buildBlurredScenario } from '../storyJournals';

type ReachState = ScreenState['reachState'];

const RECAP_PAGE_NAMES = ['opening', 'change', 'best-month', 'weigh-ins', 'tags', 'summary'];

const buildSparseGainScenario: Scenario = (context) => ({
  weighIns: generateWeighIns(context, {
    daysAgo: [300, 170, 40, 0],
    getWeightKg: (daysAgo) => 88 - daysAgo / 70,
  }),
});

/** Months of gain and of loss. The best is November, the widest name for its length. */
const buildMixedYearScenario: Scenario = (context) => ({
  weighIns: generateWeighIns(context, {
    daysAgo: listDaysAgo(372, 0, 3),
    getWeightKg: (daysAgo) => 88 + (3 - daysAgo / 200) * Math.sin((daysAgo - 53) / 30),
    noiseKg: 0,
  }),
});

const buildCrowdedScenarioWithoutPhotos: Scenario = (context) => {
  const seed = buildCrowdedScenario(context);
  return { ...seed, weighIns: seed.weighIns?.map((weighIn) => ({ ...weighIn, photos: [] })) };
};

function listPageTurns(count: number): string[] {
  return Array<string>(count).fill('Next page');
}

function openStory(pageIndex: number, ...buttonNames: RegExp[]): ReachState {
  return (page) =>
    pressButtons(page, /^From the start/, ...listPageTurns(pageIndex), ...buttonNames);
}

function openRecap(pageIndex: number): ReachState {
  return async (page) => {
    await pressButtons(page, /^Year in review/);
    await page.getByRole('radio', { name: /^2026/ }).click();
    await pressButtons(page, ...listPageTurns(pageIndex));
  };
}

const scrollToSection: ReachState = (page) =>
  getButton(page, /^Coach summary/).scrollIntoViewIfNeeded();

export const SCREEN_STATES: ScreenState[] = [
  { name: 'home', scenario: 'glp1', reachState: scrollToSection },
  { name: 'home-milestone', scenario: 'rapid-loss', reachState: scrollToSection },
  { name: 'page-photo', scenario: 'glp1', reachState: openStory(0) },
  { name: 'page-no-photo', scenario: 'weekly', reachState: openStory(1) },
  { name: 'page-daily', scenario: 'taper', reachState: openStory(2) },
  { name: 'page-single', scenario: buildSingleWeighInScenario, reachState: openStory(0) },
  { name: 'page-crowded', scenario: buildCrowdedScenario, reachState: openStory(2) },
  {
    name: 'page-crowded-no-photo',
    scenario: buildCrowdedScenarioWithoutPhotos,
    reachState: openStory(3),
  },
  { name: 'page-blurred', scenario: buildBlurredScenario, reachState: openStory(0) },
  { name: 'page-ten-years', scenario: 'ten-years', reachState: openStory(5) },
  { name: 'chapters', scenario: 'taper', reachState: openStory(1, /choose a chapter$/) },
  {
    name: 'years',
    scenario: 'ten-years',
    reachState: (page) => pressButtons(page, /^Year in review/),
  },
  ...RECAP_PAGE_NAMES.map((name, pageIndex): ScreenState => ({
    name: `recap-${name}`,
    scenario: 'glp1',
    reachState: openRecap(pageIndex),
  })),
  { name: 'recap-stones', scenario: 'weekly', reachState: openRecap(1) },
  { name: 'recap-mixed-months', scenario: buildMixedYearScenario, reachState: openRecap(2) },
  { name: 'recap-gain-change', scenario: buildSparseGainScenario, reachState: openRecap(1) },
  { name: 'recap-gain-weigh-ins', scenario: buildSparseGainScenario, reachState: openRecap(2) },
  { name: 'recap-gain-summary', scenario: buildSparseGainScenario, reachState: openRecap(3) },
];
