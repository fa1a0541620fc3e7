import type { Page } from '@playwright/test';
import type { JournalSeed } from '../../../dev/scenarios/completeJournal';
import { generateWeighIns } from '../../../dev/scenarios/generateWeighIns';
import { listDaysAgo } from '../../../dev/scenarios/scenarioContext';
import type { Scenario } from '../../../dev/scenarios/scenarios';
import { getLineChart, openCharts } from '../../browser/chartActions';
import { openTab } from '../../browser/openPreview';
import { buildPinchPaths, performTouchGesture } from '../../browser/touchGestures';
import { buildCrowdedScenario, buildSingleWeighInScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';

function createScenario(
  options: Parameters<typeof generateWeighIns>[1],
  profile: JournalSeed['profile'] = {},
): Scenario {
  return (context) => ({ profile, weighIns: generateWeighIns(context, options) });
}

/** Has a 7-day average for only a few days. */
export const buildMostlyWeeklyScenario = createScenario({
  daysAgo: [84, 77, 70, 63, 56, 49, 44, 43, 42, 35, 28, 21, 14, 7, 0],
  getWeightKg: (daysAgo) => 82 + daysAgo * 0.06,
});

function openAllRange(page: Page): Promise<void> {
  return openCharts(page, 'All');
}

async function selectPoint(page: Page): Promise<void> {
  await openCharts(page);
  await getLineChart(page).tap({ position: { x: 144, y: 100 } });
  await page.getByRole('button', { name: /^Open weigh-in/ }).waitFor();
}

async function showHeartRate(page: Page): Promise<void> {
  await selectPoint(page);
  await page.getByRole('checkbox', { name: 'Heart rate' }).click();
}

async function zoomToWeek(page: Page): Promise<void> {
  await openCharts(page, '1M');
  await performTouchGesture(getLineChart(page), buildPinchPaths(0.5, 0.05, 0.95));
}

function openMetricPicker(page: Page): Promise<void> {
  return openTab(page, 'Charts', 'Choose what to chart');
}

async function chooseBodyFat(page: Page): Promise<void> {
  await openMetricPicker(page);
  await page.getByRole('radio', { name: /^Body fat/ }).click();
  await page.getByRole('heading', { name: 'Body fat', exact: true }).waitFor();
}

async function injectRenderError(page: Page): Promise<void> {
  // React logs the error that the boundary catches, which would count as a failure of the state.
  await page.evaluate(`
    console.error = () => {};
    CanvasKit.Font.prototype.setSubpixel = () => { throw new Error('setSubpixel failed'); };
    undefined;
  `);
  await openTab(page, 'Charts');
  await page.getByText('Couldn’t draw the chart').waitFor();
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'empty', scenario: 'empty', reachState: (page) => openTab(page, 'Charts') },
  { name: 'selected', scenario: 'glp1', reachState: selectPoint },
  { name: 'all', scenario: 'glp1', reachState: openAllRange, height: 1400 },
  { name: 'week', scenario: 'glp1', reachState: zoomToWeek },
  { name: 'heart-rate', scenario: 'glp1', reachState: showHeartRate },
  { name: 'metric-picker', scenario: 'glp1', reachState: openMetricPicker },
  { name: 'body-fat', scenario: 'glp1', reachState: chooseBodyFat },
  { name: 'body-fat-empty', scenario: 'plateau', reachState: chooseBodyFat },
  { name: 'stones', scenario: buildCrowdedScenario, reachState: showHeartRate, height: 1400 },
  { name: 'single', scenario: buildSingleWeighInScenario, reachState: openCharts, height: 1000 },
  { name: 'weekly', scenario: 'weekly', reachState: openCharts, height: 1000 },
  { name: 'mostly-weekly', scenario: buildMostlyWeeklyScenario, reachState: openCharts },
  { name: 'failure', scenario: 'plateau', reachState: injectRenderError },
  { name: 'off-glp1', scenario: 'off-glp1', reachState: (page) => openCharts(page, '6M') },
  { name: 'ten-years', scenario: 'ten-years', reachState: openAllRange },
  {
    name: 'every-third-day',
    scenario: createScenario({
      daysAgo: listDaysAgo(120).filter((daysAgo) => daysAgo % 3 === 0),
      getWeightKg: (daysAgo) => 82 + daysAgo * 0.06,
    }),
    reachState: openCharts,
  },
  {
    name: 'gap',
    scenario: createScenario({
      daysAgo: [...listDaysAgo(260, 170), ...listDaysAgo(40)],
      getWeightKg: (daysAgo) => (daysAgo > 100 ? 80 : 88) + daysAgo * 0.05,
    }),
    reachState: (page) => openCharts(page, '1Y'),
  },
  {
    name: 'identical',
    scenario: createScenario({ daysAgo: listDaysAgo(20), getWeightKg: () => 80, noiseKg: 0 }),
    reachState: openCharts,
  },
  {
    name: 'rising',
    scenario: createScenario(
      { daysAgo: listDaysAgo(70), getWeightKg: (daysAgo) => 84 - daysAgo * 0.05 },
      { goalKg: 79 },
    ),
    reachState: openCharts,
  },
  {
    name: 'distant-goal',
    scenario: createScenario(
      { daysAgo: listDaysAgo(70), getWeightKg: (daysAgo) => 140 + daysAgo * 0.1 },
      { goalKg: 85 },
    ),
    reachState: openCharts,
  },
  {
    name: 'goal-reached',
    scenario: createScenario(
      { daysAgo: listDaysAgo(70), getWeightKg: (daysAgo) => 74 + daysAgo * 0.06 },
      { goalKg: 75 },
    ),
    reachState: openCharts,
    height: 1100,
  },
  {
    name: 'maintenance',
    scenario: createScenario(
      { daysAgo: listDaysAgo(120), getWeightKg: (daysAgo) => 75 + Math.sin(daysAgo / 14 + 0.6) },
      { goalKg: 75, goalMode: 'maintain' },
    ),
    reachState: openCharts,
  },
];
