import { DashPathEffect, Line, Rect, RoundedRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { clampValue } from '../../../domain/math';
import { CanvasLabel, measureLabelWidth } from './CanvasLabel';
import type { PlotContext } from './plotContext';
import { MARKER_INSET } from './usePlotLayout';

const LABEL_PADDING = 3;

/** Draws the goal, and the range around it in maintenance. The plot clips both. */
export function GoalLine({ model: { goal }, layout, yScale, colors }: PlotContext): ReactNode {
  if (!goal) {
    return null;
  }
  const { goalKg, rangeKg = 0 } = goal;
  const goalY = yScale(goalKg);
  const rangeHeight = yScale(goalKg - rangeKg) - yScale(goalKg + rangeKg);
  return (
    <>
      {rangeKg > 0 && (
        <Rect
          x={0}
          y={goalY - rangeHeight / 2}
          width={layout.width}
          height={rangeHeight}
          color={colors.primary}
          opacity={0.08}
        />
      )}
      <Line
        p1={{ x: 0, y: goalY }}
        p2={{ x: layout.width, y: goalY }}
        color={colors.textMuted}
        strokeWidth={1}
      >
        <DashPathEffect intervals={[2, 3]} />
      </Line>
    </>
  );
}

function getDirectionSuffix(goalY: number, { top, bottom }: PlotContext['layout']['plot']): string {
  if (goalY > bottom) {
    return ' ↓';
  }
  return goalY < top ? ' ↑' : '';
}

/** Leaves out the weights where the plot would clip them. */
function describeRange(
  goalKg: number,
  rangeKg: number,
  { layout, formatter, font }: PlotContext,
): string {
  const { formatWeight } = formatter;
  const text = `Range ${formatWeight(goalKg - rangeKg)} to ${formatWeight(goalKg + rangeKg)}`;
  const maxWidth = layout.plot.right - layout.plot.left - layout.fontSize;
  return measureLabelWidth(text, font) <= maxWidth ? text : 'Your range';
}

/**
 * Is drawn on the goal line, or just beneath the maintenance range. For a goal outside the
 * axis it is drawn at the nearest edge, with an arrow.
 */
export function GoalLabel(context: PlotContext): ReactNode {
  const { layout, formatter, yScale, colors, font } = context;
  const { goal } = context.model;
  if (!goal) {
    return null;
  }
  const { plot, fontSize } = layout;
  const { goalKg, rangeKg = 0 } = goal;
  const goalY = yScale(goalKg - rangeKg);
  const hasRange = rangeKg > 0;
  const goalText = hasRange
    ? describeRange(goalKg, rangeKg, context)
    : `Goal ${formatter.formatWeight(goalKg)}`;
  const text = goalText + getDirectionSuffix(goalY, plot);
  const height = fontSize + 2 * LABEL_PADDING;
  const labelY = hasRange ? goalY + height / 2 + LABEL_PADDING : goalY;
  const centerY = clampValue(labelY, plot.top + height / 2, plot.bottom - height / 2);
  return (
    <>
      <RoundedRect
        x={plot.left - MARKER_INSET}
        y={centerY - height / 2}
        width={measureLabelWidth(text, font) + 2 * MARKER_INSET}
        height={height}
        r={height / 2}
        color={colors.surfaceMuted}
      />
      <CanvasLabel
        text={text}
        x={plot.left}
        centerY={centerY}
        color={colors.textMuted}
        font={font}
      />
    </>
  );
}
