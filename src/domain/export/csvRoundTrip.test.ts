import { buildScenarioJournal, SCENARIOS } from '../../../dev/scenarios/scenarios';
import { buildInjection, buildWeighIn, NOW } from '../../../test/builders';
import { previewFile } from '../../../test/importFiles';
import type { ImportedRecords } from '../import/importedRecords';
import { EMPTY_JOURNAL, type Journal } from '../records/journal';
import { formatJournalCsv } from './formatJournalCsv';

function selectValues({ weighIns, injections }: ImportedRecords) {
  return [
    ...weighIns.map(({ measuredAt, weightKg, bodyFatPct, leanKg, note }) => ({
      measuredAt,
      weightKg,
      bodyFatPct,
      leanKg,
      note,
    })),
    ...injections.map(({ injectedAt, drug, doseMg, site, note }) => ({
      injectedAt,
      drug,
      doseMg,
      site,
      note,
    })),
  ];
}

function exportAndImport(records: Partial<Journal>) {
  return previewFile(formatJournalCsv({ ...EMPTY_JOURNAL, ...records }), {
    timeZoneName: 'Pacific/Auckland',
  });
}

describe('importing an exported CSV in another time zone', () => {
  it.each(['glp1', 'taper', 'weekly'] as const)(
    'returns the values of the %s scenario',
    async (name) => {
      const journal = buildScenarioJournal(SCENARIOS[name], NOW);

      expect(selectValues(await exportAndImport(journal))).toEqual(selectValues(journal));
    },
  );

  it.each(['glp1', 'taper'] as const)(
    'reports no error for the logs of the %s scenario',
    async (name) => {
      const { rowErrors } = await exportAndImport(buildScenarioJournal(SCENARIOS[name], NOW));

      expect(rowErrors).toEqual([]);
    },
  );

  it.each([
    '2027-01-07T07:12:30+05:30',
    '2027-01-07T23:59:00-08:00',
    '2027-01-07T00:00:00+00:00',
    '2026-09-27T02:30:00-03:30',
  ])('returns the time %s', async (timestamp) => {
    const records = {
      weighIns: [buildWeighIn({ measuredAt: timestamp, weightKg: 90.72 })],
      injections: [buildInjection({ injectedAt: timestamp, doseMg: 0.125 })],
    };

    expect(selectValues(await exportAndImport(records))).toEqual(selectValues(records));
  });

  it.each(['=1+1', '+2 reps', '-', '@home', "'=1", "'twas cold", 'Said "fine";\nleft, 🙂', 'n/a'])(
    'returns the text %j',
    async (text) => {
      const records = {
        weighIns: [buildWeighIn({ note: text })],
        injections: [buildInjection({ note: text, site: text })],
      };

      expect(selectValues(await exportAndImport(records))).toEqual(selectValues(records));
    },
  );

  it('returns a date-only weigh-in without a time', async () => {
    const { weighIns } = await exportAndImport({ weighIns: [buildWeighIn({ isDateOnly: true })] });

    expect(weighIns).toMatchObject([
      { isDateOnly: true, measuredAt: expect.stringMatching(/^2027-01-08T/) },
    ]);
  });
});
