import { createContext, useMemo } from 'react';
import { useProfile, useRecords, useWeightSeries } from '../../database/useJournal';
import { useDoseHistory } from '../../database/useVisibleRecords';
import type { ChartInputs } from '../../domain/charts/chartModel';
import { useRequiredContext } from '../../services/useRequiredContext';
import { useToday } from '../../services/useToday';

export const ChartInputsContext = createContext<ChartInputs | undefined>(undefined);

/** The tab's only subscription to the database. */
export function useLiveChartInputs(): ChartInputs {
  const profile = useProfile();
  const weighIns = useRecords('weighIns');
  const weightSeries = useWeightSeries();
  const doseHistory = useDoseHistory();
  const heartRateSamples = useRecords('heartRateSamples');
  const today = useToday();
  return useMemo(
    () => ({ profile, weighIns, weightSeries, doseHistory, heartRateSamples, today }),
    [profile, weighIns, weightSeries, doseHistory, heartRateSamples, today],
  );
}

/** Returns the records on display. Unlike useRecords, it causes no render while the tab is hidden. */
export function useChartInputs(): ChartInputs {
  return useRequiredContext(ChartInputsContext, 'ChartInputsContext');
}
