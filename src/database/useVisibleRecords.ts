import { useMemo } from 'react';
import { EMPTY_JOURNAL, type Journal } from '../domain/records/journal';
import type { Tag } from '../domain/records/tag';
import { getVisibleCategories } from '../domain/tags/tagRules';
import type { DoseHistory } from '../domain/taper/taperStatus';
import { useProfile, useRecords } from './useJournal';

type MedicationCollectionName = 'injections' | 'sideEffectLogs' | 'taperPlans' | 'taperCheckIns';

/** As useRecords, but empty while GLP-1 mode is off. */
export function useMedicationRecords<Name extends MedicationCollectionName>(
  collectionName: Name,
): Journal[Name] {
  const records = useRecords(collectionName);
  return useProfile().glp1Mode ? records : EMPTY_JOURNAL[collectionName];
}

/** Empty while GLP-1 mode is off. */
export function useDoseHistory(): DoseHistory {
  const injections = useMedicationRecords('injections');
  const taperPlans = useMedicationRecords('taperPlans');
  return useMemo(() => ({ injections, taperPlans }), [injections, taperPlans]);
}

/** Includes archived tags. Omits symptoms while GLP-1 mode is off. */
export function useVisibleTags(): readonly Tag[] {
  const tags = useRecords('tags');
  const { glp1Mode } = useProfile();
  return useMemo(() => {
    const categories = getVisibleCategories(glp1Mode);
    return tags.filter(({ category }) => categories.includes(category));
  }, [glp1Mode, tags]);
}
