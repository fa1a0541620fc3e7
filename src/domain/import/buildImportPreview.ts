import { createDuplicateFilter, type UniqueRecords } from '../duplicates/removeDuplicates';
import { abbreviateCell } from './cells/cellText';
import type { ImportedInjection, ImportedRecords, ImportedWeighIn } from './importedRecords';
import { ignoreProgress, processInBatches } from './processInBatches';
import type { MappedTable } from './readImportFile';
import { MAX_COLUMN_COUNT } from './refusals';
import { createRowParser } from './rows/createRowParser';
import type { TimeContext } from './rows/createTimestampReader';
import { sampleColumn, type Row } from './table/table';

export interface RowError {
  rowNumber: number;
  message: string;
}

/** A record beside the row that it was read from. */
interface Example<ImportedRecord> {
  row: Row;
  record: ImportedRecord;
}

/** The new records of a file, in its order, and what is left out. */
export interface ImportPreview extends UniqueRecords {
  weighIns: ImportedWeighIn[];
  injections: ImportedInjection[];
  rowErrors: RowError[];
  /** The number of weigh-ins that were read without their body fat or lean mass. */
  invalidCompositionCount: number;
  unreadColumnTitles: string[];
  weighInExample?: Example<ImportedWeighIn>;
  injectionExample?: Example<ImportedInjection>;
}

interface ImportContext extends TimeContext {
  storedRecords: ImportedRecords;
}

function listUnreadColumnTitles({ table, mapping }: MappedTable): string[] {
  const readIndexes = Object.values(mapping.columns).map((column) => column?.index);
  const columnTitles = table.columns
    .filter(({ index }) => !readIndexes.includes(index))
    .filter((column) => sampleColumn(table, column).length > 0)
    .map(({ title }) => title);
  const titles = new Set(columnTitles.concat(table.omittedTitles ?? []).filter(Boolean));
  return [...titles].slice(0, MAX_COLUMN_COUNT).map(abbreviateCell);
}

/** Parses every row and removes duplicates. The mapping must have passed validateMapping. */
export async function buildImportPreview(
  { table, mapping }: MappedTable,
  context: ImportContext,
  reportProgress = ignoreProgress,
): Promise<ImportPreview> {
  const parseRow = createRowParser(table, mapping, context);
  const { acceptWeighIn, acceptInjection } = createDuplicateFilter(context.storedRecords);
  const preview: ImportPreview = {
    weighIns: [],
    injections: [],
    duplicateCount: 0,
    rowErrors: [],
    invalidCompositionCount: 0,
    unreadColumnTitles: listUnreadColumnTitles({ table, mapping }),
  };

  function addRecord<Item>(records: Item[], record: Item, isNew: boolean): void {
    if (isNew) {
      records.push(record);
    } else {
      preview.duplicateCount += 1;
    }
  }

  function addRow(row: Row): void {
    const { weighIn, weighInTime, injections, error, hasInvalidComposition } = parseRow(row);
    if (weighIn) {
      preview.weighInExample ??= { row, record: weighIn };
      addRecord(preview.weighIns, weighIn, acceptWeighIn(weighIn, weighInTime));
    }
    injections?.forEach((injection) => {
      preview.injectionExample ??= { row, record: injection };
      addRecord(preview.injections, injection, acceptInjection(injection));
    });
    if (error) {
      preview.rowErrors.push({ rowNumber: row.rowNumber, message: error.message });
    }
    if (hasInvalidComposition) {
      preview.invalidCompositionCount += 1;
    }
  }

  await processInBatches(table.rows, (rows) => rows.forEach(addRow), reportProgress);
  return preview;
}
