import { toRateParts } from '../charts/chartMetrics';
import { computePace } from '../charts/computePace';
import type { EpochDay } from '../dates/epochDay';
import type { QuantityPart } from '../format/createWeightFormatter';
import { getWeighInDay, type WeighIn } from '../records/weighIn';
import { computePeriodChange } from '../weight/computePeriodChange';
import { computeWeightChange } from '../weight/units';
import type { DailyWeight } from '../weight/weightSeries';
import type { CoachRecords } from './coachRecords';
import type { SummaryFormatter, SummaryRow, SummaryTable } from './summaryTable';

const RECENT_DAY_COUNT = 5;

export interface KeyFigure {
  label: string;
  parts: QuantityPart[];
  detail: string;
}

interface DatedValue {
  day: EpochDay;
  value: number;
}

/** Returns the first and last daily mean, the change and the pace, as far as the data has them. */
export function listKeyFigures(
  { range, series, weighIns }: CoachRecords,
  formatter: SummaryFormatter,
): KeyFigure[] {
  const describeWeight = (label: string, { day, weightKg }: DailyWeight): KeyFigure => ({
    label,
    parts: formatter.getWeightParts(weightKg),
    detail: formatter.formatSummaryDate(day),
  });
  const change = computePeriodChange(series, range, formatter.unit);
  if (!change) {
    return series.dailyMeans.map((dailyMean) => describeWeight('Weight', dailyMean));
  }

  const { first, last, changeKg } = change;
  const { rate, period } = computePace(change);
  const figures = [
    describeWeight('First', first),
    describeWeight('Latest', last),
    {
      label: 'Change',
      parts: formatter.getWeightChangeParts(changeKg),
      detail: `${formatter.formatSignedDecimal((changeKg / first.weightKg) * 100, 1)}%`,
    },
  ];
  if (rate !== undefined) {
    figures.push({
      label: 'Pace',
      parts: toRateParts(formatter.getWeightChangeParts(rate), period),
      detail: formatter.formatCount(weighIns.length, 'weigh-in'),
    });
  }
  return figures;
}

function listFieldValues(
  weighIns: readonly WeighIn[],
  field: 'bodyFatPct' | 'leanKg',
): DatedValue[] {
  return weighIns.flatMap((weighIn) => {
    const value = weighIn[field];
    return value === undefined ? [] : [{ day: getWeighInDay(weighIn), value }];
  });
}

/** Compares the first and the last 7-day average, body fat and lean mass. */
export function buildTrendTable(
  { averages, weighIns }: CoachRecords,
  formatter: SummaryFormatter,
): SummaryTable | undefined {
  function buildRow(
    label: string,
    values: readonly DatedValue[],
    formatValue: (value: number) => string,
  ): SummaryRow | undefined {
    const first = values[0];
    const last = values.at(-1);
    if (!first || !last) {
      return undefined;
    }
    const lastText = formatValue(last.value);
    return {
      label,
      detail: formatter.formatSummaryRange({ startDay: first.day, endDay: last.day }),
      value: first === last ? lastText : `${formatValue(first.value)} → ${lastText}`,
    };
  }

  const { formatDecimal, formatWeight } = formatter;
  const averageValues = averages.map(({ day, weightKg }) => ({ day, value: weightKg }));
  const formatPercent = (percent: number): string => `${formatDecimal(percent, 1)}%`;
  const rows = [
    buildRow('7-day average', averageValues, formatWeight),
    buildRow('Body fat', listFieldValues(weighIns, 'bodyFatPct'), formatPercent),
    buildRow('Lean mass', listFieldValues(weighIns, 'leanKg'), formatWeight),
  ].filter((row) => row !== undefined);
  return rows.length > 0 ? { title: 'Trend', rows } : undefined;
}

/** Lists the last daily means, oldest first, each with its change from the one before. */
export function buildRecentWeightTable(
  { series }: CoachRecords,
  formatter: SummaryFormatter,
): SummaryTable | undefined {
  const rows = series.dailyMeans
    .slice(-RECENT_DAY_COUNT - 1)
    .map(({ day, weightKg }, index, dailyMeans) => {
      const previous = dailyMeans[index - 1];
      return {
        label: formatter.formatSummaryDate(day),
        detail: previous
          ? formatter.formatWeightChange(
              computeWeightChange(previous.weightKg, weightKg, formatter.unit),
            )
          : '',
        value: formatter.formatWeight(weightKg),
      };
    })
    .slice(-RECENT_DAY_COUNT);
  return rows.length > 0 ? { title: 'Recent weights', rows } : undefined;
}
