import type { ReactNode } from 'react';
import { EditorScreen } from '../../components/form/EditorScreen';
import { Section } from '../../components/Section';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useProfile } from '../../database/useJournal';
import type { ReminderKind, ReminderSchedule } from '../../domain/records/reminder';
import type { ModalProps } from '../../navigation/routes';
import { NotificationPreview } from './NotificationPreview';
import { DETAILS_BY_KIND } from './reminderKinds';
import { TimeCard } from './TimeCard';
import { useReminderEditor } from './useReminderEditor';
import { WeekdayField } from './WeekdayField';

const KIND_OPTIONS: Option<ReminderKind>[] = [
  { value: 'weighIn', label: 'Weigh-in' },
  { value: 'shot', label: 'Shot' },
  { value: 'taper', label: 'Taper' },
];

const SCHEDULE_OPTIONS: Option<ReminderSchedule['type']>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
];

const SHOT_SCHEDULE_OPTIONS: Option<ReminderSchedule['type']>[] = [
  ...SCHEDULE_OPTIONS,
  { value: 'doseInterval', label: 'Interval' },
];

export function ReminderEditor({ reminderId }: ModalProps<'reminderEditor'>): ReactNode {
  const { glp1Mode } = useProfile();
  const { form, rule, selectKind, deletion } = useReminderEditor(reminderId);
  const { kind, scheduleType } = form.values;
  const { tone } = DETAILS_BY_KIND[kind];
  const title = deletion ? 'Edit reminder' : 'New reminder';

  return (
    <EditorScreen title={title} form={form} tone={tone} deletion={deletion}>
      {glp1Mode && (
        <SegmentedControl
          label="Reminder for"
          options={KIND_OPTIONS}
          value={kind}
          onChange={selectKind}
        />
      )}
      <TimeCard {...form.getFieldProps('time')} />
      <Section title="Repeat">
        <SegmentedControl
          label="Repeat"
          options={kind === 'shot' ? SHOT_SCHEDULE_OPTIONS : SCHEDULE_OPTIONS}
          {...form.getFieldProps('scheduleType')}
        />
        {scheduleType === 'weekly' && (
          <WeekdayField tone={tone} {...form.getFieldProps('weekday')} />
        )}
        {scheduleType === 'doseInterval' && (
          <Text preset="detail" color="textMuted">
            Counts from your last shot, and follows your shot schedule or taper plan.
          </Text>
        )}
      </Section>
      <Section title="What you’ll see">
        <NotificationPreview rule={rule} />
      </Section>
    </EditorScreen>
  );
}
