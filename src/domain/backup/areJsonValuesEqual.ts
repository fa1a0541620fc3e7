function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares recursively. Key order is ignored, and an undefined property equals an absent one. */
export function areJsonValuesEqual(first: unknown, second: unknown): boolean {
  if (first === second) {
    return true;
  }
  return (
    isObject(first) &&
    isObject(second) &&
    Object.keys(first).every((key) => areJsonValuesEqual(first[key], second[key])) &&
    Object.keys(second).every((key) => key in first || second[key] === undefined)
  );
}
