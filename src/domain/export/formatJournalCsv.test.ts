import { parse } from 'papaparse';
import { buildInjection, buildWeighIn, NOW } from '../../../test/builders';
import { EMPTY_JOURNAL } from '../records/journal';
import { BUILT_IN_TAGS } from '../tags/builtInTags';
import { formatJournalCsv, type CsvColumn, type CsvRecords } from './formatJournalCsv';

const DATED_RECORD = { id: '2027-01-07', date: '2027-01-07', note: '', updatedAt: NOW };

function formatCsv(records: Partial<CsvRecords>, omittedColumns?: CsvColumn[]) {
  return formatJournalCsv({ ...EMPTY_JOURNAL, tags: BUILT_IN_TAGS, ...records }, omittedColumns);
}

function formatLines(records: Partial<CsvRecords>, omittedColumns?: CsvColumn[]) {
  return formatCsv(records, omittedColumns).slice(1).split('\r\n');
}

function formatFirstRow(records: Partial<CsvRecords>) {
  return parse(formatCsv(records), { header: true, newline: '\r\n' }).data[0];
}

describe('formatJournalCsv', () => {
  it('starts with a byte order mark', () => {
    expect(formatCsv({})).toBe('\uFEFFType,Date,Time,UTC offset');
  });

  it('writes one row per record, oldest date first', () => {
    const lines = formatLines({
      weighIns: [
        buildWeighIn({
          measuredAt: '2027-01-08T07:12:30+05:30',
          weightKg: 90.72,
          bodyFatPct: 31.5,
          leanKg: 62.14,
          tagIds: ['mood-proud', 'training-walk'],
          note: 'Slept well',
        }),
      ],
      injections: [
        buildInjection({
          injectedAt: '2027-01-06T21:00:00-08:00',
          doseMg: 2.5,
          site: 'Left thigh',
        }),
      ],
      sideEffectLogs: [
        {
          ...DATED_RECORD,
          symptoms: [
            { key: 'glp1-nausea', severity: 2 },
            { key: 'glp1-fatigue', severity: 0 },
          ],
        },
      ],
      taperCheckIns: [{ ...DATED_RECORD, hunger: 3, stability: 'stable' }],
    });

    expect(lines).toEqual([
      'Type,Date,Time,UTC offset,Weight (kg),Weight (lb),Body fat (%),Lean mass (kg),Drug,Dose (mg),Site,Symptoms,Hunger,Stability,Tags,Note',
      'Shot,2027-01-06,21:00:00,UTC-08:00,,,,,Zepbound,2.5,Left thigh,,,,,',
      'Side effects,2027-01-07,,,,,,,,,,Nausea: 2; Fatigue: 0,,,,',
      'Taper check-in,2027-01-07,,,,,,,,,,,3,stable,,',
      'Weigh-in,2027-01-08,07:12:30,UTC+05:30,90.72,200,31.5,62.14,,,,,,,Proud; Walk,Slept well',
    ]);
  });

  it('omits the optional columns that no row uses', () => {
    expect(formatLines({ weighIns: [buildWeighIn()] })[0]).toBe(
      'Type,Date,Time,UTC offset,Weight (kg),Weight (lb)',
    );
  });

  it('keeps only the rows that have a value outside omittedColumns', () => {
    const weighIns = [buildWeighIn(), buildWeighIn({ note: 'Slept well' })];

    expect(formatLines({ weighIns }, ['Weight (kg)', 'Weight (lb)'])).toEqual([
      'Type,Date,Time,UTC offset,Note',
      'Weigh-in,2027-01-08,07:00:00,UTC+00:00,Slept well',
    ]);
  });

  it('writes a supplied 7-day average in both units', () => {
    const row = formatFirstRow({ weighIns: [{ ...buildWeighIn(), sevenDayAverageKg: 90.7185 }] });

    expect(row).toMatchObject({ '7-day average (kg)': '90.72', '7-day average (lb)': '200' });
  });

  it('leaves the time of a date-only record empty', () => {
    const row = formatFirstRow({ weighIns: [buildWeighIn({ isDateOnly: true })] });

    expect(row).toMatchObject({ Date: '2027-01-08', Time: '', 'UTC offset': 'UTC+00:00' });
  });

  it('leaves out a tag that is absent from tags', () => {
    const weighIns = [buildWeighIn({ tagIds: ['glp1-nausea'] })];

    expect(formatCsv({ weighIns, tags: [] })).not.toMatch(/nausea|Tags/i);
  });

  it.each([
    ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
    ['+2 reps', "'+2 reps"],
    ['-1 notch\non the belt', "'-1 notch\non the belt"],
    ['@home', "'@home"],
    ['\t=1', "'\t=1"],
    ['\r=1', "'\r=1"],
    ["''=1", "'''=1"],
    ["'twas cold", "'twas cold"],
    ['Said "fine", then\nleft 🙂', 'Said "fine", then\nleft 🙂'],
  ])('writes the note %j as the cell %j', (note, expectedCell) => {
    expect(formatFirstRow({ weighIns: [buildWeighIn({ note })] })).toMatchObject({
      Note: expectedCell,
    });
  });

  it('escapes a formula in any text column', () => {
    const row = formatFirstRow({ injections: [buildInjection({ drug: '=1+1', site: '@A1' })] });

    expect(row).toMatchObject({ Drug: "'=1+1", Site: "'@A1" });
  });
});
