import { listWeightColumns } from '../mapping/findWeightColumn';
import { MONTH_BY_NAME } from '../vocabulary/calendarNames';
import { NON_MEASUREMENT_WORDS, PERIOD_WORDS } from '../vocabulary/words';
import { createColumn, hasRole, parseLabel } from './columns';
import { findMetricColumn, parseMetric } from './pivotMetrics';
import { findColumn, type Table } from './table';

export function getTitle({ captions }: Table): string {
  return captions.at(-1) ?? '';
}

/** True for `Goals`, `schedules` and `user`, but not for `Goal: 70 kg` or `My goal tracker`. */
export function isNonMeasurementTitle(title: string): boolean {
  const label = parseLabel(title);
  return NON_MEASUREMENT_WORDS.has(label.words.at(-1) ?? '') || hasRole(label, 'profile');
}

function prependTitleColumn(table: Table, columnTitle: string): Table {
  const title = getTitle(table);
  return {
    ...table,
    columns: [columnTitle, ...table.columns.map((column) => column.title)].map(createColumn),
    rows: table.rows.map(({ rowNumber, cells }) => ({ rowNumber, cells: [title, ...cells] })),
  };
}

/** Adds a metric column to a table such as `"weight": [{ "date": …, "value": … }]`. */
export function addMetricFromTitle(table: Table): Table {
  const isNamedByTitle = parseMetric(getTitle(table)) && findColumn(table, 'value');
  return isNamedByTitle && !findMetricColumn(table) ? prependTitleColumn(table, 'Metric') : table;
}

/** True for `March` and `March 2026`. */
export function isMonthTitle(title: string): boolean {
  return MONTH_BY_NAME.has(parseLabel(title.replace(/ \d{4}$/, '')).name);
}

function isPeriodTitle(title: string): boolean {
  const [firstWord = ''] = parseLabel(title).words;
  return /\d{4}/.test(title) || isMonthTitle(title) || PERIOD_WORDS.has(firstWord);
}

/**
 * Weight tables under different titles can hold goals or other people's weights, so the user
 * chooses. A later table without a title continues the previous one.
 */
export function addProfilesFromTitles(tables: readonly Table[]): readonly Table[] {
  const titles = tables
    .filter((table) => listWeightColumns(table).length > 0 && !findColumn(table, 'profile'))
    .map(getTitle)
    .map((title) => (isPeriodTitle(title) ? '' : title))
    .filter((title, index) => title !== '' || index === 0);
  return new Set(titles).size > 1
    ? tables.map((table) => prependTitleColumn(table, 'Profile'))
    : tables;
}
