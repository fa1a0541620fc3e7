export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return computeMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Returns the least-squares slope. `points` must hold at least two distinct x values. */
export function computeSlope(points: readonly { x: number; y: number }[]): number {
  const meanX = computeMean(points.map(({ x }) => x));
  const meanY = computeMean(points.map(({ y }) => y));
  const covariance = computeMean(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const variance = computeMean(points.map(({ x }) => (x - meanX) ** 2));
  return covariance / variance;
}

/** Absorbs binary floating-point error in comparisons with a decimal threshold. */
export const EPSILON = 1e-9;

/** Rounds half away from zero, so a loss and an equal gain round alike. Never returns -0. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  const magnitude = Math.round(Math.abs(value) * factor + EPSILON) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
