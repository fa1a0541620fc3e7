import { isBlankCell } from '../cells/cellText';
import { isDateCell } from '../cells/parseDate';
import { parseQuantity } from '../cells/parseQuantity';
import type { Unit } from '../vocabulary/unitNames';
import { hasRole, parseLabel } from './columns';
import type { Row } from './table';

/** Matches numbers and numeric dates, but no title such as `7-day average`. */
const NUMERIC_PATTERN = /^\s*\d+(?:[-/.,:]\d|\s*$)/;

export function isValueCell(cell: string): boolean {
  return (
    NUMERIC_PATTERN.test(cell) ||
    isDateCell(cell.trim()) ||
    parseQuantity(cell.trim()) !== undefined
  );
}

export function isTextRow({ cells }: Row): boolean {
  return !cells.some(isValueCell);
}

/** Reads `kg`, `(kg)` or `in kg`. */
function parseUnitTitle(cell: string): Unit | undefined {
  const { coreName, unit } = parseLabel(cell);
  return coreName === '' ? unit : undefined;
}

/** A caption starts in the first cell, and a further header row leaves that cell empty. */
function isIndentedTextRow(row: Row): boolean {
  return row.cells[0]?.trim() === '' && isTextRow(row);
}

function isWeightSubtitle(title: string, cellBelow = ''): boolean {
  return !isBlankCell(cellBelow.trim()) && hasRole(parseLabel(title), 'weight');
}

/** True for a row of units, and for a row such as `,Goal,Actual` below `Date,Weight,`. */
export function isSubtitleRow(row: Row, titles: readonly string[]): boolean {
  return (
    (isTextRow(row) && row.cells.some(parseUnitTitle)) ||
    (isIndentedTextRow(row) &&
      titles.some((title, index) => isWeightSubtitle(title, row.cells[index])))
  );
}

function joinTitle(cellAbove: string, title: string, cellBelow: string): string {
  const unit = parseUnitTitle(cellBelow);
  if (unit) {
    return `${title} (${unit})`;
  }
  if (title.trim() === '' || isWeightSubtitle(title, cellBelow)) {
    return `${title} ${cellBelow}`;
  }
  return parseUnitTitle(title) ? `${cellAbove} ${title}` : title;
}

/** Completes `titles` with the units and qualifiers, such as `Goal`, in the rows around them. */
export function joinHeaderRows(
  rowAbove: Row | undefined,
  titles: readonly string[],
  subtitleRow: Row | undefined,
): string[] {
  const cellsAbove = rowAbove && isIndentedTextRow(rowAbove) ? rowAbove.cells : [];
  return titles.map((title, index) =>
    joinTitle(cellsAbove[index] ?? '', title, subtitleRow?.cells[index] ?? ''),
  );
}
