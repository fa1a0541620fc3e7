import { useProfile } from '../../database/useJournal';
import { toEpochDay } from '../../domain/dates/epochDay';
import { useFormatter } from '../../services/useFormatter';

export function useLastBackupText(): string {
  const { lastBackupAt } = useProfile();
  const { formatDateWithYear } = useFormatter();
  return lastBackupAt === undefined
    ? 'No backup yet'
    : `Last backup on ${formatDateWithYear(toEpochDay(lastBackupAt))}`;
}
