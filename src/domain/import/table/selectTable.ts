import { findDateColumn } from '../mapping/findDateColumn';
import { listWeightColumns } from '../mapping/findWeightColumn';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, RefusalError } from '../refusals';
import type { Column } from './columns';
import { findMetricColumn } from './pivotMetrics';
import { findColumn, type Table } from './table';
import {
  addMetricFromTitle,
  addProfilesFromTitles,
  getTitle,
  isNonMeasurementTitle,
} from './tableTitles';

function hasImportedColumns(table: Table): boolean {
  return Boolean(
    listWeightColumns(table)[0] ?? findColumn(table, 'drug') ?? findMetricColumn(table),
  );
}

/** Stacks `tables`. Their date columns become one, and so do columns with equal titles. */
function mergeTables(tables: readonly Table[]): Table {
  const columnByKey = new Map<string, Column>();
  const targetIndexLists = tables.map((table) => {
    const dateColumn = findDateColumn(table);
    const titles = table.columns.map(({ title }) => title.toLowerCase());
    return table.columns.map((column, index) => {
      const occurrenceIndex = titles
        .slice(0, index)
        .filter((title) => title === titles[index]).length;
      const key = column === dateColumn ? 'date' : `${occurrenceIndex} ${titles[index]}`;
      const targetColumn = columnByKey.get(key) ?? { ...column, index: columnByKey.size };
      columnByKey.set(key, targetColumn);
      return targetColumn.index;
    });
  });
  if (columnByKey.size > MAX_COLUMN_COUNT) {
    throw new RefusalError('tooManyColumns');
  }

  const columns = [...columnByKey.values()];
  const rows = tables.flatMap((table, tableIndex) => {
    const sourceIndexes = columns.map(({ index }) => targetIndexLists[tableIndex]?.indexOf(index));
    return table.rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: sourceIndexes
        .map((index = -1) => cells[index] ?? '')
        .concat(cells.slice(table.columns.length)),
    }));
  });
  return { captions: tables[0]?.captions ?? [], columns, rows };
}

function findLongestTable(tables: readonly Table[]): Table {
  return tables.reduce((longest, next) =>
    next.rows.length > longest.rows.length ? next : longest,
  );
}

function listIdentifyingTitles(table: Table): string[] {
  const dateColumn = findDateColumn(table);
  return getTitle(table) === ''
    ? table.columns.filter((column) => column !== dateColumn).map(({ title }) => title)
    : [getTitle(table)];
}

function preferTables(tables: Table[], isPreferred: (table: Table) => boolean): Table[] {
  const preferredTables = tables.filter(isPreferred);
  return preferredTables.length > 0 ? preferredTables : tables;
}

/**
 * Combines the tables that hold weigh-ins or injections. Without any, it returns the longest
 * dated table, whose columns the user can choose.
 */
export function selectTable(allTables: readonly Table[]): Table {
  const rowCount = allTables.reduce((count, { rows }) => count + rows.length, 0);
  if (rowCount > MAX_ROW_COUNT) {
    throw new RefusalError('tooManyRows');
  }
  const datedTables = allTables.filter(findDateColumn).map(addMetricFromTitle);
  if (datedTables.length === 0) {
    throw new RefusalError(allTables.length > 0 && rowCount === 0 ? 'noRows' : 'noTable');
  }

  const tables = preferTables(
    datedTables.filter(hasImportedColumns),
    (candidate) => !isNonMeasurementTitle(getTitle(candidate)),
  );
  const table =
    tables.length > 1
      ? mergeTables(addProfilesFromTitles(tables))
      : (tables[0] ?? findLongestTable(datedTables));
  const selectedTables = new Set([table, ...tables]);
  const omittedTables = datedTables.filter((candidate) => !selectedTables.has(candidate));
  return { ...table, omittedTitles: omittedTables.flatMap(listIdentifyingTitles) };
}
