import { buildScenarioJournal, SCENARIOS } from '../../../dev/scenarios/scenarios';
import { buildBackup } from '../../../test/backup/backupBuilders';
import {
  buildInjection,
  buildProfile,
  buildTag,
  buildTaperPlan,
  buildWeighIn,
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
  ...buildScenarioJournal(SCENARIOS['one-month'], NOW),
  profiles: [buildProfile()],
  healthSyncStates: [{ ...createHealthSyncState(NOW), anchors: { weight: '0:12' } }],
};
const NEW_RECORDS = {
  weighIns: [buildWeighIn({ measuredAt: getTimestampDaysAgo(400) })],
  injections: [buildInjection({ injectedAt: getTimestampDaysAgo(400) })],
};
const BACKUP = buildBackup({
  ...NEW_RECORDS,
  weighIns: [
    ...NEW_RECORDS.weighIns,
    ...STORED_JOURNAL.weighIns.slice(0, 3).map((weighIn) => ({ ...weighIn, note: 'Changed' })),
  ],
  tags: [buildTag()],
  taperPlans: [buildTaperPlan()],
});

/** Fails the first statement of `operation`, then the second, and so on through COMMIT. */
async function failEachStatement(operation: Operation) {
  const { openDatabase, readStoredJournal, sqlFaults } = await openTestDatabase(STORED_JOURNAL);
  const initialJournal = await readStoredJournal();
  const failures = [];

  while (failures.at(-1)?.sql !== 'COMMIT') {
    const database = await openDatabase();
    const statements: string[] = [];
    sqlFaults.failStatementOnce((sql) => statements.push(sql) > failures.length);
    await expect(database.runTransaction(operation)).rejects.toThrow('Injected SQLITE_IOERR');
    await database.closeDatabase();
    failures.push({
      sql: statements.at(-1),
      publishedJournal: database.getJournal(),
      storedJournal: await readStoredJournal(),
    });
  }
  return { failures, initialJournal };
}

it.each<[string, Operation]>([
  ['a replacing restore', (transaction) => restoreBackup(transaction, BACKUP, 'replace')],
  ['a merging restore', (transaction) => restoreBackup(transaction, BACKUP, 'merge')],
  ['an import', (transaction) => importRecords(transaction, NEW_RECORDS)],
  ['an erase', eraseJournal],
])('leaves the journal unchanged whichever statement of %s fails', async (_, operation) => {
  const { failures, initialJournal } = await failEachStatement(operation);

  expect(failures.filter(({ sql }) => sql.startsWith('INSERT')).length).toBeGreaterThanOrEqual(4);
  for (const failure of failures) {
    expect(failure).toEqual({
      sql: failure.sql,
      publishedJournal: initialJournal,
      storedJournal: initialJournal,
    });
  }
});
