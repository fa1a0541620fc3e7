import { useState } from 'react';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { useWrite } from '../../components/useWrite';
import { saveTaperCheckIn } from '../../database/operations/dailyLogOperations';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { toLocalDate, type EpochDay } from '../../domain/dates/epochDay';
import { findDailyLog } from '../../domain/doses/dayRecords';
import type { FormErrors } from '../../domain/forms/FormErrors';
import type { TaperCheckIn } from '../../domain/records/taperCheckIn';

const FIELD_NAMES = ['day', 'hunger', 'stability', 'note'] as const;

interface CheckInValues extends Partial<Pick<TaperCheckIn, 'hunger' | 'stability'>> {
  day: EpochDay;
  note: string;
}

export interface CheckInForm {
  values: CheckInValues;
  errors: FormErrors<CheckInValues>;
  hasErrors: boolean;
  isDirty: boolean;
  /** True while `values` are those of a stored check-in. */
  isSaved: boolean;
  isSubmitting: boolean;
  updateValues: (changes: Partial<CheckInValues>) => void;
  submitForm: () => Promise<void>;
}

function validateValues({ hunger, stability }: CheckInValues): FormErrors<CheckInValues> {
  return {
    hunger: hunger === undefined ? 'Choose how hungry you felt.' : undefined,
    stability: stability === undefined ? 'Choose down, stable or up.' : undefined,
  };
}

/**
 * Follows `day` and its stored check-in until the first change, which fixes the date. useForm
 * cannot do that: it keeps its initial values, and the taper screen stays open across saves and
 * past midnight.
 */
export function useCheckInForm(day: EpochDay, onSave: () => void): CheckInForm {
  const runWrite = useWrite();
  const { isRunning, runTask } = useExclusiveTask();
  const storedCheckIn = findDailyLog(useMedicationRecords('taperCheckIns'), day);
  const [editedValues, setEditedValues] = useState<CheckInValues>();
  const [showsErrors, setShowsErrors] = useState(false);
  const initialValues: CheckInValues = { day, note: '', ...storedCheckIn };
  const values = editedValues ?? initialValues;
  const errors = showsErrors ? validateValues(values) : {};

  function updateValues(changes: Partial<CheckInValues>): void {
    const nextValues = { ...values, ...changes };
    const isChanged = FIELD_NAMES.some((name) => nextValues[name] !== initialValues[name]);
    setEditedValues(isChanged ? nextValues : undefined);
  }

  async function saveValues(): Promise<void> {
    const { hunger, stability, note } = values;
    const isIncomplete = hunger === undefined || stability === undefined;
    setShowsErrors(isIncomplete);
    if (isIncomplete) {
      return;
    }
    const draft = { date: toLocalDate(values.day), hunger, stability, note: note.trim() };
    if (await runWrite((transaction) => saveTaperCheckIn(transaction, draft), 'Check-in saved')) {
      setEditedValues(undefined);
      onSave();
    }
  }

  return {
    values,
    errors,
    hasErrors: Object.values(errors).some(Boolean),
    isDirty: editedValues !== undefined,
    isSaved: editedValues === undefined && storedCheckIn !== undefined,
    isSubmitting: isRunning,
    updateValues,
    submitForm: () => runTask(saveValues),
  };
}
