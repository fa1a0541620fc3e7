import type { FormErrors } from '../../forms/FormErrors';
import { isBlankCell } from '../cells/cellText';
import { parseDate, readDayAndMonth } from '../cells/parseDate';
import { parseQuantity } from '../cells/parseQuantity';
import { readDottedStones, readWeightQuantity, type DottedStones } from '../rows/readWeight';
import type { Column } from '../table/columns';
import { getCell, type Table } from '../table/table';
import type { MappedColumns, Mapping } from './mapping';

const POUNDS_PATTERN = /^(?:0?\d|1[0-3])$/;

function isAmbiguousDate(cell: string): boolean {
  if (!readDayAndMonth(cell)) {
    return false;
  }
  const dayFirst = parseDate(cell, 'dmy');
  const monthFirst = parseDate(cell, 'mdy');
  return dayFirst !== undefined && monthFirst !== undefined && dayFirst.day !== monthFirst.day;
}

/** Returns the first date that is valid in both orders, and differs between them. */
export function findAmbiguousDate({ rows }: Table, columns: MappedColumns): string | undefined {
  function findInColumn(column: Column | undefined): string | undefined {
    const ambiguousRow = column && rows.find((row) => isAmbiguousDate(getCell(row, column)));
    return ambiguousRow && getCell(ambiguousRow, column);
  }
  return findInColumn(columns.date) ?? findInColumn(columns.injectionDate);
}

/** Returns the first weight that has no unit in its own row. */
export function findWeightWithoutUnit({ rows }: Table, columns: MappedColumns): string | undefined {
  const unlabeledRow = rows.find((row) => {
    if (!isBlankCell(getCell(row, columns.unit))) {
      return false;
    }
    const quantity = parseQuantity(getCell(row, columns.weight));
    return quantity && quantity.amount > 0 && !quantity.unit;
  });
  return unlabeledRow && getCell(unlabeledRow, columns.weight);
}

/**
 * Returns the first weight such as `13.5` stones. One such as `13.57`, whose decimals cannot be
 * pounds, proves decimal notation for the whole table.
 */
export function findAmbiguousStones({ rows }: Table, mapping: Mapping): DottedStones | undefined {
  const firstRow = rows.find((row) => parseQuantity(getCell(row, mapping.columns.weight))?.amount);
  if (!firstRow || readWeightQuantity(firstRow, mapping)?.unit !== 'st') {
    return undefined;
  }
  const weights = rows.flatMap((row) => readDottedStones(row, mapping) ?? []);
  return weights.every(({ decimals }) => POUNDS_PATTERN.test(decimals))
    ? weights.find(({ decimals }) => Number(decimals) > 0)
    : undefined;
}

/** Returns the profiles that have a weight or an injection. A row without one has the name ''. */
export function listProfileNames({ rows }: Table, columns: MappedColumns): string[] {
  const names = new Set<string>();
  for (const row of columns.profile ? rows : []) {
    if (!isBlankCell(getCell(row, columns.weight)) || !isBlankCell(getCell(row, columns.drug))) {
      names.add(getCell(row, columns.profile));
    }
  }
  return [...names];
}

/** Returns what the user has to choose before `table` can be read. */
export function validateMapping(table: Table, mapping: Mapping): FormErrors<Mapping> {
  const { columns } = mapping;
  const errors: FormErrors<Mapping> = {};
  if (!columns.date) {
    errors.columns = 'Choose the column that holds the date.';
  } else if (!columns.weight && !columns.drug) {
    errors.columns = 'Choose the column that holds your weight.';
  }
  if (!mapping.unit && findWeightWithoutUnit(table, columns)) {
    errors.unit = 'Choose the unit. The file doesn’t state one.';
  }
  if (!mapping.stoneNotation && findAmbiguousStones(table, mapping)) {
    errors.stoneNotation = 'Choose whether the figure after the point is pounds or a decimal.';
  }
  if (!mapping.dateOrder && findAmbiguousDate(table, columns)) {
    errors.dateOrder = 'Choose the date order: day first or month first.';
  }
  if (mapping.profileName === undefined && listProfileNames(table, columns).length > 1) {
    errors.profileName = 'Choose whose entries to import. The file has several profiles.';
  }
  return errors;
}
