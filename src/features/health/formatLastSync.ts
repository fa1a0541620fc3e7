import { toEpochDay } from '../../domain/dates/epochDay';
import { getLocalTime, type Timestamp } from '../../domain/dates/timestamp';
import type { Formatter } from '../../domain/format/createFormatter';

/** `Last sync: Today, 9:00 AM`. */
export function formatLastSync(
  lastSyncedAt: Timestamp | undefined,
  { formatRelativeDate, formatTime }: Formatter,
): string {
  if (lastSyncedAt === undefined) {
    return 'Not synced yet';
  }
  const dateText = formatRelativeDate(toEpochDay(lastSyncedAt));
  return `Last sync: ${dateText}, ${formatTime(getLocalTime(lastSyncedAt))}`;
}
