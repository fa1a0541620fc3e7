import { isBlankCell } from '../cells/cellText';
import type { ColumnRole } from '../vocabulary/columnNames';
import { getNameRank, hasRole, type Column } from './columns';

const SAMPLE_SIZE = 20;

export interface Row {
  /** The row in a spreadsheet, or the position in a JSON list, counted from 1. */
  rowNumber: number;
  /** Untrimmed. There can be fewer or more cells than columns. */
  cells: readonly string[];
}

export interface Table {
  /** The lines above a CSV header, or the key of a JSON list. */
  captions: readonly string[];
  columns: readonly Column[];
  rows: readonly Row[];
  /** Names of the file's other tables, columns and metrics, which this table leaves out. */
  omittedTitles?: readonly string[];
  /** True if an unquoted comma can have split a cell. */
  isCommaSeparated?: boolean;
}

/** Returns the trimmed cell, or an empty string without a column or a cell. */
export function getCell({ cells }: Row, column: Column | undefined): string {
  return column ? (cells[column.index]?.trim() ?? '') : '';
}

export function replaceCell({ rowNumber, cells }: Row, column: Column, cell: string): Row {
  const length = Math.max(cells.length, column.index);
  const newCells = Array.from({ length }, (_, index) => cells[index] ?? '');
  newCells[column.index] = cell;
  return { rowNumber, cells: newCells };
}

/** Reverts a split at an unquoted comma. The later cells move one column to the left. */
export function joinWithNextCell({ rowNumber, cells }: Row, { index }: Column): Row {
  const joinedCell = cells.slice(index, index + 2).join(',');
  return { rowNumber, cells: [...cells.slice(0, index), joinedCell, ...cells.slice(index + 2)] };
}

export function listFilledCells({ cells }: Row): string[] {
  return cells.flatMap((cell) => cell.trim() || []);
}

/** Returns the first values of `column` that are not blank. */
export function sampleColumn({ rows }: Table, column: Column | undefined): string[] {
  const samples: string[] = [];
  for (const row of column ? rows : []) {
    const cell = getCell(row, column);
    if (!isBlankCell(cell) && samples.push(cell) === SAMPLE_SIZE) {
      break;
    }
  }
  return samples;
}

/** Returns the columns that are named for `role`, best name first. */
export function listColumns({ columns }: Table, role: ColumnRole): Column[] {
  return columns
    .filter((column) => hasRole(column, role))
    .sort((first, second) => getNameRank(first, role) - getNameRank(second, role));
}

/** Returns the best-named column for `role` in whose sample a value satisfies `isValidCell`. */
export function findColumn(
  table: Table,
  role: ColumnRole,
  isValidCell: (cell: string) => unknown = Boolean,
): Column | undefined {
  return listColumns(table, role).find((column) =>
    sampleColumn(table, column).some((cell) => isValidCell(cell)),
  );
}
