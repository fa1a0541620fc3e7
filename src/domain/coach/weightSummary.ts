import type { ChartPoint } from '../charts/chartLine';
import { getPaceParts } from '../charts/chartMetrics';
import { computePace } from '../charts/computePace';
import { listMetricPoints, toChartPoint } from '../charts/metricSeries';
import { DAYS_PER_WEEK } from '../dates/epochDay';
import type { QuantityPart } from '../format/createWeightFormatter';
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
  const pace = computePace(change);
  const figures = [
    describeWeight('First', first),
    describeWeight('Latest', last),
    {
      label: 'Change',
      parts: formatter.getWeightChangeParts(changeKg),
      detail: `${formatter.formatSignedDecimal((changeKg / first.weightKg) * 100, 1)}%`,
    },
  ];
  if (pace) {
    figures.push({
      label: 'Pace',
      parts: getPaceParts(pace, formatter.getWeightChangeParts),
      detail: formatter.formatCount(weighIns.length, 'weigh-in'),
    });
  }
  return figures;
}

/** Compares the first and the last 7-day average, body fat and lean mass. */
export function buildTrendTable(
  { averages, series, weighIns }: CoachRecords,
  formatter: SummaryFormatter,
): SummaryTable | undefined {
  function buildRow(
    label: string,
    points: readonly ChartPoint[],
    formatValue: (value: number) => string,
  ): SummaryRow | undefined {
    const first = points[0];
    const last = points.at(-1);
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
  const formatPercent = (percent: number): string => `${formatDecimal(percent, 1)}%`;
  // Averages that end long before the last weigh-in would misstate the trend.
  const lastDay = series.dailyMeans.at(-1)?.day ?? -Infinity;
  const isAverageCurrent = averages.some(({ day }) => day >= lastDay - DAYS_PER_WEEK);
  const rows = [
    buildRow('7-day average', isAverageCurrent ? averages.map(toChartPoint) : [], formatWeight),
    buildRow('Body fat', listMetricPoints(weighIns, 'bodyFatPct'), formatPercent),
    buildRow('Lean mass', listMetricPoints(weighIns, 'leanKg'), formatWeight),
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
