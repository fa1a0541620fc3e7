import Papa from 'papaparse';
import { isDateCell } from '../cells/parseDate';
import { hasRole, parseLabel } from './columns';

const SAMPLE_LENGTH = 32_000;
const SAMPLE_ROW_COUNT = 50;
/** A tie goes to the earlier one. The comma is last because it also occurs in dates and numbers. */
const DELIMITERS = ['\t', ';', '|', ','];

function scoreDelimiter(sample: string, delimiter: string): number {
  const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT })
    .data.filter((cells) => cells.length > 1)
    .map((cells) => cells.map((cell) => cell.replaceAll('"', '').trim()));
  const undatedRows = rows.filter((cells) => !cells.some(isDateCell));
  const hasHeader = undatedRows.some((cells) =>
    cells.some((cell) => hasRole(parseLabel(cell), 'date')),
  );
  return rows.length - undatedRows.length + Number(hasHeader);
}

/**
 * Returns the delimiter that isolates a date in the most rows, or undefined if none does.
 * papaparse's own detection counts cells, which title rows and decimal commas mislead.
 */
export function detectDelimiter(text: string): string | undefined {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  const scores = candidates.map((delimiter) => scoreDelimiter(sample, delimiter));
  return candidates[scores.indexOf(Math.max(...scores, 1))];
}
