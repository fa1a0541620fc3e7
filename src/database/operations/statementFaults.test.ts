import { buildBackup } from '../../../test/backup/backupBuilders';
import {
  buildInjection,
  buildTag,
  buildTaperPlan,
  buildWeighIn,
  buildWeighInSequence,
  getTimestampDaysAgo,
  NOW,
} from '../../../test/builders';
import { openTestDatabase } from '../../../test/testDatabase';
import { createHealthSyncState } from '../../domain/records/healthSyncState';
import type { Transaction } from '../createTransaction';
import { eraseJournal, restoreBackup } from './backupOperations';
import { importRecords } from './importOperations';

type Operation = (transaction: Transaction) => Promise<unknown>;

const STORED_JOURNAL = {
  ...buildBackup({
    weighIns: buildWeighInSequence([81, 80]),
    injections: [buildInjection()],
    tags: [buildTag({ label: 'Cycling' })],
  }).journal,
  healthSyncStates: [{ ...createHealthSyncState(NOW), anchors: { weight: '0:12' } }],
};
const NEW_RECORDS = {
  weighIns: [buildWeighIn({ measuredAt: getTimestampDaysAgo(400) })],
  injections: [buildInjection({ injectedAt: getTimestampDaysAgo(400) })],
};
const BACKUP = buildBackup({
  ...NEW_RECORDS,
  weighIns: [...NEW_RECORDS.weighIns, { ...STORED_JOURNAL.weighIns[0], note: 'Changed' }],
  tags: [buildTag()],
  taperPlans: [buildTaperPlan()],
});

/** Fails the first statement of `operation`, then the second, and so on through COMMIT. */
async function failEachStatement(operation: Operation) {
  const { database, sqlFaults } = await openTestDatabase(STORED_JOURNAL);
  const failures = [];

  while (failures.at(-1)?.sql !== 'COMMIT') {
    const statements: string[] = [];
    sqlFaults.failStatementOnce((sql) => statements.push(sql) > failures.length);
    await expect(database.runTransaction(operation)).rejects.toThrow('Injected SQLITE_IOERR');
    // Without an open connection, the next transaction loads the journal from the file.
    expect(sqlFaults.hasOpenConnection()).toBe(false);
    failures.push({
      sql: statements.at(-1),
      publishedJournal: database.getJournal(),
      storedJournal: await database.runTransaction(async ({ getJournal }) => getJournal()),
    });
  }
  return failures;
}

it.each<[string, Operation]>([
  ['a replacing restore', (transaction) => restoreBackup(transaction, BACKUP, 'replace')],
  ['a merging restore', (transaction) => restoreBackup(transaction, BACKUP, 'merge')],
  ['an import', (transaction) => importRecords(transaction, NEW_RECORDS)],
  ['an erase', eraseJournal],
])('leaves the journal unchanged whichever statement of %s fails', async (_, operation) => {
  const failures = await failEachStatement(operation);

  expect(failures.filter(({ sql }) => sql.startsWith('INSERT')).length).toBeGreaterThanOrEqual(4);
  for (const failure of failures) {
    expect(failure).toEqual({
      sql: failure.sql,
      publishedJournal: STORED_JOURNAL,
      storedJournal: STORED_JOURNAL,
    });
  }
});
