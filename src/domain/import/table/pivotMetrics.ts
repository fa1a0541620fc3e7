import { appendToBucket } from '../../duplicates/appendToBucket';
import { appendUnit } from '../cells/parseQuantity';
import { findDateColumn } from '../mapping/findDateColumn';
import { isOtherWeight } from '../mapping/findWeightColumn';
import { memoizeByKey } from '../memoizeByKey';
import type { Unit } from '../vocabulary/unitNames';
import { createColumn, hasRole, parseLabel, type Column } from './columns';
import { findColumn, getCell, listColumns, type Row, type Table } from './table';

const METRIC_ROLES = ['weight', 'bodyFat', 'fatMass', 'leanMass'] as const;
const METRIC_TITLES = ['Weight', 'Body fat', 'Fat mass', 'Lean mass'];
const SOURCE_SUFFIX_PATTERN = /\([^()]*\)$/;

interface Metric {
  role: (typeof METRIC_ROLES)[number];
  unit: Unit | undefined;
}

/** Reads a metric name such as `Bodyweight`, `Weight (Google Fit)` or `body_fat_percentage`. */
export function parseMetric(text: string): Metric | undefined {
  const label = parseLabel(text);
  const bareLabel = parseLabel(label.title.replace(SOURCE_SUFFIX_PATTERN, ''));
  const role = METRIC_ROLES.find((metricRole) => hasRole(bareLabel, metricRole));
  return !role || (role === 'weight' && isOtherWeight(label))
    ? undefined
    : { role, unit: label.unit };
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

/**
 * Turns one row per metric into one row per weight, with the body composition that has the same
 * date, time and profile. A row of another metric keeps its other cells, such as an injection.
 */
export function pivotMetrics(table: Table): Table {
  const metricColumn = findMetricColumn(table);
  if (!metricColumn) {
    return table;
  }
  const getMetric = memoizeByKey(parseMetric);
  const valueColumn = findColumn(table, 'value');
  const unitColumn = findColumn(table, 'unit');
  const keyColumns = [findDateColumn(table), findColumn(table, 'time')]
    .concat(listColumns(table, 'profile'))
    .filter((column) => column !== metricColumn);
  const getJoinKey = (row: Row): string => keyColumns.map((column) => getCell(row, column)).join();

  const cellsByKey = new Map<string, string[]>();
  const weightIndexByRow = new Map<Row, number>();
  for (const row of table.rows) {
    const metric = getMetric(getCell(row, metricColumn));
    if (metric) {
      const key = metric.role + getJoinKey(row);
      if (metric.role === 'weight') {
        weightIndexByRow.set(row, cellsByKey.get(key)?.length ?? 0);
      }
      const unitName = getCell(row, unitColumn) || metric.unit;
      appendToBucket(cellsByKey, key, appendUnit(getCell(row, valueColumn), unitName));
    }
  }

  function listMetricCells(row: Row): string[] {
    const weightIndex = weightIndexByRow.get(row);
    if (weightIndex === undefined) {
      return METRIC_ROLES.map(() => '');
    }
    const joinKey = getJoinKey(row);
    const cellLists = METRIC_ROLES.map((role) => cellsByKey.get(role + joinKey) ?? []);
    // Unequal counts leave open which weight a value belongs to.
    const weightCount = cellLists[0]?.length;
    return cellLists.map((cells) => (cells.length === weightCount && cells[weightIndex]) || '');
  }

  const replacedIndexes = [metricColumn, valueColumn, unitColumn].map((column) => column?.index);
  const isKept = (_: unknown, index: number): boolean => !replacedIndexes.includes(index);
  const keptTitles = table.columns.filter(isKept).map(({ title }) => title);
  return {
    ...table,
    columns: [...METRIC_TITLES, ...keptTitles].map(createColumn),
    rows: table.rows.map((row) => ({
      rowNumber: row.rowNumber,
      cells: listMetricCells(row).concat([...row.cells].filter(isKept)),
    })),
  };
}
