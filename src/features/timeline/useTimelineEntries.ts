import { useMemo } from 'react';
import { useRecords } from '../../database/useJournal';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import {
  buildTimelineEntries,
  type TimelineEntry,
} from '../../domain/timeline/buildTimelineEntries';

export function useTimelineEntries(): TimelineEntry[] {
  const weighIns = useRecords('weighIns');
  const injections = useMedicationRecords('injections');
  return useMemo(() => buildTimelineEntries(weighIns, injections), [injections, weighIns]);
}
