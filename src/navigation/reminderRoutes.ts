export type ReminderRoute = { name: 'reminders' };
