import { computeMedian } from '../../math';
import { POUNDS_PER_STONE } from '../../weight/units';
import { isBlankCell } from '../cells/cellText';
import { isDateCell } from '../cells/parseDate';
import { appendUnit, isBareNumber, OUNCES_PER_POUND, parseQuantity } from '../cells/parseQuantity';
import { parseTime } from '../cells/parseTime';
import { listWeightColumns } from '../mapping/findWeightColumn';
import { addDrugFromTitle } from './addDrugFromTitle';
import { parseLabel, type Column } from './columns';
import { pivotMetrics } from './pivotMetrics';
import {
  findColumn,
  getCell,
  joinWithNextCell,
  replaceCell,
  sampleColumn,
  type Table,
} from './table';

const SPLIT_YEAR_PATTERN = /^ 20\d\d\b/;

/** Joins the cells of `parts` in the first of them, which is then read as if titled `readAs`. */
function joinColumns(
  table: Table,
  parts: readonly [Column, ...Column[]],
  readAs: string,
  joinCells: (cells: string[]) => string,
): Table {
  const [target] = parts;
  const title = parts.map((part) => part.title).join(' + ');
  return {
    ...table,
    columns: table.columns.map((column) =>
      column === target ? { ...parseLabel(readAs), title, index: target.index } : column,
    ),
    rows: table.rows.map((row) => {
      const cells = parts.map((part) => getCell(row, part));
      const joinedCell = cells.every(isBlankCell) ? '' : joinCells(cells);
      return parts.reduce(
        (newRow, part) => replaceCell(newRow, part, part === target ? joinedCell : ''),
        row,
      );
    }),
  };
}

/** Rejoins an unquoted `March 14, 2026`, which a comma-separated file splits into two cells. */
function joinSplitDates(table: Table): Table {
  const column = findColumn(table, 'date');
  if (!column || findColumn(table, 'date', isDateCell) || findColumn(table, 'year')) {
    return table;
  }
  const rows = table.rows.map((row) =>
    SPLIT_YEAR_PATTERN.test(row.cells[column.index + 1] ?? '')
      ? joinWithNextCell(row, column)
      : row,
  );
  return { ...table, rows };
}

function joinDateColumns(table: Table): Table {
  const year = findColumn(table, 'year');
  const month = findColumn(table, 'month');
  const day = findColumn(table, 'dayOfMonth', isBareNumber);
  return year && month && day && !findColumn(table, 'date', isDateCell)
    ? joinColumns(table, [year, month, day], 'Date', (cells) => cells.join('-'))
    : table;
}

/** A two-digit year comes last, unless the title is like `Date (YY/MM/DD)`. */
function expandLeadingYears(table: Table): Table {
  const column = table.columns.find(({ words }) => words.join(' ').endsWith(' yy mm dd'));
  return column
    ? joinColumns(table, [column], 'Date', ([cell = '']) => cell.replace(/^\d\d\D/, '20$&'))
    : table;
}

function joinMeridiemColumn(table: Table): Table {
  const meridiem = findColumn(table, 'meridiem');
  const time = meridiem && findColumn(table, 'time', (cell) => /\d$/.test(cell));
  return time ? joinColumns(table, [time, meridiem], 'Time', (cells) => cells.join(' ')) : table;
}

/** A pounds column beside a stones column holds either the remainder or the whole weight. */
function holdsRemainders(table: Table, column: Column): boolean {
  const amounts = sampleColumn(table, column).map((cell) => parseQuantity(cell)?.amount ?? 0);
  return computeMedian(amounts) < (column.unit === 'oz' ? OUNCES_PER_POUND : POUNDS_PER_STONE);
}

function joinRemainderColumns(table: Table, stones: Column): Table {
  const nearbyColumns = [1, 2, -1].flatMap((offset) => table.columns[stones.index + offset] ?? []);
  const [pounds, ounces] = ['lb', 'oz'].map((unit) =>
    nearbyColumns.find(
      (column) =>
        column.unit === unit &&
        [stones.name, ''].includes(column.name) &&
        holdsRemainders(table, column),
    ),
  );
  if (!pounds) {
    return table;
  }
  const parts = [stones, pounds, ...(ounces ? [ounces] : [])] as const;
  return joinColumns(table, parts, stones.name ? stones.title : 'Weight (st)', (cells) =>
    cells.map((cell, index) => appendUnit(cell || '0', parts[index]?.unit)).join(' '),
  );
}

/** Includes the columns that are not named as a weight, since the user can choose any of them. */
function joinStoneColumns(table: Table): Table {
  return table.columns.filter(({ unit }) => unit === 'st').reduce(joinRemainderColumns, table);
}

/** Fills the blank cells of the best weight column from a weight column in another unit. */
function fillWeightsFromOtherUnit(table: Table): Table {
  const [target, ...otherColumns] = listWeightColumns(table);
  const source = otherColumns.find(
    ({ name, unit }) => name === target?.name && unit && unit !== target.unit,
  );
  if (!target || !source) {
    return table;
  }
  const rows = table.rows.map((row) =>
    isBlankCell(getCell(row, target))
      ? replaceCell(row, target, appendUnit(getCell(row, source), source.unit))
      : row,
  );
  return { ...table, rows };
}

/** Copies a date that has a row of its own to the times below it. */
function distributeDateRows(table: Table): Table {
  const column = findColumn(table, 'date', isDateCell);
  if (
    !column ||
    !sampleColumn(table, column).some((cell) => !isDateCell(cell) && parseTime(cell))
  ) {
    return table;
  }
  let dateCell = '';
  const rows = table.rows.map((row) => {
    const cell = getCell(row, column);
    if (parseTime(cell) && !isDateCell(cell)) {
      return replaceCell(row, column, `${dateCell} ${cell}`);
    }
    dateCell = cell;
    return row;
  });
  return { ...table, rows };
}

const RESHAPING_STEPS = [
  joinSplitDates,
  distributeDateRows,
  joinDateColumns,
  expandLeadingYears,
  joinMeridiemColumn,
  pivotMetrics,
  addDrugFromTitle,
  joinStoneColumns,
  fillWeightsFromOtherUnit,
];

/** Returns `table` with each weigh-in in one row, and each of its values in one cell. */
export function reshapeTable(table: Table): Table {
  return RESHAPING_STEPS.reduce((reshapedTable, applyStep) => applyStep(reshapedTable), table);
}
