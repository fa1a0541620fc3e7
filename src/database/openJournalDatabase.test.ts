import { readFileSync, writeFileSync } from 'node:fs';
import {
  buildChapter,
  buildDailyWeighIns,
  buildInjection,
  buildWeighIn,
  getTimestampDaysAgo,
} from '../../test/builders';
import { createTestStorage, openTestDatabase } from '../../test/testDatabase';

function upsertWeighIns(database, weighIns) {
  return database.runTransaction((transaction) => transaction.upsertRecords('weighIns', weighIns));
}

function writeTwoCollections(database) {
  return database.runTransaction(async (transaction) => {
    await transaction.upsertRecords('weighIns', [buildWeighIn()]);
    await transaction.upsertRecords('chapters', [buildChapter()]);
  });
}

describe('stored records', () => {
  it('loads ten years of weigh-ins after reopening', async () => {
    const weighIns = buildDailyWeighIns({ dayCount: 3650, weightKg: 80 });
    const { readStoredJournal } = await openTestDatabase({ weighIns });

    expect((await readStoredJournal()).weighIns).toEqual(weighIns);
  });

  it('stores more records than one write batch holds', async () => {
    const weighIns = buildDailyWeighIns({ dayCount: 5001, weightKg: 80 });
    const { readStoredJournal } = await openTestDatabase({ weighIns });

    expect((await readStoredJournal()).weighIns).toHaveLength(5001);
  });

  it.each([`'); DROP TABLE weigh_ins; --`, 'a\u0000b', '"\\\n😀', '\ud83d'])(
    'keeps the note %j as text',
    async (note) => {
      const { readStoredJournal } = await openTestDatabase({ weighIns: [buildWeighIn({ note })] });

      expect((await readStoredJournal()).weighIns[0].note).toBe(note);
    },
  );

  it.each([0.1 + 0.2, 1e-7, 999.9999999999999])('keeps every digit of %d', async (doseMg) => {
    const { readStoredJournal } = await openTestDatabase({
      injections: [buildInjection({ doseMg })],
    });

    expect((await readStoredJournal()).injections[0].doseMg).toBe(doseMg);
  });

  it('loads weigh-ins that were stored newest first in date order', async () => {
    const weighIns = buildDailyWeighIns({ dayCount: 3, weightKg: 80 });
    const { readStoredJournal } = await openTestDatabase({ weighIns: [...weighIns].reverse() });

    expect((await readStoredJournal()).weighIns).toEqual(weighIns);
  });

  it('inserts a backdated weigh-in in date order', async () => {
    const weighIns = buildDailyWeighIns({ dayCount: 2, weightKg: 81, endWeightKg: 83 });
    const { database } = await openTestDatabase({ weighIns });

    const measuredAt = getTimestampDaysAgo(1, '20:00');
    await upsertWeighIns(database, [buildWeighIn({ measuredAt, weightKg: 82 })]);

    expect(database.getJournal().weighIns.map(({ weightKg }) => weightKg)).toEqual([81, 82, 83]);
  });

  it('drops an optional field that an update omits', async () => {
    const weighIn = buildWeighIn();
    const { database, readStoredJournal } = await openTestDatabase({
      weighIns: [{ ...weighIn, bodyFatPct: 30 }],
    });

    await upsertWeighIns(database, [weighIn]);

    expect((await readStoredJournal()).weighIns).toStrictEqual([weighIn]);
  });

  it('stores a record again under a deleted id', async () => {
    const weighIn = buildWeighIn({ note: 'first' });
    const { database } = await openTestDatabase({ weighIns: [weighIn] });

    await database.runTransaction(async (transaction) => {
      await transaction.upsertRecords('weighIns', [{ ...weighIn, note: 'second' }]);
      await transaction.deleteRecords('weighIns', [weighIn.id]);
      await transaction.upsertRecords('weighIns', [{ ...weighIn, note: 'third' }]);
      await transaction.deleteRecords('weighIns', [weighIn.id]);
      await transaction.upsertRecords('weighIns', [{ ...weighIn, note: 'fourth' }]);
      await transaction.upsertRecords('weighIns', [{ ...weighIn, note: 'fifth' }]);
    });

    expect(database.getJournal().weighIns).toEqual([{ ...weighIn, note: 'fifth' }]);
  });

  it('rejects a record that violates its schema', async () => {
    const { database } = await openTestDatabase();

    await expect(upsertWeighIns(database, [buildWeighIn({ weightKg: 19.9 })])).rejects.toThrow(
      /weightKg/,
    );
  });

  it('leaves no text of a deleted record in the file', async () => {
    const weighIn = buildWeighIn({ note: 'private-note-text' });
    const { database, filePath } = await openTestDatabase({ weighIns: [weighIn] });
    expect(readFileSync(filePath).includes('private-note-text')).toBe(true);

    await database.runTransaction((transaction) =>
      transaction.deleteRecords('weighIns', [weighIn.id]),
    );

    expect(readFileSync(filePath).includes('private-note-text')).toBe(false);
  });

  it('leaves no earlier text of an updated record in the file', async () => {
    const weighIn = buildWeighIn({ note: 'private-note-text '.repeat(500) });
    const { database, filePath } = await openTestDatabase({ weighIns: [weighIn] });

    await upsertWeighIns(database, [{ ...weighIn, note: '' }]);

    expect(readFileSync(filePath).includes('private-note-text')).toBe(false);
  });
});

