import { doRangesOverlap } from '../dates/epochDay';
import type { DosePeriod } from '../doses/dosePeriods';
import type { LayerFlags } from './chartLayers';
import {
  clipSegment,
  findIndexRange,
  getVisibleLine,
  type LineSegment,
  type VisibleLine,
} from './chartLine';
import type { ChartModel } from './chartModel';
import {
  fitValueAxis,
  getAxisFraction,
  WHOLE_NUMBER_UNIT,
  type AxisUnit,
  type ValueAxis,
} from './valueAxis';
import type { Viewport } from './viewport';

/** A goal further outside the axis than this fraction of its height would flatten the data. */
const MAX_GOAL_OVERSHOOT = 0.25;
const HEART_RATE_UNIT: AxisUnit = { ...WHOLE_NUMBER_UNIT, minSpan: 20 };
const HIDDEN_LINE: VisibleLine = { points: [], segments: [] };

/** What one viewport shows. Its size is bounded, whatever the size of the journal. */
export interface ChartFrame {
  viewport: Viewport;
  valueAxis: ValueAxis;
  weighIns: VisibleLine;
  average: VisibleLine;
  projection: LineSegment;
  injections: VisibleLine;
  dosePeriods: DosePeriod[];
  heartRate: { segments: LineSegment[]; axis: ValueAxis } | undefined;
}

interface FrameOptions {
  viewport: Viewport;
  layers: LayerFlags;
  axisUnit: AxisUnit;
}

function listValues(segments: readonly LineSegment[]): number[] {
  return segments.flat().map(({ value }) => value);
}

/** Returns the values next to a viewport that has none, so that its axis still reads sensibly. */
function listNeighborValues({ points }: ChartModel, viewport: Viewport): number[] {
  const [nextIndex] = findIndexRange(points, viewport);
  return listValues([points.slice(Math.max(nextIndex - 1, 0), nextIndex + 1)]);
}

function fitAxisWithGoal(values: number[], { goal }: ChartModel, axisUnit: AxisUnit): ValueAxis {
  const axis = fitValueAxis(values, axisUnit);
  if (!goal) {
    return axis;
  }
  const { goalKg, rangeKg = 0 } = goal;
  const [lowKg, highKg] = [goalKg - rangeKg, goalKg + rangeKg];
  const isNearAxis =
    getAxisFraction(axis, highKg) >= -MAX_GOAL_OVERSHOOT &&
    getAxisFraction(axis, lowKg) <= 1 + MAX_GOAL_OVERSHOOT;
  return isNearAxis ? fitValueAxis([...values, lowKg, highKg], axisUnit) : axis;
}

/** Omits one-day segments, which would be drawn as dots among those of the weigh-ins. */
function getVisibleAverage(model: ChartModel, viewport: Viewport): VisibleLine {
  const { points, segments } = getVisibleLine(model.averageLine, viewport);
  return { points, segments: segments.filter((segment) => segment.length > 1) };
}

function buildHeartRateOverlay(model: ChartModel, viewport: Viewport): ChartFrame['heartRate'] {
  const { segments } = getVisibleLine(model.heartRateLine, viewport);
  return segments.length > 0
    ? { segments, axis: fitValueAxis(listValues(segments), HEART_RATE_UNIT) }
    : undefined;
}

export function buildChartFrame(
  model: ChartModel,
  { viewport, layers, axisUnit }: FrameOptions,
): ChartFrame {
  const average = layers.average ? getVisibleAverage(model, viewport) : HIDDEN_LINE;
  const showsWeighIns = layers.weighIns || average.segments.length === 0;
  const weighIns = showsWeighIns ? getVisibleLine(model.weighInLine, viewport) : HIDDEN_LINE;
  const projection = clipSegment(model.projectionSegment, viewport);
  const visibleValues = listValues([
    ...weighIns.segments,
    ...average.segments,
    average.points,
    projection,
  ]);
  const axisValues = visibleValues.length > 0 ? visibleValues : listNeighborValues(model, viewport);
  // A period covers the whole of its last day, which extends one day past `endDay` on the axis.
  const periodRange = { startDay: viewport.startDay - 1, endDay: viewport.endDay };

  return {
    viewport,
    valueAxis: fitAxisWithGoal(axisValues, model, axisUnit),
    weighIns,
    average,
    projection,
    injections: layers.injections ? getVisibleLine(model.injectionLine, viewport) : HIDDEN_LINE,
    dosePeriods: layers.injections
      ? model.dosePeriods.filter((period) => doRangesOverlap(period, periodRange))
      : [],
    heartRate: layers.heartRate ? buildHeartRateOverlay(model, viewport) : undefined,
  };
}
