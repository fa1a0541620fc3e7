import fc from 'fast-check';
import { restoreBackup } from '../../src/database/operations/backupOperations';
import { deleteChapter, saveChapter } from '../../src/database/operations/chapterOperations';
import { deleteWeighIn, saveWeighIn } from '../../src/database/operations/weighInOperations';
import {
  createBackup,
  encodeBackupPayload,
  parseBackupPayload,
} from '../../src/domain/backup/backupPayload';
import { findConflictingChapter } from '../../src/domain/chapters/planChapterSave';
import { buildChapter, buildWeighIn, getDateDaysAgo, getTimestampDaysAgo, NOW } from '../builders';
import { openTestDatabase } from '../testDatabase';
import { buildBackup } from './backupBuilders';

// Each operation takes a transaction and the backups made after the operations before it.

const weighInId = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const daysAgo = fc.nat(70);

const weighInSave = fc
  .tuple(
    weighInId,
    daysAgo.map((dayCount) => getTimestampDaysAgo(dayCount)),
  )
  .map(
    ([id, measuredAt]) =>
      (transaction) =>
        saveWeighIn(transaction, buildWeighIn({ id, measuredAt })),
  );

const weighInDeletion = weighInId.map(
  (id) => (transaction) => deleteWeighIn(transaction, { id, externalId: id }),
);

/** Edits the chapter at `index`, or starts a new one if there is none. */
const chapterSave = fc
  .record({ index: fc.nat(4), startDaysAgo: daysAgo, dayCount: fc.option(fc.nat(30)) })
  .map(({ index, startDaysAgo, dayCount }) => async (transaction) => {
    const { chapters } = transaction.getJournal();
    const draft = buildChapter({
      id: chapters[index]?.id ?? transaction.createId(),
      startDate: getDateDaysAgo(startDaysAgo),
      endDate: dayCount === null ? undefined : getDateDaysAgo(startDaysAgo - dayCount),
    });
    if (!findConflictingChapter(chapters, draft)) {
      await saveChapter(transaction, draft);
    }
  });

const chapterDeletion = fc
  .nat(2)
  .map(
    (index) => (transaction) =>
      deleteChapter(transaction, transaction.getJournal().chapters[index]?.id ?? 'unknown'),
  );

const backupRestore = fc.record({ index: fc.nat(), mode: fc.constantFrom('merge', 'replace') }).map(
  ({ index, mode }) =>
    (transaction, backups) =>
      restoreBackup(transaction, backups[index % backups.length], mode),
);

const operationSequence = fc.array(
  fc.oneof(weighInSave, weighInDeletion, chapterSave, chapterDeletion, backupRestore),
  { minLength: 30 },
);

it('accepts the backup of a journal after any sequence of write operations', async () => {
  const { database } = await openTestDatabase();

  await fc.assert(
    fc.asyncProperty(operationSequence, async (operations) => {
      const backups = [buildBackup()];
      await database.runTransaction((transaction) =>
        restoreBackup(transaction, backups[0], 'replace'),
      );
      for (const runOperation of operations) {
        await database.runTransaction((transaction) => runOperation(transaction, backups));
        const backup = createBackup(database.getJournal(), NOW);
        backups.push(backup);

        expect(parseBackupPayload(encodeBackupPayload(backup))).toEqual(backup);
      }
    }),
    { seed: 1, numRuns: 8 },
  );
});
