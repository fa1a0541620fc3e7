import type { ChartLine } from './chartLine';
import type { ChartModel } from './chartModel';

export type ChartLayer = 'weighIns' | 'average' | 'injections' | 'heartRate';
export type LayerFlags = Record<ChartLayer, boolean>;

export const DEFAULT_LAYERS: LayerFlags = {
  weighIns: true,
  average: true,
  injections: true,
  heartRate: false,
};

function hasPoints(line: ChartLine): boolean {
  return line.overviewLevel.points.length > 0;
}

/** A layer can be toggled when it has data. Weigh-ins can be hidden only in favor of an average. */
export function getToggleableLayers(model: ChartModel): LayerFlags {
  const hasAverage = hasPoints(model.averageLine);
  return {
    weighIns: hasAverage,
    average: hasAverage,
    injections: hasPoints(model.injectionLine),
    heartRate: hasPoints(model.heartRateLine),
  };
}

export function getVisibleLayers(model: ChartModel, enabledLayers: LayerFlags): LayerFlags {
  const toggleableLayers = getToggleableLayers(model);
  return {
    weighIns: enabledLayers.weighIns || !toggleableLayers.weighIns,
    average: enabledLayers.average && toggleableLayers.average,
    injections: enabledLayers.injections && toggleableLayers.injections,
    heartRate: enabledLayers.heartRate && toggleableLayers.heartRate,
  };
}

/** Hiding the last of the weigh-ins and the average shows the other, so the plot is never blank. */
export function toggleLayer(layers: LayerFlags, layer: ChartLayer): LayerFlags {
  const toggledLayers = { ...layers, [layer]: !layers[layer] };
  return toggledLayers.weighIns || toggledLayers.average
    ? toggledLayers
    : { ...toggledLayers, [layer === 'weighIns' ? 'average' : 'weighIns']: true };
}
