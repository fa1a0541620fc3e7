import { useDoseConfirmation } from '../../components/doses/useDoseConfirmation';
import type { Deletion } from '../../components/form/EditorScreen';
import { useEditedRecord } from '../../components/form/useEditedRecord';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { useForm, type Form } from '../../components/form/useForm';
import { saveTaperPlan, type TaperPlanDraft } from '../../database/operations/taperPlanOperations';
import { useProfile } from '../../database/useJournal';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { toLocalDate } from '../../domain/dates/epochDay';
import { listDrugNames } from '../../domain/doses/products';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import {
  createTaperPlanValues,
  parseTaperPlanValues,
  validateTaperPlanValues,
  type TaperPlanValues,
} from './taperPlanForm';

interface TaperPlanEditorState {
  form: Form<TaperPlanValues>;
  isCancelled: boolean;
  /** Undefined for a new plan. */
  deletion: Deletion | undefined;
}

export function useTaperPlanEditor(planId: string | undefined): TaperPlanEditorState {
  const formatter = useFormatter();
  const today = useToday();
  const injections = useMedicationRecords('injections');
  const { doseIntervalDays } = useProfile();
  const writeAndClose = useEditorWrite();
  const confirmDose = useDoseConfirmation();
  const { recordId, storedRecord } = useEditedRecord('taperPlans', planId);
  // The app suggests no taper, so a new plan has neither a dose nor a stop date.
  const newPlanValues = {
    drug: injections.at(-1)?.drug ?? '',
    steps: [{ dose: '', interval: String(doseIntervalDays), startDate: toLocalDate(today) }],
  };

  async function confirmDoses({ drug, steps }: TaperPlanDraft): Promise<boolean> {
    const storedDoses = storedRecord?.steps.map(({ doseMg }) => ({
      drug: storedRecord.drug,
      doseMg,
    }));
    for (const doseMg of new Set(steps.map((step) => step.doseMg))) {
      if (!(await confirmDose({ drug, doseMg }, storedDoses ?? []))) {
        return false;
      }
    }
    return true;
  }

  const form = useForm<TaperPlanValues>({
    initialValues: storedRecord ? createTaperPlanValues(storedRecord, formatter) : newPlanValues,
    validateValues: (values) => validateTaperPlanValues(values, formatter),
    onSubmit: async (values) => {
      const draft = { id: recordId, ...parseTaperPlanValues(values, listDrugNames(injections)) };
      if (await confirmDoses(draft)) {
        await writeAndClose((transaction) => saveTaperPlan(transaction, draft), 'Plan saved');
      }
    },
  });

  return {
    form,
    isCancelled: storedRecord?.cancelledAt !== undefined,
    deletion: storedRecord && {
      noun: 'plan',
      message: 'Its steps and stop date are removed. Your shots and check-ins stay.',
      onConfirm: () =>
        writeAndClose(
          (transaction) => transaction.deleteRecords('taperPlans', [recordId]),
          'Plan deleted',
        ),
    },
  };
}
