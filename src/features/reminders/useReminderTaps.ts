export function useReminderTaps(): void {}
