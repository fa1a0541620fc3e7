import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { getVisibleLayers } from '../../domain/charts/chartLayers';
import { getMetricFormat } from '../../domain/charts/chartMetrics';
import type { ChartModel } from '../../domain/charts/chartModel';
import { describePoint, describeViewport, summarizeChart } from '../../domain/charts/chartText';
import { findPointIndex, isGestureActive } from '../../domain/charts/chartView';
import type { Viewport } from '../../domain/charts/viewport';
import { isDayInRange } from '../../domain/dates/epochDay';
import { useFormatter } from '../../services/useFormatter';
import { LineChartCanvas } from './canvas/LineChartCanvas';
import { getDayX, usePlotLayout } from './canvas/usePlotLayout';
import { ChartGestures } from './ChartGestures';
import { PointCallout, RangeCaption } from './ChartCaptions';
import { LayerToggles } from './LayerToggles';
import { RangeStats } from './RangeStats';
import type { ChartViewState } from './useChartView';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LineChartCardProps extends ChartViewState {
  model: ChartModel;
  /** The viewport of `view.committedRange`, which the figures and captions describe. */
  viewport: Viewport;
}

export function LineChartCard({
  model,
  viewport,
  view,
  viewStore,
  dispatch,
}: LineChartCardProps): ReactNode {
  const formatter = useFormatter();
  const { axisUnit } = getMetricFormat(model.metric, formatter);
  const layers = getVisibleLayers(model, view.enabledLayers);
  const layout = usePlotLayout(axisUnit, layers);
  const selectedIndex = useMemo(
    () => findPointIndex(model, view.selectedWeighInId),
    [model, view.selectedWeighInId],
  );

  const selectedPoint = model.points[selectedIndex];
  const pointCaption = selectedPoint && describePoint(selectedPoint, { model, layers }, formatter);

  return (
    <Card>
      <RangeStats model={model} viewport={viewport} />
      <View>
        {pointCaption && isDayInRange(selectedPoint.day, viewport) && !isGestureActive(view) ? (
          <PointCallout
            {...pointCaption}
            weighInId={selectedPoint.weighIn.id}
            anchorX={getDayX(layout, viewport, selectedPoint.day)}
            containerWidth={layout.width}
          />
        ) : (
          <RangeCaption {...describeViewport(viewport, model, formatter)} />
        )}
        <View
          accessible
          role="slider"
          aria-label={summarizeChart(viewport, model, formatter)}
          aria-valuemin={0}
          aria-valuemax={model.points.length}
          aria-valuenow={selectedIndex + 1}
          aria-valuetext={
            pointCaption ? `${pointCaption.title}. ${pointCaption.detail}` : 'No weigh-in selected'
          }
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            dispatch({
              type: 'stepSelection',
              offset: nativeEvent.actionName === 'increment' ? 1 : -1,
            })
          }
        >
          <LineChartCanvas model={model} layout={layout} viewStore={viewStore} />
          <ChartGestures layout={layout} dispatch={dispatch} />
        </View>
        <LayerToggles model={model} enabledLayers={view.enabledLayers} dispatch={dispatch} />
      </View>
    </Card>
  );
}
