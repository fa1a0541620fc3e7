import { normalizeForSearch } from '../../format/normalizeForSearch';
import { FALSE_WORDS, TRUE_WORDS } from '../vocabulary/words';

const MAX_DISPLAY_LENGTH = 40;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const NO_VALUE_PATTERN = /^(?:[-–— ]+|null|none|#?n\/?a)$/i;
const NO_TEXT_PATTERN = /^(?:[-–— ]+|null)$/;
/** The apostrophe with which a CSV export keeps a spreadsheet from evaluating a cell. */
const FORMULA_GUARD_PATTERN = /^'(?='*[=+\-@\t\r])/;

/** Lower case, without accents, and with plain forms of full-width characters and spaces. */
export function normalizeCell(cell: string): string {
  return PRINTABLE_ASCII_PATTERN.test(cell)
    ? cell.toLowerCase()
    : normalizeForSearch(cell.normalize('NFKC'));
}

export function isBlankCell(cell: string): boolean {
  return cell === '' || NO_VALUE_PATTERN.test(cell);
}

export function parseText(cell: string): string {
  if (cell === '' || NO_TEXT_PATTERN.test(cell)) {
    return '';
  }
  return cell.replace(FORMULA_GUARD_PATTERN, '').normalize('NFC');
}

export function parseFlag(cell: string): boolean | undefined {
  if (cell === '') {
    return undefined;
  }
  const word = normalizeCell(cell);
  if (TRUE_WORDS.has(word)) {
    return true;
  }
  return FALSE_WORDS.has(word) || word.startsWith('not ') ? false : undefined;
}

export function abbreviateCell(cell: string): string {
  const text = cell.slice(0, MAX_DISPLAY_LENGTH).replaceAll('\n', ' ');
  return cell.length > MAX_DISPLAY_LENGTH ? `${text}…` : text;
}
