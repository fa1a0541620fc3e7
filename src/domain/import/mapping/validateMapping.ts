import type { FormErrors } from '../../forms/FormErrors';
import { isBlankCell } from '../cells/cellText';
import { parseDate, readDayAndMonth } from '../cells/parseDate';
import { parseDottedStones, type DottedStones } from '../cells/parseDottedStones';
import { parseQuantity } from '../cells/parseQuantity';
import { memoizeByKey } from '../memoizeByKey';
import type { Column } from '../table/columns';
import { getCell, sampleColumn, type Table } from '../table/table';
import { getDefaultUnit, type MappedColumns, type Mapping } from './mapping';

const STONE_UNIT_PATTERN = /st/i;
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
  const isBareWeight = memoizeByKey((cell: string) => {
    const quantity = parseQuantity(cell);
    return quantity && quantity.amount > 0 && !quantity.unit;
  });
  const unlabeledRow = rows.find(
    (row) => isBlankCell(getCell(row, columns.unit)) && isBareWeight(getCell(row, columns.weight)),
  );
  return unlabeledRow && getCell(unlabeledRow, columns.weight);
}

/**
 * Returns the first weight such as `13.5` stones. One such as `13.57`, whose decimals cannot be
 * pounds, proves decimal notation for the whole table.
 */
export function findAmbiguousStones(table: Table, mapping: Mapping): DottedStones | undefined {
  const { weight, unit } = mapping.columns;
  const samples = [weight, unit].flatMap((column) => sampleColumn(table, column));
  if (mapping.unit !== 'st' && !samples.some((cell) => STONE_UNIT_PATTERN.test(cell))) {
    return undefined;
  }
  const weights = table.rows.flatMap((row) => {
    const defaultUnit = getDefaultUnit(getCell(row, unit), mapping);
    return parseDottedStones(getCell(row, weight), defaultUnit) ?? [];
  });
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
  } else if (mapping.isWeightUndecided || (!columns.weight && !columns.drug)) {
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
