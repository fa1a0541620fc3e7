import { isDateCell } from '../cells/parseDate';
import { isBareNumber } from '../cells/parseQuantity';
import { parseTime } from '../cells/parseTime';
import { hasWordFrom, type Column } from '../table/columns';
import { findColumn, getCell, listColumns, sampleColumn, type Table } from '../table/table';
import { OTHER_DATE_WORDS } from '../vocabulary/words';

/** A number is a date only in a column without a name: under an unknown one it can be an id. */
function holdsDates(table: Table, column: Column): boolean {
  const samples = sampleColumn(table, column);
  const dates = samples.filter((cell) => isDateCell(cell) && !(column.name && isBareNumber(cell)));
  return dates.length * 2 > samples.length;
}

/** True if every cell of `column` is the cell of `dateColumn`, followed by a time after 00:00. */
function addsTimeToDate({ rows }: Table, column: Column, dateColumn: Column): boolean {
  return rows.every((row) => {
    const cell = getCell(row, column);
    const dateCell = getCell(row, dateColumn);
    return cell.startsWith(dateCell) && parseTime(cell.slice(dateCell.length + 1))?.secondOfDay;
  });
}

function findNamedDateColumn(table: Table): Column | undefined {
  const dateColumn = findColumn(table, 'date', isDateCell);
  const timestampColumn =
    dateColumn &&
    listColumns(table, 'date').find((column) => addsTimeToDate(table, column, dateColumn));
  return timestampColumn ?? dateColumn;
}

/** Falls back to a well-named column without a valid date, so that its rows report the cause. */
export function findDateColumn(table: Table): Column | undefined {
  return (
    findNamedDateColumn(table) ??
    table.columns.find(
      (column) => !hasWordFrom(column, OTHER_DATE_WORDS) && holdsDates(table, column),
    ) ??
    findColumn(table, 'creationDate', isDateCell) ??
    findColumn(table, 'date')
  );
}
