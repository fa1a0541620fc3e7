import { buildWeighIn } from '../../../test/builders';
import { previewFile } from '../../../test/importFiles';

const NEW_YORK = { unit: 'kg', timeZoneName: 'America/New_York' } as const;

describe('times', () => {
  it.each(['America/New_York', 'Pacific/Auckland'])(
    'keeps a date without a time in %s',
    async (timeZoneName) => {
      const { weighIns } = await previewFile('2026-08-26,80', { unit: 'kg', timeZoneName });

      expect(weighIns).toMatchObject([
        { measuredAt: expect.stringContaining('2026-08-26'), isDateOnly: true },
      ]);
    },
  );

  it.each([
    ['a time column', '2025-04-07,8:30:00 AM,72.5', '2025-04-07T08:30:00-04:00'],
    [
      'a time column beside midnight',
      'Date,Time,Weight\n2025-04-07 00:00,8:30,72.5',
      '2025-04-07T08:30:00-04:00',
    ],
    [
      'an AM/PM column',
      'Date,Time,AM/PM,Weight\n2025-04-07,8:30,PM,72.5',
      '2025-04-07T20:30:00-04:00',
    ],
    ['UTC', '2026-01-14T00:20:05Z,80', '2026-01-13T19:20:05-05:00'],
    [
      'a title that says UTC',
      'Date (UTC),Weight\n2026-01-14 00:20,80',
      '2026-01-13T19:20:00-05:00',
    ],
    ['a local offset', '2026-01-14T00:20:05+05:30,80', '2026-01-14T00:20:05+05:30'],
    ['a time in the daylight saving gap', '2026-03-08 02:30,80', '2026-03-08T02:30:00-05:00'],
    ['a later time today', '2027-01-08 23:00,80', '2027-01-08T23:00:00-05:00'],
  ])('reads %s in New York', async (_, content, measuredAt) => {
    expect((await previewFile(content, NEW_YORK)).weighIns).toMatchObject([{ measuredAt }]);
  });
});

describe('weights', () => {
  it.each([
    ['31/02/2026,80', '“31/02/2026” isn’t a valid date with a day, month and year.'],
    ['2027-01-09,80', '“2027-01-09” is in the future.'],
    [',80', 'The date is missing.'],
    ['2026-03-02;80', '“2026-03-02;80” isn’t a valid date with a day, month and year.'],
    ['2026-03-02,NaN', '“NaN” isn’t a weight.'],
    ['2026-03-02,80 cm', '“80 cm” isn’t a weight.'],
    ['2026-03-02,"80', '“"80” isn’t a weight.'],
    ['2026-03-02,-1', '“-1” is below the lowest weight, 20 kg.'],
    ['2026-03-02,19.99', '“19.99” is below the lowest weight, 20 kg.'],
    ['2026-03-02,400.01', '“400.01” is above the highest weight, 400 kg.'],
    ['2026-03-02,44 lb', '“44 lb” is below the lowest weight, 44.1 lb.'],
    [
      '2026-03-02,80,5',
      'It has more cells than the file has columns. A value with a comma needs quotes.',
    ],
  ])('fails only the row %s', async (line, message) => {
    const preview = await previewFile(['Date,Kg', '2026-03-01,20.0', '', line, '2026-03-03,400']);

    expect(preview).toMatchObject({
      weighIns: [{ weightKg: 20 }, { weightKg: 400 }],
      rowErrors: [{ rowNumber: 4, message }],
    });
  });

  it.each(['', '--', '0', '0.0 kg', 'null', 'n/a'])(
    'skips the weight "%s" without an error',
    async (cell) => {
      const preview = await previewFile(['Date,Kg', '2026-03-01,80', `2026-03-02,${cell}`]);

      expect(preview).toMatchObject({ weighIns: [{ weightKg: 80 }], rowErrors: [] });
    },
  );

  it('reads one decimal comma among decimal points', async () => {
    const { weighIns } = await previewFile(['Date,Kg', '2026-03-01,110.2', '2026-03-02,"109,6"']);

    expect(weighIns).toMatchObject([{ weightKg: 110.2 }, { weightKg: 109.6 }]);
  });
});

