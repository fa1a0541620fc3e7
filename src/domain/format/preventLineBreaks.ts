/** Replaces spaces with no-break spaces, so that a short date or quantity wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
