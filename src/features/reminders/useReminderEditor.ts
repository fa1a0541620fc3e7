import type { Deletion } from '../../components/form/EditorScreen';
import { useEditedRecord } from '../../components/form/useEditedRecord';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { useForm, type Form } from '../../components/form/useForm';
import { deleteReminder, saveReminder } from '../../database/operations/reminderOperations';
import { getWeekday, type Weekday } from '../../domain/dates/calendar';
import type { LocalTime } from '../../domain/dates/timestamp';
import type { ReminderKind, ReminderSchedule } from '../../domain/records/reminder';
import type { ReminderRule } from '../../domain/reminders/reminderDays';
import { useServices } from '../../services/useServices';
import { useToday } from '../../services/useToday';

const DEFAULT_RULE: ReminderRule = { kind: 'weighIn', schedule: { type: 'daily' }, time: '08:00' };

interface ReminderValues {
  kind: ReminderKind;
  scheduleType: ReminderSchedule['type'];
  /** Used only by the `weekly` schedule. */
  weekday: Weekday;
  time: LocalTime;
}

interface ReminderEditorState {
  form: Form<ReminderValues>;
  /** The rule that saving would store. */
  rule: ReminderRule;
  /** Also selects the default schedule of `kind`. */
  selectKind: (kind: ReminderKind) => void;
  /** Undefined for a new reminder. */
  deletion: Deletion | undefined;
}

function toValues({ kind, schedule, time }: ReminderRule, defaultWeekday: Weekday): ReminderValues {
  const weekday = schedule.type === 'weekly' ? schedule.weekday : defaultWeekday;
  return { kind, scheduleType: schedule.type, weekday, time };
}

function toRule({ kind, scheduleType: type, weekday, time }: ReminderValues): ReminderRule {
  return { kind, schedule: type === 'weekly' ? { type, weekday } : { type }, time };
}

export function useReminderEditor(reminderId: string | undefined): ReminderEditorState {
  const { notifications } = useServices();
  const today = useToday();
  const writeAndClose = useEditorWrite();
  const { recordId, storedRecord } = useEditedRecord('reminders', reminderId);

  const form = useForm({
    initialValues: toValues(storedRecord ?? DEFAULT_RULE, getWeekday(today)),
    validateValues: () => ({}),
    onSubmit: async (values) => {
      const draft = { ...toRule(values), id: recordId, enabled: true };
      await writeAndClose((transaction) => saveReminder(transaction, draft), 'Reminder saved');
      await notifications.requestPermission();
    },
  });

  function selectKind(kind: ReminderKind): void {
    if (kind !== form.values.kind) {
      form.updateValues({ kind, scheduleType: kind === 'shot' ? 'doseInterval' : 'daily' });
    }
  }

  return {
    form,
    rule: toRule(form.values),
    selectKind,
    deletion: storedRecord && {
      noun: 'reminder',
      message: 'Its notifications stop. Your entries stay.',
      onConfirm: () =>
        writeAndClose((transaction) => deleteReminder(transaction, recordId), 'Reminder deleted'),
    },
  };
}
