import type { Page } from '@playwright/test';
import { MS_PER_DAY } from '../../src/domain/dates/epochDay';
import { PREVIEW_NOW } from './openPreview';

const MAX_DAY_COUNT = 3650;

/** Returns a scale's export that ends yesterday: one row a day, or more within ten years. */
export function generateWeightCsv(rowCount: number): string {
  const intervalMs = (Math.min(rowCount, MAX_DAY_COUNT) / rowCount) * MS_PER_DAY;
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const epochMs = Date.parse(PREVIEW_NOW) - MS_PER_DAY - (rowCount - 1 - index) * intervalMs;
    const dateText = new Date(epochMs).toISOString().slice(0, 19).replace('T', ' ');
    const weightKg = 104 - (20 * index) / rowCount + Math.sin((12 * index) / rowCount);
    const note = index % 20 === 0 ? 'after travel' : '';
    return `"${dateText}",${weightKg.toFixed(2)},${(weightKg / 3).toFixed(1)},${note}`;
  });
  return ['Date,Weight (kg),Body fat (%),Comments', ...lines].join('\n');
}

/** Makes the preview's file picker return `text` without a dialog. */
export async function setPickedFile(page: Page, text: string, name = 'weight.csv'): Promise<void> {
  await page.evaluate(`{
    const bytes = new TextEncoder().encode(${JSON.stringify(text)});
    const file = { name: ${JSON.stringify(name)}, sizeBytes: bytes.length, readBytes: async () => bytes };
    window.previewServices.fileStore.pickFile = async () => file;
  }`);
}
