import { formatEpochDay, getWeekStart } from '../dates/calendar';
import { toEpochDay, type EpochDay } from '../dates/epochDay';
import type { Timestamp } from '../dates/timestamp';
import { getDoseSchedule } from '../doses/doseSchedule';
import { formatInterval } from '../doses/doseText';
import type { Formatter } from '../format/createFormatter';
import type { ReminderSchedule } from '../records/reminder';
import { findNextReminderDay, type ReminderHistory, type ReminderRule } from './reminderDays';

export interface ReminderDescription {
  /** `Every day`, `Every Friday` or `Every 10 days`. */
  scheduleText: string;
  /** `Next: Tomorrow`, or the reason why there is no next occurrence. */
  statusText: string;
}

function formatSchedule(
  schedule: ReminderSchedule,
  history: ReminderHistory,
  today: EpochDay,
): string {
  switch (schedule.type) {
    case 'daily':
      return formatInterval(1);
    case 'weekly':
      return `Every ${formatEpochDay(getWeekStart(today, schedule.weekday), 'dddd')}`;
    case 'doseInterval':
      return formatInterval(getDoseSchedule(history, history.doseIntervalDays, today).intervalDays);
  }
}

function getInactiveReason({ kind, schedule }: ReminderRule, history: ReminderHistory): string {
  if (kind === 'taper') {
    return 'Starts with your taper plan';
  }
  return schedule.type === 'doseInterval' && history.injections.length === 0
    ? 'Starts once you log a shot'
    : 'None after your stop date';
}

export function describeReminder(
  rule: ReminderRule,
  history: ReminderHistory,
  now: Timestamp,
  formatter: Formatter,
): ReminderDescription {
  const nextDay = findNextReminderDay(rule, history, now);
  return {
    scheduleText: formatSchedule(rule.schedule, history, toEpochDay(now)),
    statusText:
      nextDay === undefined
        ? getInactiveReason(rule, history)
        : `Next: ${formatter.formatRelativeDate(nextDay)}`,
  };
}
