import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/form/FieldError';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import type { CachedFile } from '../../services/FileStore';
import { useServices } from '../../services/useServices';

const FAILURE_MESSAGE =
  'Couldn’t export the file. Your journal is safe. Try again, or choose another location.';

type Destination = 'files' | 'shareSheet';

interface ExportButtonsProps {
  getFile: () => CachedFile | Promise<CachedFile>;
  /** Called only when the system reports that the file was saved or shared. */
  onCompleted: () => unknown;
}

/** The footer that hands a file to the system's save dialog or share sheet. */
export function ExportButtons({ getFile, onCompleted }: ExportButtonsProps): ReactNode {
  const { fileStore, shareSheet } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [attempt, setAttempt] = useState<{ destination: Destination; errorMessage?: string }>();

  async function exportFile(destination: Destination): Promise<void> {
    setAttempt({ destination });
    try {
      const file = await getFile();
      const outcome = await (destination === 'files'
        ? fileStore.saveFileCopy(file)
        : shareSheet.shareFiles([file]));
      if (outcome === 'completed') {
        await onCompleted();
      }
    } catch {
      setAttempt({ destination, errorMessage: FAILURE_MESSAGE });
    }
  }

  return (
    <>
      <FieldError message={attempt?.errorMessage} align="center" />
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
