import type { SkPoint } from '@shopify/react-native-skia';
import type { PointsArray } from 'victory-native';
import type { ChartFrame } from '../../../domain/charts/chartFrame';
import type { ChartPoint, LineSegment } from '../../../domain/charts/chartLine';
import type { ChartModel } from '../../../domain/charts/chartModel';
import type { Weekday } from '../../../domain/dates/calendar';
import type { Formatter } from '../../../domain/format/createFormatter';
import type { CanvasStyle } from './useCanvasStyle';
import type { PlotLayout } from './usePlotLayout';

/** victory-native ends a path at a point without `y`. */
const PATH_BREAK = { x: 0, xValue: 0, y: null, yValue: null };

export interface PlotScales {
  xScale: (day: number) => number;
  yScale: (value: number) => number;
}

/** The props of every layer of the line chart. */
export interface PlotContext extends PlotScales, CanvasStyle {
  model: ChartModel;
  frame: ChartFrame;
  layout: PlotLayout;
  formatter: Formatter;
  firstWeekday: Weekday;
}

export function toCanvasPoint({ day, value }: ChartPoint, { xScale, yScale }: PlotScales): SkPoint {
  return { x: xScale(day), y: yScale(value) };
}

export function toPathPoints(
  segments: readonly LineSegment[],
  { xScale, yScale }: PlotScales,
): PointsArray {
  return segments.flatMap((segment) => [
    ...segment.map(({ day, value }) => ({
      x: xScale(day),
      xValue: day,
      y: yScale(value),
      yValue: value,
    })),
    PATH_BREAK,
  ]);
}
