import { previewFile, runPipeline } from '../../../../test/importFiles';

it.each([
  'Aim weight',
  'Wedding weight',
  'Dog weight',
  'Weight (aim)',
  'Δ Weight',
  'Weight +/-',
  '🎯 Weight',
])('asks before reading "%s" as the body weight', async (title) => {
  expect(await runPipeline(`Date,${title} (kg)\n2026-03-14,80`)).toEqual({
    questions: ['columns'],
  });
});

it.each([
  ['an unknown qualifier beside an average', 'Date,Average weight (kg),Aim weight (kg)'],
  ['an unknown qualifier above a unit', ',Aim,\nDate,kg,Me'],
  ['an unknown qualifier below the title', 'Date,Weight (kg),\n,Aim,Me'],
  ['a weight beside an actual value', 'Date,Weight (kg),Actual (kg)'],
  ['only a table of goals', 'Goals\nDate,Weight (kg),Waist'],
])('asks for the weight column with %s', async (_, header) => {
  expect(await runPipeline([header, '2026-03-14,80.5,91.4'])).toEqual({ questions: ['columns'] });
});

it.each([
  ['an unknown qualifier', 'Date,Aim weight (kg),Weight (kg)'],
  ['a symbol', 'Date,🎯 Weight (kg),⚖️ Weight (kg)'],
  ['a row above the header', ',Target,Actual\nDate,kg,kg'],
  ['a row below the header', 'Date,Weight (kg),Weight (kg)\n,Target,Actual'],
])('reads the weight beside a goal that is marked by %s', async (_, header) => {
  expect(await previewFile([header, '2026-03-14,80,91.4'])).toMatchObject({
    weighIns: [{ weightKg: 91.4 }],
    rowErrors: [],
  });
});

it('joins the stones of the weight with their own pounds, not those of a goal', async () => {
  const { weighIns } = await previewFile([
    ',Target,,Actual,',
    'Date,st,lb,st,lb',
    '2026-03-14,11,2,13,7',
  ]);

  expect(weighIns).toMatchObject([{ weightKg: 85.73 }]);
});

it('lists a metric with an unknown qualifier as unread', async () => {
  const preview = await previewFile([
    'Date,Type,Value,Unit',
    '2026-03-14,Weight (aim),80,kg',
    '2026-03-14,Weight (Apple Health),91.4,kg',
  ]);

  expect(preview).toMatchObject({
    weighIns: [{ weightKg: 91.4 }],
    unreadColumnTitles: ['Weight (aim)'],
  });
});

it('fails a row whose type is a goal', async () => {
  const preview = await previewFile([
    'Date,Type,Kg',
    '2026-03-14,Actual,91.4',
    '2026-06-01,Goal,80',
  ]);

  expect(preview).toMatchObject({
    weighIns: [{ weightKg: 91.4 }],
    rowErrors: [{ rowNumber: 3, message: '“Goal” marks a row that isn’t a weigh-in.' }],
  });
});

it.each([
  ['Actual', 'Aim', [91.4]],
  ['Weight', 'Aim', [91.4]],
  ['Bluetooth', 'Typed', [91.4, 80]],
])(
  'reads from rows of the types %s and %s the weights %j',
  async (firstType, secondType, expectedKg) => {
    const { weighIns } = await previewFile([
      'Date,Type,Kg',
      `2026-03-14,${firstType},91.4`,
      `2026-06-01,${secondType},80`,
    ]);

    expect(weighIns.map(({ weightKg }) => weightKg)).toEqual(expectedKg);
  },
);

it('asks which table to read when only the second has a title', async () => {
  expect(await runPipeline('Date,Kg\n2026-03-14,91.4\nAims\nDate,Kg\n2026-06-01,80')).toEqual({
    questions: ['profileName'],
  });
});

it('asks for the weight column of a file that also has injections', async () => {
  expect(await runPipeline(['Date,Aim weight (kg),Drug,Dose', '2026-03-14,80,Zepbound,5'])).toEqual(
    { questions: ['columns'] },
  );
});
