import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { generateWeightCsv, setPickedFile } from '../../browser/importSamples';
import { openTab, pressButtons } from '../../browser/openPreview';
import type { ScreenState } from '../ScreenState';

const SCALE_LINES = generateWeightCsv(412)
  .replace(/"(\d+)-(\d+)-(\d+) [\d:]+"/g, '$3/$2/$1')
  .split('\n');
const SCALE_CSV = [...SCALE_LINES, '14/03/2026,"9,4"', ...SCALE_LINES.slice(-37)].join('\n');
const AMBIGUOUS_CSV = `Date,Profile,Weight,Fat
03/04/2026,Profile A,153.4,38.2
04/04/2026,Profile B,141.0,30.5
05/04/2026,Profile A,152.8,38.1`;
const STONES_CSV = 'Date,Weight (st)\n14/03/2026,14.11\n21/03/2026,14.10\n28/03/2026,14.8';
const UNKNOWN_COLUMNS_CSV = 'Date,Morning,Evening\n2026-03-14,91.4,92.0\n2026-03-15,91.1,91.9';
const INVALID_ROWS_CSV = `Date,Weight,Body fat,BMI,Waist (cm)
2026-03-01,14 st 9.8 lb,32.6,30.2,104
2026-03-02,14 st 9 lb,320,30.1,
31/02/2026,14 st 9 lb,,,
2062-03-04,14 st 8 lb,,,
${'2026-03-05,about the same,,,\n'.repeat(30)}`;

function readFixture(fileName: string): string {
  return readFileSync(`test/fixtures/import/${fileName}`, 'utf8');
}

async function chooseFile(page: Page, text: string): Promise<void> {
  await setPickedFile(page, text);
  await pressButtons(page, /^Import a file/);
}

function defineFileState(
  name: string,
  text: string,
  expectedText: string,
  ...buttonNames: (string | RegExp)[]
): ScreenState {
  return {
    name,
    scenario: 'empty',
    reachState: async (page) => {
      await chooseFile(page, text);
      await pressButtons(page, ...buttonNames);
      await page.getByText(expectedText).first().waitFor();
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'source', scenario: 'glp1', reachState: (page) => openTab(page, 'Settings', 'Import') },
  defineFileState('refused', '[{"date":', 'is damaged'),
  { ...defineFileState('questions', AMBIGUOUS_CSV, 'A quick check'), height: 1200 },
  defineFileState('unanswered', AMBIGUOUS_CSV, 'Answer the questions', 'Preview'),
  defineFileState('comma', 'Date,Weight (kg),Body fat\n2026-03-14,91,4', 'one number'),
  defineFileState('stones', STONES_CSV, 'Which weight is'),
  defineFileState('unknown-columns', UNKNOWN_COLUMNS_CSV, 'A quick check'),
  defineFileState(
    'unknown-qualifier',
    'Date,Wedding weight (kg),Bathroom scale (kg)\n2026-03-14,80.0,91.4',
    'Which column',
  ),
  defineFileState('column-picker', UNKNOWN_COLUMNS_CSV, 'Weight column', /^Weight, /),
  defineFileState('preview', SCALE_CSV, 'weigh-ins ready'),
  defineFileState('preview-scale', readFixture('renpho-us.csv'), 'weigh-ins ready'),
  defineFileState('preview-shots', readFixture('shotsy-uk.csv'), 'shots ready'),
  { ...defineFileState('preview-errors', INVALID_ROWS_CSV, 'weigh-ins ready'), height: 1500 },
  defineFileState('all-errors', INVALID_ROWS_CSV, 'Row 10', /^See all/),
  defineFileState('no-valid-rows', 'Date,Weight (kg)\n14/03,91.4', 'Nothing to import'),
  {
    ...defineFileState('columns', readFixture('shotsy-uk.csv'), 'Shot columns', 'Change columns'),
    height: 1300,
  },
  {
    name: 'save-failed',
    scenario: 'empty',
    reachState: async (page) => {
      await chooseFile(page, SCALE_CSV);
      await page.evaluate(() => window.previewServices.sqlFaults.failNextWrite());
      await pressButtons(page, /^Import 412/);
    },
  },
  defineFileState('result', SCALE_CSV, 'weigh-ins imported', /^Import 412/),
  defineFileState(
    'nothing-new',
    generateWeightCsv(30),
    'Nothing new',
    /^Import 30/,
    /^Import another/,
  ),
  {
    name: 'progress',
    scenario: 'empty',
    reachState: async (page) => {
      // The pipeline resumes from a timer, so without timers it stays at its first report.
      await setPickedFile(page, `Date,Kg\n${'2026-03-14,80\n'.repeat(7000)}`);
      await page.evaluate(
        'void Object.assign(window, { savedSetTimeout: setTimeout, setTimeout() {} })',
      );
      await pressButtons(page, /^Import a file/);
      await page.getByText('Reading your file').waitFor();
      await page.evaluate('void (window.setTimeout = savedSetTimeout)');
    },
  },
];
