import type { MappedColumns } from '../mapping/mapping';
import { getCell, sampleColumn, type Row, type Table } from '../table/table';
import { createCellError, type CellError } from './cellError';

const INTEGER_PATTERN = /^\d+$/;
const SPLIT_DECIMAL_PATTERN = /^\d+,\d{1,2}$/;
const EXTRA_CELLS_ERROR: CellError = {
  message: 'It has more cells than the file has columns. A value with a comma needs quotes.',
};

/**
 * Returns a function that handles unquoted commas, which shift cells. It rejoins a note in the last
 * column, and rejects any other shifted row: `93,4` must not be read as 93.
 */
export function createRowAligner(
  table: Table,
  { weight, note }: MappedColumns,
): (row: Row) => Row | CellError {
  const columnCount = table.columns.length;
  const hasTrailingDelimiters = table.rows.every(({ cells }) => cells.length > columnCount);
  const isNoteAfterWeight = weight !== undefined && note?.index === weight.index + 1;
  const canHaveDecimalsInNotes =
    isNoteAfterWeight && sampleColumn(table, weight).every((cell) => INTEGER_PATTERN.test(cell));

  /** Returns the weight cell joined with the next one, if they form a number such as `93,4`. */
  function findSplitWeight(row: Row): string | undefined {
    const text = weight && `${getCell(row, weight)},${row.cells[weight.index + 1]}`;
    return text && SPLIT_DECIMAL_PATTERN.test(text) ? text : undefined;
  }

  return (row) => {
    const { rowNumber, cells } = row;
    if (cells.length <= columnCount) {
      const splitWeight = canHaveDecimalsInNotes && findSplitWeight(row);
      return splitWeight
        ? createCellError(splitWeight, 'spans two columns. A value with a comma needs quotes.')
        : row;
    }
    if ((isNoteAfterWeight || !hasTrailingDelimiters) && findSplitWeight(row)) {
      return EXTRA_CELLS_ERROR;
    }
    if (cells.slice(columnCount).every((cell) => cell.trim() === '')) {
      return row;
    }
    return note?.index === columnCount - 1
      ? { rowNumber, cells: [...cells.slice(0, note.index), cells.slice(note.index).join(',')] }
      : EXTRA_CELLS_ERROR;
  };
}
