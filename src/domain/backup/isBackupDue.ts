import { toEpochDay, type EpochDay } from '../dates/epochDay';
import { toEpochMs, type Timestamp } from '../dates/timestamp';
import { getInjectionDay } from '../records/injection';
import type { Journal } from '../records/journal';
import { getWeighInDay } from '../records/weighIn';

export const BACKUP_INTERVAL_DAYS = 30;

type Entries = Pick<Journal, 'weighIns' | 'injections' | 'sideEffectLogs' | 'taperCheckIns'>;

/**
 * Considers the entries that were saved after `lastBackupAt`. Returns true if they fall on 30
 * dates, as after an import, or if one was saved 30 days ago, as with weekly weigh-ins.
 */
export function isBackupDue(
  entries: Entries,
  lastBackupAt: Timestamp | undefined,
  today: EpochDay,
): boolean {
  const lastBackupEpochMs = lastBackupAt === undefined ? -Infinity : toEpochMs(lastBackupAt);
  const isNewerThanBackup = ({ updatedAt }: { updatedAt: Timestamp }): boolean =>
    toEpochMs(updatedAt) > lastBackupEpochMs;

  const weighIns = entries.weighIns.filter(isNewerThanBackup);
  const injections = entries.injections.filter(isNewerThanBackup);
  const dailyLogs = [...entries.sideEffectLogs, ...entries.taperCheckIns].filter(isNewerThanBackup);
  const entryDays = new Set([
    ...weighIns.map(getWeighInDay),
    ...injections.map(getInjectionDay),
    ...dailyLogs.map(({ date }) => toEpochDay(date)),
  ]);
  return (
    entryDays.size >= BACKUP_INTERVAL_DAYS ||
    [...weighIns, ...injections, ...dailyLogs].some(
      ({ updatedAt }) => today - toEpochDay(updatedAt) >= BACKUP_INTERVAL_DAYS,
    )
  );
}
