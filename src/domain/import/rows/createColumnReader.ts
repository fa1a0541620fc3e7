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
  const emptyValue = parseCell('');
  const getValue = memoizeByKey((cell: string) => parseCell(cell.trim()));
  return (row) => {
    const cell = column && row.cells[column.index];
    return cell ? getValue(cell) : emptyValue;
  };
}
