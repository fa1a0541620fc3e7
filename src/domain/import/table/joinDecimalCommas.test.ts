import { previewFile, runPipeline } from '../../../../test/importFiles';

const DECIMAL = { commaMeaning: 'decimal' } as const;

/** Prepends a date column to `titles` and to each of `rows`. */
function buildLines(titles: string, ...rows: string[]) {
  return [`Date,${titles}`, ...rows.map((row, index) => `2026-03-1${index},${row}`)];
}

describe.each([
  ['a body fat column', buildLines('Kg,Body fat', '91,4')],
  ['a column with larger values', buildLines('Kg,Body fat', '91,4', '91.6,31.2')],
  ['a column with smaller values', buildLines('Kg,Body fat', '91,40', '91.6,34.9')],
  ['a note column as grams', buildLines('Kg,Note', '91,400')],
  ['a column with erratic values', buildLines('Kg,Body fat', '91,40', '91,34')],
  ['an unread column', buildLines('Kg,Waist', '91,4', '91.6,101')],
  ['a note column', buildLines('Kg,Note', '91,40', '91.6,tired')],
  ['the start of a note', buildLines('Kg,Note', '91,4 after a run', '91,6 tired')],
  ['a cell too many', buildLines('Kg,Body fat,Note', '91,40,31.2,tired', '91.6,31.2,')],
  ['a cell too many in every row', buildLines('Kg', '91,40', '91,45')],
  ['the note of a metric', buildLines('Type,Value,Note', 'Weight,91,4 kg')],
])('a decimal that is split into %s', (_, lines) => {
  it('raises a question', async () => {
    expect(await runPipeline(lines)).toEqual({ questions: ['commaMeaning'] });
  });

  it('is rejoined on request', async () => {
    expect((await previewFile(lines, DECIMAL)).weighIns[0].weightKg).toBe(91.4);
  });
});

it.each([
  ['steady two-digit values', buildLines('Kg,Body fat', '91,35', '90,30')],
  ['a value like those of other rows', buildLines('Kg,Body fat', '91,40', '91.6,35.0')],
  ['a digit like those of other rows', buildLines('Kg,Mood', '91,3', '91.6,7')],
  ['a note with a number, among decimals', buildLines('Kg,Note', '91,5 km run', '91.6,')],
  ['a zero', buildLines('Kg,Body fat', '91,0')],
  ['a space', buildLines('Kg,Mood', '91, 4')],
  ['a semicolon, after another number', ['Date;Week;Kg;Note', '2026-03-14;3;91;2.5']],
  ['a semicolon', ['Date;Kg;Note', '2026-03-14;91;4']],
])('reads a whole number before %s without a question', async (_, lines) => {
  expect((await previewFile(lines)).weighIns[0].weightKg).toBe(91);
});

it('asks about a split number under stones without a pounds column', async () => {
  expect(await runPipeline(buildLines('Weight (st),Note', '13,7'))).toEqual({
    questions: ['commaMeaning'],
  });
});

it('keeps two values on request', async () => {
  const { weighIns } = await previewFile(buildLines('Kg,Body fat', '71,9'), {
    commaMeaning: 'delimiter',
  });

  expect(weighIns).toMatchObject([{ weightKg: 71, bodyFatPct: 9 }]);
});

it('rejoins every decimal of a row', async () => {
  const { weighIns } = await previewFile(buildLines('Kg,Fat,Note', '91,4,31,2,tired'), DECIMAL);

  expect(weighIns).toMatchObject([{ weightKg: 91.4, bodyFatPct: 31.2, note: 'tired' }]);
});

it('keeps the note that follows a rejoined decimal', async () => {
  const { weighIns } = await previewFile(buildLines('Kg,Note', '91,4 kg after a run'), DECIMAL);

  expect(weighIns).toMatchObject([{ weightKg: 91.4, note: 'after a run' }]);
});

it('fails a row in which a decimal before the weight is split', async () => {
  const { rowErrors } = await previewFile(buildLines('Waist,Kg,Note', '101,25,91.4', '101,91.6,'));

  expect(rowErrors).toEqual([
    {
      rowNumber: 2,
      message: 'Its numbers seem shifted into the note. A value with a comma needs quotes.',
    },
  ]);
});

it('fails a row that can be rejoined in two ways', async () => {
  const { rowErrors } = await previewFile(buildLines('Kg,Fat', '91,4,31,2', '91,31,2'), DECIMAL);

  expect(rowErrors).toEqual([{ rowNumber: 3, message: '“91,31,2” isn’t a weight.' }]);
});

it.each([
  ['Drug,Dose (mg),Site', 'Wegovy,0,25'],
  ['Kg,Wegovy (mg),Note', '91.4,0,25,first dose'],
])('rejoins the dose under %s', async (titles, row) => {
  const { injections } = await previewFile(buildLines(titles, row), DECIMAL);

  expect(injections).toMatchObject([{ drug: 'Wegovy', doseMg: 0.25 }]);
});
