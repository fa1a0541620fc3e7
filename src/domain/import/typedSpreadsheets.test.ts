import { previewFile, runPipeline } from '../../../test/importFiles';

it.each([
  'Datum;Soll-Gewicht (kg);Ist (kg)\n04. März 2026;92;91,5',
  'Datum (TT.MM.JJJJ);Aktuelles Gewicht [kg];Gewicht Vorwoche [kg]\n04.03.2026;91,5;92',
  'Datum;Gewicht\n;in kg\n2026-03-04;91,5',
  'Date (jj/mm/aaaa);Pesée (kg);Poids visé (kg)\n04/03/2026;91,5;80',
  'Poids 2026\n• mercredi 4 mars 2026 : 91,5 kg',
  "Fecha;Peso (Kg.)\n4-mar-26;91'5",
  'Datum;Huidig gewicht (kg);Streef gewicht (kg)\n4 mrt 2026;91,5;80',
  'Date (YY/MM/DD),Kg\n26/03/04,91.5',
  'Date,Kg\n2026-03-04,91½',
  'Date,Kg\nMarch 2026,\n2026-03-04,91.5\n2026-03-05,#N/A\nApril\nTotal lost,3\nGoal,80',
  'Timestamp,Weight (kg),Date of weigh-in\n2026-03-09 21:10:11,91.5,2026-03-04',
  'Date,Daily weight (kg),7-day average (kg)\n2026-03-04,91.5,92',
  'Date,Weight (kg),,Goal:,80\n2026-03-04,91.5,,,',
  'Weight log\n\nMar 4, 2026 - 91.5 kg',
  'Date, Weight\nMarch 4, 2026, 91.5 kg',
])('reads %j as 91.5 kg on March 4', async (content) => {
  expect(await previewFile(content)).toMatchObject({
    weighIns: [{ measuredAt: '2026-03-04T12:00:00+00:00', weightKg: 91.5 }],
    rowErrors: [],
  });
});

it.each(['Gewicht verloren', 'Poids souhaité', 'Poids perdu', 'Peso deseado', 'Gewicht kwijt'])(
  'does not take "%s" for the body weight',
  async (title) => {
    expect(await runPipeline(`Date;${title} (kg)\n2026-03-04;24`)).toEqual({
      questions: ['columns'],
    });
  },
);

it('keeps a weigh-in whose time is a word as date-only', async () => {
  const { weighIns } = await previewFile('Date,Time,Kg\n2026-03-04,7am,92\n2026-03-05,morning,91');

  expect(weighIns[1]).toMatchObject({ weightKg: 91, isDateOnly: true });
});

it('prefers a timestamp that repeats the date column', async () => {
  const { weighIns } = await previewFile('date,timestamp,kg\n2026-03-04,2026-03-04T07:30+01:00,92');

  expect(weighIns).toMatchObject([{ measuredAt: '2026-03-04T07:30:00+01:00' }]);
});

it.each(['13 st 7 lb', '13st 7', '13 stone 7lbs'])(
  'reads %s in a list as one weight',
  async (text) => {
    const { weighIns } = await previewFile(`14/03/2026 ${text}`);

    expect(weighIns).toMatchObject([{ weightKg: 85.73 }]);
  },
);

it('does not take a weight for the year of a date that has none', async () => {
  expect(await runPipeline('14/3 91 31\n15/3 90 30')).toEqual({
    refusalTitle: 'No dated entries in that file',
  });
});

it('reads tables titled by week without a question', async () => {
  const { weighIns } = await previewFile(
    'Week 1\nDate,Kg\n2026-03-04,92\nWeek 2\nDate,Kg\n2026-03-11,91',
  );

  expect(weighIns).toMatchObject([{ weightKg: 92 }, { weightKg: 91 }]);
});

it('reads a note in the first line of a list', async () => {
  const { weighIns } = await previewFile('4 Mar 2026 92 kg after travel\n5 Mar 2026 91 kg');

  expect(weighIns).toMatchObject([{ note: 'after travel' }, { note: '' }]);
});

it('reads a note that only a later line of a list has', async () => {
  const { weighIns } = await previewFile('4 Mar 2026 - 92 kg\n5 Mar 2026 - 91 kg after travel');

  expect(weighIns).toMatchObject([{ note: '' }, { note: 'after travel' }]);
});
