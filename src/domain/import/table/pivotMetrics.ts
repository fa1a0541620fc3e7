import { appendToBucket } from '../../duplicates/appendToBucket';
import { appendUnit } from '../cells/parseQuantity';
import { findDateColumn } from '../mapping/findDateColumn';
import { hasQualifier } from '../mapping/findWeightColumn';
import { memoizeByKey } from '../memoizeByKey';
import type { Unit } from '../vocabulary/unitNames';
import { createColumn, hasRole, parseLabel, type Column } from './columns';
import { findColumn, getCell, listColumns, type Row, type Table } from './table';

const METRIC_ROLES = ['weight', 'bodyFat', 'fatMass', 'leanMass'] as const;
const METRIC_TITLES = ['Weight', 'Body fat', 'Fat mass', 'Lean mass'];
const EMPTY_METRIC_CELLS = METRIC_ROLES.map(() => '');
const SOURCE_SUFFIX_PATTERN = /\([^()]*\)$/;

interface Metric {
  role: (typeof METRIC_ROLES)[number];
  unit: Unit | undefined;
}

/** Reads a metric name such as `Bodyweight`, `Weight (Google Fit)` or `body_fat_percentage`. */
export function parseMetric(text: string): Metric | undefined {
  const label = parseLabel(text);
  const bareLabel = parseLabel(label.title.replace(SOURCE_SUFFIX_PATTERN, ''));
  const suffixLabel = parseLabel(label.title.slice(bareLabel.title.length));
  const role = METRIC_ROLES.find((metricRole) => hasRole(bareLabel, metricRole));
  return role && !hasQualifier(suffixLabel) ? { role, unit: label.unit } : undefined;
}

/** Returns the column that names the metric of each row, if a row holds one that is imported. */
export function findMetricColumn(table: Table): Column | undefined {
  if (!findColumn(table, 'value')) {
    return undefined;
  }
  const getMetric = memoizeByKey(parseMetric);
  return listColumns(table, 'metric').find((column) =>
    table.rows.some((row) => getMetric(getCell(row, column))),
  );
}

function listKeyColumns(table: Table, metricColumn: Column): (Column | undefined)[] {
  return [findDateColumn(table), findColumn(table, 'time')]
    .concat(listColumns(table, 'profile'))
    .filter((column) => column !== metricColumn);
}

/** Returns, for each weight row, the cell of each metric with the same date, time and profile. */
function joinMetricRows(
  table: Table,
  metricColumn: Column,
  getValue: (row: Row) => string,
): Map<Row, string[]> {
  const getMetric = memoizeByKey(parseMetric);
  const keyColumns = listKeyColumns(table, metricColumn);
  const rowsByKey = new Map<string, (Metric & { row: Row })[]>();
  for (const row of table.rows) {
    const metric = getMetric(getCell(row, metricColumn));
    if (metric) {
      const key = keyColumns.map((column) => getCell(row, column)).join();
      appendToBucket(rowsByKey, key, { role: metric.role, unit: metric.unit, row });
    }
  }

  const cellsByWeightRow = new Map<Row, string[]>();
  rowsByKey.forEach((metricRows) => {
    const groups = METRIC_ROLES.map((role) => metricRows.filter((item) => item.role === role));
    groups[0]?.forEach(({ row }, index, weightRows) => {
      // Unequal counts leave open which weight a value belongs to.
      const items = groups.map((group) => group.length === weightRows.length && group[index]);
      cellsByWeightRow.set(
        row,
        items.map((item) => (item ? appendUnit(getValue(item.row), item.unit) : '')),
      );
    });
  });
  return cellsByWeightRow;
}

/** Replaces the metric, value and unit columns with one column per imported metric. */
export function pivotMetrics(table: Table): Table {
  const metricColumn = findMetricColumn(table);
  if (!metricColumn) {
    return table;
  }
  const valueColumn = findColumn(table, 'value');
  const unitColumn = findColumn(table, 'unit');
  const getValue = (row: Row): string =>
    appendUnit(getCell(row, valueColumn), getCell(row, unitColumn));
  const cellsByWeightRow = joinMetricRows(table, metricColumn, getValue);

  const metricNames = [...new Set(table.rows.map((row) => getCell(row, metricColumn)))];
  const hasDrugs = findColumn(table, 'drug') !== undefined;
  const doseNames = metricNames.filter(
    (name) => hasDrugs && hasRole(parseLabel(name), 'drug', 'dose'),
  );
  const omittedNames = metricNames.filter(
    (name) => !parseMetric(name) && !doseNames.includes(name),
  );

  const replacedIndexes = [metricColumn, valueColumn, unitColumn].map((column) => column?.index);
  const isRetained = (_: unknown, index: number): boolean => !replacedIndexes.includes(index);
  const retainedTitles = table.columns.filter(isRetained).map(({ title }) => title);
  return {
    captions: table.captions,
    omittedTitles: omittedNames.concat(table.omittedTitles ?? []),
    columns: [...METRIC_TITLES, 'Dose', ...retainedTitles].map(createColumn),
    rows: table.rows.map((row) => ({
      rowNumber: row.rowNumber,
      cells: [
        ...(cellsByWeightRow.get(row) ?? EMPTY_METRIC_CELLS),
        doseNames.includes(getCell(row, metricColumn)) ? getValue(row) : '',
        ...row.cells.filter(isRetained),
      ],
    })),
  };
}
