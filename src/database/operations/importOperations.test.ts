import {
  buildDailyWeighIns,
  buildInjection,
  buildProfile,
  buildWeighIn,
} from '../../../test/builders';
import { openTestDatabase } from '../../../test/testDatabase';
import type { ImportedRecords } from '../../domain/import/importedRecords';
import { importRecords, undoImport } from './importOperations';

const RECORDS = {
  weighIns: [buildWeighIn({ source: 'health', externalId: 'sample-1' })],
  injections: [buildInjection({ drug: 'saxenda', doseMg: 0.6 })],
};

async function openJournal() {
  const storage = await openTestDatabase({ profiles: [buildProfile()] });
  const runImport = (records: ImportedRecords = RECORDS) =>
    storage.database.runTransaction((transaction) => importRecords(transaction, records));
  return { ...storage, initialJournal: storage.database.getJournal(), runImport };
}

it('creates one chapter per month across batches', async () => {
  const { runImport, readStoredJournal } = await openJournal();

  // November 27, 2019 to January 8, 2027.
  await runImport({
    weighIns: buildDailyWeighIns({ dayCount: 2600, weightKg: 80 }),
    injections: [],
  });

  expect((await readStoredJournal()).chapters).toHaveLength(87);
});

it('adds nothing the second time', async () => {
  const { runImport } = await openJournal();
  await runImport();

  expect(await runImport()).toEqual({ weighIns: [], injections: [] });
});

it('stores a product under its usual spelling', async () => {
  const { runImport, readStoredJournal } = await openJournal();

  await runImport();

  expect((await readStoredJournal()).injections).toMatchObject([{ drug: 'Saxenda' }]);
});

it.each([
  [true, RECORDS.injections],
  [false, []],
])('sets glp1Mode to %s by whether it adds an injection', async (glp1Mode, injections) => {
  const { runImport, readStoredJournal } = await openJournal();

  await runImport({ ...RECORDS, injections });

  expect((await readStoredJournal()).profiles).toMatchObject([{ glp1Mode }]);
});

it('stores nothing when the commit fails', async () => {
  const { runImport, readStoredJournal, initialJournal, sqlFaults } = await openJournal();
  sqlFaults.failNextWrite();

  await expect(runImport()).rejects.toThrow('SQLITE_IOERR');

  expect(await readStoredJournal()).toEqual(initialJournal);
});

it('restores the whole journal on undo', async () => {
  const { database, runImport, readStoredJournal, initialJournal } = await openJournal();
  const changes = await runImport();

  await database.runTransaction((transaction) => undoImport(transaction, changes));

  expect(await readStoredJournal()).toEqual(initialJournal);
});
