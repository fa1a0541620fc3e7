import type { Locator, Page } from '@playwright/test';
import {
  buildScenarioJournal,
  type Scenario,
  type ScenarioName,
} from '../../dev/scenarios/scenarios';

/** A Friday. Browser contexts use UTC, so this is also the local time. */
export const PREVIEW_NOW = '2027-01-08T09:00:00+00:00';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
} as const;

export interface PreviewOptions {
  /** A named scenario or a custom one. Without it the preview is a fresh install. */
  scenario?: ScenarioName | Scenario;
  query?: Record<string, string>;
}

/** Loads the preview at PREVIEW_NOW and waits for its first screen. */
export async function openPreview(
  page: Page,
  { scenario, query }: PreviewOptions = {},
): Promise<void> {
  const parameters = new URLSearchParams({ now: PREVIEW_NOW, insets: '', ...query });
  if (typeof scenario === 'string') {
    parameters.set('scenario', scenario);
  } else if (scenario) {
    const journalJson = JSON.stringify(buildScenarioJournal(scenario, PREVIEW_NOW));
    await page.addInitScript(`window.previewJournal = ${journalJson};`);
  }
  await page.goto(`/?${parameters.toString()}`);
  await page.locator('#phone').getByRole('heading').first().waitFor({ timeout: 120_000 });
}

/** A string must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).first();
}

/** Presses the named buttons, one after another. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

/** Selects a tab, then presses the named buttons. */
export async function openTab(
  page: Page,
  tabName: string,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await page.getByRole('tab', { name: tabName }).click();
  await pressButtons(page, ...buttonNames);
}

/** Returns a live list of the page's console errors and uncaught exceptions. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  return errors;
}
