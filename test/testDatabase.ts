import { webcrypto } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeClock } from '../dev/fakes/createFakeClock';
import { createSqlFaultInjector } from '../dev/fakes/createSqlFaultInjector';
import { openNodeSqlDriver } from '../dev/node/openNodeSqlDriver';
import { openJournalDatabase } from '../src/database/openJournalDatabase';
import { upsertJournal } from '../dev/scenarios/upsertJournal';
import { EMPTY_JOURNAL, type Journal } from '../src/domain/records/journal';
import { NOW } from './builders';

const cleanupTasks: (() => unknown)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanupTasks.splice(0).reverse()) {
    await runCleanup();
  }
});

/** Runs `task` after the current test, before the tasks that were registered earlier. */
export function registerCleanup(task: () => unknown) {
  cleanupTasks.push(task);
}

/** Creates a SQLite file path that is deleted after the test, with a driver for it. */
export function createDatabaseFile() {
  const directory = mkdtempSync(path.join(tmpdir(), 'weight-journal-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'journal.sqlite');

  async function openSqlDriver() {
    const driver = await openNodeSqlDriver(filePath);
    // No test simulates power loss or a second process, and syncing and locking are slow.
    await driver.executeStatement('PRAGMA locking_mode = EXCLUSIVE');
    await driver.executeStatement('PRAGMA synchronous = OFF');
    return driver;
  }
  return { filePath, openSqlDriver };
}

/** Creates a database file without opening it. Each `openDatabase` call opens the same file. */
export function createTestStorage() {
  const { filePath, openSqlDriver } = createDatabaseFile();
  const sqlFaults = createSqlFaultInjector(openSqlDriver);
  const clock = createFakeClock(Date.parse(NOW));

  async function openDatabase() {
    const services = { clock, crypto: webcrypto, openSqlDriver: sqlFaults.openSqlDriver };
    const database = await openJournalDatabase(services);
    registerCleanup(database.closeDatabase);
    return database;
  }
  return { clock, filePath, openDatabase, sqlFaults };
}

/** Opens a real database that holds `records`. rxdb allows only one to be open at a time. */
export async function openTestDatabase(records: Partial<Journal> = {}) {
  const storage = createTestStorage();
  const database = await storage.openDatabase();
  await database.runTransaction((transaction) =>
    upsertJournal(transaction, { ...EMPTY_JOURNAL, ...records }),
  );

  /** Closes the database, and returns what a new launch loads from the file. */
  async function readStoredJournal() {
    await database.closeDatabase();
    const reopenedDatabase = await storage.openDatabase();
    await reopenedDatabase.closeDatabase();
    return reopenedDatabase.getJournal();
  }
  return { ...storage, database, readStoredJournal };
}
