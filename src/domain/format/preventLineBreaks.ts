const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const DATE_OR_QUANTITY_PATTERN = new RegExp(
  [
    '\\d (?:st \\d+[.,]\\d )?(?:kg|lb|mg|cm|bpm|AM|PM)\\b',
    '\\d ft [\\d.,]+ in\\b',
    `${MONTH} \\d{1,2}, \\d{4}`,
    `\\d ${MONTH} \\d{4}`,
    // A full month name with its year can exceed a line, so that year can wrap.
    `${MONTH}[a-z]* \\d{1,2}\\b`,
    `\\d ${MONTH}`,
  ].join('|'),
  'g',
);

/** Replaces spaces with no-break spaces, so that a short phrase wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Applies preventLineBreaks to each formatted date, time and quantity in `text`. */
export function preventLineBreaksInValues(text: string): string {
  return text.replace(DATE_OR_QUANTITY_PATTERN, preventLineBreaks);
}
