import { useState } from 'react';
import { useCurrentTaper } from '../../components/doses/useCurrentTaper';
import { useDoseConfirmation } from '../../components/doses/useDoseConfirmation';
import type { Deletion } from '../../components/form/EditorScreen';
import { useEditedRecord } from '../../components/form/useEditedRecord';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { useForm, type FieldProps, type Form } from '../../components/form/useForm';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { deleteInjection, saveInjection } from '../../database/operations/injectionOperations';
import { useProfile } from '../../database/useJournal';
import { useDoseHistory } from '../../database/useVisibleRecords';
import { toEpochDay, type EpochDay } from '../../domain/dates/epochDay';
import type { Timestamp } from '../../domain/dates/timestamp';
import { getInjectionsOnDay } from '../../domain/doses/dayRecords';
import { resolveIntervalInput } from '../../domain/doses/doseInput';
import { formatDrugAndDose } from '../../domain/doses/doseText';
import { createDateTimeInput, resolveDateTimeInput } from '../../domain/forms/dateTimeInput';
import type { Draft } from '../../domain/records/fields';
import { getInjectionDay, type Injection } from '../../domain/records/injection';
import type { ModalProps } from '../../navigation/routes';
import { getCurrentTimestamp, type Clock } from '../../services/Clock';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import {
  applyInjectionValues,
  createInjectionValues,
  getIntervalInput,
  getUsualDose,
  validateInjectionValues,
  type InitialInjection,
  type InjectionValues,
} from './injectionForm';

interface InjectionEditorState {
  form: Form<InjectionValues>;
  initialInjection: InitialInjection;
  /** Defined only while the form changes the journal's latest drug. */
  intervalField: FieldProps<string> | undefined;
  /** Undefined for a new injection. */
  deletion: Deletion | undefined;
}

function getCurrentTimeOnDay(clock: Clock, day: EpochDay | undefined): Timestamp {
  const now = getCurrentTimestamp(clock);
  const input = createDateTimeInput(now);
  return resolveDateTimeInput({ ...input, day: day ?? input.day }, now, clock.timeZone);
}

export function useInjectionEditor(route: ModalProps<'injectionEditor'>): InjectionEditorState {
  const { clock } = useServices();
  const formatter = useFormatter();
  const history = useDoseHistory();
  const profile = useProfile();
  const doseIntervalDays = useCurrentTaper()?.currentStep ? undefined : profile.doseIntervalDays;
  const writeAndClose = useEditorWrite();
  const confirmDose = useDoseConfirmation();
  const requestConfirmation = useConfirmation();
  const { recordId, storedRecord } = useEditedRecord('injections', route.injectionId);
  const [initialInjection] = useState<InitialInjection>(() => {
    const injectedAt = getCurrentTimeOnDay(clock, route.day);
    const usualDose = getUsualDose(history, toEpochDay(injectedAt));
    return storedRecord ?? { id: recordId, injectedAt, note: '', ...usualDose };
  });
  const { injections } = history;
  const { timeZone } = clock;
  const context = { initialInjection, injections, doseIntervalDays, formatter, timeZone };

  async function confirmDay(draft: Draft<Injection>): Promise<boolean> {
    const day = getInjectionDay(draft);
    const dayInjections = getInjectionsOnDay(injections, day);
    const otherInjection = dayInjections.at(-1);
    if (!otherInjection || dayInjections.some(({ id }) => id === recordId)) {
      return true;
    }
    return requestConfirmation({
      title: 'Another shot on this day?',
      message: `You already logged ${formatDrugAndDose(otherInjection, formatter)} on ${formatter.formatLongDate(day)}.`,
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Go back',
      variant: 'dose',
    });
  }

  async function saveValues(values: InjectionValues): Promise<void> {
    const draft = applyInjectionValues(values, context);
    const intervalInput = getIntervalInput(values, context);
    const intervalDays =
      intervalInput === undefined ? undefined : resolveIntervalInput(intervalInput);
    const storedDoses = storedRecord ? [storedRecord] : injections.slice(-1);
    if ((await confirmDose(draft, storedDoses)) && (await confirmDay(draft))) {
      await writeAndClose(
        (transaction) => saveInjection(transaction, draft, intervalDays),
        'Shot saved',
      );
    }
  }

  const form = useForm({
    initialValues: createInjectionValues(context),
    validateValues: (values) => validateInjectionValues(values, context),
    onSubmit: saveValues,
  });
  const interval = getIntervalInput(form.values, context);

  return {
    form,
    initialInjection,
    intervalField:
      interval === undefined
        ? undefined
        : { ...form.getFieldProps('typedInterval'), value: interval },
    deletion: storedRecord && {
      noun: 'shot',
      message: 'Its site and note go with it. Side effects you logged that day stay.',
      onConfirm: () =>
        writeAndClose((transaction) => deleteInjection(transaction, recordId), 'Shot deleted'),
    },
  };
}
