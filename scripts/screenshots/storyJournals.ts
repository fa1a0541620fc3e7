import type { Page } from '@playwright/test';
import { buildGlp1Scenario } from '../../dev/scenarios/buildGlp1Scenario';
import type { JournalSeed } from '../../dev/scenarios/completeJournal';
import type { ScenarioContext } from '../../dev/scenarios/scenarioContext';

export function buildBlurredScenario(context: ScenarioContext): JournalSeed {
  const seed = buildGlp1Scenario(context);
  return { ...seed, profile: { ...seed.profile, blurPhotos: true } };
}

/** Makes every photo that mounts afterwards fail to load. */
export async function denyPhotoAccess(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.previewServices.photoLibrary.state.permission = 'denied';
  });
}
