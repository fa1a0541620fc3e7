import type { Page } from '@playwright/test';
import type { FakePhotoLibrary } from '../../../dev/fakes/createFakePhotoLibrary';
import { buildScenarioJournal, SCENARIOS, type Scenario } from '../../../dev/scenarios/scenarios';
import { createBackup } from '../../../src/domain/backup/backupPayload';
import { createHealthSyncState } from '../../../src/domain/records/healthSyncState';
import { encryptBackup } from '../../../src/features/backup/backupCipher';
import {
  chooseBackupFile,
  PASSPHRASE,
  submitNewPassphrase,
  unlockBackup,
} from '../../browser/backupActions';
import { getButton, openTab, pressButtons, PREVIEW_NOW } from '../../browser/openPreview';
import { buildSingleWeighInScenario } from '../sampleJournals';
import type { ScreenState } from '../ScreenState';

type Step = (page: Page) => Promise<unknown>;

/** Runs `steps` in the showcase journal, then waits for `expectedText`. */
function defineState(name: string, expectedText: string, ...steps: Step[]): ScreenState {
  return {
    name,
    scenario: 'glp1',
    reachState: async (page) => {
      for (const runStep of steps) {
        await runStep(page);
      }
      await page.getByText(expectedText).first().scrollIntoViewIfNeeded();
      // Expires the toast.
      await page.evaluate(() => window.previewServices.clock.advanceTime(5000));
    },
  };
}

function createSettingsStep(...buttonNames: (string | RegExp)[]): Step {
  return (page) => openTab(page, 'Settings', ...buttonNames);
}

function createFileStep(scenario: Scenario): Step {
  return async (page) => {
    const journal = buildScenarioJournal(scenario, PREVIEW_NOW);
    await chooseBackupFile(
      page,
      await encryptBackup(crypto, createBackup(journal, PREVIEW_NOW), PASSPHRASE),
    );
  };
}

const openBackup = createSettingsStep(/^Backup/);
const openRestore = createSettingsStep(/^Backup/, /^Restore a backup/);
const submitMerge: Step = (page) => pressButtons(page, /^Merge into/);
const FILE_STEPS = [openRestore, createFileStep(SCENARIOS.glp1)];
const PREVIEW_STEPS: Step[] = [...FILE_STEPS, unlockBackup];
const MERGE_STEPS = [...PREVIEW_STEPS, submitMerge];

/** A journal in stones that needs every permission on a new phone. */
const buildConnectedScenario: Scenario = (context) => ({
  ...SCENARIOS.glp1(context),
  profile: { unit: 'st' },
  healthSyncStates: [{ ...createHealthSyncState(context.now), isEnabled: true }],
  reminders: [
    {
      id: 'daily',
      kind: 'weighIn',
      schedule: { type: 'daily' },
      time: '07:30',
      enabled: true,
      updatedAt: context.now,
    },
  ],
});
const ONBOARDING_STEPS: Step[] = [
  (page) => pressButtons(page, 'I understand', /Restore a backup/),
  createFileStep(buildConnectedScenario),
  unlockBackup,
];

function defineResultState(
  name: string,
  expectedText: string,
  libraryState: Partial<FakePhotoLibrary['state']>,
): ScreenState {
  const configureLibrary: Step = (page) =>
    page.evaluate((changes) => {
      Object.assign(window.previewServices.photoLibrary.state, changes);
      window.previewServices.appLifecycle.emitForeground();
    }, libraryState);
  return defineState(`restored-${name}`, expectedText, configureLibrary, ...MERGE_STEPS);
}

/** Replaces a method of the fakes. `resultSource` is the expression that it then returns. */
function createStubStep(methodPath: string, resultSource: string): Step {
  return (page) => page.evaluate(`void (previewServices.${methodPath} = () => ${resultSource})`);
}

const PENDING_PROMISE = 'new Promise(() => {})';
const REJECTED_PROMISE = 'Promise.reject(new Error("ENOSPC"))';
const READY_STATE = defineState('ready', 'Now save a copy', openBackup, submitNewPassphrase);

