import { useCallback, useEffect, useState, type Dispatch } from 'react';
import { getMetricFormat } from '../../domain/charts/chartMetrics';
import type { ChartModel } from '../../domain/charts/chartModel';
import {
  isGestureActive,
  reduceChartView,
  type ChartAction,
  type ChartView,
} from '../../domain/charts/chartView';
import { useFormatter } from '../../services/useFormatter';
import { createChartViewStore, type ChartViewStore } from './createChartViewStore';

export interface ChartViewState {
  /** Does not change between the first step of a gesture and its end. */
  view: ChartView;
  /** Changes on every gesture step. Only the plot listens, so a step updates no native view. */
  viewStore: ChartViewStore;
  dispatch: Dispatch<ChartAction>;
}

export function useChartView(model: ChartModel): ChartViewState {
  const formatter = useFormatter();
  const [viewStore] = useState(createChartViewStore);
  const [view, setView] = useState(viewStore.getView);

  const dispatch = useCallback(
    (action: ChartAction) => {
      const { axisUnit } = getMetricFormat(model.metric, formatter);
      const previousView = viewStore.getView();
      const nextView = reduceChartView(previousView, action, { model, axisUnit });
      viewStore.setView(nextView);
      if (!isGestureActive(previousView) || !isGestureActive(nextView)) {
        setView(nextView);
      }
    },
    [formatter, viewStore, model],
  );
  return { view, viewStore, dispatch };
}

/** Unlike useSyncExternalStore, state batches the pan and zoom of one step into one render. */
export function useLiveView(viewStore: ChartViewStore): ChartView {
  const [view, setView] = useState(viewStore.getView);
  useEffect(() => {
    setView(viewStore.getView());
    return viewStore.addListener(setView);
  }, [viewStore]);
  return view;
}
