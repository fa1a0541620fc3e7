import { isDateCell } from '../cells/parseDate';
import { parseQuantity, parseUnit } from '../cells/parseQuantity';
import { hasRole, parseLabel } from './columns';

const MAX_DATE_WORD_COUNT = 7;
const SEPARATOR_PATTERN = /^(?:[-–—:=•*→]|[-=]>)?$/;
const YEAR_PATTERN = /^20\d\d$/;
/** After a date, `91.4` is not a time and `91` is not a year. */
const WEIGHT_PATTERN = /^(?:\d+\.\d+|[4-9]\d)$/;

function isTextWord(word: string): boolean {
  return !parseQuantity(word) && !parseUnit(word);
}

/** Returns how many of the first `words` form a date. */
function countDateWords(words: readonly string[]): number {
  const lastIndex = words
    .slice(0, MAX_DATE_WORD_COUNT)
    .findLastIndex(
      (word, index) =>
        !WEIGHT_PATTERN.test(word) && isDateCell(words.slice(0, index + 1).join(' ')),
    );
  return lastIndex + 1;
}

/** Splits a line such as `14 Mar 2026: 91.4 kg after travel` into date, quantity and text. */
export function splitAtSpaces(line: string): string[] {
  const words = line
    .replace(/^#/, '')
    .trim()
    .split(/:?\s+/)
    .filter((word) => !SEPARATOR_PATTERN.test(word));
  const dateWordCount = countDateWords(words);
  const cells: string[] = [];

  function continuesCell(word: string, index: number): boolean {
    if (index < dateWordCount || parseUnit(word) || parseQuantity(`${cells.at(-1)} ${word}`)) {
      return true;
    }
    if (dateWordCount > 0) {
      return index > dateWordCount && isTextWord(word) && isTextWord(words[index - 1] ?? '');
    }
    // `Date Time` titles one column, and `March 2026` is one caption.
    return (index === 1 && hasRole(parseLabel(word), 'time')) || YEAR_PATTERN.test(word);
  }

  words.forEach((word, index) => {
    cells.push(index > 0 && continuesCell(word, index) ? `${cells.pop()} ${word}` : word);
  });
  return cells;
}
