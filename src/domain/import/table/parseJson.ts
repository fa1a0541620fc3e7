import { MAX_JSON_DEPTH, MAX_ROW_COUNT, RefusalError } from '../refusals';

/** Includes a leading comment or code fence, so that such a file is refused as invalid JSON. */
const JSON_START_PATTERN = /^\s*(?:(?:\/\/|```).*[\r\n]\s*)?(?:\{|\[\s*(?:[[\]{"]|$))/;
const JSON_LINES_START_PATTERN = /^\s*\{.*\}[ \t]*[\r\n]+\{/;

type JsonContainer = unknown[] | Record<string, unknown>;

export function isJsonContainer(value: unknown): value is JsonContainer {
  return typeof value === 'object' && value !== null;
}

export function isJsonText(text: string): boolean {
  return JSON_START_PATTERN.test(text);
}

function assertWithinLimits(value: unknown, depth: number): void {
  if (!isJsonContainer(value)) {
    return;
  }
  if (depth > MAX_JSON_DEPTH) {
    throw new RefusalError('tooDeep');
  }
  const children = Object.values(value);
  if (children.length > MAX_ROW_COUNT) {
    throw new RefusalError('tooManyRows');
  }
  children.forEach((child) => assertWithinLimits(child, depth + 1));
}

/** Parses JSON, or JSON Lines as an array. */
export function parseJson(text: string): unknown {
  const isJsonLines = JSON_LINES_START_PATTERN.test(text.slice(0, 10_000));
  let value: unknown;
  try {
    value = JSON.parse(isJsonLines ? `[${text.trim().replace(/[\r\n]+/g, ',')}]` : text);
  } catch (error) {
    // Hermes parses recursively, and throws a RangeError at its own depth limit.
    throw new RefusalError(error instanceof RangeError ? 'tooDeep' : 'invalidJson');
  }
  assertWithinLimits(value, 1);
  return value;
}
