import { readFileSync } from 'node:fs';
import { buildWeighIn } from '../../test/builders';
import { createTestStorage, openTestDatabase } from '../../test/testDatabase';
import { NewerFormatError } from './formatVersion';

/** A later release can use a write-ahead log, which this release turns off when it opens a file. */
async function createFormat2Storage() {
  const storage = createTestStorage();
  const driver = await storage.sqlFaults.openSqlDriver();
  await driver.executeStatement('PRAGMA journal_mode = WAL');
  await driver.executeStatement('PRAGMA user_version = 2');
  await driver.closeConnection();
  return storage;
}

describe('a file from a later release', () => {
  it('is rejected as a newer format', async () => {
    const { openDatabase } = await createFormat2Storage();

    await expect(openDatabase()).rejects.toThrow(NewerFormatError);
  });

  it('keeps every byte', async () => {
    const { filePath, openDatabase } = await createFormat2Storage();
    const expectedBytes = readFileSync(filePath);

    await expect(openDatabase()).rejects.toThrow();

    expect(readFileSync(filePath)).toEqual(expectedBytes);
  });
});

describe('a new file', () => {
  it('is marked as format 1', async () => {
    const { database, sqlFaults } = await openTestDatabase();
    await database.closeDatabase();

    const driver = await sqlFaults.openSqlDriver();
    const rows = await driver.executeStatement('PRAGMA user_version');
    await driver.closeConnection();

    expect(rows).toEqual([{ user_version: 1 }]);
  });

  it.each(['rxdbVersion', 'schemaHash'])(
    'holds no %s that a later rxdb could reject',
    async (fieldName) => {
      const { filePath } = await openTestDatabase({ weighIns: [buildWeighIn()] });

      expect(readFileSync(filePath).includes(fieldName)).toBe(false);
    },
  );
});
