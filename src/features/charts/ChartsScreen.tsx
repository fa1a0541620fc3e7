import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useOptionPicker } from '../../components/sheets/useOptionPicker';
import { TabHeader } from '../../components/TabHeader';
import { CHART_METRICS, METRIC_LABELS, type ChartMetric } from '../../domain/charts/chartMetrics';
import { buildChartModel, type ChartInputs } from '../../domain/charts/chartModel';
import { useIsScreenVisible } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { ChartFailure, EmptyChart } from './ChartPlaceholders';
import { DeferredMount } from './DeferredMount';
import { DosePeriodsCard } from './DosePeriodsCard';
import { ProjectionCard } from './ProjectionCard';
import { RangeCharts } from './RangeCharts';
import { ChartInputsContext, useLiveChartInputs } from './useChartInputs';

interface ChartsContentProps {
  inputs: ChartInputs;
  isVisible: boolean;
}

function ChartsContent({ inputs }: ChartsContentProps): ReactNode {
  const pickOption = useOptionPicker();
  const { formatCount } = useFormatter();
  const [selectedMetric, setSelectedMetric] = useState<ChartMetric>('weightKg');
  const hasWeighIns = inputs.weighIns.length > 0;
  const metric = hasWeighIns ? selectedMetric : 'weightKg';
  const isWeight = metric === 'weightKg';
  const model = useMemo(() => buildChartModel(inputs, metric), [inputs, metric]);

  async function chooseMetric(): Promise<void> {
    const options = CHART_METRICS.map((value) => {
      const count = inputs.weighIns.filter((weighIn) => weighIn[value] !== undefined).length;
      const description = count > 0 ? formatCount(count, 'weigh-in') : 'Not logged yet';
      return { value, label: METRIC_LABELS[value], description };
    });
    setSelectedMetric(
      (await pickOption({ title: 'What to chart', options, selectedValue: metric })) ?? metric,
    );
  }

  const header = (
    <TabHeader
      title={isWeight ? 'Charts' : METRIC_LABELS[metric]}
      actions={
        hasWeighIns && (
          <IconButton
            icon={SlidersHorizontal}
            label="Choose what to chart"
            onPress={chooseMetric}
          />
        )
      }
    />
  );
  return (
    <ChartInputsContext value={inputs}>
      <Screen header={header}>
        <ErrorBoundary renderFallback={(retryRender) => <ChartFailure onRetry={retryRender} />}>
          {model ? <RangeCharts model={model} /> : <EmptyChart metric={metric} />}
        </ErrorBoundary>
        {model && isWeight && (
          <DeferredMount>
            <DosePeriodsCard model={model} />
            <ProjectionCard model={model} />
          </DeferredMount>
        )}
      </Screen>
    </ChartInputsContext>
  );
}

/** The tab stays mounted while hidden. It keeps its last output, so a save elsewhere costs nothing. */
const VisibleChartsContent = memo(ChartsContent, (_previousProps, { isVisible }) => !isVisible);

export function ChartsScreen(): ReactNode {
  return <VisibleChartsContent inputs={useLiveChartInputs()} isVisible={useIsScreenVisible()} />;
}
