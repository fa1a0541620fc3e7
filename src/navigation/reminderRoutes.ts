export type ReminderRoute = { name: 'reminders' } | { name: 'reminderEditor'; reminderId?: string };
