import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import {
  chooseBackupFile,
  submitNewPassphrase,
  unlockBackup,
} from '../../scripts/browser/backupActions';
import { getButton, openPreview, openTab, pressButtons } from '../../scripts/browser/openPreview';
import { test } from './previewTest';

test('a backup moves a journal to a fresh install', async ({ page }) => {
  await openPreview(page, { scenario: 'glp1' });
  await openTab(page, 'Settings', /^Backup/);
  await submitNewPassphrase(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, 'Save to Files'),
  ]);
  const bytes = readFileSync(await download.path());

  await openPreview(page);
  await pressButtons(page, 'I understand', /Restore a backup/);
  await chooseBackupFile(page, bytes);
  await unlockBackup(page);
  await pressButtons(page, 'Restore my journal', 'Open my journal');
  await page.reload();

  await expect(getButton(page, /Finding my pace/)).toBeVisible();
});
