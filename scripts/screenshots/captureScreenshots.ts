import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from '@playwright/test';
import { collectPageErrors, openPreview } from '../browser/openPreview';
import { startPreviewBrowser, type PreviewBrowser } from '../browser/startPreviewBrowser';
import { importDirectory } from '../importDirectory';
import {
  findAxeViolations,
  findFocusOutsideModal,
  findSmallTargets,
  findSplitWords,
  type Audit,
} from './audits';
import type { ScreenState } from './ScreenState';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_FRAME_COUNT = 6;

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  fontScale: number;
  width: number;
  height: number;
  audits: Audit[];
}

const DEFAULT_VARIANT: Variant = {
  name: 'light',
  colorScheme: 'light',
  fontScale: 1,
  width: 390,
  height: 844,
  audits: [findAxeViolations, findSmallTargets, findSplitWords, findFocusOutsideModal],
};
const LAYOUT_AUDITS = [findSmallTargets, findSplitWords];
const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark', audits: [findAxeViolations] },
  { ...DEFAULT_VARIANT, name: 'large-text', fontScale: 1.6, audits: LAYOUT_AUDITS },
  { ...DEFAULT_VARIANT, name: 'narrow', width: 320, height: 693, audits: LAYOUT_AUDITS },
];

const { values: flags, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    audit: { type: 'boolean', default: false },
    variant: { type: 'string', multiple: true },
    workers: { type: 'string', default: '1' },
  },
});

async function loadStates(): Promise<ScreenState[]> {
  const modules = await importDirectory<{ SCREEN_STATES: ScreenState[] }>(
    path.join(__dirname, 'states'),
  );
  return [...modules]
    .flatMap(([groupName, { SCREEN_STATES }]) =>
      SCREEN_STATES.map((state) => ({ ...state, name: `${groupName}-${state.name}` })),
    )
    .filter(
      ({ name }) =>
        namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

/** Waits for layout callbacks and the renders that they cause, and for images to decode. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await Promise.allSettled([...document.images].map((image) => image.decode()));
      await new Promise((resolve) => requestAnimationFrame(resolve));
    }
  }, SETTLE_FRAME_COUNT);
}

/** Returns the state's failures. */
async function captureState(browser: PreviewBrowser, state: ScreenState): Promise<string[]> {
  const page = await browser.createPage({ deviceScaleFactor: 1.5, reducedMotion: 'reduce' });
  const failures = collectPageErrors(page);
  try {
    await openPreview(page, state);
    await page.addStyleTag({ content: '*:focus-visible { outline: none; }' });
    await state.reachState?.(page);
    for (const variant of VARIANTS.filter(({ name }) => flags.variant?.includes(name) ?? true)) {
      const { colorScheme, fontScale } = variant;
      await page.setViewportSize({ width: variant.width, height: state.height ?? variant.height });
      await page.evaluate((settings) => window.previewServices.display.updateSettings(settings), {
        colorScheme,
        fontScale,
      });
      await waitUntilSettled(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${state.name}.${variant.name}.png`),
      });
      for (const runAudit of flags.audit ? variant.audits : []) {
        failures.push(...(await runAudit(page)).map((failure) => `${variant.name}: ${failure}`));
      }
    }
  } catch (error) {
    failures.push(String(error).slice(0, 600));
  }
  await page.close();
  return [...new Set(failures)];
}

async function main(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const remainingStates = (await loadStates()).values();
  const browser = await startPreviewBrowser();

  async function runWorker(): Promise<void> {
    for (const state of remainingStates) {
      const failures = await captureState(browser, state);
      console.log([state.name, ...failures].join('\n  FAILED '));
      if (failures.length > 0) {
        process.exitCode = 1;
      }
    }
  }
  await Promise.all(Array.from({ length: Number(flags.workers) }, runWorker));
  await browser.closeBrowser();
}

void main();
