import fc from 'fast-check';
import {
  buildChapter,
  buildDailyWeighIns,
  buildWeighIn,
  getDateDaysAgo,
  WRITE_CONTEXT,
} from '../../../test/builders';
import { openTestDatabase } from '../../../test/testDatabase';
import { createMissingChapters } from '../../domain/chapters/automaticChapters';
import { findConflictingChapter, planChapterSave } from '../../domain/chapters/planChapterSave';
import { isDayInRange } from '../../domain/dates/epochDay';
import { getChapterRange } from '../../domain/records/chapter';
import { getWeighInDay } from '../../domain/records/weighIn';
import { deleteChapter, saveChapter } from './chapterOperations';
import { deleteWeighIn, saveWeighIn } from './weighInOperations';

const DECEMBER = buildChapter({
  title: 'December 2026',
  startDate: '2026-12-01',
  endDate: '2026-12-31',
  isAutomatic: true,
});
const TRIP = buildChapter({ title: 'Trip', startDate: '2026-12-10', endDate: '2026-12-20' });

function buildWeighInOn(date) {
  return buildWeighIn({ measuredAt: `${date}T07:00:00+00:00` });
}

async function listChaptersAfter(records, operation) {
  const { database } = await openTestDatabase(records);
  await database.runTransaction(operation);
  return database
    .getJournal()
    .chapters.map(({ title, startDate, endDate }) => [title, startDate, endDate]);
}

describe('automatic chapters', () => {
  const weighIn = buildWeighInOn('2026-12-25');

  it('covers the month of a first weigh-in', async () => {
    const chapters = await listChaptersAfter({}, (transaction) =>
      saveWeighIn(transaction, weighIn),
    );

    expect(chapters).toEqual([['December 2026', '2026-12-01', '2026-12-31']]);
  });

  it('stays automatic when it is saved without a change', async () => {
    const { database } = await openTestDatabase({ chapters: [DECEMBER], weighIns: [weighIn] });

    await database.runTransaction((transaction) => saveChapter(transaction, DECEMBER));

    expect(database.getJournal().chapters[0].isAutomatic).toBe(true);
  });

  it('covers only the free days around the weigh-in', async () => {
    const chapters = await listChaptersAfter({ chapters: [TRIP] }, (transaction) =>
      saveWeighIn(transaction, weighIn),
    );

    expect(chapters[1]).toEqual(['December 2026', '2026-12-21', '2026-12-31']);
  });

  it.each([
    ['removes an unedited', DECEMBER, 0],
    ['keeps an edited', { ...DECEMBER, isAutomatic: false }, 1],
  ])(
    '%s chapter when its last weigh-in is deleted',
    async (_description, chapter, expectedCount) => {
      const chapters = await listChaptersAfter(
        { chapters: [chapter], weighIns: [weighIn] },
        (transaction) => deleteWeighIn(transaction, weighIn),
      );

      expect(chapters).toHaveLength(expectedCount);
    },
  );

  it('follows its only weigh-in to another month', async () => {
    const chapters = await listChaptersAfter(
      { chapters: [DECEMBER], weighIns: [weighIn] },
      (transaction) =>
        saveWeighIn(transaction, { ...weighIn, measuredAt: '2026-11-25T07:00:00+00:00' }),
    );

    expect(chapters).toEqual([['November 2026', '2026-11-01', '2026-11-30']]);
  });

  it('is not recreated by an edit after it was deleted', async () => {
    const chapters = await listChaptersAfter(
      { chapters: [DECEMBER], weighIns: [weighIn] },
      async (transaction) => {
        await deleteChapter(transaction, DECEMBER.id);
        await saveWeighIn(transaction, { ...weighIn, note: 'Edited' });
      },
    );

    expect(chapters).toEqual([]);
  });
});

describe('saveChapter', () => {
  const saveTrip = (transaction) => saveChapter(transaction, TRIP);

  it('splits an automatic chapter with weigh-ins on both sides', async () => {
    const weighIns = ['2026-12-05', '2026-12-25'].map(buildWeighInOn);

    expect(await listChaptersAfter({ chapters: [DECEMBER], weighIns }, saveTrip)).toEqual([
      ['December 2026', '2026-12-01', '2026-12-09'],
      ['Trip', '2026-12-10', '2026-12-20'],
      ['December 2026', '2026-12-21', '2026-12-31'],
    ]);
  });

  it('trims an automatic chapter with weigh-ins on one side', async () => {
    const weighIns = [buildWeighInOn('2026-12-05')];

    expect(await listChaptersAfter({ chapters: [DECEMBER], weighIns }, saveTrip)).toEqual([
      ['December 2026', '2026-12-01', '2026-12-09'],
      ['Trip', '2026-12-10', '2026-12-20'],
    ]);
  });

  it('removes an automatic chapter that keeps no weigh-in', async () => {
    const weighIns = [buildWeighInOn('2026-12-15')];

    expect(await listChaptersAfter({ chapters: [DECEMBER], weighIns }, saveTrip)).toEqual([
      ['Trip', '2026-12-10', '2026-12-20'],
    ]);
  });

  it('ends an earlier open-ended chapter on the day before', async () => {
    const autumn = buildChapter({ title: 'Autumn', startDate: '2026-10-01', endDate: undefined });

    const [firstChapter] = await listChaptersAfter({ chapters: [autumn] }, saveTrip);

    expect(firstChapter).toEqual(['Autumn', '2026-10-01', '2026-12-09']);
  });

  it.each([
    ['a chapter that ends on its first day', { startDate: '2026-12-01', endDate: '2026-12-10' }],
    [
      'an open-ended chapter that starts on the same day',
      { startDate: '2026-12-10', endDate: undefined },
    ],
  ])('rejects an overlap with %s', async (_description, range) => {
    await expect(listChaptersAfter({ chapters: [buildChapter(range)] }, saveTrip)).rejects.toThrow(
      'overlaps',
    );
  });

  it('never leaves a day in two chapters', () => {
    const weighIns = buildDailyWeighIns({ dayCount: 120, weightKg: 80 });
    const days = weighIns.map(getWeighInDay);
    const draftArbitrary = fc.tuple(fc.nat(119), fc.option(fc.nat(40))).map(([daysAgo, length]) =>
      buildChapter({
        startDate: getDateDaysAgo(daysAgo),
        endDate: length === null ? undefined : getDateDaysAgo(daysAgo - length),
      }),
    );

    function applyDraft(chapters, draft) {
      if (findConflictingChapter(chapters, draft)) {
        return chapters;
      }
      const { upsertedRecords, deletedIds } = planChapterSave(
        { chapters, weighIns },
        draft,
        WRITE_CONTEXT,
      );
      const replacedIds = [...deletedIds, ...upsertedRecords.map(({ id }) => id)];
      return [...chapters.filter(({ id }) => !replacedIds.includes(id)), ...upsertedRecords];
    }

    fc.assert(
      fc.property(fc.array(draftArbitrary), (drafts) => {
        const ranges = drafts
          .reduce(applyDraft, createMissingChapters([], days, WRITE_CONTEXT))
          .map(getChapterRange);

        expect(
          days.filter((day) => ranges.filter((range) => isDayInRange(day, range)).length > 1),
        ).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