describe('transactions', () => {
  it('notifies a subscriber once for writes to two collections', async () => {
    const { database } = await openTestDatabase();
    const listener = jest.fn();
    database.subscribeToCommits(listener);

    await writeTwoCollections(database);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('hides a write from readers until the commit', async () => {
    const { database } = await openTestDatabase();

    const uncommittedWeighIns = await database.runTransaction(async (transaction) => {
      await transaction.upsertRecords('weighIns', [buildWeighIn()]);
      return database.getJournal().weighIns;
    });

    expect(uncommittedWeighIns).toEqual([]);
  });

  it('runs concurrent transactions in order', async () => {
    const { database } = await openTestDatabase();

    const [, weighInCount] = await Promise.all([
      upsertWeighIns(database, [buildWeighIn()]),
      database.runTransaction(async (transaction) => transaction.getJournal().weighIns.length),
    ]);

    expect(weighInCount).toBe(1);
  });

  it.each([0, 1, 2, 3, 4, 5])('stores nothing when statement %i fails', async (failingIndex) => {
    const { database, sqlFaults, readStoredJournal } = await openTestDatabase();
    let statementIndex = 0;
    sqlFaults.failStatementOnce(() => statementIndex++ === failingIndex);

    await expect(writeTwoCollections(database)).rejects.toThrow('SQLITE_IOERR');

    expect(await readStoredJournal()).toMatchObject({ weighIns: [], chapters: [] });
  });

  it.each([1, 2, 3, 4])('rejects an update when statement %i fails', async (failingIndex) => {
    const weighIn = buildWeighIn();
    const { database, sqlFaults } = await openTestDatabase({ weighIns: [weighIn] });
    let statementIndex = 0;
    sqlFaults.failStatementOnce(() => statementIndex++ === failingIndex);

    await expect(upsertWeighIns(database, [{ ...weighIn, note: 'changed' }])).rejects.toThrow(
      'SQLITE_IOERR',
    );
  });

  it('publishes only the later write after a rollback', async () => {
    const { database, sqlFaults } = await openTestDatabase();
    sqlFaults.failNextWrite();
    await expect(writeTwoCollections(database)).rejects.toThrow('SQLITE_IOERR');

    const weighIn = buildWeighIn();
    await upsertWeighIns(database, [weighIn]);

    expect(database.getJournal()).toMatchObject({ weighIns: [weighIn], chapters: [] });
  });
});

describe('opening', () => {
  it('leaves a corrupt file unchanged', async () => {
    const { filePath, openDatabase } = createTestStorage();
    const corruptContent = 'not a database'.repeat(100);
    writeFileSync(filePath, corruptContent);

    await expect(openDatabase()).rejects.toThrow('not a database');

    expect(readFileSync(filePath, 'utf8')).toBe(corruptContent);
  });

  it.each(Array.from({ length: 30 }, (_, index) => index))(
    'loads the journal on retry after opening statement %i failed',
    async (failingIndex) => {
      const weighIns = [buildWeighIn()];
      const { database, openDatabase, sqlFaults } = await openTestDatabase({ weighIns });
      await database.closeDatabase();
      let statementIndex = 0;
      sqlFaults.failStatementOnce(() => statementIndex++ === failingIndex);
      await expect(openDatabase()).rejects.toThrow();

      expect((await openDatabase()).getJournal().weighIns).toEqual(weighIns);
    },
  );
});
