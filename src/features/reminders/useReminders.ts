import { useProfile, useRecords } from '../../database/useJournal';
import { useDoseHistory, useMedicationRecords } from '../../database/useVisibleRecords';
import type { Reminder } from '../../domain/records/reminder';
import {
  describeReminder,
  type ReminderDescription,
} from '../../domain/reminders/describeReminder';
import type { ReminderRule } from '../../domain/reminders/reminderDays';
import { listVisibleReminders } from '../../domain/reminders/visibleReminders';
import { getCurrentTimestamp } from '../../services/Clock';
import { useForegroundCount } from '../../services/useForegroundCount';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';

/** Omits shot and taper reminders while GLP-1 mode is off. */
export function useReminders(): Reminder[] {
  return listVisibleReminders(useRecords('reminders'), useProfile().glp1Mode);
}

export function useReminderDescription(rule: ReminderRule): ReminderDescription {
  const { clock } = useServices();
  const formatter = useFormatter();
  const { doseIntervalDays } = useProfile();
  const doseHistory = useDoseHistory();
  const weighIns = useRecords('weighIns');
  const taperCheckIns = useMedicationRecords('taperCheckIns');
  // Renders again on foregrounding, because today's occurrence may have passed meanwhile.
  useForegroundCount();

  const history = { ...doseHistory, doseIntervalDays, weighIns, taperCheckIns };
  return describeReminder(rule, history, getCurrentTimestamp(clock), formatter);
}
