import type { Formatter } from '../format/createFormatter';
import type { QuantityPart } from '../format/createWeightFormatter';
import { convertFromKg, getDecimalUnit, POUNDS_PER_STONE } from '../weight/units';
import type { Pace } from './computePace';
import { WHOLE_NUMBER_UNIT, type AxisUnit } from './valueAxis';

const MIN_AXIS_SPAN_POUNDS = 6;
const STONE_TICK_STEPS_POUNDS = [1, 2, 4, 7, 14, 28, 70, 140, 280];
const RATE_SUFFIXES: Record<Pace['period'], string> = { week: '/wk', year: '/yr' };

/** The fields of a weigh-in that can be charted. */
export const CHART_METRICS = ['weightKg', 'bodyFatPct', 'leanKg'] as const;
export type ChartMetric = (typeof CHART_METRICS)[number];

export const METRIC_LABELS: Record<ChartMetric, string> = {
  weightKg: 'Weight',
  bodyFatPct: 'Body fat',
  leanKg: 'Lean mass',
};

interface MetricFormat {
  getValueParts: (value: number) => QuantityPart[];
  getChangeParts: (change: number) => QuantityPart[];
  axisUnit: AxisUnit;
}

function formatStoneTick(totalPounds: number): string {
  const stones = Math.floor(totalPounds / POUNDS_PER_STONE);
  const pounds = totalPounds % POUNDS_PER_STONE;
  return pounds === 0 ? `${stones} st` : `${stones} st ${pounds}`;
}

function getMassAxisUnit({ unit }: Formatter): AxisUnit {
  if (unit === 'kg') {
    return WHOLE_NUMBER_UNIT;
  }
  const poundUnit: AxisUnit = {
    ...WHOLE_NUMBER_UNIT,
    conversionFactor: convertFromKg(1, getDecimalUnit(unit)),
    minSpan: MIN_AXIS_SPAN_POUNDS,
  };
  return unit === 'lb'
    ? poundUnit
    : {
        ...poundUnit,
        tickSteps: STONE_TICK_STEPS_POUNDS,
        formatTick: formatStoneTick,
        labelWidthEm: 3.9,
      };
}

export function getMetricFormat(metric: ChartMetric, formatter: Formatter): MetricFormat {
  if (metric === 'bodyFatPct') {
    return {
      getValueParts: (value) => [{ value: `${formatter.formatDecimal(value, 1)}%` }],
      getChangeParts: (change) => [
        { value: formatter.formatSignedDecimal(change, 1), unit: 'pts' },
      ],
      axisUnit: { ...WHOLE_NUMBER_UNIT, formatTick: (tick) => `${tick}%`, labelWidthEm: 2.4 },
    };
  }
  return {
    getValueParts: formatter.getWeightParts,
    getChangeParts: formatter.getWeightChangeParts,
    axisUnit: getMassAxisUnit(formatter),
  };
}

/** Returns the parts of `−1.1 lb/wk`. */
export function getPaceParts(
  { rate, period }: Pace,
  getChangeParts: MetricFormat['getChangeParts'],
): QuantityPart[] {
  return getChangeParts(rate).map(({ value, unit = '' }) => ({
    value,
    unit: unit + RATE_SUFFIXES[period],
  }));
}
