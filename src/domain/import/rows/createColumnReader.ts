import { memoizeByKey } from '../memoizeByKey';
import type { Column } from '../table/columns';
import type { Row } from '../table/table';

/**
 * Returns a function that parses a row's trimmed cell, or an empty cell without a `column`. Each
 * distinct cell is parsed once, since a long history repeats the same values.
 */
export function createColumnReader<Value>(
  column: Column | undefined,
  parseCell: (cell: string) => Value,
): (row: Row) => Value {
  if (!column) {
    const emptyValue = parseCell('');
    return () => emptyValue;
  }
  const getValue = memoizeByKey((cell: string) => parseCell(cell.trim()));
  return (row) => getValue(row.cells[column.index] ?? '');
}
