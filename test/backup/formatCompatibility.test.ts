import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { upsertJournal } from '../../dev/scenarios/upsertJournal';
import { eraseJournal, restoreBackup } from '../../src/database/operations/backupOperations';
import { EMPTY_JOURNAL } from '../../src/domain/records/journal';
import expectedJournal from '../fixtures/format-1/journal.json';
import { createTestStorage, openTestDatabase } from '../testDatabase';
import { decryptBackupBytes } from './backupBuilders';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/format-1');

function createFixtureStorage() {
  const storage = createTestStorage();
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'journal.sqlite'), storage.filePath);
  return storage;
}

async function readFixtureAfterWrite(operation) {
  const { openDatabase } = createFixtureStorage();
  const database = await openDatabase();
  await database.runTransaction(operation);
  await database.closeDatabase();
  return (await openDatabase()).getJournal();
}

// Users have files like these. If a test fails, add a migration; never regenerate a fixture.
describe('format 1', () => {
  it('opens the database file', async () => {
    const database = await createFixtureStorage().openDatabase();

    expect(database.getJournal()).toEqual(expectedJournal);
  });

  it('keeps every field when the records of the database file are saved again', async () => {
    const journal = await readFixtureAfterWrite((transaction) =>
      upsertJournal(transaction, transaction.getJournal()),
    );

    expect(journal).toEqual(expectedJournal);
  });

  it('erases the records of the database file', async () => {
    expect(await readFixtureAfterWrite(eraseJournal)).toEqual(EMPTY_JOURNAL);
  });

  it('restores the backup file', async () => {
    const { database, readStoredJournal } = await openTestDatabase();
    const bytes = readFileSync(path.join(FIXTURE_DIRECTORY, 'journal.wjbackup'));
    const backup = await decryptBackupBytes(bytes, 'format 1 café');

    await database.runTransaction((transaction) => restoreBackup(transaction, backup, 'replace'));

    expect(await readStoredJournal()).toEqual({
      ...expectedJournal,
      healthSyncStates: [{ ...expectedJournal.healthSyncStates[0], anchors: {} }],
    });
  });
});
