import { isDateCell } from '../cells/parseDate';
import { isBareNumber } from '../cells/parseQuantity';
import { hasWordFrom, type Column } from '../table/columns';
import { findColumn, sampleColumn, type Table } from '../table/table';
import { OTHER_DATE_WORDS } from '../vocabulary/words';

/** A number is a date only in a column without a name: under an unknown one it can be an id. */
function holdsDates(table: Table, column: Column): boolean {
  const samples = sampleColumn(table, column);
  const dates = samples.filter((cell) => isDateCell(cell) && !(column.name && isBareNumber(cell)));
  return dates.length * 2 > samples.length;
}

/** Falls back to a well-named column without a valid date, so that its rows report the cause. */
export function findDateColumn(table: Table): Column | undefined {
  return (
    findColumn(table, 'date', isDateCell) ??
    table.columns.find(
      (column) => !hasWordFrom(column, OTHER_DATE_WORDS) && holdsDates(table, column),
    ) ??
    findColumn(table, 'creationDate', isDateCell) ??
    findColumn(table, 'date')
  );
}
