import { buildFile, previewFile, runPipeline } from '../../../test/importFiles';
import { readImportFile } from './readImportFile';

function nestRecord(depth: number) {
  return `${'['.repeat(depth - 1)}{"date":"2026-03-14","kg":80}${']'.repeat(depth - 1)}`;
}

function repeatRow(rowCount: number) {
  return `Date,Kg\n${'2026-03-14,80\n'.repeat(rowCount)}`;
}

it.each([
  ['an empty file', 'That file is empty', ''],
  ['a byte order mark alone', 'That file is empty', '\uFEFF\r\n'],
  ['a header alone', 'That file has column names but no rows', 'Date,Weight\n'],
  ['a photo', 'That file isn’t CSV or JSON in UTF-8', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['XML', 'That file isn’t CSV or JSON in UTF-8', '<?xml version="1.0"?>\n<HealthData/>'],
  ['RTF', 'That file isn’t CSV or JSON in UTF-8', '{\\rtf1 2026-03-14 80 kg}'],
  ['UTF-16', 'That file isn’t CSV or JSON in UTF-8', Buffer.from('\uFEFFDate,Kg', 'utf16le')],
  [
    'prose',
    'No dated entries in that file',
    'It was a good day, all in all.\nNothing else happened.',
  ],
  ['an empty JSON list', 'No dated entries in that file', '[]'],
  ['truncated JSON', 'That JSON file is damaged', '[{"date":"2026-03-14","kg":8'],
  ['33 levels of JSON', 'That JSON is nested over 32 levels deep', nestRecord(33)],
  ['100,000 levels of JSON', 'That JSON is nested over 32 levels deep', nestRecord(100_000)],
  ['1,001 columns', 'That file has over 1,000 columns', `Date${',a'.repeat(1000)}`],
  ['500,001 rows', 'That file has over 500,000 rows', repeatRow(500_001)],
])('refuses %s with "%s"', async (_, refusalTitle, content) => {
  expect(await runPipeline(content)).toEqual({ refusalTitle });
});

it('reads 32 levels of JSON', async () => {
  expect((await previewFile(nestRecord(32))).weighIns).toHaveLength(1);
});

it('reads 500,000 rows', async () => {
  const { table } = await readImportFile(buildFile(repeatRow(500_000)));

  expect(table.rows.at(-1).rowNumber).toBe(500_001);
});

it('reads a file of 50 MB', async () => {
  const result = await readImportFile({ ...buildFile(repeatRow(1)), sizeBytes: 50_000_000 });

  expect(result).not.toHaveProperty('refusal');
});

it('refuses a larger file before reading it', async () => {
  const readBytes = () => Promise.reject(new Error('readBytes must not be called'));

  const { refusal } = await readImportFile({ sizeBytes: 50_000_001, readBytes });

  expect(refusal.title).toBe('That file is over 50 MB');
});

it('keeps line breaks in notes across the chunks of a large file', async () => {
  const note = 'line\n'.repeat(100);

  const { table } = await readImportFile(
    buildFile(`Date,Kg,Note\n${`2026-03-14,80,"${note}"\n`.repeat(2000)}`),
  );

  expect(table.rows.filter(({ cells }) => cells[2] === note)).toHaveLength(2000);
});

it('reports increasing progress through a large file', async () => {
  const fractions: number[] = [];

  await readImportFile(buildFile(repeatRow(50_000)), async (fraction) => {
    fractions.push(fraction);
  });

  expect(fractions).toEqual([expect.closeTo(0.36), expect.closeTo(0.71)]);
});
