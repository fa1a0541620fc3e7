import { previewFile, runPipeline } from '../../../test/importFiles';

const DATE = '2026-03-14';

describe('a file with 91.4 kg on March 14', () => {
  it.each([
    ['Spanish titles', 'Fecha;Peso (kg);Grasa corporal (%)\n14/03/2026;91,4;31,2'],
    ['Dutch titles', 'Datum;Tijd;Gewicht in kg\n14-03-2026;07:05;91,4'],
    ['French titles', 'Date de la mesure\tPoids en kilos\n14 mars 2026\t91,4'],
    ['an unknown date title', `Data,Peso (kg)\n${DATE},91.4`],
    ['upper-case keys', `MEASUREDAT|WEIGHTKG\n${DATE}|91.4`],
    ['full-width characters', `Date,Weight（kg）\n${DATE},９１.４`],
    ['an exponent', `Date,Weight (kg)\n${DATE},9.14E+01`],
    ['title rows', `My log\nExported,2026-05-01\nGoal,70 lb\n\nDate,Weight (kg)\n${DATE},91.4`],
    ['the unit in the title row', `Weight log (kg)\nDate,Weight\n${DATE},91.4`],
    ['a row of units', `Date,Weight,Fat\n,kg,%\n${DATE},91.4,31.2`],
    ['a unit column', `Date,Weight,Unit\n${DATE},91.4,Kilograms`],
    ['a display unit beside a labeled weight', `date,weight_kg,unit\n${DATE},91.4,lb`],
    [
      'a weight in the second of two units',
      `Date,Weight (kg),Weight (lb)\n${DATE},,201.5\n2026-03-15,0,`,
    ],
    ['a totals row', `Date,Weight (kg)\n${DATE},91.4\nAverage:,91.4`],
    ['mixed line ends', `Date,Weight (kg)\r\n\r${DATE},91.4\n , \r\n`],
    ['spaces before quoted cells', 'Weight (kg), Date\n91.4, "Mar 14, 2026"'],
    ['a code fence', `\`\`\`csv\nDate,Weight (kg)\n${DATE},91.4\n\`\`\``],
    ['a Markdown table', `| Date | Weight |\n|---|---|\n| ${DATE} | 91.4 kg |`],
    ['lines from a notes app', 'My weights\n14 Mar 2026: 91.4 kg'],
    ['a dash between date and weight', '3/14/26 - 91,4kg'],
    ['columns aligned with spaces', `Date        Time   Weight (kg)\n${DATE}  07:05  91.4`],
    ['a question as a title', `Timestamp,What is your weight? (kg)\n${DATE},91.4`],
    ['a text row inside the table', `Day,Date,Kg,Notes\nWeek 2,,,Start\nMon,,,\nSat,${DATE},91.4,`],
    ['a summary beside the table', `Date,Kg,,,\n,,,Start date,Goal\n${DATE},91.4,,2026-01-01,80`],
    ['a goal above a repeated header', `Goal: 70 kg\nDate,Kg\n${DATE},91.4\nDate,Kg\n2026-04-01,`],
    ['no header', `${DATE},91.4,kg`],
    ['year, month and day columns', 'Year,Month,Day,Weight (kg)\n2026,March,14,91.4'],
    ['a day counter', `Day,Date,Kg\n73,${DATE},91.4`],
    ['a weekday column', `Day,Week of,Weight (kg)\nSat,${DATE},91.4`],
    [
      'derived weights first',
      `Date,Start weight (kg),Goal weight (kg),Current weight (kg)\n${DATE},99,80,91.4`,
    ],
    [
      'a qualified weight beside an average',
      `Date,Average weight (kg),Morning weight (kg)\n${DATE},92,91.4`,
    ],
    ['a creation date first', `Created,Weighed,Weight (kg)\n2026-05-01,${DATE},91.4`],
    [
      'a table of goals',
      `Goals\nDate,Weight (kg)\n2026-06-01,80\n\nLog\nDate,Weight (kg)\n${DATE},91.4`,
    ],
    ['another table first', `Date,Steps\n${DATE},90\n\nDate,Weight (kg)\n${DATE},91.4`],
    ['a date row with other cells', `Time,Weight,Source\n${DATE},,scale\n7:05 AM,91.4 kg,scale`],
    [
      'similar metrics',
      `type,startDate,unit,value\nBodyMassIndex,${DATE},count,29.5\nWeight (goal),${DATE},kg,80\nBodyMass,${DATE},kg,91.4`,
    ],
    ['a body weight in a workout log', `Date,Weight (kg),Reps,Bodyweight (kg)\n${DATE},60,8,91.4`],
    ['JSON Lines', `{"date":"${DATE}","weight_kg":91.4}\n{"date":"2026-03-15"}\n`],
    [
      'JSON with a root unit',
      { unit: 'kg', date: '2026-05-01', weight: 88, entries: [{ day: DATE, weight: 91.4 }] },
    ],
    [
      'JSON with a nested quantity',
      [{ time: DATE, weight: { value: 91.4, unit: 'kg' }, goal: { weight: 80 } }],
    ],
    ['JSON keyed by date', { unit: 'kg', weights: { [DATE]: 91.4 } }],
    [
      'JSON keyed by id',
      { a1: { createdAt: DATE, weightKg: 91.4 }, b2: { createdAt: '2026-03-15' } },
    ],
    [
      'JSON lists named by metric',
      {
        steps: [{ date: DATE, value: 90 }],
        weight: [{ date: DATE, value: '91.4 kg', type: 'manual' }],
      },
    ],
    [
      'JSON with a user and goals',
      {
        user: { startDate: '2026-01-01', weightKg: 99 },
        goals: [{ date: '2026-06-01', weightKg: 80 }],
        log: [{ date: DATE, weightKg: 91.4 }],
      },
    ],
    [
      'JSON rows',
      [
        ['Date', 'Weight (kg)'],
        [DATE, 91.4],
      ],
    ],
    ['one JSON object', { date: DATE, weightKg: 91.4, tags: ['morning'] }],
  ])('reads with %s', async (_, content) => {
    const preview = await previewFile(
      typeof content === 'string' ? content : JSON.stringify(content),
    );

    expect(preview).toMatchObject({
      weighIns: [{ measuredAt: expect.stringContaining(DATE), weightKg: 91.4 }],
      rowErrors: [],
    });
  });
});

