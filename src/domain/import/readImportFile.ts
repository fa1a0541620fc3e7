import { inferMapping } from './mapping/inferMapping';
import type { Mapping } from './mapping/mapping';
import { ignoreProgress, type ReportProgress } from './processInBatches';
import { MAX_FILE_BYTES, RefusalError, type Refusal } from './refusals';
import { flattenJson } from './table/flattenJson';
import { isJsonText, parseJson } from './table/parseJson';
import { readCsvRows } from './table/readCsvRows';
import { reshapeTable } from './table/reshapeTable';
import { selectTable } from './table/selectTable';
import { splitIntoTables } from './table/splitIntoTables';
import type { Table } from './table/table';

interface ImportFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface MappedTable {
  table: Table;
  mapping: Mapping;
}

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
    throw new RefusalError('notText');
  }
}

async function readTables(text: string, reportProgress: ReportProgress): Promise<Table[]> {
  if (!/\S/.test(text)) {
    throw new RefusalError('empty');
  }
  return isJsonText(text)
    ? flattenJson(parseJson(text), reportProgress)
    : splitIntoTables(await readCsvRows(text, reportProgress));
}

/** Finds the table in `file` and infers its mapping, which validateMapping checks next. */
export async function readImportFile(
  file: ImportFile,
  reportProgress = ignoreProgress,
): Promise<MappedTable | { refusal: Refusal }> {
  try {
    const text = decodeText(await readFileBytes(file));
    const table = reshapeTable(selectTable(await readTables(text, reportProgress)));
    return { table, mapping: inferMapping(table) };
  } catch (error) {
    if (error instanceof RefusalError) {
      return { refusal: error.refusal };
    }
    throw error;
  }
}
