import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldError';
import { useForm } from '../../components/form/useForm';
import { ListGroup } from '../../components/ListGroup';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { MIN_PASSPHRASE_LENGTH, validateNewPassphrase } from '../../domain/backup/passphrase';
import { useDiscardConfirmation } from '../../navigation/useNavigation';
import { PassphraseField } from './PassphraseField';
import { RestoreRow } from './RestoreRow';
import { useLastBackupText } from './useLastBackupText';

const FAILURE_MESSAGE =
  'Couldn’t create the backup. Your journal is safe. Free up storage and try again.';

interface BackupPassphraseStepProps {
  /** A rejection is reported to the user, and the input is kept. */
  onSubmit: (passphrase: string) => Promise<void>;
}

export function BackupPassphraseStep({ onSubmit }: BackupPassphraseStepProps): ReactNode {
  const lastBackupText = useLastBackupText();
  const [errorMessage, setErrorMessage] = useState<string>();
  const form = useForm({
    initialValues: { passphrase: '', confirmation: '' },
    validateValues: validateNewPassphrase,
    onSubmit: ({ passphrase }) => {
      setErrorMessage(undefined);
      return onSubmit(passphrase).catch(() => setErrorMessage(FAILURE_MESSAGE));
    },
  });
  useDiscardConfirmation(form.isDirty);

  return (
    <Screen
      header={<ModalHeader title="Backup" />}
      footer={
        <>
          <FieldError message={errorMessage} align="center" />
          <Button
            label={form.isSubmitting ? 'Encrypting…' : 'Create backup'}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ScreenHeading
        overline={lastBackupText}
        title="Protect your story"
        message="There is no cloud copy. An encrypted backup brings your journal to a new phone."
      />
      <PassphraseField
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. It cannot be recovered.`}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        {...form.getFieldProps('passphrase')}
      />
      <PassphraseField
        label="Repeat passphrase"
        autoComplete="new-password"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('confirmation')}
      />
      <Notice
        icon={TriangleAlert}
        title="Write it down"
        message="Without the passphrase nobody can open the backup, not even you."
      />
      <ListGroup>
        <RestoreRow />
      </ListGroup>
    </Screen>
  );
}
