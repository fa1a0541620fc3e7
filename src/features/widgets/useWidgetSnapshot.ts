import { useMemo } from 'react';
import { useJournal, useWeightSeries } from '../../database/useJournal';
import { buildWidgetSnapshot } from '../../domain/widgets/buildWidgetSnapshot';
import type { WidgetSnapshot } from '../../domain/widgets/WidgetSnapshot';
import { useRegion } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';

export function useWidgetSnapshot(): WidgetSnapshot {
  const journal = useJournal();
  const series = useWeightSeries();
  const region = useRegion();
  const today = useToday();
  return useMemo(
    () => buildWidgetSnapshot({ journal, series, region }, today),
    [journal, region, series, today],
  );
}
