import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { restoreBackup } from '../../src/database/operations/backupOperations';
import expectedJournal from '../fixtures/format-1/journal.json';
import { createTestStorage, openTestDatabase } from '../testDatabase';
import { decryptBackupBytes } from './backupBuilders';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/format-1');

// Users have files like these. If a test fails, add a migration; never regenerate a fixture.
describe('format 1', () => {
  it('opens the database file', async () => {
    const { filePath, openDatabase } = createTestStorage();
    copyFileSync(path.join(FIXTURE_DIRECTORY, 'journal.sqlite'), filePath);

    expect((await openDatabase()).getJournal()).toEqual(expectedJournal);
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
