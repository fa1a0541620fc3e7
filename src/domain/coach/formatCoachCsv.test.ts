import { buildCoachRecords, COACH_JOURNAL, SECTION_PATTERNS } from '../../../test/coachJournal';
import { DEFAULT_SECTIONS } from './coachSections';
import { formatCoachCsv } from './formatCoachCsv';

const ALL_SECTIONS = { ...DEFAULT_SECTIONS, notes: true };
const RECORDS = buildCoachRecords(COACH_JOURNAL);

describe('formatCoachCsv', () => {
  it.each(Object.entries(SECTION_PATTERNS))('includes selected %s', (_, pattern) => {
    expect(formatCoachCsv(RECORDS, ALL_SECTIONS)).toMatch(pattern);
  });

  it.each(Object.entries(SECTION_PATTERNS))('omits unselected %s', (section, pattern) => {
    expect(formatCoachCsv(RECORDS, { ...ALL_SECTIONS, [section]: false })).not.toMatch(pattern);
  });

  it('includes averages without weights', () => {
    expect(formatCoachCsv(RECORDS, { ...ALL_SECTIONS, weights: false })).toContain('82.4,181.7');
  });

  it('never includes the tags of a weigh-in', () => {
    expect(formatCoachCsv(RECORDS, ALL_SECTIONS)).not.toMatch(/Stressed|Vomiting/);
  });

  it('includes only the days of the range', () => {
    const csv = formatCoachCsv(buildCoachRecords(COACH_JOURNAL, 2), ALL_SECTIONS);

    expect(new Set(csv.match(/2027-01-\d\d/g))).toEqual(new Set(['2027-01-07', '2027-01-08']));
  });
});
