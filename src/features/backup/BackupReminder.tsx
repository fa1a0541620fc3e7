import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useAlertDismissal } from '../../components/useAlertDismissal';
import { useJournal, useProfile } from '../../database/useJournal';
import { BACKUP_INTERVAL_DAYS, isBackupDue } from '../../domain/backup/isBackupDue';
import { useNavigation } from '../../navigation/useNavigation';
import { useToday } from '../../services/useToday';

export function BackupReminder(): ReactNode {
  const journal = useJournal();
  const { lastBackupAt } = useProfile();
  const today = useToday();
  const { openModal } = useNavigation();
  const { isDismissed, saveDismissal } = useAlertDismissal({ kind: 'backup' });
  const isVisible = useMemo(
    () => !isDismissed && isBackupDue(journal, lastBackupAt, today),
    [isDismissed, journal, lastBackupAt, today],
  );

  return (
    isVisible && (
      <Notice
        icon={ShieldCheck}
        tone="neutral"
        title="A good time for a backup"
        message="A month or more of your journal is only on this phone."
        action={{ label: 'Back up now', onPress: () => openModal({ name: 'backup' }) }}
        onDismiss={() => saveDismissal(BACKUP_INTERVAL_DAYS)}
      />
    )
  );
}
