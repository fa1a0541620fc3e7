const MAX_TICK_COUNT = 6;
/** The free space above the highest value and below the lowest, relative to their distance. */
const MARGIN_RATIO = 0.15;

/** The unit of an axis's labels. `minSpan`, `tickSteps` and `formatTick` are in that unit. */
export interface AxisUnit {
  /** Converts a stored value to this unit. */
  conversionFactor: number;
  /** Keeps day-to-day noise in a steady value from filling the whole height. */
  minSpan: number;
  /** Ascending. */
  tickSteps: readonly number[];
  formatTick: (tick: number) => string;
  /** The width of the widest possible label, in multiples of the font size. */
  labelWidthEm: number;
}

export interface AxisTick {
  value: number;
  label: string;
}

/** Every value is in the stored unit. */
export interface ValueAxis {
  minValue: number;
  maxValue: number;
  ticks: AxisTick[];
}

export const WHOLE_NUMBER_UNIT: AxisUnit = {
  conversionFactor: 1,
  minSpan: 3,
  tickSteps: [1, 2, 5, 10, 20, 50, 100, 200],
  formatTick: String,
  labelWidthEm: 2,
};

/** Returns an axis that holds `values`, of which there must be at least one. */
export function fitValueAxis(values: readonly number[], unit: AxisUnit): ValueAxis {
  const { conversionFactor, minSpan, tickSteps, formatTick } = unit;
  const lowest = Math.min(...values) * conversionFactor;
  const highest = Math.max(...values) * conversionFactor;
  const span = Math.max(highest - lowest, minSpan) * (1 + 2 * MARGIN_RATIO);
  const minimum = (lowest + highest - span) / 2;
  const maximum = minimum + span;

  const minStep = span / MAX_TICK_COUNT;
  const step = tickSteps.find((tickStep) => tickStep > minStep) ?? Math.ceil(minStep);
  const ticks: AxisTick[] = [];
  for (let tick = Math.max(Math.ceil(minimum / step), 0) * step; tick <= maximum; tick += step) {
    ticks.push({ value: tick / conversionFactor, label: formatTick(tick) });
  }
  return { minValue: minimum / conversionFactor, maxValue: maximum / conversionFactor, ticks };
}

/** Returns 0 for the bottom of the axis and 1 for the top. */
export function getAxisFraction({ minValue, maxValue }: ValueAxis, value: number): number {
  return (value - minValue) / (maxValue - minValue);
}
