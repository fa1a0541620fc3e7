import { isDateCell } from '../cells/parseDate';
import { parseQuantity, parseUnit } from '../cells/parseQuantity';
import { MAX_COLUMN_COUNT } from '../refusals';
import type { Unit } from '../vocabulary/unitNames';
import { createColumn, hasRole, parseLabel } from './columns';
import { listFilledCells, type Row, type Table } from './table';

const MAX_CAPTION_COUNT = 50;
const LOOKAHEAD_ROW_COUNT = 200;
const LEADING_DIGIT_PATTERN = /^\s*\d/;
const COMMENT_PATTERN = /^(?:#[# ]|\/\/|```)/;

function isTextRow(row: Row): boolean {
  return (
    !row.cells.some((cell) => LEADING_DIGIT_PATTERN.test(cell)) &&
    !listFilledCells(row).some(isDateCell)
  );
}

function isHeaderRow(row: Row): boolean {
  if (!isTextRow(row)) {
    return false;
  }
  const cells = listFilledCells(row);
  return cells.length > 1 && cells.some((cell) => hasRole(parseLabel(cell), 'date'));
}

function isDataRow(row: Row): boolean {
  const cells = listFilledCells(row);
  return cells.some(isDateCell) && cells.some((cell) => !isDateCell(cell) && parseQuantity(cell));
}

function isTitleRow(row: Row | undefined): boolean {
  return row !== undefined && listFilledCells(row).length === 1 && isTextRow(row);
}

/** Reads `kg`, `(kg)` or `in kg`. */
function parseUnitTitle(cell: string): Unit | undefined {
  const { coreName, unit } = parseLabel(cell);
  return coreName === '' ? unit : undefined;
}

function isUnitRow(row: Row | undefined): boolean {
  return row !== undefined && isTextRow(row) && listFilledCells(row).some(parseUnitTitle);
}

function isFreeText(cell: string): boolean {
  return cell !== '' && !parseQuantity(cell) && !parseUnit(cell);
}

function createTable(captionRows: Row[], titles: readonly string[], bodyRows: Row[]): Table {
  const unitRow = isUnitRow(bodyRows[0]) ? bodyRows[0] : undefined;
  return {
    captions: captionRows.slice(-MAX_CAPTION_COUNT).map((row) => listFilledCells(row).join(' ')),
    columns: titles.slice(0, MAX_COLUMN_COUNT).map((title, index) => {
      const unit = parseUnitTitle(unitRow?.cells[index] ?? '');
      return createColumn(unit ? `${title} (${unit})` : title, index);
    }),
    rows: bodyRows.filter(
      (row) => row !== unitRow && (!COMMENT_PATTERN.test(row.cells[0] ?? '') || isDataRow(row)),
    ),
  };
}

/** Finds a table that has no header, or one whose date column has an unknown name. */
function findTableByContent(rows: readonly Row[]): Table[] {
  const dataIndex = rows.slice(0, LOOKAHEAD_ROW_COUNT).findIndex(isDataRow);
  const dataRow = rows[dataIndex];
  if (!dataRow) {
    return [];
  }
  const headerIndex = rows
    .slice(0, dataIndex)
    .findLastIndex((row) => isTextRow(row) && row.cells.length >= listFilledCells(dataRow).length);
  const header = rows[headerIndex];
  if (header) {
    return [createTable(rows.slice(0, headerIndex), header.cells, rows.slice(headerIndex + 1))];
  }
  const bodyIndex = rows.findIndex((row) => !isTextRow(row));
  const bodyRows = rows.slice(bodyIndex);
  const titles = dataRow.cells.map(() => '');
  if (bodyRows.some(({ cells }) => isFreeText(cells[titles.length]?.trim() ?? ''))) {
    titles.push('Note');
  }
  return [createTable(rows.slice(0, bodyIndex), titles, bodyRows)];
}

/** Distinguishes a further header from a text row such as `Week 2,,Start` inside a table. */
function isAboveDates({ cells: titles }: Row, nextRows: readonly Row[]): boolean {
  const datedRow = nextRows.find((row) => listFilledCells(row).some(isDateCell));
  const dateTitles = datedRow?.cells.flatMap((cell, index) =>
    isDateCell(cell.trim()) ? parseLabel(titles[index] ?? '') : [],
  );
  return (
    !dateTitles ||
    (dateTitles[0]?.title !== '' && dateTitles.some((title) => hasRole(title, 'date')))
  );
}

/** Starts a table at each header row. */
export function splitIntoTables(rows: readonly Row[]): Table[] {
  const headers: { captionIndex: number; index: number; titles: readonly string[] }[] = [];
  rows.forEach((row, index) => {
    if (!isHeaderRow(row)) {
      return;
    }
    if (headers.length === 0 || isAboveDates(row, rows.slice(index, index + LOOKAHEAD_ROW_COUNT))) {
      const titleIndex = isTitleRow(rows[index - 1]) ? index - 1 : index;
      headers.push({
        captionIndex: headers.length === 0 ? 0 : titleIndex,
        index,
        titles: row.cells,
      });
    }
  });
  if (headers.length === 0) {
    return findTableByContent(rows);
  }
  return headers.map(({ captionIndex, index, titles }, tableIndex) =>
    createTable(
      rows.slice(captionIndex, index),
      titles,
      rows.slice(index + 1, headers[tableIndex + 1]?.captionIndex),
    ),
  );
}
