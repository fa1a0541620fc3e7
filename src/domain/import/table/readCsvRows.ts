import Papa from 'papaparse';
import { processInBatches, type ReportProgress } from '../processInBatches';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, RefusalError } from '../refusals';
import { detectDelimiter } from './detectDelimiter';
import { splitAtSpaces } from './splitAtSpaces';
import type { Row } from './table';

const PADDING_SAMPLE_LENGTH = 2000;
const CHUNK_LENGTH = 250_000;
/** Allows for titles, empty rows and line breaks in notes. The table has the exact limit. */
const MAX_LINE_COUNT = 2 * MAX_ROW_COUNT;
/** Excludes a carriage return after a formula guard, by which parseText recognizes the guard. */
const LINE_END_PATTERN = /\r(?<!"'+\r)\n?/g;

function appendRow(rows: Row[], rowNumber: number, cells: string[]): void {
  if (cells.length > MAX_COLUMN_COUNT && cells.slice(MAX_COLUMN_COUNT).some(Boolean)) {
    throw new RefusalError('tooManyColumns');
  }
  if (cells.some((cell) => cell.trim() !== '')) {
    // The copy drops the spare capacity of papaparse's array, which is several times its length.
    rows.push({ rowNumber, cells: cells.slice() });
  }
  if (rows.length > MAX_LINE_COUNT) {
    throw new RefusalError('tooManyRows');
  }
}

/** Returns undefined if a quotation mark is unbalanced, which would merge the rows after it. */
async function readDelimitedRows(
  text: string,
  delimiter: string,
  reportProgress: ReportProgress,
): Promise<Row[] | undefined> {
  const rows: Row[] = [];
  let rowCount = 0;
  let startIndex = 0;
  let chunkLength = CHUNK_LENGTH;
  while (startIndex < text.length) {
    const lineEndIndex = text.indexOf('\n', startIndex + chunkLength);
    const isLastChunk = lineEndIndex < 0;
    const chunk = text.slice(startIndex, isLastChunk ? undefined : lineEndIndex);
    const { data, errors } = Papa.parse<string[]>(chunk, { delimiter, newline: '\n' });
    if (errors.length === 0) {
      data.forEach((cells, index) => appendRow(rows, rowCount + index + 1, cells));
      rowCount += data.length;
      startIndex += chunk.length + 1;
      chunkLength = CHUNK_LENGTH;
    } else if (isLastChunk) {
      return undefined;
    } else {
      // The chunk can have ended at a line break inside a quoted cell.
      chunkLength *= 2;
    }
    if (!isLastChunk) {
      await reportProgress(startIndex / text.length);
    }
  }
  return rows;
}

async function readLines(
  text: string,
  splitLine: (line: string) => string[],
  reportProgress: ReportProgress,
): Promise<Row[]> {
  const rows: Row[] = [];
  let lineCount = 0;
  await processInBatches(
    text.split('\n'),
    (lines) => lines.forEach((line) => appendRow(rows, ++lineCount, splitLine(line))),
    reportProgress,
  );
  return rows;
}

/** Keeps the quotation marks of `line` as text if they are unbalanced. */
function splitDelimitedLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  return errors.length === 0 ? (data[0] ?? []) : line.split(delimiter);
}

/** papaparse recognizes a quoted cell only directly after the delimiter. */
function removePaddingBeforeQuotes(text: string, delimiter: string): string {
  const cells = text.slice(0, PADDING_SAMPLE_LENGTH).split(delimiter).slice(1);
  const paddedCount = cells.filter((cell) => cell.startsWith(' ')).length;
  const isPadded = paddedCount * 2 > cells.length && !text.includes(`${delimiter}"`);
  return isPadded ? text.replace(new RegExp(`[${delimiter}] +"`, 'g'), `${delimiter}"`) : text;
}

/** Returns the rows of delimited text that are not empty. */
export async function readCsvRows(
  rawText: string,
  reportProgress: ReportProgress,
): Promise<{ rows: Row[]; delimiter?: string }> {
  const text = rawText.includes('\r') ? rawText.replace(LINE_END_PATTERN, '\n') : rawText;
  const delimiter = detectDelimiter(text);
  if (delimiter === undefined) {
    return { rows: await readLines(text, splitAtSpaces, reportProgress) };
  }
  const csvText = removePaddingBeforeQuotes(text, delimiter);
  const rows =
    (await readDelimitedRows(csvText, delimiter, reportProgress)) ??
    (await readLines(csvText, (line) => splitDelimitedLine(line, delimiter), reportProgress));
  return { rows, delimiter };
}
