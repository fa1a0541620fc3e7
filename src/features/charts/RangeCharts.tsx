import { memo, useReducer, type Dispatch, type ReactNode } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getMetricFormat } from '../../domain/charts/chartMetrics';
import type { ChartModel } from '../../domain/charts/chartModel';
import {
  getActivePreset,
  getViewport,
  INITIAL_CHART_VIEW,
  reduceChartView,
  type ChartAction,
  type ChartView,
} from '../../domain/charts/chartView';
import { getTrendBarRange } from '../../domain/charts/trendBars';
import { RANGE_PRESETS, type RangePreset } from '../../domain/charts/viewport';
import { useFormatter, useRegion } from '../../services/useFormatter';
import { LineChartCard } from './LineChartCard';
import { WeeklyTrendCard } from './WeeklyTrendCard';

const PRESET_OPTIONS = RANGE_PRESETS.map((preset) => ({ value: preset, label: preset }));

interface PresetControlProps {
  activePreset: RangePreset | undefined;
  dispatch: Dispatch<ChartAction>;
}

const PresetControl = memo(({ activePreset, dispatch }: PresetControlProps) => (
  <SegmentedControl
    label="Range"
    options={PRESET_OPTIONS}
    value={activePreset}
    onChange={(preset) => dispatch({ type: 'selectPreset', preset })}
  />
));

/** Holds the viewport, so it renders on each gesture step. Children that need not are memoized. */
export const RangeCharts = memo(({ model }: { model: ChartModel }): ReactNode => {
  const { firstWeekday } = useRegion();
  const { axisUnit } = getMetricFormat(model.metric, useFormatter());
  const [view, dispatch] = useReducer(
    (currentView: ChartView, action: ChartAction) =>
      reduceChartView(currentView, action, { model, axisUnit }),
    INITIAL_CHART_VIEW,
  );
  const viewport = getViewport(view.range, model);
  const barRange = getTrendBarRange(
    getViewport(view.committedRange, model),
    model.today,
    firstWeekday,
  );

  return (
    <>
      <PresetControl activePreset={getActivePreset(view.range, model)} dispatch={dispatch} />
      <LineChartCard model={model} view={view} viewport={viewport} dispatch={dispatch} />
      <WeeklyTrendCard model={model} {...barRange} />
    </>
  );
});
