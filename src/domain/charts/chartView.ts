import { clampValue } from '../math';
import { buildChartFrame } from './chartFrame';
import { DEFAULT_LAYERS, toggleLayer, type ChartLayer, type LayerFlags } from './chartLayers';
import { findIndexRange } from './chartLine';
import type { ChartModel } from './chartModel';
import type { WeighInPoint } from './metricSeries';
import { getAxisFraction, type AxisUnit } from './valueAxis';
import {
  getDayAtFraction,
  getPresetViewport,
  getSpanDays,
  revealDay,
  shiftViewport,
  zoomViewport,
  type RangePreset,
  type Viewport,
} from './viewport';

const DEFAULT_PRESET_CANDIDATES: readonly RangePreset[] = ['3M', '6M', '1Y'];
/** Scales a tap's vertical distance, so that it decides only between points close in time. */
const VERTICAL_DISTANCE_FACTOR = 0.1;

/** A preset, or the viewport that a gesture produced. Undefined until the user chooses. */
type ChartRange = RangePreset | Viewport | undefined;

/** What the user has chosen to look at. It stays valid when the journal changes. */
export interface ChartView {
  range: ChartRange;
  /** Equals `range`, except during a gesture, when it keeps the range from before the gesture. */
  committedRange: ChartRange;
  enabledLayers: LayerFlags;
  selectedWeighInId: string | undefined;
}

/** Fractions are relative to the plot, from its left edge and from its bottom edge. */
export type ChartAction =
  | { type: 'selectPreset'; preset: RangePreset }
  | { type: 'toggleLayer'; layer: ChartLayer }
  | { type: 'pan' | 'momentumPan'; widthFraction: number }
  | { type: 'zoom'; scale: number; focalFraction: number }
  | { type: 'endGesture' }
  | { type: 'tap'; xFraction: number; yFraction: number }
  | { type: 'stepSelection'; offset: -1 | 1 };

interface ChartContext {
  model: ChartModel;
  axisUnit: AxisUnit;
}

export const INITIAL_CHART_VIEW: ChartView = {
  range: undefined,
  committedRange: undefined,
  enabledLayers: DEFAULT_LAYERS,
  selectedWeighInId: undefined,
};

/** Returns 3M, or a longer preset when that is needed to show a line. */
function getDefaultPreset({ points, bounds, today }: ChartModel): RangePreset {
  const requiredDay = (points.at(-2) ?? points[0])?.day ?? today;
  return (
    DEFAULT_PRESET_CANDIDATES.find(
      (preset) => getPresetViewport(preset, bounds, today).startDay <= requiredDay,
    ) ?? 'All'
  );
}

/** Returns undefined after a gesture has changed the viewport. */
export function getActivePreset(range: ChartRange, model: ChartModel): RangePreset | undefined {
  return typeof range === 'object' ? undefined : (range ?? getDefaultPreset(model));
}

export function getViewport(range: ChartRange, model: ChartModel): Viewport {
  // The bounds can have changed since the gesture.
  return typeof range === 'object'
    ? shiftViewport(range, 0, model.bounds)
    : getPresetViewport(range ?? getDefaultPreset(model), model.bounds, model.today);
}

/** Returns -1 when nothing is selected, or when the selected weigh-in is no longer charted. */
export function findPointIndex({ points }: ChartModel, weighInId: string | undefined): number {
  return weighInId === undefined
    ? -1
    : points.findLastIndex(({ weighIn }) => weighIn.id === weighInId);
}

/** A gesture that changes nothing, such as a drag against a bound, keeps the preset. */
function moveViewport(view: ChartView, current: Viewport, next: Viewport): ChartView {
  const isUnchanged = next.startDay === current.startDay && next.endDay === current.endDay;
  return isUnchanged ? view : { ...view, range: next };
}

export function isGestureActive({ range, committedRange }: ChartView): boolean {
  return range !== committedRange;
}

function commitRange(view: ChartView): ChartView {
  return isGestureActive(view) ? { ...view, committedRange: view.range } : view;
}

function findTappedPoint(
  view: ChartView,
  { xFraction, yFraction }: { xFraction: number; yFraction: number },
  { model, axisUnit }: ChartContext,
): WeighInPoint | undefined {
  const viewport = getViewport(view.range, model);
  const { valueAxis } = buildChartFrame(model, { viewport, layers: view.enabledLayers, axisUnit });
  const tappedDay = getDayAtFraction(viewport, xFraction);
  let nearestPoint: WeighInPoint | undefined;
  let nearestDistance = Infinity;
  for (const point of model.points.slice(...findIndexRange(model.points, viewport))) {
    const distance = Math.hypot(
      (point.day - tappedDay) / getSpanDays(viewport),
      (getAxisFraction(valueAxis, point.value) - yFraction) * VERTICAL_DISTANCE_FACTOR,
    );
    if (distance < nearestDistance) {
      nearestPoint = point;
      nearestDistance = distance;
    }
  }
  return nearestPoint;
}

/** The first step selects the latest point up to the end of the viewport. */
function stepSelection(view: ChartView, offset: number, model: ChartModel): ChartView {
  const viewport = getViewport(view.range, model);
  const selectedIndex = findPointIndex(model, view.selectedWeighInId);
  const [, endIndex] = findIndexRange(model.points, viewport);
  const nextIndex = selectedIndex < 0 ? endIndex - 1 : selectedIndex + offset;
  const point = model.points[clampValue(nextIndex, 0, model.points.length - 1)];
  return point
    ? {
        ...moveViewport(view, viewport, revealDay(viewport, point.day)),
        selectedWeighInId: point.weighIn.id,
      }
    : view;
}

export function reduceChartView(
  view: ChartView,
  action: ChartAction,
  context: ChartContext,
): ChartView {
  const { model } = context;
  const viewport = getViewport(view.range, model);
  switch (action.type) {
    case 'selectPreset':
      return commitRange({ ...view, range: action.preset, selectedWeighInId: undefined });
    case 'toggleLayer':
      return commitRange({ ...view, enabledLayers: toggleLayer(view.enabledLayers, action.layer) });
    case 'pan': {
      const dayCount = -action.widthFraction * getSpanDays(viewport);
      return moveViewport(view, viewport, shiftViewport(viewport, dayCount, model.bounds));
    }
    case 'momentumPan':
      // The animation runs on the UI thread, so its steps still arrive after another action ends it.
      return isGestureActive(view)
        ? reduceChartView(view, { ...action, type: 'pan' }, context)
        : view;
    case 'zoom':
      return moveViewport(view, viewport, zoomViewport(viewport, action, model.bounds));
    case 'endGesture':
      return commitRange(view);
    case 'tap': {
      const weighInId = findTappedPoint(view, action, context)?.weighIn.id;
      return commitRange({
        ...view,
        selectedWeighInId: weighInId === view.selectedWeighInId ? undefined : weighInId,
      });
    }
    case 'stepSelection':
      return commitRange(stepSelection(view, action.offset, model));
  }
}
