import { useState, type ReactNode } from 'react';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import type { Backup } from '../../domain/backup/backupPayload';
import { useServices } from '../../services/useServices';
import { pickBackupFile, type PickedBackupFile } from './backupFiles';
import { describeRestoreError, type ErrorText } from './describeRestoreError';
import { RestoreFileStep } from './RestoreFileStep';
import { RestorePassphraseStep } from './RestorePassphraseStep';
import { RestorePreviewStep } from './RestorePreviewStep';
import { RestoreResultStep, type PermissionSlots } from './RestoreResultStep';

type RestoreStep =
  | { name: 'file'; errorText?: ErrorText }
  | { name: 'passphrase'; file: PickedBackupFile }
  | { name: 'preview'; backup: Backup }
  | { name: 'result' };

export function RestoreScreen(slots: PermissionSlots): ReactNode {
  const { fileStore, screenReader } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'file' });

  async function pickFile(): Promise<void> {
    try {
      const file = await pickBackupFile(fileStore);
      if (file) {
        setStep({ name: 'passphrase', file });
      }
    } catch (error) {
      const errorText = describeRestoreError(error);
      screenReader.announceText(errorText.title);
      setStep({ name: 'file', errorText });
    }
  }

  switch (step.name) {
    case 'file':
      return (
        <RestoreFileStep
          errorText={step.errorText}
          isPicking={isRunning}
          onPickFile={() => runTask(pickFile)}
        />
      );
    case 'passphrase':
      return (
        <RestorePassphraseStep
          file={step.file}
          onDecrypted={(backup) => setStep({ name: 'preview', backup })}
          onPickFile={() => runTask(pickFile)}
        />
      );
    case 'preview':
      return (
        <RestorePreviewStep backup={step.backup} onRestored={() => setStep({ name: 'result' })} />
      );
    case 'result':
      return <RestoreResultStep {...slots} />;
  }
}
