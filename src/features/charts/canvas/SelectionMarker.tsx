import { Circle, DashPathEffect, Line } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { ChartPoint } from '../../../domain/charts/chartLine';
import { toCanvasPoint, type PlotContext } from './plotContext';
import { MARKER_INSET } from './usePlotLayout';

const RING_WIDTH = 2.75;

/** Joins the selected point at `x` to the callout above the canvas. */
export function SelectionGuide({
  x,
  layout,
  colors,
}: Pick<PlotContext, 'layout' | 'colors'> & { x: number }): ReactNode {
  return (
    <Line
      p1={{ x, y: 0 }}
      p2={{ x, y: layout.plot.bottom }}
      color={colors.textMuted}
      strokeWidth={1}
    >
      <DashPathEffect intervals={[2, 3]} />
    </Line>
  );
}

export function SelectionMarker({
  point,
  ...context
}: PlotContext & { point: ChartPoint }): ReactNode {
  const { colors } = context;
  const center = toCanvasPoint(point, context);
  return (
    <>
      <Circle c={center} r={MARKER_INSET} color={colors.primary} />
      <Circle c={center} r={MARKER_INSET - RING_WIDTH} color={colors.surface} />
    </>
  );
}
