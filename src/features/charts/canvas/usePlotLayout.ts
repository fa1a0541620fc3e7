import { useMemo } from 'react';
import type { ChartBounds } from 'victory-native';
import type { LayerFlags } from '../../../domain/charts/chartLayers';
import { WHOLE_NUMBER_UNIT, type AxisUnit } from '../../../domain/charts/valueAxis';
import { getSpanDays, type Viewport } from '../../../domain/charts/viewport';
import { useCanvasWidth, useLabelFontSize } from './useCanvasStyle';

const PLOT_TOP = 14;
const PLOT_HEIGHT = 180;
const DOSE_BAND_HEIGHT = 36;
const TIME_AXIS_MARGIN = 14;

/** The space beside the plot in which a marker on its first or last day is drawn whole. */
export const MARKER_INSET = 7;
/** The distance from the plot to the labels of a value axis. */
export const AXIS_LABEL_OFFSET = MARKER_INSET + 4;

/** Positions in the canvas, in points. They do not change during a gesture. */
export interface PlotLayout {
  width: number;
  height: number;
  fontSize: number;
  /** The rectangle onto which the viewport and the value axis map. */
  plot: ChartBounds;
  timeAxisTop: number;
}

export function getDayX({ plot }: PlotLayout, viewport: Viewport, day: number): number {
  return plot.left + ((day - viewport.startDay) / getSpanDays(viewport)) * (plot.right - plot.left);
}

/** The canvas keeps its height when the dose band is hidden, so its toggle stays under the finger. */
export function usePlotLayout(
  { labelWidthEm }: AxisUnit,
  { heartRate, injections }: LayerFlags,
): PlotLayout {
  const width = useCanvasWidth();
  const fontSize = useLabelFontSize();
  return useMemo(() => {
    const timeAxisTop = PLOT_TOP + PLOT_HEIGHT + DOSE_BAND_HEIGHT;
    const heartRateAxisWidth = WHOLE_NUMBER_UNIT.labelWidthEm * fontSize + AXIS_LABEL_OFFSET;
    return {
      width,
      height: timeAxisTop + TIME_AXIS_MARGIN + fontSize,
      fontSize,
      timeAxisTop,
      plot: {
        left: heartRate ? heartRateAxisWidth : MARKER_INSET,
        right: width - labelWidthEm * fontSize - AXIS_LABEL_OFFSET,
        top: PLOT_TOP,
        bottom: timeAxisTop - (injections ? DOSE_BAND_HEIGHT : 0),
      },
    };
  }, [fontSize, heartRate, injections, labelWidthEm, width]);
}
