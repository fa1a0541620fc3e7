const ZERO_CHAR_CODE = 48;

/** Creates no substring, which matters in a loop over the rows of a file. */
export function readTwoDigits(text: string, index: number): number {
  const tens = text.charCodeAt(index) - ZERO_CHAR_CODE;
  return tens * 10 + text.charCodeAt(index + 1) - ZERO_CHAR_CODE;
}

/** Reads the leading `YYYY-MM-DDTHH:mm:ss` of `text` as if it were UTC. It validates nothing. */
export function readWallClockMs(text: string): number {
  return Date.UTC(
    readTwoDigits(text, 0) * 100 + readTwoDigits(text, 2),
    readTwoDigits(text, 5) - 1,
    readTwoDigits(text, 8),
    readTwoDigits(text, 11),
    readTwoDigits(text, 14),
    readTwoDigits(text, 17),
  );
}
