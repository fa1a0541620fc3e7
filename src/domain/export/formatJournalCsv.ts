import { unparse } from 'papaparse';
import { getLocalDate, getUtcOffset, type Timestamp } from '../dates/timestamp';
import { roundToDecimals } from '../math';
import type { Injection } from '../records/injection';
import type { Journal } from '../records/journal';
import type { SideEffectLog } from '../records/sideEffectLog';
import type { TaperCheckIn } from '../records/taperCheckIn';
import type { WeighIn } from '../records/weighIn';
import { compareStrings } from '../sortedArrays';
import { selectTagsByIds } from '../tags/tagRules';
import { convertFromKg } from '../weight/units';

export const CSV_MIME_TYPE = 'text/csv';

const BYTE_ORDER_MARK = '\uFEFF';
const LIST_SEPARATOR = '; ';
/** Leading apostrophes match too, so that removing one apostrophe always restores the text. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const REQUIRED_COLUMNS = ['Type', 'Date', 'Time', 'UTC offset'] as const;
const OPTIONAL_COLUMNS = [
  'Weight (kg)',
  'Weight (lb)',
  '7-day average (kg)',
  '7-day average (lb)',
  'Body fat (%)',
  'Lean mass (kg)',
  'Drug',
  'Dose (mg)',
  'Site',
  'Symptoms',
  'Hunger',
  'Stability',
  'Tags',
  'Note',
] as const;

export type CsvColumn = (typeof REQUIRED_COLUMNS)[number] | (typeof OPTIONAL_COLUMNS)[number];
type Row = Partial<Record<CsvColumn, string | number>> & { Date: string };

interface CsvWeighIn extends WeighIn {
  sevenDayAverageKg?: number;
}

/** A tag or symptom that is absent from `tags` is left out of its row. */
export interface CsvRecords extends Pick<
  Journal,
  'injections' | 'sideEffectLogs' | 'taperCheckIns' | 'tags'
> {
  weighIns: readonly CsvWeighIn[];
}

function convertToPounds(weightKg: number): number {
  return roundToDecimals(convertFromKg(weightKg, 'lb'), 1);
}

function getTimeCells(timestamp: Timestamp, isDateOnly = false): Row {
  return {
    Date: getLocalDate(timestamp),
    Time: isDateOnly ? '' : timestamp.slice(11, 19),
    'UTC offset': `UTC${getUtcOffset(timestamp)}`,
  };
}

function buildWeighInRow(weighIn: CsvWeighIn, tags: CsvRecords['tags']): Row {
  const { sevenDayAverageKg } = weighIn;
  return {
    ...getTimeCells(weighIn.measuredAt, weighIn.isDateOnly),
    Type: 'Weigh-in',
    'Weight (kg)': weighIn.weightKg,
    'Weight (lb)': convertToPounds(weighIn.weightKg),
    '7-day average (kg)': sevenDayAverageKg && roundToDecimals(sevenDayAverageKg, 2),
    '7-day average (lb)': sevenDayAverageKg && convertToPounds(sevenDayAverageKg),
    'Body fat (%)': weighIn.bodyFatPct,
    'Lean mass (kg)': weighIn.leanKg,
    Tags: selectTagsByIds(tags, weighIn.tagIds)
      .map(({ label }) => label)
      .join(LIST_SEPARATOR),
    Note: weighIn.note,
  };
}

function buildInjectionRow(injection: Injection): Row {
  return {
    ...getTimeCells(injection.injectedAt, injection.isDateOnly),
    Type: 'Shot',
    Drug: injection.drug,
    'Dose (mg)': injection.doseMg,
    Site: injection.site,
    Note: injection.note,
  };
}

function buildSideEffectRow(log: SideEffectLog, tags: CsvRecords['tags']): Row {
  const symptomTexts = log.symptoms.flatMap(({ key, severity }) =>
    selectTagsByIds(tags, [key]).map(({ label }) => `${label}: ${severity}`),
  );
  return {
    Type: 'Side effects',
    Date: log.date,
    Symptoms: symptomTexts.join(LIST_SEPARATOR),
    Note: log.note,
  };
}

function buildCheckInRow({ date, hunger, stability, note }: TaperCheckIn): Row {
  return { Type: 'Taper check-in', Date: date, Hunger: hunger, Stability: stability, Note: note };
}

function hasValue(row: Row, column: CsvColumn): boolean {
  return row[column] !== undefined && row[column] !== '';
}

/**
 * Returns CSV text with a byte order mark and one row per record, oldest date first. It leaves out
 * `omittedColumns`, each row that has no other optional value, and each empty optional column.
 */
export function formatJournalCsv(
  records: CsvRecords,
  omittedColumns: readonly CsvColumn[] = [],
): string {
  const includedColumns = OPTIONAL_COLUMNS.filter((column) => !omittedColumns.includes(column));
  const rows = [
    ...records.weighIns.map((weighIn) => buildWeighInRow(weighIn, records.tags)),
    ...records.injections.map(buildInjectionRow),
    ...records.sideEffectLogs.map((log) => buildSideEffectRow(log, records.tags)),
    ...records.taperCheckIns.map(buildCheckInRow),
  ]
    .filter((row) => includedColumns.some((column) => hasValue(row, column)))
    .sort((first, second) => compareStrings(first.Date, second.Date));
  const columns = [
    ...REQUIRED_COLUMNS,
    ...includedColumns.filter((column) => rows.some((row) => hasValue(row, column))),
  ];

  const table = [columns, ...rows.map((row) => columns.map((column) => row[column]))];
  return BYTE_ORDER_MARK + unparse(table, { newline: '\r\n', escapeFormulae: FORMULA_PATTERN });
}
