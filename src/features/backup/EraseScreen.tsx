import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useWrite } from '../../components/useWrite';
import type { Transaction } from '../../database/createTransaction';
import { eraseJournal } from '../../database/operations/backupOperations';
import { useJournal } from '../../database/useJournal';
import type { FormErrors } from '../../domain/forms/FormErrors';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { JournalSummaryCard } from './JournalSummaryCard';
import { useLastBackupText } from './useLastBackupText';

const CONFIRMATION_WORD = 'ERASE';

interface EraseValues {
  confirmation: string;
}

function validateValues({ confirmation }: EraseValues): FormErrors<EraseValues> {
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;
  return isConfirmed
    ? {}
    : { confirmation: `Nothing is erased until you type ${CONFIRMATION_WORD}.` };
}

/** Erasing the profile unmounts this screen. Reminders and widgets follow the emptied journal. */
export function EraseScreen(): ReactNode {
  const { fileStore, healthStore } = useServices();
  const { openModal } = useNavigation();
  const journal = useJournal();
  const lastBackupText = useLastBackupText();
  const runWrite = useWrite();

  // The cache is cleared before the commit, while this screen can still report a failure.
  async function eraseAllData(transaction: Transaction): Promise<void> {
    await fileStore.clearCache();
    await eraseJournal(transaction);
  }
  const form = useForm({
    initialValues: { confirmation: '' },
    validateValues,
    onSubmit: () => runWrite(eraseAllData, 'All data erased'),
  });

  return (
    <Screen
      header={<ModalHeader title="Erase all data" />}
      footer={
        <Button
          label="Erase everything"
          variant="danger"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenHeading
        title="This can’t be undone"
        message={`Every entry, reminder and setting will be removed. Your photo library, ${healthStore.displayName} and saved backups aren’t touched.`}
      />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.getFieldProps('confirmation')}
      />
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          title="Back up first"
          subtitle={lastBackupText}
          onPress={() => openModal({ name: 'backup' })}
        />
      </ListGroup>
      <JournalSummaryCard journal={journal} />
    </Screen>
  );
}