describe('body composition at 80 kg', () => {
  it.each([
    ['Body fat', '2', 2],
    ['Body fat', '70', 70],
    ['Body fat', '1.9', undefined],
    ['Body fat', '70.1', undefined],
    ['Body fat', 'high', undefined],
    ['Body fat (%)', '0.25', 25],
    ['Body fat', '20 kg', 25],
    ['Fat mass (lb)', '44.1', 25],
    ['Fat mass', '20', undefined],
    ['Masse grasse', '20', undefined],
    ['Masse grasse (%)', '20', 20],
    ['Fat (g)', '58', undefined],
    ['Carbs,Fat', '195,58', undefined],
    ['Visceral fat', '12', undefined],
  ])('reads %s with %s as body fat %s', async (titles, cells, bodyFatPct) => {
    const { weighIns } = await previewFile([`Date,Kg,${titles}`, `2026-03-01,80.0,${cells}`]);

    expect(weighIns).toMatchObject([{ weightKg: 80, bodyFatPct }]);
  });

  it.each([
    ['132.3', 60.01],
    ['180', undefined],
  ])('reads a lean mass of %s lb as %s', async (cell, leanKg) => {
    const { weighIns } = await previewFile(['Date,Kg,Lean mass (lb)', `2026-03-01,80,${cell}`]);

    expect(weighIns).toMatchObject([{ leanKg }]);
  });

  it('counts the values that it leaves out', async () => {
    const preview = await previewFile(['Date,Kg,Fat %', '2026-03-01,80.0,99', '2026-03-02,80.0,0']);

    expect(preview.invalidCompositionCount).toBe(1);
  });

  it('gives one body fat row to neither of two weights on its date', async () => {
    const { weighIns } = await previewFile([
      'Day,Metric,Unit,Amount',
      '2026-03-01,Weight,kg,80',
      '2026-03-01,Weight,kg,81',
      '2026-03-01,Body Fat,%,25',
    ]);

    expect(weighIns.map(({ bodyFatPct }) => bodyFatPct)).toEqual([undefined, undefined]);
  });
});

it.each([
  ['after travel, short sleep', 'after travel, short sleep'],
  ['"two\r\nlines"', 'two\nlines'],
  ['"big" dinner', '"big" dinner'],
  ["'=1+1", '=1+1'],
  ["''-2", "'-2"],
  ['"\'\rlate"', '\rlate'],
  ["'twas late", "'twas late"],
  ['--', ''],
])('reads the note %j as %j', async (cell, note) => {
  const { weighIns } = await previewFile([
    'Date,Kg,Note',
    `2026-03-01,80,${cell}`,
    '2026-03-02,81,',
  ]);

  expect(weighIns).toMatchObject([{ note }, { note: '' }]);
});

it('counts duplicates of the journal together with those inside the file', async () => {
  const weighIns = [buildWeighIn({ measuredAt: '2026-03-01T07:00:00+00:00' })];

  const preview = await previewFile(
    ['Date,Kg', '2026-03-01,80', '2026-03-02,81', '2026-03-02,81'],
    {
      storedRecords: { weighIns, injections: [] },
    },
  );

  expect(preview).toMatchObject({ weighIns: [{ weightKg: 81 }], duplicateCount: 2 });
});

it('keeps the spaces of a note in a file separated by spaces', async () => {
  const { weighIns } = await previewFile(['Date Weight Note', '2026-03-01 80 kg after travel']);

  expect(weighIns).toMatchObject([{ note: 'after travel' }]);
});

it.each([
  ['a column with values', 'Date,Steps,Kg,Waist\n2026-03-01,25,80,'],
  ['another table', 'Date,Kg\n2026-03-01,80\nDate,Steps\n2026-03-01,25'],
  ['another metric', 'Date,Metric,Value\n2026-03-01,Weight,80 kg\n2026-03-01,Steps,25'],
])('lists %s as unread', async (_, content) => {
  expect((await previewFile(content)).unreadColumnTitles).toEqual(['Steps']);
});
