import Images from 'lucide-react-native/icons/images';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { saveLastBackupTime } from '../../database/operations/backupOperations';
import type { Backup } from '../../domain/backup/backupPayload';
import { useDiscardConfirmation, type DiscardText } from '../../navigation/useNavigation';
import type { CachedFile } from '../../services/FileStore';
import { ExportButtons } from './ExportButtons';
import { formatFileName } from './formatFileName';
import { JournalSummaryCard } from './JournalSummaryCard';

const DISCARD_TEXT: DiscardText = {
  title: 'Leave without saving?',
  message: 'This backup protects your journal only once you’ve saved or shared a copy of it.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

interface BackupExportStepProps {
  backup: Backup;
  file: CachedFile;
}

export function BackupExportStep({ backup, file }: BackupExportStepProps): ReactNode {
  const writeAndClose = useEditorWrite();
  const hasPhotos = backup.journal.weighIns.some(({ photos }) => photos.length > 0);
  useDiscardConfirmation(true, DISCARD_TEXT);

  function completeBackup(): Promise<void> {
    return writeAndClose(
      (transaction) => saveLastBackupTime(transaction, backup.createdAt),
      'Backup saved',
    );
  }

  return (
    <Screen
      header={<ModalHeader title="Backup" />}
      footer={
        <ExportButtons
          getFile={() => file}
          onCompleted={completeBackup}
          cancelledShareHint="Your phone didn’t confirm that it was sent. To be sure, use Save to Files."
        />
      }
    >
      <ScreenHeading
        overline={formatFileName(file.name)}
        title="Now save a copy"
        message="Keep it somewhere other than this phone, such as your cloud drive or a computer."
      />
      <JournalSummaryCard journal={backup.journal} />
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          title="Encrypted and tested"
          subtitle="It opens only with your passphrase"
        />
        {hasPhotos && (
          <ListRow
            icon={Images}
            title="Photos aren’t inside"
            subtitle="It links to the ones in your library"
          />
        )}
      </ListGroup>
    </Screen>
  );
}
