/** Ignores case, accents and the style of apostrophes. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .trim()
    .toLowerCase();
}
