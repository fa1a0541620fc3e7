import { findProduct } from '../../doses/products';
import { parseQuantity } from '../cells/parseQuantity';
import { findDateColumn } from '../mapping/findDateColumn';
import { findWeightColumn } from '../mapping/findWeightColumn';
import { alignRow } from '../rows/alignRow';
import { hasRole, type Column } from './columns';
import { getCell, joinWithNextCell, listColumns, type Row, type Table } from './table';

const QUANTITY_ROLES = ['bodyFat', 'fatMass', 'ambiguousFat', 'leanMass', 'dose'] as const;
const INTEGER_PART_PATTERN = /^\s*\d{1,3}$/;
const FRACTION_PART_PATTERN = /^\d{1,3}(?: ?(?:kg|lbs?|mg|%))?\s*$/i;
/** The end of `91,4 after a run`. */
const FRACTION_WITH_NOTE_PATTERN = /^(\d{1,2}(?: ?(?:kg|lbs?|mg|%))?) +(\D.*)$/is;
const MIN_TWO_DIGIT_AMOUNT = 10;
/** Three decimals are rare, so such an amount is plausible in any numeric column. */
const MIN_THREE_DIGIT_AMOUNT = 100;
/** Body fat, BMI or a girth changes by at most this much between rows. Decimal digits do not. */
const MAX_MEASUREMENT_STEP = 5;

/** Two adjacent cells, such as `91` and `4`. */
export interface SplitNumber {
  columnTitle: string;
  integerPart: string;
  fractionPart: string;
}

export function hasNumberPair({ cells }: Row, { index }: Column): boolean {
  return (
    INTEGER_PART_PATTERN.test(cells[index] ?? '') &&
    FRACTION_PART_PATTERN.test(cells[index + 1] ?? '')
  );
}

function getNextCell({ cells }: Row, { index }: Column): string {
  return cells[index + 1]?.trim() ?? '';
}

function listNextAmounts(rows: readonly Row[], column: Column): number[] {
  return rows.flatMap((row) => parseQuantity(getNextCell(row, column))?.amount ?? []);
}

/** Returns the columns whose numbers can be imported. Under `St,Lb`, `13,7` is two values. */
function listQuantityColumns(table: Table): readonly Column[] {
  if (['st', 'lb'].every((name) => table.columns.some(({ unit }) => unit === name))) {
    return [];
  }
  const weight = findWeightColumn(table) ?? listColumns(table, 'value')[0];
  if (!weight) {
    return table.columns;
  }
  return table.columns.filter(
    (column) =>
      column === weight ||
      column.unit === 'mg' ||
      column.words.some(findProduct) ||
      (hasRole(column, ...QUANTITY_ROLES) && column.unit !== 'g'),
  );
}

/** True for `201,31` above `200,30`, where the next column reads as a measurement of its own. */
function holdsSecondMeasurement(table: Table, column: Column, pairRows: readonly Row[]): boolean {
  const nextColumn = table.columns[column.index + 1];
  const amounts = listNextAmounts(pairRows, column);
  return (
    nextColumn !== undefined &&
    !hasRole(nextColumn, 'note') &&
    pairRows.every((row) => Number(getCell(row, column)) >= MIN_TWO_DIGIT_AMOUNT) &&
    amounts.every(
      (amount, index) =>
        amount >= MIN_TWO_DIGIT_AMOUNT &&
        Math.abs(amount - (amounts[index - 1] ?? amount)) <= MAX_MEASUREMENT_STEP,
    )
  );
}

/** Returns a test of whether an amount belongs in the next column, judging by the other rows. */
function createPlausibilityTest(
  table: Table,
  column: Column,
  pairRows: readonly Row[],
): (amount: number) => boolean {
  const otherRows = table.rows.filter((row) => !hasNumberPair(row, column));
  const amounts = listNextAmounts(otherRows, column);
  if (amounts.length === 0) {
    const isPlausible = holdsSecondMeasurement(table, column, pairRows);
    return () => isPlausible;
  }
  const minAmount = amounts.reduce((first, second) => Math.min(first, second));
  const maxAmount = amounts.reduce((first, second) => Math.max(first, second));
  return (amount) =>
    amount >= MIN_THREE_DIGIT_AMOUNT ||
    (amount >= minAmount - MAX_MEASUREMENT_STEP && amount <= maxAmount + MAX_MEASUREMENT_STEP);
}

