import { useMemo, type ReactNode } from 'react';
import { CartesianChart } from 'victory-native';
import { buildChartFrame } from '../../../domain/charts/chartFrame';
import { getVisibleLayers } from '../../../domain/charts/chartLayers';
import { getMetricFormat } from '../../../domain/charts/chartMetrics';
import { findPointIndex, getViewport } from '../../../domain/charts/chartView';
import { isDayInRange } from '../../../domain/dates/epochDay';
import { useLiveView, type ChartViewState } from '../useChartView';
import { GridLines, TimeAxisLabels, ValueAxisLabels } from './AxisLabels';
import { DoseBand } from './DoseBand';
import { GoalLabel, GoalLine } from './GoalLine';
import { HeartRateAxisLabels, HeartRateLine } from './HeartRateOverlay';
import type { PlotContext, PlotScales } from './plotContext';
import { SelectionGuide, SelectionMarker } from './SelectionMarker';
import { getDayX, MARKER_INSET } from './usePlotLayout';
import { ValueLines } from './ValueLines';

/**
 * victory-native rounds a y domain outward, which would make the axis jump during a gesture. This
 * domain is already round, and `viewport` selects the exact part of it to show.
 */
const VALUE_DOMAIN: [number, number] = [0, 1000];
/** Each line has its own days and maps them through the scales, so `data` only has to be non-empty. */
const SCALE_DATA = VALUE_DOMAIN.map((value, day) => ({ day, value }));
/** victory-native's grid takes a clip and a paint per tick. GridLines shares one of each. */
const HIDDEN_Y_AXES = [{ tickCount: 0, lineWidth: 0 }];

export type LinePlotProps = Omit<PlotContext, 'frame' | keyof PlotScales> &
  Pick<ChartViewState, 'viewStore'>;

/** The only component that renders on each gesture step. */
export function LinePlot({ viewStore, ...props }: LinePlotProps): ReactNode {
  const { model, layout, formatter } = props;
  const { width, height, plot } = layout;
  const { range, enabledLayers, selectedWeighInId } = useLiveView(viewStore);
  const viewport = getViewport(range, model);
  const frame = buildChartFrame(model, {
    viewport,
    layers: getVisibleLayers(model, enabledLayers),
    axisUnit: getMetricFormat(model.metric, formatter).axisUnit,
  });
  const selectedPoint = useMemo(
    () => model.points[findPointIndex(model, selectedWeighInId)],
    [model, selectedWeighInId],
  );
  const visiblePoint =
    selectedPoint && isDayInRange(selectedPoint.day, viewport) ? selectedPoint : undefined;

  function renderClippedLayers({ xScale, yScale }: PlotScales): ReactNode {
    const context = { ...props, frame, xScale, yScale };
    return (
      <>
        <GridLines {...context} />
        <GoalLine {...context} />
        <GoalLabel {...context} />
        <HeartRateLine {...context} />
        <ValueLines {...context} />
      </>
    );
  }

  function renderUnclippedLayers({ xScale, yScale }: PlotScales): ReactNode {
    const context = { ...props, frame, xScale, yScale };
    return (
      <>
        <ValueAxisLabels {...context} />
        <TimeAxisLabels {...context} />
        <HeartRateAxisLabels {...context} />
        <DoseBand {...context} selectedDay={visiblePoint?.day} />
        {visiblePoint && <SelectionMarker {...context} point={visiblePoint} />}
      </>
    );
  }

  // `headless` omits victory-native's own canvas and gesture layer.
  return (
    <>
      {visiblePoint && (
        <SelectionGuide {...props} x={getDayX(layout, viewport, visiblePoint.day)} />
      )}
      <CartesianChart
        headless
        explicitSize={{ width, height }}
        data={SCALE_DATA}
        xKey="day"
        yKeys={['value']}
        domain={{ x: [viewport.startDay, viewport.endDay], y: VALUE_DOMAIN }}
        viewport={{ y: [frame.valueAxis.minValue, frame.valueAxis.maxValue] }}
        domainPadding={{ left: MARKER_INSET, right: MARKER_INSET }}
        padding={{
          left: plot.left - MARKER_INSET,
          right: width - plot.right - MARKER_INSET,
          top: plot.top,
          bottom: height - plot.bottom,
        }}
        yAxis={HIDDEN_Y_AXES}
        renderOutside={renderUnclippedLayers}
      >
        {renderClippedLayers}
      </CartesianChart>
    </>
  );
}
