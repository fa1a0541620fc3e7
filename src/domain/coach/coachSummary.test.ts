import {
  buildDailyWeighIns,
  buildFormatter,
  buildInjection,
  buildWeighIn,
  buildWeighInSequence,
  getTimestampDaysAgo,
} from '../../../test/builders';
import { buildCoachRecords, buildDailyLog, COACH_JOURNAL } from '../../../test/coachJournal';
import { joinQuantityParts } from '../format/createWeightFormatter';
import { buildNoteExcerpts } from './buildNoteExcerpts';
import { buildCheckInTable, buildDoseTable, buildSideEffectTable } from './medicationSummary';
import { createSummaryFormatter } from './summaryTable';
import { buildRecentWeightTable, buildTrendTable, listKeyFigures } from './weightSummary';

function summarizeRecords(buildSummary, source, dayCount?: number) {
  const records = buildCoachRecords(source, dayCount);
  return buildSummary(records, createSummaryFormatter(buildFormatter(), records.range));
}

describe('listKeyFigures', () => {
  function listFigureTexts(weighIns, dayCount?: number) {
    return summarizeRecords(listKeyFigures, { weighIns }, dayCount).map(
      ({ label, parts, detail }) => `${label}: ${joinQuantityParts(parts)}, ${detail}`,
    );
  }

  it('describes the change between the first and the last weigh-in', () => {
    expect(listFigureTexts(buildWeighInSequence([100, 99, 97], 7))).toEqual([
      'First: 100.0 kg, Dec 25',
      'Latest: 97.0 kg, Jan 8',
      'Change: −3.0 kg, −3.0%',
      'Pace: −1.5 kg/wk, 3 weigh-ins',
    ]);
  });

  it('has no pace within one week', () => {
    expect(listFigureTexts(buildWeighInSequence([80, 81], 6))).toHaveLength(3);
  });

  it('ignores a weigh-in on the day before the range', () => {
    expect(listFigureTexts(buildWeighInSequence([90, 80], 30), 30)).toEqual([
      'Weight: 80.0 kg, Jan 8',
    ]);
  });

  it.each([
    [365, 'Jan 8'],
    [366, 'Jan 8, 2027'],
  ])('dates a weight in a range of %i days as %s', (dayCount, expectedDate) => {
    expect(listFigureTexts([buildWeighIn()], dayCount)).toEqual([
      `Weight: 80.0 kg, ${expectedDate}`,
    ]);
  });
});

describe('buildTrendTable', () => {
  it('starts from the same 7-day average as Charts', () => {
    const weighIns = buildDailyWeighIns({ dayCount: 21, weightKg: 100, endWeightKg: 80 });

    expect(summarizeRecords(buildTrendTable, { weighIns }, 8).rows).toEqual([
      { label: '7-day average', detail: 'Jan 1 to Jan 8', value: '90.0 kg → 83.0 kg' },
    ]);
  });

  it('omits averages that end more than a week before the last weigh-in', () => {
    const weighIns = buildWeighInSequence([85, 85, 85, ...Array(14).fill(undefined), 80]);

    expect(summarizeRecords(buildTrendTable, { weighIns })).toBeUndefined();
  });

  it('shows a single body fat value without a comparison', () => {
    const weighIns = [buildWeighIn({ bodyFatPct: 30 })];

    expect(summarizeRecords(buildTrendTable, { weighIns }).rows).toEqual([
      { label: 'Body fat', detail: 'Jan 8', value: '30.0%' },
    ]);
  });

  it('is absent for weekly weigh-ins', () => {
    const weighIns = buildWeighInSequence([100, 99, 98], 7);

    expect(summarizeRecords(buildTrendTable, { weighIns })).toBeUndefined();
  });
});

describe('buildRecentWeightTable', () => {
  it('shows the change on each of the last five days', () => {
    const weighIns = buildWeighInSequence([90, 86, 85, 85, 85.5, 83, 82.8]);

    const { rows } = summarizeRecords(buildRecentWeightTable, { weighIns });

    expect(rows.map(({ detail }) => detail).join()).toBe('−1.0 kg,0.0 kg,+0.5 kg,−2.5 kg,−0.2 kg');
  });
});

