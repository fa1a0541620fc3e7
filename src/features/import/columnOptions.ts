import { abbreviateCell } from '../../domain/import/cells/cellText';
import type { Column } from '../../domain/import/table/columns';
import { sampleColumn, type Table } from '../../domain/import/table/table';

const MAX_EXAMPLE_COUNT = 3;
const MAX_EXAMPLES_LENGTH = 28;

interface ColumnOption {
  /** The index of the column. */
  value: number;
  label: string;
  description?: string;
}

export const NO_COLUMN_OPTION: ColumnOption = { value: -1, label: 'None' };

/** Returns as many of the column's first values as fit on one line. */
export function formatExamples(table: Table, column: Column): string {
  const [first = 'Empty', ...others] = [...new Set(sampleColumn(table, column))]
    .slice(0, MAX_EXAMPLE_COUNT)
    .map(abbreviateCell);
  return others.reduce(
    (text, cell) => (text.length + cell.length <= MAX_EXAMPLES_LENGTH ? `${text} · ${cell}` : text),
    first,
  );
}

export function listColumnOptions(table: Table): ColumnOption[] {
  return table.columns.map((column) => ({
    value: column.index,
    label: column.title,
    description: formatExamples(table, column),
  }));
}
