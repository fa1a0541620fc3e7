import { useState, type ReactNode } from 'react';
import { useCurrentTaper } from '../../components/doses/useCurrentTaper';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useEditedRecord } from '../../components/form/useEditedRecord';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { toLocalDate } from '../../domain/dates/epochDay';
import type { ModalProps } from '../../navigation/routes';
import { useCurrentModal } from '../../navigation/useNavigation';
import { useToday } from '../../services/useToday';
import { CheckInCard } from './CheckInCard';
import { HungerCard } from './HungerCard';
import { NoPlanScreen } from './NoPlanScreen';
import { useCheckInForm } from './useCheckInForm';

export function TaperCheckInEditor(route: ModalProps<'taperCheckInEditor'>): ReactNode {
  const taper = useCurrentTaper();
  const today = useToday();
  // Unsaved changes keep their date past midnight.
  const [day] = useState(route.day ?? today);
  const form = useCheckInForm(day, useCurrentModal().closeModal);
  const { storedRecord } = useEditedRecord('taperCheckIns', toLocalDate(day));
  const writeAndClose = useEditorWrite();
  if (!taper && !storedRecord) {
    return <NoPlanScreen />;
  }

  const deletion = storedRecord && {
    noun: 'check-in',
    message: 'Its note goes with it. Your plan and other check-ins stay.',
    onConfirm: () =>
      writeAndClose(
        (transaction) => transaction.deleteRecords('taperCheckIns', [storedRecord.id]),
        'Check-in deleted',
      ),
  };
  return (
    <EditorScreen title="Taper check-in" tone="dose" form={form} deletion={deletion}>
      <CheckInCard form={form} />
      {day === today && <HungerCard />}
    </EditorScreen>
  );
}
