import { useMemo } from 'react';
import { useProfile, useRecords, useWeightSeries } from '../database/useJournal';
import { useMedicationRecords, useVisibleTags } from '../database/useVisibleRecords';
import type { RecapSource } from '../domain/recap/computeRecap';

/** Omits injections and symptom tags while GLP-1 mode is off. */
export function useRecapSource(): RecapSource {
  const profile = useProfile();
  const series = useWeightSeries();
  const weighIns = useRecords('weighIns');
  const chapters = useRecords('chapters');
  const injections = useMedicationRecords('injections');
  const tags = useVisibleTags();
  return useMemo(
    () => ({ profile, series, weighIns, chapters, injections, tags }),
    [chapters, injections, profile, series, tags, weighIns],
  );
}
