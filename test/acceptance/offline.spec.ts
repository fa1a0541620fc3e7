import { readFile } from 'node:fs/promises';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { SCENARIOS, type Scenario } from '../../dev/scenarios/scenarios';
import {
  chooseBackupFile,
  submitNewPassphrase,
  unlockBackup,
} from '../../scripts/browser/backupActions';
import { getLineChart, openCharts } from '../../scripts/browser/chartActions';
import {
  collectPageErrors,
  getButton,
  openPreview,
  openTab,
  pressButtons,
} from '../../scripts/browser/openPreview';

const SAMPLE_PHOTO_WIDTH = 900;
const PNG_WIDTH_OFFSET = 16;

const buildTaperWithPhotos: Scenario = (context) => ({
  ...SCENARIOS.glp1(context),
  taperPlans: SCENARIOS.taper(context).taperPlans,
});

/** Presses Android Back until the app no longer handles it. */
async function returnToHome(page: Page) {
  await page.waitForFunction(() => !window.previewServices.backButton.pressBack());
}

async function downloadFile(page: Page, buttonName: string, extension: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download', (file) => file.suggestedFilename().endsWith(extension)),
    pressButtons(page, buttonName),
  ]);
  return readFile(await download.path());
}

async function expectLoadedPhoto(container: Locator) {
  await expect(container.locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    SAMPLE_PHOTO_WIDTH,
  );
}

test.describe('Acceptance check 11: airplane mode', () => {
  // The tests run in one worker and share a page, because loading it takes longer than any of them.
  test.describe.configure({ mode: 'default' });
  const requestOrigins = new Set<string>();
  let page: Page;
  let errors: string[];

  test.beforeAll(async ({ browser }) => {
    page = await browser.newPage({ reducedMotion: 'reduce' });
    errors = collectPageErrors(page);
    page.context().on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
    await openPreview(page, { scenario: buildTaperWithPhotos });
    await page.context().setOffline(true);
  });

  test.beforeEach(() => returnToHome(page));

  test.afterEach('no request fails or leaves the page’s origin', ({ baseURL }) => {
    expect(errors).toEqual([]);
    expect([...requestOrigins]).toEqual([baseURL]);
  });

  test.afterAll(() => page.close());

  test('a new weigh-in reaches the Timeline with its photo', async () => {
    await pressButtons(page, 'Add weigh-in');
    await page.getByLabel('Weight in pounds').fill('185.0');
    await page
      .getByRole('checkbox', { name: /^Photo/ })
      .first()
      .click();
    await pressButtons(page, 'Save');

    await openTab(page, 'Timeline');

    await expectLoadedPhoto(page.getByTestId('timeline-row').filter({ hasText: '185.0' }));
  });

  test('Charts draws the weights', async () => {
    await openCharts(page);

    await expect(getLineChart(page).locator('canvas')).toBeVisible();
  });

  test('a shot restarts the day counter', async () => {
    await pressButtons(page, 'Log shot', 'Save');

    await expect(getButton(page, /^Day 1 since last shot/)).toBeVisible();
  });

  test('a taper check-in is saved', async () => {
    await pressButtons(page, 'Log taper day');
    await page.getByRole('radio', { name: 'Hunger 2 of 5' }).click();
    await page.getByRole('radio', { name: 'Stable' }).click();

    await pressButtons(page, 'Save');

    await expect(page.getByText('Check-in saved')).toBeVisible();
  });

  test('a reminder is added', async () => {
    await openTab(page, 'Settings', /^Reminders/, 'Add reminder', 'Save');

    await expect(page.getByRole('switch', { name: 'Weigh-in reminder at 8:00 AM' })).toBeChecked();
  });

  test('a CSV file is imported', async () => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      openTab(page, 'Settings', 'Import', /^Import a file/),
    ]);
    await fileChooser.setFiles('test/fixtures/import/withings-en.csv');

    await pressButtons(page, /^Import 9/);

    await expect(page.getByRole('heading', { name: '9 weigh-ins imported' })).toBeVisible();
  });

  test('a backup that was just created is restored', async () => {
    await openTab(page, 'Settings', /^Backup/);
    await submitNewPassphrase(page);
    const bytes = await downloadFile(page, 'Save to Files', '.wjbackup');

    await pressButtons(page, /^Backup/, /^Restore a backup/);
    await chooseBackupFile(page, bytes);
    await unlockBackup(page);
    await pressButtons(page, 'Merge into my journal');

    await expect(getButton(page, 'Open my journal')).toBeVisible();
  });

  test('a story shows its photos', async () => {
    await pressButtons(page, /^From the start/, 'Next page');

    await expectLoadedPhoto(page.locator('#phone'));
  });

  test('Compare shows its photos', async () => {
    await pressButtons(page, 'Compare');
    await page.getByRole('radio', { name: 'Slider' }).click();

    await expectLoadedPhoto(page.getByRole('slider'));
  });

  test('a share card is captured', async () => {
    await pressButtons(page, 'Share card');

    const bytes = await downloadFile(page, 'Share', '.png');

    expect(bytes.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
  });

  test('a coach summary is captured', async () => {
    await pressButtons(page, /^Coach summary/);

    const bytes = await downloadFile(page, 'Share image and CSV', '.png');

    expect(bytes.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
  });
});
