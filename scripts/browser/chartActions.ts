import type { Locator, Page } from '@playwright/test';
import type { RangePreset } from '../../src/domain/charts/viewport';
import { openTab } from './openPreview';

export function getLineChart(page: Page): Locator {
  return page.getByRole('slider', { name: / chart, / });
}

export function getPresetControl(page: Page, preset: RangePreset): Locator {
  return page.getByRole('radio', { name: preset, exact: true });
}

export async function openCharts(page: Page, preset?: RangePreset): Promise<void> {
  await openTab(page, 'Charts');
  await getLineChart(page).waitFor();
  if (preset) {
    await getPresetControl(page, preset).click();
  }
}
