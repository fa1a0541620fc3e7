import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { openPreview, pressButtons } from '../../scripts/browser/openPreview';
import { test } from './previewTest';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

test('a shared card is a PNG of 1080 by 1350 pixels', async ({ page }) => {
  await openPreview(page, { scenario: 'weekly' });
  const downloadPromise = page.waitForEvent('download');

  await pressButtons(page, 'Share card', 'Share');

  const bytes = await readFile(await (await downloadPromise).path());
  expect({
    format: bytes.toString('ascii', 1, 4),
    width: bytes.readUInt32BE(PNG_WIDTH_OFFSET),
    height: bytes.readUInt32BE(PNG_HEIGHT_OFFSET),
  }).toEqual({ format: 'PNG', width: 1080, height: 1350 });
});
