import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { createFixedKeyCrypto } from '../../../dev/node/createFixedKeyCrypto';
import { buildScenarioJournal, SCENARIOS } from '../../../dev/scenarios/scenarios';
import { upsertJournal } from '../../../dev/scenarios/upsertJournal';
import { buildBackup, PASSPHRASE } from '../../../test/backup/backupBuilders';
import { journalArbitrary } from '../../../test/backup/journalArbitrary';
import { buildWeighIn, NOW } from '../../../test/builders';
import { createTestStorage, openTestDatabase } from '../../../test/testDatabase';
import { parseBackupEnvelope } from '../../domain/backup/backupEnvelope';
import { createBackup } from '../../domain/backup/backupPayload';
import { createHealthSyncState } from '../../domain/records/healthSyncState';
import { EMPTY_JOURNAL } from '../../domain/records/journal';
import { decryptBackup, encryptBackup } from '../../features/backup/backupCipher';
import { eraseJournal, restoreBackup, saveLastBackupTime } from './backupOperations';

describe('restoreBackup', () => {
  it('returns identical records after backup and erase', async () => {
    const { database } = await openTestDatabase();
    const { getJournal, runTransaction } = database;
    const crypto = await createFixedKeyCrypto();

    await fc.assert(
      fc.asyncProperty(journalArbitrary, async (journal) => {
        await runTransaction(eraseJournal);
        await runTransaction((transaction) => upsertJournal(transaction, journal));
        const bytes = await encryptBackup(crypto, createBackup(getJournal(), NOW), PASSPHRASE);
        await runTransaction((transaction) => saveLastBackupTime(transaction, NOW));
        const expectedJournal = getJournal();

        await runTransaction(eraseJournal);
        const backup = await decryptBackup(crypto, parseBackupEnvelope(bytes), PASSPHRASE);
        await runTransaction((transaction) => restoreBackup(transaction, backup, 'replace'));

        expect(getJournal()).toEqual(expectedJournal);
      }),
      { seed: 10, numRuns: 25 },
    );
  });

  it('replaces a journal that never synced with exactly the records of the backup', async () => {
    const journals = fc
      .sample(journalArbitrary, { seed: 10, numRuns: 25 })
      .map((journal) => ({ ...journal, healthSyncStates: [] }));
    const { openDatabase } = createTestStorage();
    let database = await openDatabase();

    // Each journal replaces the previous one.
    for (const journal of journals) {
      await database.runTransaction((transaction) =>
        restoreBackup(transaction, { createdAt: NOW, journal }, 'replace'),
      );
      await database.closeDatabase();
      database = await openDatabase();

      expect(database.getJournal()).toEqual(journal);
    }
  });

  it.each(['merge', 'replace'] as const)(
    'resets only the anchors of an enabled health sync in %s mode',
    async (mode) => {
      const state = { ...createHealthSyncState(NOW), isEnabled: true };
      const { database } = await openTestDatabase({
        healthSyncStates: [{ ...state, anchors: { weight: '0:12' } }],
      });

      await database.runTransaction((transaction) =>
        restoreBackup(transaction, buildBackup(), mode),
      );

      expect(database.getJournal().healthSyncStates).toEqual([state]);
    },
  );

  it('leaves no text of a replaced record in the database file', async () => {
    const { database, filePath } = await openTestDatabase({
      weighIns: [buildWeighIn({ note: 'A private note' })],
    });

    await database.runTransaction((transaction) =>
      restoreBackup(transaction, buildBackup(), 'replace'),
    );

    expect(readFileSync(filePath).includes('A private note')).toBe(false);
  });
});

describe('eraseJournal', () => {
  const journal = buildScenarioJournal(SCENARIOS.glp1, NOW);

  it('empties every collection', async () => {
    const { database, readStoredJournal } = await openTestDatabase({
      ...journal,
      healthSyncStates: [createHealthSyncState(NOW)],
    });

    await database.runTransaction(eraseJournal);

    expect(await readStoredJournal()).toEqual(EMPTY_JOURNAL);
  });

  it('leaves no text of any record in the database file', async () => {
    const { database, filePath } = await openTestDatabase(journal);
    const texts = ['Belt moved in a notch.', 'Zepbound', 'reflection', 'updatedAt'];
    const listStoredTexts = () => texts.filter((text) => readFileSync(filePath).includes(text));
    expect(listStoredTexts()).toEqual(texts);

    await database.runTransaction(eraseJournal);

    expect(listStoredTexts()).toEqual([]);
  });
});
