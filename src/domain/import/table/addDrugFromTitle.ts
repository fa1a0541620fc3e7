import { findProduct } from '../../doses/products';
import { createColumn, hasRole, parseLabel, type Column } from './columns';
import { findColumn, getCell, type Table } from './table';

interface ProductColumn {
  drug: string;
  /** The column as it would be read without the drug in its title. */
  column: Column;
}

/** A title that is only a name, such as `Ozempic`, can head check marks rather than doses. */
function parseProductColumn({ title, index }: Column): ProductColumn | undefined {
  const drug = title.split(/[^a-z]+/i).find(findProduct);
  const label = drug && parseLabel(title.replace(drug, ''));
  return label && (hasRole(label, 'dose') || (label.name === '' && label.unit === 'mg'))
    ? { drug, column: { ...label, title, index } }
    : undefined;
}

/** Adds a drug column to a table whose dose column names the drug, as `Wegovy dose (mg)` does. */
export function addDrugFromTitle(table: Table): Table {
  const [product] = table.columns.flatMap((column) => parseProductColumn(column) ?? []);
  if (!product || findColumn(table, 'drug')) {
    return table;
  }
  const shiftedColumns = table.columns.map((column, index) => ({
    ...(index === product.column.index ? product.column : column),
    index: index + 1,
  }));
  return {
    ...table,
    columns: [createColumn('Medication', 0), ...shiftedColumns],
    rows: table.rows.map((row) => ({
      rowNumber: row.rowNumber,
      cells: [getCell(row, product.column) && product.drug, ...row.cells],
    })),
  };
}
