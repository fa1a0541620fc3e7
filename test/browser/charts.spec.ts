import { expect, type Page } from '@playwright/test';
import { generateWeighIns } from '../../dev/scenarios/generateWeighIns';
import { listDaysAgo } from '../../dev/scenarios/scenarioContext';
import { getLineChart, openCharts } from '../../scripts/browser/chartActions';
import { getButton, openPreview } from '../../scripts/browser/openPreview';
import {
  buildDragPaths,
  buildPinchPaths,
  performTouchGesture,
} from '../../scripts/browser/touchGestures';
import { test } from './previewTest';

async function expectBothChartsToShow(page: Page, datesPattern: RegExp) {
  await expect(getLineChart(page)).toHaveAccessibleName(datesPattern);
  await expect(page.getByRole('img', { name: /^Weekly trend/ })).toHaveAccessibleName(datesPattern);
}

// Reduce Motion turns off a drag's momentum, so that the finger's distance decides the result.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

// The chart opens at 3M: October 8 to January 31, of which the last 23 days are projected.
test.beforeEach(async ({ page }) => {
  await openPreview(page, {
    scenario: (context) => ({
      weighIns: generateWeighIns(context, {
        daysAgo: listDaysAgo(200),
        getWeightKg: (daysAgo) => 90 + daysAgo / 10,
        noiseKg: 0,
      }),
    }),
  });
  await openCharts(page);
});

test('a pinch zooms in around the fingers', async ({ page }) => {
  await performTouchGesture(getLineChart(page), buildPinchPaths(0.25, 0.1, 0.5));

  await expectBothChartsToShow(page, /Oct (18|2\d) to Dec \d+, 2026/);
});

test('a drag to the right pans to earlier days', async ({ page }) => {
  await performTouchGesture(getLineChart(page), buildDragPaths(0.2, 0.6));

  await expectBothChartsToShow(page, /Aug \d+ to Dec \d+, 2026/);
});

test('a tap shows the detail of the nearest weigh-in', async ({ page }) => {
  await getLineChart(page).tap({ position: { x: 143, y: 120 } });

  await expect(
    getButton(page, 'Open weigh-in: 93.5 kg · Fri, Dec 4, 2026. Average 93.8 kg'),
  ).toBeVisible();
});

test('a vertical drag on the chart scrolls the page', async ({ page }) => {
  const lastText = page.getByText(/^An estimate from your pace/);
  await expect(lastText).not.toBeInViewport();

  await performTouchGesture(getLineChart(page), [
    { start: { x: 0.5, y: 0.9 }, end: { x: 0.52, y: -0.5 } },
  ]);

  await expect(lastText).toBeInViewport();
});
