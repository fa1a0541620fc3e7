import { useState, type ReactNode } from 'react';
import type { Backup } from '../../domain/backup/backupPayload';
import type { PickedBackupFile } from './backupFiles';
import { RestoreFileStep } from './RestoreFileStep';
import { RestorePassphraseStep } from './RestorePassphraseStep';
import { RestorePreviewStep } from './RestorePreviewStep';
import { RestoreResultStep, type PermissionSlots } from './RestoreResultStep';

type RestoreStep =
  | { name: 'file' }
  | { name: 'passphrase'; file: PickedBackupFile }
  | { name: 'preview'; backup: Backup }
  | { name: 'result' };

export function RestoreScreen(slots: PermissionSlots): ReactNode {
  const [step, setStep] = useState<RestoreStep>({ name: 'file' });

  switch (step.name) {
    case 'file':
      return <RestoreFileStep onPicked={(file) => setStep({ name: 'passphrase', file })} />;
    case 'passphrase':
      return (
        <RestorePassphraseStep
          file={step.file}
          onDecrypted={(backup) => setStep({ name: 'preview', backup })}
          onChangeFile={() => setStep({ name: 'file' })}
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
