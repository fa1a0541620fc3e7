import { previewFile } from '../../../../test/importFiles';

it.each([
  ['Medication,Dose', 'Wegovy,0.25'],
  ['Medikament,Dosis (mg)', 'Wegovy®,"0,25"'],
  ['Drug,Dose', 'Wegovy.,0.25'],
  ['Drug,mg', 'Wegovy,.25'],
  ['Drug,Dose', 'Wegovy,250 µg'],
  ['Drug,Amount,Unit', 'Wegovy,250,mcg'],
  ['Drug,Dose (mg),Units', 'Wegovy,0.25,10'],
  ['Drug,Dose', 'Wegovy 0.25 mg,0.25'],
  ['Injection', 'Wegovy (0.25mg)'],
  ['Wegovy dose (mg)', '0.25'],
  ['Wegovy', '0.25 mg'],
  ['Shot,Wegovy dose', '1,0.25'],
  ['Drug,Dose,Shot date', 'Wegovy,0.25,'],
  ['Präparat,Dosis', 'Wegovy,0.25'],
])('reads %s with %s as 0.25 mg of Wegovy', async (titles, cells) => {
  const { injections } = await previewFile([`Date,${titles}`, `2026-03-14,${cells}`]);

  expect(injections).toMatchObject([{ drug: 'Wegovy', doseMg: 0.25, isDateOnly: true }]);
});

it.each([
  ['Dose', 'Tirzepatide,10 units', '“10 units” isn’t a dose in mg.'],
  ['Dose (ml)', 'Tirzepatide,0.5', '“0.5 ml” isn’t a dose in mg.'],
  ['Dose,Unit', 'Tirzepatide,10,IU', '“10 IU” isn’t a dose in mg.'],
  ['Dose', 'Semaglutide,10', '“10” may not be in mg. Add “mg” to the column name if it is.'],
  ['Dose (mg)', 'Tirzepatide,1001', '“1001 mg” isn’t a dose between 0 and 1000 mg.'],
])('fails %s with %s', async (titles, cells, message) => {
  const preview = await previewFile([`Date,Drug,${titles}`, `2026-03-14,${cells}`]);

  expect(preview).toMatchObject({ injections: [], rowErrors: [{ rowNumber: 2, message }] });
});

it.each(['Avg Tirzepatide Level (mg)', 'Ozempic'])(
  'reads no dose from the column %s',
  async (title) => {
    expect((await previewFile([`Date,Kg,${title}`, '2026-03-14,80.0,1'])).injections).toEqual([]);
  },
);

it('reads an injection from a table with one metric per row', async () => {
  const { injections } = await previewFile([
    'Date,Type,Medication,Value,Unit',
    '2026-03-14,Weight,,80,kg',
    '2026-03-14,Injection,Zepbound,2.5,mg',
  ]);

  expect(injections).toMatchObject([{ drug: 'Zepbound', doseMg: 2.5 }]);
});

it('reports no error for the dose in a totals row', async () => {
  const { rowErrors } = await previewFile(['Date,Drug,Dose', '2026-03-14,Zepbound,5', 'Total,,5']);

  expect(rowErrors).toEqual([]);
});

it('reads a dose column for each drug', async () => {
  const { injections } = await previewFile([
    'Date,Wegovy (mg),Mounjaro (mg)',
    '2026-03-14,1.7,',
    '2026-03-21,,5',
  ]);

  expect(injections).toMatchObject([
    { drug: 'Wegovy', doseMg: 1.7 },
    { drug: 'Mounjaro', doseMg: 5 },
  ]);
});

it('fails syringe units under the name of a drug', async () => {
  const { rowErrors } = await previewFile(['Date,Tirzepatide dose (units)', '2026-03-14,10']);

  expect(rowErrors).toMatchObject([{ message: '“10 units” isn’t a dose in mg.' }]);
});

it('dates an injection by its own date column', async () => {
  const preview = await previewFile([
    'Shot date,Drug,Dose,Weigh-in date,Time,Kg',
    '2026-03-14,Zepbound,5,2026-03-17,07:05,80',
  ]);

  expect(preview).toMatchObject({
    weighIns: [{ measuredAt: '2026-03-17T07:05:00+00:00' }],
    injections: [{ injectedAt: '2026-03-14T12:00:00+00:00', isDateOnly: true }],
  });
});

it('keeps a concentration in the name of the drug', async () => {
  const { injections } = await previewFile([
    'Date,Drug,Dose',
    '2026-03-14,Tirzepatide 10 mg/ml,2.5',
  ]);

  expect(injections).toMatchObject([{ drug: 'Tirzepatide 10 mg/ml', doseMg: 2.5 }]);
});

it('keeps the weight of a row whose injection fails', async () => {
  const preview = await previewFile(['Date,Kg,Drug,Dose', '2026-03-14,80,Ozempic,18 clicks']);

  expect(preview).toMatchObject({ weighIns: [{ weightKg: 80 }], rowErrors: [{ rowNumber: 2 }] });
});

it.each([
  ['Shot', 'Yes', ''],
  ['Taken', 'x', 'Not yet'],
  ['Status', '', 'Missed'],
  ['Skipped', 'false', 'true'],
])(
  'under %s, reads the row marked "%s" but not the row marked "%s"',
  async (title, first, second) => {
    const { injections } = await previewFile([
      `Date,Drug,Dose,${title}`,
      `2026-03-14,Zepbound,2.5,${first}`,
      `2026-03-21,Zepbound,5,${second}`,
    ]);

    expect(injections).toMatchObject([{ doseMg: 2.5 }]);
  },
);

it('gives the second of two injections in a row its own note', async () => {
  const { injections } = await previewFile([
    'Date,Shot,Shot Notes',
    '2026-03-14,"Zepbound 5 mg\nZepbound 2.5 mg","\nsecond pen"',
  ]);

  expect(injections).toMatchObject([{ note: '' }, { note: 'second pen' }]);
});

it('reads a table of injections below a table of weights', async () => {
  const preview = await previewFile([
    'Date,Kg',
    '2026-03-14,80',
    '',
    'Day,Drug,Dose',
    '2026-03-15,Zepbound,5',
  ]);

  expect(preview).toMatchObject({
    weighIns: [{ weightKg: 80 }],
    injections: [{ injectedAt: '2026-03-15T12:00:00+00:00' }],
  });
});
