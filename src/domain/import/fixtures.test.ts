import { previewFile, readFixture, runPipeline } from '../../../test/importFiles';
import type { ImportPreview } from './buildImportPreview';

const timeZoneName = 'America/New_York';

function listFixtures(directory: string) {
  const expectedByName = JSON.parse(readFixture(`${directory}expected.json`).toString());
  return Object.entries(expectedByName).map(([name, expected]) => ({
    fileName: directory + name,
    ...expected,
  }));
}

/** The unusual layouts that stop before the preview. */
const OUTCOME_BY_FILE_NAME = {
  'unusual/hackers-diet.csv': { questions: ['unit'] },
  'unusual/openscale-1.csv': { questions: ['columns'] },
  'unusual/typed-fr-windows-1252.csv': { refusalTitle: 'That file isn’t CSV or JSON in UTF-8' },
};

/** The unusual layouts that have row errors. */
const COUNTS_BY_FILE_NAME = {
  'unusual/mi-fitness.csv': { weighInCount: 0, errorCount: 9 },
  'unusual/typed-headerless.tsv': { weighInCount: 7, errorCount: 1 },
};

const FIXTURES = [...listFixtures(''), ...listFixtures('unusual/')].filter(
  ({ fileName }) => !(fileName in OUTCOME_BY_FILE_NAME) && !(fileName in COUNTS_BY_FILE_NAME),
);

function needsUnit(fixture) {
  return !fixture.unitStatedInFile && !fixture.unitFixedByFormat;
}

function getOptions(fixture) {
  return {
    timeZoneName,
    profileName: fixture.selectedProfile,
    ...(needsUnit(fixture) && { unit: fixture.unit }),
  };
}

function describeTime(timestamp: string, isDateOnly: boolean | undefined, isInstant: boolean) {
  if (isDateOnly) {
    return { localDate: timestamp.slice(0, 10) };
  }
  return isInstant
    ? { instant: new Date(timestamp).toISOString().replace('.000', '') }
    : { localDateTime: timestamp.slice(0, 16) };
}

/** Converts records to the notation of expected.json. */
function describeRecords(records: ImportPreview['weighIns' | 'injections'], isInstant: boolean) {
  return records
    .map((record) => ({ ...record, timestamp: record.measuredAt ?? record.injectedAt }))
    .sort((first, second) => Date.parse(first.timestamp) - Date.parse(second.timestamp))
    .map(({ timestamp, isDateOnly, weightKg, bodyFatPct, drug, doseMg, site, note }) => ({
      ...describeTime(timestamp, isDateOnly, isInstant),
      ...{ weightKg, bodyFatPct, drug, doseMg, site, note: note || undefined },
    }));
}

it.each(FIXTURES)('reads the records of $fileName', async (fixture) => {
  const isInstant = 'instant' in fixture.weighIns[0];

  const preview = await previewFile(readFixture(fixture.fileName), getOptions(fixture));

  expect({
    weighIns: describeRecords(preview.weighIns, isInstant),
    injections: describeRecords(preview.injections, isInstant),
    rowErrors: preview.rowErrors,
    invalidCompositionCount: preview.invalidCompositionCount,
  }).toEqual({
    weighIns: fixture.weighIns,
    injections: fixture.injections ?? [],
    rowErrors: [],
    invalidCompositionCount: 0,
  });
});

it.each(FIXTURES)('finds nothing new in $fileName again, in another zone', async (fixture) => {
  const bytes = readFixture(fixture.fileName);
  const storedRecords = await previewFile(bytes, getOptions(fixture));

  const preview = await previewFile(bytes, {
    ...getOptions(fixture),
    timeZoneName: 'Pacific/Auckland',
    storedRecords,
  });

  expect(preview).toMatchObject({ weighIns: [], injections: [] });
});

it.each(FIXTURES.filter(needsUnit))('asks for the unit of $fileName', async ({ fileName }) => {
  expect(await runPipeline(readFixture(fileName))).toEqual({ questions: ['unit'] });
});

it('asks for the profile of a file with two', async () => {
  expect(await runPipeline(readFixture('eufy-two-profiles.csv'))).toEqual({
    questions: ['profileName'],
  });
});

it.each(Object.entries(OUTCOME_BY_FILE_NAME))('stops %s with %j', async (fileName, outcome) => {
  expect(await runPipeline(readFixture(fileName))).toEqual(outcome);
});

it.each(Object.entries(COUNTS_BY_FILE_NAME))('reads %s as %j', async (fileName, expectedCounts) => {
  const { weighIns, rowErrors } = await previewFile(readFixture(fileName), { unit: 'kg' });

  expect({ weighInCount: weighIns.length, errorCount: rowErrors.length }).toEqual(expectedCounts);
});

it('gives a Samsung Health time the offset of its row', async () => {
  const { weighIns } = await previewFile(readFixture('samsung-health.csv'), { timeZoneName });

  expect(weighIns[0].measuredAt).toBe('2026-01-14T00:20:05+05:30');
});
