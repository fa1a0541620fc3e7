import { useState } from 'react';
import type { Deletion } from '../../components/form/EditorScreen';
import { useEditedRecord } from '../../components/form/useEditedRecord';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { useForm, type Form } from '../../components/form/useForm';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { deleteWeighIn, saveWeighIn } from '../../database/operations/weighInOperations';
import { useRecords } from '../../database/useJournal';
import type { Draft } from '../../domain/records/fields';
import { getWeighInDay, type WeighIn } from '../../domain/records/weighIn';
import { findImplausibleNeighbor } from '../../domain/weight/findImplausibleNeighbor';
import { getCurrentTimestamp } from '../../services/Clock';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import {
  applyWeighInValues,
  createWeighInValues,
  validateWeighInValues,
  type InitialWeighIn,
  type WeighInValues,
} from './weighInForm';

interface WeighInEditorState {
  form: Form<WeighInValues>;
  /** Undefined for a new weigh-in. */
  deletion: Deletion | undefined;
}

export function useWeighInEditor(weighInId: string | undefined): WeighInEditorState {
  const { clock } = useServices();
  const formatter = useFormatter();
  const weighIns = useRecords('weighIns');
  const writeAndClose = useEditorWrite();
  const requestConfirmation = useConfirmation();
  const { recordId, storedRecord } = useEditedRecord('weighIns', weighInId);
  const [confirmedWeightKg, setConfirmedWeightKg] = useState(storedRecord?.weightKg);
  const [initialWeighIn] = useState<InitialWeighIn>(
    storedRecord ?? {
      id: recordId,
      measuredAt: getCurrentTimestamp(clock),
      weightKg: weighIns.at(-1)?.weightKg,
      source: 'manual',
      note: '',
      tagIds: [],
      photos: [],
    },
  );

  async function confirmWeight(draft: Draft<WeighIn>): Promise<boolean> {
    const neighbor = findImplausibleNeighbor(weighIns, { ...draft, day: getWeighInDay(draft) });
    if (!neighbor || draft.weightKg === confirmedWeightKg) {
      return true;
    }
    const neighborDate = formatter.formatLongDate(getWeighInDay(neighbor));
    return requestConfirmation({
      title: `Is ${formatter.formatWeight(draft.weightKg)} right?`,
      message: `That’s a long way from ${formatter.formatWeight(neighbor.weightKg)} on ${neighborDate}.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Change it',
    });
  }

  const form = useForm({
    initialValues: createWeighInValues(initialWeighIn, formatter),
    validateValues: (values) => validateWeighInValues(values, formatter),
    onSubmit: async (values) => {
      const draft = applyWeighInValues(values, initialWeighIn, formatter, clock.timeZone);
      if (await confirmWeight(draft)) {
        setConfirmedWeightKg(draft.weightKg);
        await writeAndClose((transaction) => saveWeighIn(transaction, draft), 'Weigh-in saved');
      }
    },
  });

  return {
    form,
    deletion: storedRecord && {
      noun: 'weigh-in',
      message: 'Its note and tags go with it. Photos stay in your library.',
      onConfirm: () =>
        writeAndClose(
          (transaction) => deleteWeighIn(transaction, storedRecord),
          'Weigh-in deleted',
        ),
    },
  };
}
