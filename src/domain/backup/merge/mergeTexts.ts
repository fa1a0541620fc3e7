const PARAGRAPH_SEPARATOR = '\n\n';

/** `part` must begin a paragraph, so that "not hungry" does not count as holding "hungry". */
function includesText(text: string, part: string): boolean {
  return (PARAGRAPH_SEPARATOR + text).includes(PARAGRAPH_SEPARATOR + part);
}

/** Returns a text that holds both arguments. Merging the result with either one changes nothing. */
export function mergeTexts(firstText: string, secondText: string): string {
  if (includesText(firstText, secondText)) {
    return firstText;
  }
  if (includesText(secondText, firstText)) {
    return secondText;
  }
  return firstText + PARAGRAPH_SEPARATOR + secondText;
}