export const SCREEN_STATES: ScreenState[] = [
  {
    name: 'home-card',
    scenario: 'weekly',
    height: 1100,
    reachState: (page) => getButton(page, 'Back up now').waitFor(),
  },
  defineState('settings-rows', 'Erase all data', createSettingsStep()),
  defineState('form', 'Protect your story', openBackup),
  defineState('form-invalid', 'Use at least', createSettingsStep(/^Backup/, 'Create backup')),
  defineState(
    'form-working',
    'Encrypting',
    createStubStep('fileStore.writeCacheFile', PENDING_PROMISE),
    openBackup,
    submitNewPassphrase,
  ),
  defineState(
    'form-failed',
    'Couldn’t create',
    createStubStep('fileStore.writeCacheFile', REJECTED_PROMISE),
    openBackup,
    submitNewPassphrase,
  ),
  READY_STATE,
  { ...READY_STATE, name: 'ready-sparse', scenario: buildSingleWeighInScenario },
  defineState(
    'ready-leave',
    'Leave without saving?',
    openBackup,
    submitNewPassphrase,
    async (page) => {
      await page.getByText('Now save a copy').waitFor();
      await pressButtons(page, 'Back');
    },
  ),
  defineState(
    'ready-share-cancelled',
    'didn’t confirm',
    createStubStep('shareSheet.shareFiles', 'Promise.resolve("cancelled")'),
    openBackup,
    submitNewPassphrase,
    (page) => pressButtons(page, 'Share'),
  ),
  defineState('restore-file', 'Continue your story', openRestore),
  defineState('restore-wrong-file', 'isn’t a backup', openRestore, (page) =>
    chooseBackupFile(page, Buffer.from('Date,Weight')),
  ),
  defineState('restore-passphrase', 'Unlock your backup', ...FILE_STEPS),
  defineState(
    'restore-wrong-passphrase',
    'Could not decrypt',
    ...FILE_STEPS,
    (page) => unlockBackup(page, 'another passphrase'),
    (page) => pressButtons(page, 'Show passphrase'),
  ),
  defineState('restore-preview', 'Inside this backup', ...PREVIEW_STEPS),
  defineState(
    'restore-ten-years',
    'Inside this backup',
    openRestore,
    createFileStep(SCENARIOS['ten-years']),
    unlockBackup,
  ),
  defineState('restore-replace', 'Replace your journal?', ...PREVIEW_STEPS, async (page) => {
    await page.getByRole('radio', { name: /^Replace/ }).click();
    await pressButtons(page, 'Replace my journal');
  }),
  defineState(
    'restore-failed',
    'Couldn’t restore',
    ...PREVIEW_STEPS,
    (page) => page.evaluate(() => window.previewServices.sqlFaults.failNextWrite()),
    submitMerge,
  ),
  {
    ...defineState('restore-onboarding', 'Inside this backup', ...ONBOARDING_STEPS),
    scenario: undefined,
  },
  {
    ...defineState('restored-new-phone', 'Allow photo access', ...ONBOARDING_STEPS, (page) =>
      pressButtons(page, 'Restore my journal'),
    ),
    scenario: undefined,
  },
  defineState(
    'restored-working',
    'Finding your photos',
    createStubStep('photoLibrary.listPhotos', PENDING_PROMISE),
    ...MERGE_STEPS,
  ),
  defineResultState('matched', 'photos matched', {}),
  defineResultState('limited', 'photos matched', { permission: 'limited', photos: [] }),
  defineResultState('denied', 'Photo access is off', { permission: 'denied' }),
  defineResultState('failed', 'Couldn’t look', { isListingFailing: true }),
  defineState('csv', 'Your data, to keep', createSettingsStep('Export CSV')),
  {
    ...defineState('csv-empty', 'Nothing to export', createSettingsStep('Export CSV')),
    scenario: 'empty',
  },
  defineState(
    'csv-failed',
    'Couldn’t export',
    createStubStep('shareSheet.shareFiles', REJECTED_PROMISE),
    createSettingsStep('Export CSV', 'Share'),
  ),
  defineState('erase', 'This can’t be undone', createSettingsStep('Erase all data')),
  defineState(
    'erase-invalid',
    'Nothing is erased',
    createSettingsStep('Erase all data', 'Erase everything'),
  ),
];
