const DATE_PATTERN = /\d{4}-\d\d-\d\d/;
const NO_BREAK_HYPHEN = '\u2011';

/** Returns `fileName` for display, so that a line never wraps inside its date. */
export function formatFileName(fileName: string): string {
  return fileName.replace(DATE_PATTERN, (date) => date.replaceAll('-', NO_BREAK_HYPHEN));
}
