import { Canvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { CartesianChart } from 'victory-native';
import type { ChartPoint } from '../../../domain/charts/chartLine';
import { useFormatter, useRegion } from '../../../services/useFormatter';
import { TimeAxisLabels, ValueAxisLabels } from './AxisLabels';
import { DoseBand } from './DoseBand';
import { GoalLabel, GoalLine } from './GoalLine';
import { HeartRateAxisLabels, HeartRateLine } from './HeartRateOverlay';
import type { PlotContext, PlotScales } from './plotContext';
import { SelectionMarker } from './SelectionMarker';
import { useCanvasStyle } from './useCanvasStyle';
import { MARKER_INSET } from './usePlotLayout';
import { ValueLines } from './ValueLines';

/**
 * victory-native rounds a y domain outward, which would make the axis jump during a gesture. This
 * domain is already round, and `viewport` selects the exact part of it to show.
 */
const VALUE_DOMAIN: [number, number] = [0, 1000];

interface LineChartCanvasProps extends Pick<PlotContext, 'model' | 'frame' | 'layout'> {
  selectedPoint: ChartPoint | undefined;
}

export function LineChartCanvas({ selectedPoint, ...content }: LineChartCanvasProps): ReactNode {
  const canvasStyle = useCanvasStyle();
  const formatter = useFormatter();
  const { firstWeekday } = useRegion();
  const { width, height, plot } = content.layout;
  const { viewport, valueAxis } = content.frame;

  function createContext({ xScale, yScale }: PlotScales): PlotContext {
    return { ...content, ...canvasStyle, formatter, xScale, yScale };
  }

  // `headless` omits victory-native's own gesture layer. Each line has its own days, so `data` is
  // only the plot's two corners, and the layers map their points through the scales.
  return (
    <Canvas style={{ width, height }}>
      <CartesianChart
        headless
        explicitSize={{ width, height }}
        data={[
          { day: viewport.startDay, value: valueAxis.minValue },
          { day: viewport.endDay, value: valueAxis.maxValue },
        ]}
        xKey="day"
        yKeys={['value']}
        domain={{ y: VALUE_DOMAIN }}
        viewport={{ y: [valueAxis.minValue, valueAxis.maxValue] }}
        domainPadding={{ left: MARKER_INSET, right: MARKER_INSET }}
        padding={{
          left: plot.left - MARKER_INSET,
          right: width - plot.right - MARKER_INSET,
          top: plot.top,
          bottom: height - plot.bottom,
        }}
        yAxis={[
          {
            tickValues: valueAxis.ticks.map(({ value }) => value),
            tickCount: valueAxis.ticks.length,
            lineColor: canvasStyle.colors.border,
            lineWidth: 1,
          },
        ]}
        renderOutside={(scales) => {
          const context = createContext(scales);
          return (
            <>
              <ValueAxisLabels {...context} />
              <TimeAxisLabels {...context} firstWeekday={firstWeekday} />
              <HeartRateAxisLabels {...context} />
              <DoseBand {...context} selectedDay={selectedPoint?.day} />
              {selectedPoint && <SelectionMarker {...context} point={selectedPoint} />}
            </>
          );
        }}
      >
        {(scales) => (
          <>
            <GoalLine {...createContext(scales)} />
            <GoalLabel {...createContext(scales)} />
            <HeartRateLine {...createContext(scales)} />
            <ValueLines {...createContext(scales)} />
          </>
        )}
      </CartesianChart>
    </Canvas>
  );
}
