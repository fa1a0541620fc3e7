import type { Page } from '@playwright/test';
import { pressButtons } from './openPreview';

export const PASSPHRASE = 'river lantern maple';

async function enterPassphrase(page: Page, name: string, passphrase: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(passphrase);
}

/** Starts on the Backup screen. */
export async function submitNewPassphrase(page: Page): Promise<void> {
  await enterPassphrase(page, 'Passphrase', PASSPHRASE);
  await enterPassphrase(page, 'Repeat passphrase', PASSPHRASE);
  await pressButtons(page, 'Create backup');
}

/** Starts on the first screen of Restore. */
export async function chooseBackupFile(page: Page, bytes: Uint8Array): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons(page, 'Choose backup file'),
  ]);
  await fileChooser.setFiles({
    name: 'weight-journal-2027-01-08.wjbackup',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

export async function unlockBackup(page: Page, passphrase = PASSPHRASE): Promise<void> {
  await enterPassphrase(page, 'Passphrase', passphrase);
  await pressButtons(page, 'Unlock');
}
