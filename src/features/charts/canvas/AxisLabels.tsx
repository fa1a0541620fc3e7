import { Group, Line, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { listTimeTicks } from '../../../domain/charts/listTimeTicks';
import { CanvasLabel, measureLabelWidth } from './CanvasLabel';
import type { PlotContext } from './plotContext';
import { AXIS_LABEL_OFFSET } from './usePlotLayout';

const TICK_MARK_OFFSETS = [3, 7];
const TIME_LABEL_OFFSET = 10;

export function GridLines({ frame, layout, yScale, colors }: PlotContext): ReactNode {
  return (
    <Group color={colors.border} strokeWidth={1}>
      {frame.valueAxis.ticks.map(({ value }) => (
        <Line
          key={value}
          p1={{ x: 0, y: yScale(value) }}
          p2={{ x: layout.width, y: yScale(value) }}
        />
      ))}
    </Group>
  );
}

export function ValueAxisLabels({ frame, layout, yScale, colors, font }: PlotContext): ReactNode {
  return (
    <Group color={colors.textMuted}>
      {frame.valueAxis.ticks.map(({ value, label }) => (
        <CanvasLabel
          key={value}
          text={label}
          x={layout.plot.right + AXIS_LABEL_OFFSET}
          centerY={yScale(value)}
          font={font}
        />
      ))}
    </Group>
  );
}

/** Omits a label that the edge of the canvas would clip. */
export function TimeAxisLabels({
  frame,
  layout,
  formatter,
  xScale,
  colors,
  font,
  firstWeekday,
}: PlotContext): ReactNode {
  const { plot, fontSize, timeAxisTop, width } = layout;
  const ticks = listTimeTicks(frame.viewport, {
    axisWidthEm: (plot.right - plot.left) / fontSize,
    firstWeekday,
    formatDay: formatter.formatDateWithoutYear,
  }).filter(({ value, label }) => {
    const halfWidth = measureLabelWidth(label, font) / 2;
    return xScale(value) >= halfWidth && xScale(value) <= width - halfWidth;
  });
  if (ticks.length === 0) {
    return null;
  }

  const markPoints = ticks.flatMap(({ value }) =>
    TICK_MARK_OFFSETS.map((offset) => ({ x: xScale(value), y: timeAxisTop + offset })),
  );
  return (
    <Group color={colors.textMuted}>
      <Points mode="lines" points={markPoints} opacity={0.5} style="stroke" strokeWidth={1} />
      {ticks.map(({ value, label }) => (
        <CanvasLabel
          key={value}
          text={label}
          x={xScale(value)}
          centerY={timeAxisTop + TIME_LABEL_OFFSET + fontSize / 2}
          align="center"
          font={font}
        />
      ))}
    </Group>
  );
}
