import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useProfile } from '../../database/useJournal';
import { toEpochDay } from '../../domain/dates/epochDay';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';

export function BackupRow(): ReactNode {
  const { lastBackupAt } = useProfile();
  const { formatElapsedDays } = useFormatter();
  const { openModal } = useNavigation();
  return (
    <ListRow
      icon={ShieldCheck}
      tone="neutral"
      title="Backup"
      value={lastBackupAt === undefined ? 'None yet' : formatElapsedDays(toEpochDay(lastBackupAt))}
      onPress={() => openModal({ name: 'backup' })}
    />
  );
}
