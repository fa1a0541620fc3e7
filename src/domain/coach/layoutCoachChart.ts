import {
  buildChartLine,
  getVisibleLine,
  joinSegments,
  type LineSegment,
} from '../charts/chartLine';
import { getMetricFormat } from '../charts/chartMetrics';
import { MAX_AVERAGE_GAP_DAYS, MAX_WEIGH_IN_GAP_DAYS } from '../charts/chartModel';
import { isAverageDominant } from '../charts/isAverageDominant';
import { listTimeTicks } from '../charts/listTimeTicks';
import { toChartPoint } from '../charts/metricSeries';
import { fitValueAxis, getAxisFraction } from '../charts/valueAxis';
import { getSpanDays } from '../charts/viewport';
import type { Weekday } from '../dates/calendar';
import { DAYS_PER_WEEK } from '../dates/epochDay';
import type { Formatter } from '../format/createFormatter';
import type { CoachRecords } from './coachRecords';

/** Six months of daily points are drawn without downsampling. */
const MAX_POINT_COUNT = 190;
/** Keeps the dots of the first and last day inside the plot, as a fraction of the range. */
const EDGE_MARGIN_RATIO = 0.015;
/** Spaces the dates further apart than the least at which they fit. */
const TIME_TICK_SPACING = 1.2;

interface ChartOptions {
  width: number;
  plotHeight: number;
  fontSize: number;
  firstWeekday: Weekday;
  formatter: Formatter;
}

/** Positions are in points from the top left corner of the plot. */
export interface CoachChartLayout {
  /** The width that remains beside the value labels. */
  plotWidth: number;
  valueTicks: { y: number; label: string }[];
  timeTicks: { x: number; label: string }[];
  dots: { x: number; y: number }[];
  isAverageLine: boolean;
  /** SVG path data of the 7-day average if `isAverageLine`, otherwise of the daily means. */
  linePath: string;
  areaPath: string;
  doseBands: { x: number; width: number; doseMg: number }[];
}

/** `records` must have a weigh-in or an average, and a range of at least two days. */
export function layoutCoachChart(
  { range, series, averages, dosePeriods }: CoachRecords,
  { width, plotHeight, fontSize, firstWeekday, formatter }: ChartOptions,
): CoachChartLayout {
  const { axisUnit } = getMetricFormat('weightKg', formatter);
  const plotWidth = width - (axisUnit.labelWidthEm + 0.5) * fontSize;
  const marginDays = getSpanDays(range) * EDGE_MARGIN_RATIO;
  const viewport = { startDay: range.startDay - marginDays, endDay: range.endDay + marginDays };

  const weights = getVisibleLine(
    buildChartLine(series.dailyMeans.map(toChartPoint), MAX_WEIGH_IN_GAP_DAYS, MAX_POINT_COUNT),
    range,
  );
  const average = getVisibleLine(
    buildChartLine(averages.map(toChartPoint), MAX_AVERAGE_GAP_DAYS, MAX_POINT_COUNT),
    range,
  );
  const axis = fitValueAxis(
    [...weights.points, ...average.points].map(({ value }) => value),
    axisUnit,
  );

  const getX = (day: number): number =>
    ((day - viewport.startDay) / getSpanDays(viewport)) * plotWidth;
  const getY = (value: number): number => (1 - getAxisFraction(axis, value)) * plotHeight;
  const formatPath = (segment: LineSegment): string =>
    `M${segment.map(({ day, value }) => `${getX(day).toFixed(1)},${getY(value).toFixed(1)}`).join('L')}`;
  const closeAtBaseline = (segment: LineSegment): LineSegment => [
    ...segment,
    ...[...segment.slice(-1), ...segment.slice(0, 1)].map(({ day }) => ({
      day,
      value: axis.minValue,
    })),
  ];
  const isAverageLine = isAverageDominant(average, weights);
  const segments = isAverageLine ? joinSegments(average.segments, DAYS_PER_WEEK) : weights.segments;

  return {
    plotWidth,
    valueTicks: axis.ticks.map(({ value, label }) => ({ y: getY(value), label })),
    timeTicks: listTimeTicks(range, {
      axisWidthEm: plotWidth / fontSize / TIME_TICK_SPACING,
      firstWeekday,
      formatDay: formatter.formatDateWithoutYear,
    }).map(({ value, label }) => ({ x: getX(value), label })),
    dots: weights.points.map(({ day, value }) => ({ x: getX(day), y: getY(value) })),
    isAverageLine,
    linePath: segments.map(formatPath).join(''),
    areaPath: segments.map(closeAtBaseline).map(formatPath).join(''),
    doseBands: dosePeriods.map(({ startDay, endDay, doseMg }) => ({
      x: getX(startDay),
      width: Math.min(getX(endDay + 1), plotWidth) - getX(startDay),
      doseMg,
    })),
  };
}
