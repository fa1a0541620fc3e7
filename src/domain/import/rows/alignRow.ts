import type { Column } from '../table/columns';
import type { Row, Table } from '../table/table';
import type { CellError } from './cellError';

const EXTRA_CELLS_ERROR: CellError = {
  message: 'It has more cells than the file has columns. A value with a comma needs quotes.',
};

/** Rejoins a last-column note that has unquoted commas. Any other extra cell fails the row. */
export function alignRow(row: Row, { columns }: Table, note: Column | undefined): Row | CellError {
  const { rowNumber, cells } = row;
  if (cells.length <= columns.length || cells.slice(columns.length).join('').trim() === '') {
    return row;
  }
  return note?.index === columns.length - 1
    ? { rowNumber, cells: [...cells.slice(0, note.index), cells.slice(note.index).join(',')] }
    : EXTRA_CELLS_ERROR;
}
