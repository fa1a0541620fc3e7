import type { FileContent } from '../../services/FileStore';
import { useServices } from '../../services/useServices';
import { useConfirmation, type ConfirmationRequest } from '../sheets/useConfirmation';
import { useExclusiveTask } from '../useExclusiveTask';

const RETRY_REQUEST: ConfirmationRequest = {
  title: 'Couldn’t share',
  message:
    'Nothing was sent, and your journal is safe. If your phone is low on storage, free some up and try again.',
  confirmLabel: 'Try again',
  cancelLabel: 'Not now',
};

type CreateFiles = () => Promise<readonly FileContent[]> | readonly FileContent[];

interface FileSharing {
  isSharing: boolean;
  /** A retry calls `createFiles` again. A call while `isSharing` is true does nothing. */
  shareFiles: (createFiles: CreateFiles) => Promise<void>;
}

/** Opens the share sheet. A cancellation is silent; a failure is reported with a retry. */
export function useFileSharing(): FileSharing {
  const { fileStore, shareSheet } = useServices();
  const requestConfirmation = useConfirmation();
  const { isRunning, runTask } = useExclusiveTask();

  async function shareWithRetry(createFiles: CreateFiles): Promise<void> {
    try {
      const contents = await createFiles();
      const files = await Promise.all(contents.map((content) => fileStore.writeCacheFile(content)));
      await shareSheet.shareFiles(files);
    } catch {
      if (await requestConfirmation(RETRY_REQUEST)) {
        await shareWithRetry(createFiles);
      }
    }
  }

  return {
    isSharing: isRunning,
    shareFiles: (createFiles) => runTask(() => shareWithRetry(createFiles)),
  };
}
