import { isDateCell } from '../cells/parseDate';
import { parseUnit } from '../cells/parseQuantity';

const MAX_DATE_WORD_COUNT = 7;
const SEPARATOR_PATTERN = /^[-–—:=]$/;
const DECIMAL_PATTERN = /^\d+\.\d+$/;

/** Returns how many of the first `words` form a date. A decimal after it is a value, not a time. */
function countDateWords(words: readonly string[]): number {
  const lastIndex = words
    .slice(0, MAX_DATE_WORD_COUNT)
    .findLastIndex(
      (word, index) =>
        !DECIMAL_PATTERN.test(word) && isDateCell(words.slice(0, index + 1).join(' ')),
    );
  return lastIndex + 1;
}

/** Splits a line such as `14 Mar 2026: 91.4 kg`. A leading date and a quantity stay whole. */
export function splitAtSpaces(line: string): string[] {
  const words = line
    .replace(/^#/, '')
    .trim()
    .split(/:?\s+/)
    .filter((word) => !SEPARATOR_PATTERN.test(word));
  const dateWordCount = countDateWords(words);
  const cells: string[] = [];
  words.forEach((word, index) => {
    const continuesCell = index > 0 && (index < dateWordCount || parseUnit(word) !== undefined);
    cells.push(continuesCell ? `${cells.pop()} ${word}` : word);
  });
  return cells;
}