describe('buildDoseTable', () => {
  function buildWeeklyInjections(dosesMg: number[]) {
    return dosesMg.map((doseMg, index) =>
      buildInjection({ doseMg, injectedAt: getTimestampDaysAgo((dosesMg.length - 1 - index) * 7) }),
    );
  }

  it('counts only the injections within the range', () => {
    const injections = buildWeeklyInjections([5, 5, 5, 7.5]);

    expect(summarizeRecords(buildDoseTable, { injections }, 15).rows).toEqual([
      { label: 'Zepbound 5 mg', detail: 'Dec 25 to Jan 7', value: '2 shots' },
      { label: 'Zepbound 7.5 mg', detail: 'Jan 8', value: '1 shot' },
    ]);
  });

  it.each([
    ['a continued dose from the start of the range', [5, 5, 5], 'Dec 30 to Jan 8'],
    ['a new dose from its first injection', [2.5, 5, 5], 'Jan 1 to Jan 8'],
  ])('dates %s', (_, dosesMg, detail) => {
    const injections = buildWeeklyInjections(dosesMg);

    expect(summarizeRecords(buildDoseTable, { injections }, 10).rows).toMatchObject([{ detail }]);
  });

  it.each([
    [[1, 2, 3, 4, 5], undefined],
    [[1, 2, 3, 4, 5, 6], '1 earlier dose period in the CSV'],
  ])('gives the doses %j the footnote %s', (dosesMg, expectedFootnote) => {
    const injections = buildWeeklyInjections(dosesMg);

    expect(summarizeRecords(buildDoseTable, { injections }).footnote).toBe(expectedFootnote);
  });
});

describe('buildSideEffectTable', () => {
  function summarizeDays(...severitiesByDay: Record<string, number>[]) {
    const sideEffectLogs = severitiesByDay.map((severities, index) =>
      buildDailyLog(severitiesByDay.length - index, {
        symptoms: Object.entries(severities).map(([name, severity]) => ({
          key: `glp1-${name}`,
          severity,
        })),
      }),
    );
    return summarizeRecords(buildSideEffectTable, { sideEffectLogs });
  }

  it('counts the days with a severity above 0', () => {
    expect(summarizeDays({ nausea: 1 }, { nausea: 2 }, { nausea: 0 }, {}).rows).toMatchObject([
      { label: 'Nausea', value: '2 days in all', barFraction: 0.5 },
    ]);
  });

  it('counts the days at the highest severity', () => {
    const { rows } = summarizeDays({ nausea: 2 }, { nausea: 1 }, { nausea: 2 });

    expect(rows[0].detail).toBe('Moderate on 2 days');
  });

  it('lists a severe symptom before a more frequent mild one', () => {
    const { rows } = summarizeDays({ nausea: 1 }, { nausea: 1, vomiting: 3 });

    expect(rows.map(({ label }) => label)).toEqual(['Vomiting', 'Nausea']);
  });

  it('says how many symptoms do not fit', () => {
    const severities = {
      nausea: 1,
      fatigue: 1,
      vomiting: 1,
      bloating: 1,
      headache: 1,
      diarrhea: 1,
    };

    expect(summarizeDays(severities).footnote).toBe('1 more symptom in the CSV');
  });

  it('says so when every logged severity is 0', () => {
    expect(summarizeDays({ nausea: 0 }).footnote).toBe('None on the days logged');
  });
});

describe('buildCheckInTable', () => {
  it('summarizes the answers', () => {
    const taperCheckIns = [
      buildDailyLog(2, { hunger: 2, stability: 'stable' }),
      buildDailyLog(1, { hunger: 3, stability: 'up' }),
    ];

    expect(summarizeRecords(buildCheckInTable, { taperCheckIns }).rows).toEqual([
      { label: 'Average hunger', detail: 'Latest 3, on Jan 7', value: '2.5 of 5' },
      { label: 'Weight stable', detail: 'Up 1 day, down 0 days', value: '1 day' },
    ]);
  });
});

describe('buildNoteExcerpts', () => {
  it('keeps the latest three notes', () => {
    const weighIns = [buildWeighIn({ measuredAt: getTimestampDaysAgo(1), note: 'Oldest' })];

    expect(buildNoteExcerpts(buildCoachRecords({ ...COACH_JOURNAL, weighIns }))).toMatchObject({
      excerpts: [{ text: 'Injection note' }, { text: 'Symptom note' }, { text: 'Check-in note' }],
      omittedCount: 1,
    });
  });

  it.each([
    ['joins lines', 'First\n\nsecond', 'First second'],
    ['keeps 150 characters', 'a'.repeat(150), 'a'.repeat(150)],
    ['truncates at a word', `${'a'.repeat(145)} longer`, `${'a'.repeat(145)}…`],
    ['keeps surrogate pairs whole', '🙂'.repeat(151), `${'🙂'.repeat(150)}…`],
  ])('%s', (_, note, expectedText) => {
    const { excerpts } = buildNoteExcerpts(
      buildCoachRecords({ weighIns: [buildWeighIn({ note })] }),
    );

    expect(excerpts[0].text).toBe(expectedText);
  });
});
