import type { MappedColumns } from '../mapping/mapping';
import { getCell, type Row, type Table } from '../table/table';
import type { CellError } from './cellError';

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

  function hasSplitWeight(row: Row): boolean {
    if (!weight || (hasTrailingDelimiters && note?.index !== weight.index + 1)) {
      return false;
    }
    return SPLIT_DECIMAL_PATTERN.test(`${getCell(row, weight)},${row.cells[weight.index + 1]}`);
  }

  return (row) => {
    const { rowNumber, cells } = row;
    if (cells.length <= columnCount) {
      return row;
    }
    if (hasSplitWeight(row)) {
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
