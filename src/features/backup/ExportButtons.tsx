import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/form/FieldError';
import { Text } from '../../components/Text';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import type { CachedFile, ExportOutcome } from '../../services/FileStore';
import { useServices } from '../../services/useServices';

const FAILURE_MESSAGE =
  'Couldn’t export the file. Your journal is safe. Try again, or choose another location.';

type Destination = 'files' | 'shareSheet';

interface ExportAttempt {
  destination: Destination;
  /** Undefined while the export is running. */
  outcome?: ExportOutcome | 'failed';
}

interface ExportButtonsProps {
  getFile: () => CachedFile | Promise<CachedFile>;
  /** Called only when the system reports that the file was saved or shared. */
  onCompleted: () => unknown;
  /** Shown after a share that is reported as cancelled, as most completed ones are on Android. */
  cancelledShareHint?: string;
}

/** The footer that hands a file to the system's save dialog or share sheet. */
export function ExportButtons({
  getFile,
  onCompleted,
  cancelledShareHint,
}: ExportButtonsProps): ReactNode {
  const { fileStore, shareSheet } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [attempt, setAttempt] = useState<ExportAttempt>();
  const isShareCancelled = attempt?.destination === 'shareSheet' && attempt.outcome === 'cancelled';

  async function exportFile(destination: Destination): Promise<void> {
    setAttempt({ destination });
    try {
      const file = await getFile();
      const outcome = await (destination === 'files'
        ? fileStore.saveFileCopy(file)
        : shareSheet.shareFiles([file]));
      setAttempt({ destination, outcome });
      if (outcome === 'completed') {
        await onCompleted();
      }
    } catch {
      setAttempt({ destination, outcome: 'failed' });
    }
  }

  return (
    <>
      {attempt?.outcome === 'failed' && <FieldError message={FAILURE_MESSAGE} align="center" />}
      {isShareCancelled && cancelledShareHint !== undefined && (
        <Text preset="detail" color="textMuted" align="center">
          {cancelledShareHint}
        </Text>
      )}
      <ButtonRow>
        <Button
          isInRow
          label="Save to Files"
          icon={FolderDown}
          isBusy={isRunning && attempt?.destination === 'files'}
          onPress={() => runTask(() => exportFile('files'))}
        />
        <Button
          isInRow
          label="Share"
          variant="primaryMuted"
          icon={Share}
          isBusy={isRunning && attempt?.destination === 'shareSheet'}
          onPress={() => runTask(() => exportFile('shareSheet'))}
        />
      </ButtonRow>
    </>
  );
}
