import type { ReactNode } from 'react';
import { Line } from 'victory-native';
import { getAxisFraction, type ValueAxis } from '../../../domain/charts/valueAxis';
import { CanvasLabel } from './CanvasLabel';
import { toPathPoints, type PlotContext, type PlotScales } from './plotContext';
import type { PlotLayout } from './usePlotLayout';

/** victory-native applies one `viewport` to every y axis, so the second axis has its own scale. */
function createBpmScale(axis: ValueAxis, { plot }: PlotLayout): PlotScales['yScale'] {
  return (bpm) => plot.bottom - getAxisFraction(axis, bpm) * (plot.bottom - plot.top);
}

export function HeartRateLine({ frame, layout, xScale, colors }: PlotContext): ReactNode {
  if (!frame.heartRate) {
    return null;
  }
  const yScale = createBpmScale(frame.heartRate.axis, layout);
  return (
    <Line
      points={toPathPoints(frame.heartRate.segments, { xScale, yScale })}
      color={colors.heartRate}
      opacity={0.7}
      strokeWidth={1.25}
      strokeCap="round"
      strokeJoin="round"
    />
  );
}

/** The axis on the left. Its unit takes the position of a tick at the very top. */
export function HeartRateAxisLabels({ frame, layout, colors, font }: PlotContext): ReactNode {
  if (!frame.heartRate) {
    return null;
  }
  const { axis } = frame.heartRate;
  const { plot, fontSize } = layout;
  const yScale = createBpmScale(axis, layout);
  const ticks = axis.ticks.filter(({ value }) => yScale(value) > plot.top + fontSize);

  return (
    <>
      <CanvasLabel
        text="bpm"
        x={0}
        centerY={plot.top - fontSize / 3}
        color={colors.heartRate}
        font={font}
      />
      {ticks.map(({ value, label }) => (
        <CanvasLabel
          key={value}
          text={label}
          x={0}
          centerY={yScale(value)}
          color={colors.heartRate}
          font={font}
        />
      ))}
    </>
  );
}
