const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** `one chapter`, `eight chapters` or `14 chapters`. */
export function formatChapterCount(count: number): string {
  return `${NUMBER_WORDS[count - 1] ?? count} ${count === 1 ? 'chapter' : 'chapters'}`;
}