describe('stones', () => {
  it.each([
    ['Weight', '13 st 7 lb'],
    ['Weight', '13st 7'],
    ['Weight (stone)', '13.50'],
    ['Weight', '13st 7lbs.'],
    ['Weight (st)', '13:7'],
    ['Weight (st lb)', '13.7'],
    ['St,Lbs', '13,7'],
    ['Pounds,Stones', '7,13'],
    ['Weight (st),Weight (lb)', '13,7'],
    ['Weight (st),Weight (lb)', '13.5,189'],
  ])('reads %s with %s as 13 st 7 lb', async (titles, cells) => {
    const { weighIns } = await previewFile([`Date,${titles}`, `${DATE},${cells}`]);

    expect(weighIns).toMatchObject([{ weightKg: 85.73 }]);
  });

  it.each([
    ['decimal', 83.19],
    ['pounds', 87.09],
  ] as const)('reads 13.10 in %s notation as %s kg', async (stoneNotation, weightKg) => {
    const { weighIns } = await previewFile(`Date,Stone\n${DATE},13.10`, { stoneNotation });

    expect(weighIns).toMatchObject([{ weightKg }]);
  });

  it('takes decimal notation from a value whose decimals exceed 13', async () => {
    const { weighIns } = await previewFile(`Date,Stone\n${DATE},13.5\n2026-03-15,13.14`);

    expect(weighIns[0].weightKg).toBe(85.73);
  });
});

describe('questions', () => {
  it.each([
    ['unit', 'a bare weight', `Date,Weight\n${DATE},380`],
    ['unit', 'a weight titled with two units', `Date,Weight (kg/lb)\n${DATE},91.4`],
    ['unit', 'a unit in only some cells', `Date,Weight\n${DATE},91.4 kg\n2026-03-15,91`],
    ['unit', 'a unit only in a goal', `Goal weight: 70 kg\nDate,Weight\n${DATE},91.4`],
    ['dateOrder', 'only dates like 03/04/2026', 'Date,Kg\n03/04/2026,80\n05/04/2026,81'],
    ['stoneNotation', 'decimals up to 13', `Date,Weight (st)\n${DATE},13.5\n2026-03-15,13.13`],
    ['stoneNotation', 'the unit in the cell', `Date,Weight\n${DATE},13.5 st`],
    ['dateOrder', 'dotted dates', 'Date,Kg\n03.04.2026,80'],
    ['dateOrder', 'dates after a weekday', 'Date,Kg\nFri 03/04/2026,80'],
    ['dateOrder', 'dates after a time', 'Date,Kg\n07:05 03/04/2026,80'],
    [
      'dateOrder',
      'an impossible date as the only evidence',
      'Date,Kg\n03/04/2026,80\n31/02/2026,81',
    ],
    ['dateOrder', 'dates in both orders', 'Date,Kg\n03/04/2026,80\n13/04/2026,81\n04/14/2026,82'],
    ['columns', 'a weight column per person', `Date,A weight (kg),B weight (kg)\n${DATE},80,60`],
    ['columns', 'two equal titles', `Date,Weight (kg),Weight (kg)\n${DATE},80,60`],
    ['columns', 'only a trend', `Date,Trend weight (kg)\n${DATE},80`],
    ['columns', 'heart rates', `Date,Heart rate\n${DATE},80`],
    ['columns', 'another metric in kg', `Date,Type,Value,Unit\n${DATE},Lean body mass,60,kg`],
    ['columns', 'lifted weights', `Date,Exercise,Weight (kg),Reps\n${DATE},Squat,82.5,5`],
    [
      'profileName',
      'a table per person',
      `Profile 1\nDate,Kg\n${DATE},80\nProfile 2\nDate,Kg\n${DATE},60`,
    ],
  ])('asks for the %s with %s', async (question, _, content) => {
    expect(await runPipeline(content)).toEqual({ questions: [question] });
  });

  it('asks for the unit of Fitbit keys with ISO dates', async () => {
    const content = JSON.stringify({ weight: [{ logId: 1, date: DATE, weight: 91.4 }] });

    expect(await runPipeline(content)).toEqual({ questions: ['unit'] });
  });

  it.each([
    ['a later date', 'Date,Kg\n03/04/2026,80\n03/14/2026,81'],
    ['the title', 'Date (MM/DD/YYYY),Kg\n03/04/2026,80'],
  ])('takes the date order from %s', async (_, content) => {
    const { weighIns } = await previewFile(content);

    expect(weighIns[0].measuredAt).toContain('2026-03-04');
  });
});
