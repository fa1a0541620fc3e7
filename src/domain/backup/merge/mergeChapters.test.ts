import { EARLIER, mergeSeeds } from '../../../../test/backup/backupBuilders';
import { buildChapter, buildWeighIn } from '../../../../test/builders';
import type { Chapter } from '../../records/chapter';

const JUNE = { id: 'june', title: 'June', startDate: '2026-06-01', endDate: '2026-06-30' };

function mergeChapters(stored: Partial<Chapter>[], incoming: Partial<Chapter>[]) {
  return mergeSeeds(
    { chapters: stored.map(buildChapter) },
    { chapters: incoming.map(buildChapter) },
  ).chapters;
}

it.each([
  ['2026-05-01', '2026-05-31', '2026-05-01', '2026-05-31'],
  ['2026-05-01', '2026-06-01', '2026-05-01', '2026-05-31'],
  ['2026-06-30', '2026-07-10', '2026-07-01', '2026-07-10'],
  ['2026-05-20', '2026-07-10', '2026-05-20', '2026-05-31'],
  ['2026-06-15', undefined, '2026-07-01', undefined],
])(
  'beside June, trims an incoming %s to %s into %s to %s',
  (startDate, endDate, ...expectedDates) => {
    const chapters = mergeChapters([JUNE], [{ id: 'incoming', startDate, endDate }]);

    const chapter = chapters.find(({ id }) => id === 'incoming');
    expect([chapter.startDate, chapter.endDate]).toEqual(expectedDates);
  },
);

it('moves the text of a fully covered chapter into the stored one', () => {
  const chapters = mergeChapters(
    [{ ...JUNE, reflection: 'A steady month.' }],
    [
      {
        title: 'Lisbon',
        startDate: '2026-06-10',
        endDate: '2026-06-20',
        reflection: 'So many hills.',
      },
    ],
  );

  expect(chapters).toMatchObject([
    { ...JUNE, reflection: 'A steady month.\n\nLisbon\n\nSo many hills.' },
  ]);
});

it('keeps both reflections of a chapter that was renamed', () => {
  const chapters = mergeChapters(
    [{ ...JUNE, reflection: 'Slow.', updatedAt: EARLIER }],
    [{ ...JUNE, title: 'Summer', reflection: 'Steady.' }],
  );

  expect(chapters).toMatchObject([{ title: 'Summer', reflection: 'Steady.\n\nSlow.' }]);
});

it('adds a chapter that ended an open-ended one on the other phone', () => {
  const incoming = [JUNE, { startDate: '2026-07-01', endDate: undefined }];

  expect(
    mergeChapters([{ ...JUNE, endDate: undefined, updatedAt: EARLIER }], incoming),
  ).toMatchObject(incoming);
});

it('gives an incoming chapter its days from an automatic one', () => {
  const { chapters } = mergeSeeds(
    { weighIns: [buildWeighIn()] },
    { chapters: [buildChapter({ startDate: '2026-12-20', endDate: '2027-01-05' })] },
  );

  expect(chapters).toMatchObject([
    { startDate: '2026-12-20', endDate: '2027-01-05', isAutomatic: false },
    { startDate: '2027-01-06', endDate: '2027-01-31', isAutomatic: true },
  ]);
});

it('keeps one automatic chapter for a month that both journals have', () => {
  const { chapters } = mergeSeeds(
    { weighIns: [buildWeighIn()] },
    { weighIns: [buildWeighIn({ measuredAt: EARLIER })] },
  );

  expect(chapters).toMatchObject([{ title: 'January 2027' }]);
});

it('does not recreate a chapter that both journals lack', () => {
  const seed = { weighIns: [buildWeighIn()], chapters: [] };

  expect(mergeSeeds(seed, seed).chapters).toEqual([]);
});