/** Returns the rows whose cell after `column` is implausible in its column, or is one too many. */
function listSplitRows(table: Table, column: Column): Row[] {
  const pairRows = table.rows.filter((row) => hasNumberPair(row, column));
  if (pairRows.length === 0) {
    return [];
  }
  const isPlausible = createPlausibilityTest(table, column, pairRows);
  const hasExtraCells = ({ cells }: Row): boolean => cells.length > table.columns.length;
  const hasTrailingDelimiters = table.rows.every(hasExtraCells);
  return pairRows.filter(
    (row) =>
      !isPlausible(parseFloat(getNextCell(row, column))) ||
      (hasExtraCells(row) && !hasTrailingDelimiters),
  );
}

function hasIntactDecimals({ rows }: Table, column: Column): boolean {
  return rows.some((row) => /\d[.,]\d/.test(getCell(row, column)));
}

/** Splits `4 after a run` into two cells where the column before the note has no decimal at all. */
function splitFractionsFromNotes(table: Table, columns: readonly Column[]): Table {
  const [note] = listColumns(table, 'note');
  const column = columns.find(({ index }) => index + 1 === note?.index);
  if (!column || hasIntactDecimals(table, column)) {
    return table;
  }
  const rows = table.rows.map((row) => {
    const match = FRACTION_WITH_NOTE_PATTERN.exec(row.cells[column.index + 1] ?? '');
    if (!match || hasNumberPair(row, column)) {
      return row;
    }
    const cells = row.cells.flatMap((cell, index) =>
      index === note?.index ? match.slice(1) : cell,
    );
    return hasNumberPair({ ...row, cells }, column) ? { ...row, cells } : row;
  });
  return { ...table, rows };
}

/** Among intact decimals, a row with too many cells needs no question, because it fails anyway. */
function findExample(table: Table, column: Column, splitRows: Row[]): SplitNumber | undefined {
  const dateColumn = findDateColumn(table);
  const [noteColumn] = listColumns(table, 'note');
  const isAmongIntactDecimals = splitRows.length > 0 && hasIntactDecimals(table, column);
  const exampleRow = splitRows
    .filter((row) => /\d/.test(getCell(row, dateColumn)))
    .filter((row) => parseFloat(getNextCell(row, column)) > 0)
    .find((row) => !isAmongIntactDecimals || 'cells' in alignRow(row, table, noteColumn));
  return (
    exampleRow && {
      columnTitle: column.title,
      integerPart: getCell(exampleRow, column),
      fractionPart: getNextCell(exampleRow, column),
    }
  );
}

/** `91,31,2` can be 91.31 or 91 and 31.2. It becomes one cell, which fails as no number. */
function joinNumberPair(row: Row, column: Column): Row {
  if (!hasNumberPair(row, column)) {
    return row;
  }
  const joinedRow = joinWithNextCell(row, column);
  const thirdCell = getNextCell(joinedRow, column);
  const isAmbiguous =
    FRACTION_PART_PATTERN.test(thirdCell) && thirdCell.length <= getNextCell(row, column).length;
  return isAmbiguous ? joinWithNextCell(joinedRow, column) : joinedRow;
}

/**
 * Reads a comma-separated table as if it had unquoted decimal commas, as in `91,4`. Returns
 * undefined if no row suggests that it has.
 */
export function joinDecimalCommas(
  originalTable: Table,
): { table: Table; example: SplitNumber } | undefined {
  const columns = listQuantityColumns(originalTable);
  const table = splitFractionsFromNotes(originalTable, columns);
  const splitRows = new Set<Row>();
  let example: SplitNumber | undefined;
  for (const column of columns) {
    const columnSplitRows = listSplitRows(table, column);
    columnSplitRows.forEach((row) => splitRows.add(row));
    example ??= findExample(table, column, columnSplitRows);
  }
  if (!example) {
    return undefined;
  }
  const rows = table.rows.map((row) =>
    splitRows.has(row) ? columns.reduce(joinNumberPair, row) : row,
  );
  return { table: { ...table, rows }, example };
}
