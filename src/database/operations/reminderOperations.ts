import type { Draft } from '../../domain/records/fields';
import type { Reminder } from '../../domain/records/reminder';
import type { Transaction } from '../createTransaction';

export function saveReminder(transaction: Transaction, draft: Draft<Reminder>): Promise<void> {
  return transaction.upsertRecords('reminders', [{ ...draft, updatedAt: transaction.now }]);
}

export function deleteReminder(transaction: Transaction, reminderId: string): Promise<void> {
  return transaction.deleteRecords('reminders', [reminderId]);
}
