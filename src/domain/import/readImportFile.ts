import { inferMapping } from './mapping/inferMapping';
import type { Mapping } from './mapping/mapping';
import { ignoreProgress, type ReportProgress } from './processInBatches';
import { MAX_FILE_BYTES, RefusalError, type Refusal } from './refusals';
import { flattenJson } from './table/flattenJson';
import { joinDecimalCommas, type SplitNumber } from './table/joinDecimalCommas';
import { isJsonText, parseJson } from './table/parseJson';
import { readCsvRows } from './table/readCsvRows';
import { reshapeTable } from './table/reshapeTable';
import { selectTable } from './table/selectTable';
import { splitIntoTables } from './table/splitIntoTables';
import type { Table } from './table/table';

/** The start of an XML, HTML or RTF file. */
const OTHER_FORMAT_PATTERN = /^\s*(?:<[?!a-z]|\{\\rtf)/i;

interface ImportFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface MappedTable {
  table: Table;
  mapping: Mapping;
}

export const COMMA_MEANINGS = ['decimal', 'delimiter'] as const;
export type CommaMeaning = (typeof COMMA_MEANINGS)[number];

/** A file in which `splitNumber` can be one number or two values, so the user chooses. */
export interface AmbiguousFile {
  splitNumber: SplitNumber;
  readings: Record<CommaMeaning, MappedTable>;
}

type ReadResult = MappedTable | AmbiguousFile | { refusal: Refusal };

async function readFileBytes(file: ImportFile): Promise<Uint8Array> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new RefusalError('tooLarge');
  }
  try {
    return await file.readBytes();
  } catch {
    throw new RefusalError('unreadable');
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RefusalError('unsupportedFormat');
  }
}

function mapTable(selectedTable: Table, delimiter?: string): MappedTable {
  const table = { ...reshapeTable(selectedTable), isCommaSeparated: delimiter === ',' };
  return { table, mapping: inferMapping(table) };
}

async function readCsv(text: string, reportProgress: ReportProgress): Promise<ReadResult> {
  const { rows, delimiter } = await readCsvRows(text, reportProgress);
  const table = selectTable(splitIntoTables(rows));
  const joined = delimiter === ',' ? joinDecimalCommas(table) : undefined;
  if (!joined) {
    return mapTable(table, delimiter);
  }
  return {
    splitNumber: joined.example,
    readings: { decimal: mapTable(joined.table, delimiter), delimiter: mapTable(table, delimiter) },
  };
}

async function readText(text: string, reportProgress: ReportProgress): Promise<ReadResult> {
  if (!/\S/.test(text)) {
    throw new RefusalError('empty');
  }
  if (OTHER_FORMAT_PATTERN.test(text)) {
    throw new RefusalError('unsupportedFormat');
  }
  return isJsonText(text)
    ? mapTable(selectTable(await flattenJson(parseJson(text), reportProgress)))
    : readCsv(text, reportProgress);
}

/** Finds the table in `file` and infers its mapping, which validateMapping checks next. */
export async function readImportFile(
  file: ImportFile,
  reportProgress = ignoreProgress,
): Promise<ReadResult> {
  try {
    return await readText(decodeText(await readFileBytes(file)), reportProgress);
  } catch (error) {
    if (error instanceof RefusalError) {
      return { refusal: error.refusal };
    }
    throw error;
  }
}
