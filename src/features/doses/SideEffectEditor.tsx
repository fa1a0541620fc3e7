import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EditorScreen } from '../../components/form/EditorScreen';
import { NoteField } from '../../components/form/NoteField';
import { useEditedRecord } from '../../components/form/useEditedRecord';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { saveSideEffectLog } from '../../database/operations/dailyLogOperations';
import { toLocalDate } from '../../domain/dates/epochDay';
import type { FormErrors } from '../../domain/forms/FormErrors';
import type { SideEffectLog } from '../../domain/records/sideEffectLog';
import type { ModalProps } from '../../navigation/routes';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { SymptomsField } from './SymptomsField';

type SideEffectValues = Pick<SideEffectLog, 'symptoms' | 'note'>;

function validateValues({ symptoms, note }: SideEffectValues): FormErrors<SideEffectValues> {
  const isEmpty = symptoms.length === 0 && note.trim() === '';
  return { symptoms: isEmpty ? 'Rate at least one symptom, or add a note.' : undefined };
}

export function SideEffectEditor(route: ModalProps<'sideEffectEditor'>): ReactNode {
  const today = useToday();
  // Unsaved changes keep their date past midnight.
  const [day] = useState(route.day ?? today);
  const date = toLocalDate(day);
  const { formatDateWithWeekday } = useFormatter();
  const writeAndClose = useEditorWrite();
  const { storedRecord } = useEditedRecord('sideEffectLogs', date);
  const storedSymptoms = storedRecord?.symptoms ?? [];

  const form = useForm<SideEffectValues>({
    initialValues: { symptoms: storedSymptoms, note: storedRecord?.note ?? '' },
    validateValues,
    onSubmit: ({ symptoms, note }) =>
      writeAndClose(
        (transaction) => saveSideEffectLog(transaction, { date, symptoms, note: note.trim() }),
        'Side effects saved',
      ),
  });
  const deletion = storedRecord && {
    noun: 'log',
    message: 'This day’s ratings and note go with it. Your shots stay.',
    onConfirm: () =>
      writeAndClose(
        (transaction) => transaction.deleteRecords('sideEffectLogs', [date]),
        'Log deleted',
      ),
  };

  return (
    <EditorScreen title="Side effects" tone="dose" form={form} deletion={deletion}>
      <View>
        <Text role="heading" preset="heading">
          {formatDateWithWeekday(day)}
        </Text>
        <Text preset="detail" color="textMuted">
          From 0 for none to 3 for severe. Skip any you don’t track, or tap a rating again to clear
          it.
        </Text>
      </View>
      <SymptomsField storedSymptoms={storedSymptoms} {...form.getFieldProps('symptoms')} />
      <NoteField {...form.getFieldProps('note')} />
    </EditorScreen>
  );
}
