import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useCurrentModal, useDiscardConfirmation } from '../../navigation/useNavigation';
import { useToday } from '../../services/useToday';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ModalHeader } from '../ModalHeader';
import { Screen } from '../Screen';
import { useConfirmation } from '../sheets/useConfirmation';
import { Text } from '../Text';
import type { Form } from './useForm';

export interface Deletion {
  /** The user's word for the record, such as `weigh-in`. */
  noun: string;
  /** Says what is lost and what is kept. */
  message: string;
  onConfirm: () => Promise<void>;
}

interface EditorScreenProps {
  title: string;
  form: Pick<Form<unknown>, 'hasErrors' | 'isDirty' | 'isSubmitting' | 'submitForm'>;
  tone?: 'primary' | 'dose';
  /** Adds a Delete button that asks first. */
  deletion?: Deletion;
  children: ReactNode;
}

function DeleteButton({ noun, message, onConfirm }: Deletion): ReactNode {
  const requestConfirmation = useConfirmation();

  async function confirmDeletion(): Promise<void> {
    const title = `Delete this ${noun}?`;
    if (await requestConfirmation({ title, message, confirmLabel: 'Delete', variant: 'danger' })) {
      await onConfirm();
    }
  }
  return (
    <IconButton icon={Trash} label={`Delete ${noun}`} color="danger" onPress={confirmDeletion} />
  );
}

/** Without this, an untouched editor that stays open overnight would save to the previous date. */
function useResetOnDateChange(isInUse: boolean): void {
  const { remountScreen } = useCurrentModal();
  const today = useToday();
  const [mountDay] = useState(today);
  const resetIfUntouched = useEffectEvent(() => {
    if (!isInUse) {
      remountScreen();
    }
  });
  useEffect(() => {
    if (today !== mountDay) {
      resetIfUntouched();
    }
  }, [mountDay, today]);
}

/** The layout of every editor. Leaving it with unsaved changes asks first. */
export function EditorScreen({
  title,
  form,
  tone,
  deletion,
  children,
}: EditorScreenProps): ReactNode {
  useDiscardConfirmation(form.isDirty);
  useResetOnDateChange(form.isDirty || form.isSubmitting);
  return (
    <Screen
      header={<ModalHeader title={title} action={deletion && <DeleteButton {...deletion} />} />}
      footer={
        <>
          {form.hasErrors && (
            <Text preset="caption" color="danger" align="center" maxScale={1.4}>
              Check what’s marked above, then save.
            </Text>
          )}
          <Button
            label="Save"
            variant={tone}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
