import { Canvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { Bar, CartesianChart, type PointsArray } from 'victory-native';
import { CanvasLabel } from './CanvasLabel';
import { useCanvasStyle, useCanvasWidth, useLabelFontSize } from './useCanvasStyle';

export const TREND_CANVAS_HEIGHT = 84;
const VERTICAL_PADDING = 6;
/** Keeps the zero line and the shortest bars inside the clip, as a fraction of the axis. */
const AXIS_MARGIN_RATIO = 0.04;
const LABEL_COLUMN_WIDTH_EM = 3;
const MAX_BAR_WIDTH = 22;
const MIN_BAR_HEIGHT = 2;
const BAR_FILL_RATIO = 0.72;
const BAR_CORNERS = { topLeft: 4, topRight: 4, bottomLeft: 4, bottomRight: 4 };
/** In kilograms or percentage points. It keeps the bars of a steady value short. */
const MIN_AXIS_SPAN = 0.4;
/** Already round, so that victory-native shows exactly the `viewport`. */
const CHANGE_DOMAIN: [number, number] = [-1000, 1000];

const BAR_STYLES = [
  { isProgress: true, isHighlighted: false, color: 'primary', opacity: 0.42 },
  { isProgress: true, isHighlighted: true, color: 'primary', opacity: 1 },
  { isProgress: false, isHighlighted: false, color: 'textMuted', opacity: 0.42 },
  { isProgress: false, isHighlighted: true, color: 'textMuted', opacity: 1 },
] as const;

interface TrendBarsCanvasProps {
  /** Undefined leaves a bar's position empty. */
  bars: readonly (number | undefined)[];
  highlightedIndex: number | undefined;
  isProgress: (change: number) => boolean;
  formatTick: (change: number) => string;
}

/** Gives an unchanged week a visible bar, which distinguishes it from a week without data. */
function applyMinHeight(points: PointsArray, zeroY: number): PointsArray {
  return points.map((point) => {
    const offset = (point.y ?? zeroY) - zeroY;
    const direction = offset < 0 ? -1 : 1;
    return { ...point, y: zeroY + direction * Math.max(Math.abs(offset), MIN_BAR_HEIGHT) };
  });
}

export function TrendBarsCanvas({
  bars,
  highlightedIndex,
  isProgress,
  formatTick,
}: TrendBarsCanvasProps): ReactNode {
  const { colors, font } = useCanvasStyle();
  const fontSize = useLabelFontSize();
  const size = { width: useCanvasWidth(), height: TREND_CANVAS_HEIGHT };
  const labelColumnWidth = LABEL_COLUMN_WIDTH_EM * fontSize;
  const barWidth = Math.min(
    ((size.width - labelColumnWidth) / bars.length) * BAR_FILL_RATIO,
    MAX_BAR_WIDTH,
  );

  const data = bars.flatMap((change, index) => (change === undefined ? [] : [{ index, change }]));
  const lowest = Math.min(0, ...data.map(({ change }) => change));
  const highest = Math.max(0, ...data.map(({ change }) => change));
  const span = highest - lowest;
  const margin = Math.max((MIN_AXIS_SPAN - span) / 2, span * AXIS_MARGIN_RATIO);

  return (
    <Canvas style={size}>
      <CartesianChart
        headless
        explicitSize={size}
        data={data}
        xKey="index"
        yKeys={['change']}
        domain={{ x: [-0.5, bars.length - 0.5], y: CHANGE_DOMAIN }}
        viewport={{ y: [lowest - margin, highest + margin] }}
        padding={{ top: VERTICAL_PADDING, bottom: VERTICAL_PADDING, right: labelColumnWidth }}
        yAxis={[{ tickValues: [0], lineColor: colors.border, lineWidth: 1 }]}
        renderOutside={({ yScale }) => {
          const hasRoomForBoth = yScale(lowest) - yScale(highest) > fontSize;
          const ticks = hasRoomForBoth ? [lowest, highest] : [-lowest > highest ? lowest : highest];
          return ticks.map((tick) => (
            <CanvasLabel
              key={tick}
              text={formatTick(tick)}
              x={size.width - 1}
              centerY={yScale(tick)}
              align="right"
              color={colors.textMuted}
              font={font}
            />
          ));
        }}
      >
        {({ points, chartBounds, yScale }) =>
          BAR_STYLES.map(({ color, opacity, ...criteria }) => (
            <Bar
              key={`${color}-${opacity}`}
              points={applyMinHeight(points.change, yScale(0)).filter(
                ({ xValue, yValue }) =>
                  (xValue === highlightedIndex) === criteria.isHighlighted &&
                  isProgress(yValue ?? 0) === criteria.isProgress,
              )}
              chartBounds={chartBounds}
              barWidth={barWidth}
              roundedCorners={BAR_CORNERS}
              color={colors[color]}
              opacity={opacity}
            />
          ))
        }
      </CartesianChart>
    </Canvas>
  );
}
