import type { RecordTime } from '../../duplicates/recordTime';
import { isBlankCell, parseFlag, parseText } from '../cells/cellText';
import { isDateCell } from '../cells/parseDate';
import { isBareNumber } from '../cells/parseQuantity';
import type { ImportedInjection, ImportedWeighIn } from '../importedRecords';
import type { Mapping } from '../mapping/mapping';
import { parseLabel } from '../table/columns';
import { hasNumberPair } from '../table/joinDecimalCommas';
import { getCell, type Row, type Table } from '../table/table';
import { isMonthTitle } from '../table/tableTitles';
import { SUMMARY_WORDS } from '../vocabulary/words';
import { alignRow } from './alignRow';
import type { CellError } from './cellError';
import { createColumnReader } from './createColumnReader';
import { createCompositionReader } from './createCompositionReader';
import { createDateError, createTimestampReader, type TimeContext } from './createTimestampReader';
import { createWeightReader } from './createWeightReader';
import { readInjections } from './readInjections';

const SHIFTED_CELLS_ERROR: CellError = {
  message: 'Its numbers seem shifted into the note. A value with a comma needs quotes.',
};

/** A row can hold a weigh-in and injections, and one of them can fail without the others. */
interface ParsedRow {
  weighIn?: ImportedWeighIn;
  weighInTime?: RecordTime;
  injections?: ImportedInjection[];
  error?: CellError;
  hasInvalidComposition?: boolean;
}

export function createRowParser(
  table: Table,
  mapping: Mapping,
  context: TimeContext,
): (row: Row) => ParsedRow {
  const { columns, profileName } = mapping;
  const readTimestamp = createTimestampReader(table, mapping, context);
  const readWeight = createWeightReader(table, mapping);
  const readComposition = createCompositionReader(table, columns);
  const readNote = createColumnReader(columns.note, parseText);
  const hasNumericNote = createColumnReader(columns.note, isBareNumber);
  const isDeleted = createColumnReader(columns.isDeleted, parseFlag);

  function isExcluded(row: Row): boolean {
    const isOtherProfile =
      profileName !== undefined && getCell(row, columns.profile) !== profileName;
    return isOtherProfile || isDeleted(row) === true;
  }

  /** True if a split decimal before the weight has pushed a number into the note. */
  function hasShiftedCells(row: Row): boolean {
    return (
      hasNumericNote(row) &&
      table.columns
        .slice(0, columns.weight?.index ?? 0)
        .some((column) => hasNumberPair(row, column))
    );
  }

  function isSummaryRow(row: Row): boolean {
    return SUMMARY_WORDS.has(parseLabel(getCell(row, columns.date)).words[0] ?? '');
  }

  /** A day without a weight is no error, but a line that was not split into cells is one. */
  function parseRowWithoutWeight(row: Row): ParsedRow {
    const cell = row.cells.length === 1 ? row.cells.join().trim() : getCell(row, columns.date);
    return isBlankCell(cell) || isDateCell(cell) || isMonthTitle(cell)
      ? {}
      : { error: createDateError(cell) };
  }

  function parseWeighIn(row: Row): ParsedRow {
    const weight = readWeight(row);
    if (!weight) {
      return parseRowWithoutWeight(row);
    }
    const time = readTimestamp(row, getCell(row, columns.date), getCell(row, columns.time));
    if ('message' in time) {
      return { error: time };
    }
    if ('message' in weight) {
      return { error: weight };
    }

    const { bodyFatPct, leanKg, hasInvalidValue } = readComposition(
      row,
      weight.weightKg,
      weight.unit,
    );
    const weighIn: ImportedWeighIn = {
      measuredAt: time.timestamp,
      isDateOnly: time.isDateOnly || undefined,
      weightKg: weight.weightKg,
      bodyFatPct,
      leanKg,
      source: 'import',
      note: readNote(row),
    };
    return { weighIn, weighInTime: time.recordTime, hasInvalidComposition: hasInvalidValue };
  }

  function addInjections(row: Row, parsedRow: ParsedRow): void {
    for (const result of readInjections(row, columns, readTimestamp)) {
      if ('message' in result) {
        parsedRow.error ??= result;
      } else {
        (parsedRow.injections ??= []).push(result);
      }
    }
  }

  return (rawRow) => {
    const row = alignRow(rawRow, table, columns.note);
    if ('message' in row) {
      return { error: row };
    }
    if (isExcluded(row)) {
      return {};
    }
    if (table.isCommaSeparated && hasShiftedCells(rawRow)) {
      return { error: SHIFTED_CELLS_ERROR };
    }
    const parsedRow = parseWeighIn(row);
    if (columns.drug) {
      addInjections(row, parsedRow);
    }
    return parsedRow.error && isSummaryRow(row) ? {} : parsedRow;
  };
}
