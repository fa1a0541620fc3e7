import { isDateCell } from '../cells/parseDate';
import { parseQuantity, parseUnit } from '../cells/parseQuantity';
import { MAX_COLUMN_COUNT } from '../refusals';
import { WEIGHT_WORDS } from '../vocabulary/words';
import { createColumn, hasRole, parseLabel } from './columns';
import { isSubtitleRow, isTextRow, isValueCell, joinHeaderRows } from './headerRows';
import { listFilledCells, type Row, type Table } from './table';

const MAX_CAPTION_COUNT = 50;
const LOOKAHEAD_ROW_COUNT = 200;
const COMMENT_PATTERN = /^(?:#[# ]|\/\/|```)/;

/** A header can have a summary such as `Goal,80` beside it, after an empty cell. */
function isHeaderRow({ cells }: Row): boolean {
  const valueIndex = cells.findIndex(isValueCell);
  const endIndex = valueIndex < 0 ? cells.length : cells.lastIndexOf('', valueIndex);
  if (endIndex < 0) {
    return false;
  }
  const titles = cells.slice(0, endIndex).filter((cell) => cell.trim() !== '');
  return titles.length > 1 && titles.some((title) => hasRole(parseLabel(title), 'date'));
}

function isDataRow(row: Row): boolean {
  const cells = listFilledCells(row);
  return cells.some(isDateCell) && cells.some((cell) => !isDateCell(cell) && parseQuantity(cell));
}

function isTitleRow(row: Row | undefined): boolean {
  return row !== undefined && listFilledCells(row).length === 1 && isTextRow(row);
}

function isFreeText(cell: string): boolean {
  return cell !== '' && !isValueCell(cell) && !parseUnit(cell);
}

function createTable(captionRows: Row[], titles: readonly string[], bodyRows: Row[]): Table {
  const [firstRow] = bodyRows;
  const subtitleRow = firstRow && isSubtitleRow(firstRow, titles) ? firstRow : undefined;
  const fullTitles = joinHeaderRows(
    captionRows.at(-1),
    titles.slice(0, MAX_COLUMN_COUNT),
    subtitleRow,
  );
  return {
    captions: captionRows.slice(-MAX_CAPTION_COUNT).map((row) => listFilledCells(row).join(' ')),
    columns: fullTitles.map(createColumn),
    rows: bodyRows.filter(
      (row) => row !== subtitleRow && (!COMMENT_PATTERN.test(row.cells[0] ?? '') || isDataRow(row)),
    ),
  };
}

/** False for a caption such as `Weight log`, whose first word would title the dates. */
function canBeHeaderOf(row: Row, dataRow: Row): boolean {
  const dateTitle = row.cells[dataRow.cells.findIndex((cell) => isDateCell(cell.trim()))] ?? '';
  return (
    isTextRow(row) &&
    row.cells.length >= listFilledCells(dataRow).length &&
    !WEIGHT_WORDS.has(parseLabel(dateTitle).name)
  );
}

/** Finds a table that has no header, or one whose date column has an unknown name. */
function findTableByContent(rows: readonly Row[]): Table[] {
  const dataIndex = rows.slice(0, LOOKAHEAD_ROW_COUNT).findIndex(isDataRow);
  const dataRow = rows[dataIndex];
  if (!dataRow) {
    return [];
  }
  const headerIndex = rows.slice(0, dataIndex).findLastIndex((row) => canBeHeaderOf(row, dataRow));
  const header = rows[headerIndex];
  if (header) {
    return [createTable(rows.slice(0, headerIndex), header.cells, rows.slice(headerIndex + 1))];
  }
  const bodyIndex = rows.findIndex((row) => !isTextRow(row));
  const bodyRows = rows.slice(bodyIndex);
  const endsWithText = isFreeText(dataRow.cells.at(-1)?.trim() ?? '');
  const titles = dataRow.cells.slice(0, endsWithText ? -1 : undefined).map(() => '');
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
