import { dismissAlert } from '../database/operations/dismissAlert';
import { useRecords } from '../database/useJournal';
import { isAlertDismissed, type AlertKey } from '../domain/records/alertState';
import { useToday } from '../services/useToday';
import { useWrite } from './useWrite';

interface AlertDismissal {
  isDismissed: boolean;
  /** Hides the alert for `dayCount` days, or permanently without it. */
  saveDismissal: (dayCount?: number) => Promise<boolean>;
}

export function useAlertDismissal(alertKey: AlertKey): AlertDismissal {
  const runWrite = useWrite();
  return {
    isDismissed: isAlertDismissed(useRecords('alertStates'), alertKey, useToday()),
    saveDismissal: (dayCount) =>
      runWrite((transaction) => dismissAlert(transaction, alertKey, dayCount)),
  };
}
