import { findProduct } from '../../doses/products';
import { isBlankCell } from '../cells/cellText';
import { appendUnit, parseQuantity } from '../cells/parseQuantity';
import { isDrugCell } from '../cells/splitDrugCell';
import { createColumn, getDoseUnitName, hasRole, parseLabel, type Column } from './columns';
import { findColumn, getCell, sampleColumn, type Row, type Table } from './table';

interface ProductColumn extends Column {
  drug: string;
}

/** A title that is only a name, such as `Ozempic`, can head check marks, so it needs a unit. */
function parseProductColumn(table: Table, column: Column): ProductColumn | undefined {
  const drug = column.title.split(/[^a-z]+/i).find(findProduct);
  if (!drug) {
    return undefined;
  }
  const label = parseLabel(column.title.replace(drug, ''));
  const holdsMilligrams = sampleColumn(table, column).some(
    (cell) => parseQuantity(cell, label.unit)?.unit === 'mg',
  );
  return hasRole(label, 'dose') || (label.name === '' && holdsMilligrams)
    ? { ...column, drug }
    : undefined;
}

/** Returns a drug cell and a dose cell, with one line for each injection of `row`. */
function createInjectionCells(row: Row, productColumns: readonly ProductColumn[]): string[] {
  const columns = productColumns.filter((column) => !isBlankCell(getCell(row, column)));
  return [
    columns.map(({ drug }) => drug).join('\n'),
    columns.map((column) => appendUnit(getCell(row, column), getDoseUnitName(column))).join('\n'),
  ];
}

/** Replaces columns that name a drug, as `Wegovy (mg)` does, with a drug and a dose column. */
export function addDrugFromTitle(table: Table): Table {
  const productColumns = table.columns.flatMap((column) => parseProductColumn(table, column) ?? []);
  if (productColumns.length === 0 || findColumn(table, 'drug', isDrugCell)) {
    return table;
  }
  const isRetained = (_: unknown, index: number): boolean =>
    productColumns.every((column) => column.index !== index);
  const doseTitle = productColumns.map(({ title }) => title).join(' + ');
  return {
    ...table,
    columns: [
      createColumn('Medication', 0),
      { ...createColumn('Dose', 1), title: doseTitle },
      ...table.columns.filter(isRetained).map((column, index) => ({ ...column, index: index + 2 })),
    ],
    rows: table.rows.map((row) => ({
      rowNumber: row.rowNumber,
      cells: createInjectionCells(row, productColumns).concat(row.cells.filter(isRetained)),
    })),
  };
}
