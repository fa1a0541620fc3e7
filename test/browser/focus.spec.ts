import { expect } from '@playwright/test';
import { getButton, openPreview, openTab, pressButtons } from '../../scripts/browser/openPreview';
import { test } from './previewTest';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
});

test('focus moves into a modal when it opens', async ({ page }) => {
  await openTab(page, 'Settings', 'Tags');

  await expect(getButton(page, 'Back')).toBeFocused();
});

test('focus returns to the control that opened a sheet', async ({ page }) => {
  await openTab(page, 'Settings', /^Units/);

  await pressButtons(page, 'Close');

  await expect(getButton(page, /^Units/)).toBeFocused();
});
