import { toEpochDay, toLocalDate } from '../../domain/dates/epochDay';
import { getAlertId, type AlertKey } from '../../domain/records/alertState';
import type { Transaction } from '../createTransaction';

/** Hides an alert for `dayCount` calendar days, counting today, or permanently without it. */
export async function dismissAlert(
  transaction: Transaction,
  alertKey: AlertKey,
  dayCount?: number,
): Promise<void> {
  const { now } = transaction;
  await transaction.upsertRecords('alertStates', [
    {
      id: getAlertId(alertKey),
      kind: alertKey.kind,
      shownAt: now,
      dismissedUntil: dayCount === undefined ? undefined : toLocalDate(toEpochDay(now) + dayCount),
      updatedAt: now,
    },
  ]);
}
