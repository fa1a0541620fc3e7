const PARAGRAPH_SEPARATOR = '\n\n';

/**
 * `part` must begin a paragraph and end before whitespace, so that "not hungry" does not count as
 * including "hungry", nor "Ran 10" as including "Ran 1".
 */
function includesText(text: string, part: string): boolean {
  const paddedText = PARAGRAPH_SEPARATOR + text + PARAGRAPH_SEPARATOR;
  return (
    part === '' ||
    [' ', '\n'].some((delimiter) => paddedText.includes(PARAGRAPH_SEPARATOR + part + delimiter))
  );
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
