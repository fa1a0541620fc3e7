import { useCallback, useEffect, useState, type Dispatch } from 'react';
import { BehaviorSubject } from 'rxjs';
import { getMetricFormat } from '../../domain/charts/chartMetrics';
import type { ChartModel } from '../../domain/charts/chartModel';
import {
  INITIAL_CHART_VIEW,
  isGestureActive,
  reduceChartView,
  type ChartAction,
  type ChartView,
} from '../../domain/charts/chartView';
import { useFormatter } from '../../services/useFormatter';

export interface ChartViewState {
  /** Does not change between the first step of a gesture and its end. */
  view: ChartView;
  /** Emits on every gesture step. Only the plot subscribes, so a step updates no native view. */
  liveView$: BehaviorSubject<ChartView>;
  dispatch: Dispatch<ChartAction>;
}

export function useChartView(model: ChartModel): ChartViewState {
  const formatter = useFormatter();
  const [view, setView] = useState(INITIAL_CHART_VIEW);
  const [liveView$] = useState(() => new BehaviorSubject(INITIAL_CHART_VIEW));

  const dispatch = useCallback(
    (action: ChartAction) => {
      const { axisUnit } = getMetricFormat(model.metric, formatter);
      const previousView = liveView$.value;
      const nextView = reduceChartView(previousView, action, { model, axisUnit });
      liveView$.next(nextView);
      if (!isGestureActive(previousView) || !isGestureActive(nextView)) {
        setView(nextView);
      }
    },
    [formatter, liveView$, model],
  );
  return { view, liveView$, dispatch };
}

/** Unlike useSyncExternalStore, state batches the pan and zoom of one step into one render. */
export function useLiveView(liveView$: ChartViewState['liveView$']): ChartView {
  const [view, setView] = useState(liveView$.value);
  useEffect(() => {
    const subscription = liveView$.subscribe(setView);
    return () => subscription.unsubscribe();
  }, [liveView$]);
  return view;
}
