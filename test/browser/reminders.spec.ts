import { expect } from '@playwright/test';
import { openPreview, openTab, pressButtons } from '../../scripts/browser/openPreview';
import { test } from './previewTest';

// The control panel appears only in a wide window.
test.use({ viewport: { width: 1200, height: 900 } });

test('opens the editor of the next notification from the control panel', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });
  await openTab(page, 'Settings', /^Reminders/, 'Add reminder', 'Save');
  await page.getByRole('switch', { name: 'Weigh-in reminder at 8:00 AM' }).waitFor();

  await pressButtons(page, 'Advance to the next notification and tap it');

  await expect(page.getByRole('heading', { name: 'New weigh-in' })).toBeVisible();
});
