import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useForm } from '../../components/form/useForm';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import type { Backup } from '../../domain/backup/backupPayload';
import { useServices } from '../../services/useServices';
import { decryptBackup } from './backupCipher';
import type { PickedBackupFile } from './backupFiles';
import { describeRestoreError } from './describeRestoreError';
import { formatFileName } from './formatFileName';
import { PassphraseField } from './PassphraseField';

interface RestorePassphraseStepProps {
  file: PickedBackupFile;
  onDecrypted: (backup: Backup) => void;
  onPickFile: () => void;
}

export function RestorePassphraseStep({
  file,
  onDecrypted,
  onPickFile,
}: RestorePassphraseStepProps): ReactNode {
  const { crypto } = useServices();
  const [decryptionError, setDecryptionError] = useState<string>();
  const form = useForm({
    initialValues: { passphrase: '' },
    validateValues: ({ passphrase }) => (passphrase ? {} : { passphrase: 'Enter the passphrase.' }),
    onSubmit: async ({ passphrase }) => {
      setDecryptionError(undefined);
      try {
        onDecrypted(await decryptBackup(crypto, file.envelope, passphrase));
      } catch (error) {
        const { title, message } = describeRestoreError(error);
        setDecryptionError(`${title}. ${message}`);
      }
    },
  });
  const fieldProps = form.getFieldProps('passphrase');

  function pickAnotherFile(): void {
    setDecryptionError(undefined);
    onPickFile();
  }

  return (
    <Screen
      header={<ModalHeader title="Restore" />}
      footer={
        <Button
          label={form.isSubmitting ? 'Unlocking…' : 'Unlock'}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenHeading
        overline={formatFileName(file.name)}
        title="Unlock your backup"
        message="Your journal stays as it is until you’ve seen what’s inside."
      />
      <PassphraseField
        autoFocus
        label="Passphrase"
        autoComplete="current-password"
        onSubmitEditing={form.submitForm}
        {...fieldProps}
        error={fieldProps.error ?? decryptionError}
      />
      <Button label="Choose another file" variant="text" onPress={pickAnotherFile} />
    </Screen>
  );
}
