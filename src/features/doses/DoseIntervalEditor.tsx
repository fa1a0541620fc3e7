import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { IntervalField } from '../../components/doses/IntervalField';
import { useCurrentTaper } from '../../components/doses/useCurrentTaper';
import { EditorScreen } from '../../components/form/EditorScreen';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { useForm } from '../../components/form/useForm';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { updateProfile } from '../../database/operations/profileOperations';
import { useProfile } from '../../database/useJournal';
import { resolveIntervalInput, validateIntervalInput } from '../../domain/doses/doseInput';
import { formatInterval } from '../../domain/doses/doseText';

const PRESET_OPTIONS = [
  { value: '1', label: 'Daily' },
  { value: '7', label: 'Weekly' },
];

export function DoseIntervalEditor(): ReactNode {
  const currentStep = useCurrentTaper()?.currentStep;
  const writeAndClose = useEditorWrite();
  const form = useForm({
    initialValues: { interval: String(useProfile().doseIntervalDays) },
    validateValues: ({ interval }) => ({ interval: validateIntervalInput(interval) }),
    onSubmit: ({ interval }) => {
      const changes = { doseIntervalDays: resolveIntervalInput(interval) };
      return writeAndClose((transaction) => updateProfile(transaction, changes), 'Schedule saved');
    },
  });

  return (
    <EditorScreen title="Shot schedule" tone="dose" form={form}>
      <SegmentedControl
        label="Usual schedules"
        options={PRESET_OPTIONS}
        {...form.getFieldProps('interval')}
      />
      <IntervalField
        hint="Your own schedule. The journal counts these days from your last shot to show the next date."
        {...form.getFieldProps('interval')}
      />
      {currentStep && (
        <Notice
          icon={Info}
          tone="dose"
          message={`Your taper plan sets the schedule for now: ${formatInterval(currentStep.intervalDays).toLowerCase()}. This one applies outside the plan.`}
        />
      )}
    </EditorScreen>
  );
}
