import { useMemo } from 'react';
import { useProfile, useRecords } from '../../database/useJournal';
import { useDoseHistory } from '../../database/useVisibleRecords';
import { listMilestones } from '../../domain/milestones/listMilestones';
import type { Milestone } from '../../domain/milestones/milestone';
import { useToday } from '../../services/useToday';

/** Oldest first. Omits medication milestones while GLP-1 mode is off. */
export function useMilestones(): Milestone[] {
  const profile = useProfile();
  const weighIns = useRecords('weighIns');
  const doseHistory = useDoseHistory();
  const today = useToday();
  return useMemo(
    () => listMilestones({ ...doseHistory, profile, weighIns }, today),
    [doseHistory, profile, today, weighIns],
  );
}
