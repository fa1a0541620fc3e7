import { formatJournalCsv, type CsvColumn } from '../export/formatJournalCsv';
import { getWeighInDay } from '../records/weighIn';
import type { CoachRecords } from './coachRecords';
import { selectSections, type SectionFlags } from './coachSections';

const WEIGHT_COLUMNS: CsvColumn[] = [
  'Weight (kg)',
  'Weight (lb)',
  'Body fat (%)',
  'Lean mass (kg)',
];

/** Tags belong to no section, so they are never included. */
export function formatCoachCsv(records: CoachRecords, sections: SectionFlags): string {
  const selectedRecords = selectSections(records, sections);
  const averageKgByDay = new Map(
    selectedRecords.averages.map(({ day, weightKg }) => [day, weightKg]),
  );
  // A weigh-in's row also carries its day's average, so the row remains without the weights.
  const weighIns = records.weighIns.map((weighIn) => ({
    ...weighIn,
    note: sections.weights ? weighIn.note : '',
    sevenDayAverageKg: averageKgByDay.get(getWeighInDay(weighIn)),
  }));

  const omittedColumns: CsvColumn[] = ['Tags'];
  if (!sections.weights) {
    omittedColumns.push(...WEIGHT_COLUMNS);
  }
  if (!sections.notes) {
    omittedColumns.push('Note');
  }
  return formatJournalCsv({ ...selectedRecords, weighIns }, omittedColumns);
}
