import type { ReactNode } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ChartModel } from '../../domain/charts/chartModel';
import { getActivePreset, getViewport } from '../../domain/charts/chartView';
import { getTrendBarRange } from '../../domain/charts/trendBars';
import { PRESET_OPTIONS } from '../../domain/charts/viewport';
import { useRegion } from '../../services/useFormatter';
import { LineChartCard } from './LineChartCard';
import { useChartView } from './useChartView';
import { WeeklyTrendCard } from './WeeklyTrendCard';

export function RangeCharts({ model }: { model: ChartModel }): ReactNode {
  const { firstWeekday } = useRegion();
  const viewState = useChartView(model);
  const { view, dispatch } = viewState;
  const viewport = getViewport(view.committedRange, model);

  return (
    <>
      <SegmentedControl
        label="Range"
        options={PRESET_OPTIONS}
        value={getActivePreset(view.range, model)}
        onChange={(preset) => dispatch({ type: 'selectPreset', preset })}
      />
      <LineChartCard model={model} viewport={viewport} {...viewState} />
      <WeeklyTrendCard model={model} {...getTrendBarRange(viewport, model.today, firstWeekday)} />
    </>
  );
}
