import { expect } from '@playwright/test';
import { getButton, openPreview, openTab, pressButtons } from '../../scripts/browser/openPreview';
import { test } from './previewTest';

test('a first weigh-in with a photo is in its chapter after a reload', async ({ page }) => {
  await openPreview(page);
  await pressButtons(page, 'I understand', 'Skip', 'Add weigh-in', 'Allow photo access');
  await page.getByLabel('Weight in pounds').fill('200.0');
  await page
    .getByRole('checkbox', { name: /^Photo/ })
    .first()
    .click();
  await pressButtons(page, 'Save');
  await page.getByText('Weigh-in saved').waitFor();

  await page.reload();
  await openTab(page, 'Timeline', /^January 2027/);

  await expect(getButton(page, 'Friday, January 8, 200.0 lb')).toBeVisible();
  await expect(getButton(page, 'Photo from Jan 8').locator('img')).toHaveJSProperty(
    'naturalWidth',
    900,
  );
});

test('typing replaces the filled-in weight', async ({ page }) => {
  await openPreview(page, { scenario: 'plateau' });
  await pressButtons(page, 'Add weigh-in');
  const input = page.getByLabel('Weight in kilograms');
  await expect(input).toHaveJSProperty('selectionStart', 0);

  await page.keyboard.type('79');

  await expect(input).toHaveValue('79');
});

test('a second tab says that the journal is open in the first', async ({ page, context }) => {
  await openPreview(page);
  const secondPage = await context.newPage();

  await secondPage.goto('/');

  await expect(secondPage.getByText(/open in another tab/)).toBeVisible();
});

test('the Timeline mounts fewer than 60 rows for ten years', async ({ page }) => {
  await openPreview(page, { scenario: 'ten-years' });
  await openTab(page, 'Timeline');
  await page.getByTestId('timeline-row').first().hover();

  await page.mouse.wheel(0, 60_000);
  await getButton(page, /, 202[45], /).waitFor();

  expect(await page.getByTestId('timeline-row').count()).toBeLessThan(60);
});

test('pressing the selected tab scrolls it to the top', async ({ page }) => {
  await openPreview(page, { scenario: 'weekly' });
  await getButton(page, /^Coach summary/).scrollIntoViewIfNeeded();

  await openTab(page, 'Home');

  await expect(page.getByText(/^Latest/)).toBeInViewport();
});

test('a swipe in the photo viewer shows the next photo', async ({ page }) => {
  await openPreview(page, { scenario: 'glp1' });
  await pressButtons(page, 'Latest photo');
  await page.getByRole('img', { name: 'Photo' }).hover({ position: { x: 320, y: 200 } });

  await page.mouse.down();
  await page.mouse.move(60, 310, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText(/^2 of \d+$/)).toBeVisible();
});
