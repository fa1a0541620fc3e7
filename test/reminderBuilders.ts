import type { Reminder } from '../src/domain/records/reminder';
import type { ReminderHistory } from '../src/domain/reminders/reminderDays';
import { NOW, WRITE_CONTEXT } from './builders';

/** Defaults to a daily weigh-in reminder an hour after NOW. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: WRITE_CONTEXT.createId(),
    kind: 'weighIn',
    schedule: { type: 'daily' },
    time: '10:00',
    enabled: true,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildReminderHistory(overrides: Partial<ReminderHistory> = {}): ReminderHistory {
  return {
    doseIntervalDays: 7,
    injections: [],
    taperCheckIns: [],
    taperPlans: [],
    weighIns: [],
    ...overrides,
  };
}
