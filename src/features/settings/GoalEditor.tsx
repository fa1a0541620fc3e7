import { useState, type ReactNode } from 'react';
import { DateRow } from '../../components/form/DateRow';
import { EditorScreen } from '../../components/form/EditorScreen';
import { LowGoalNotice } from '../../components/form/LowGoalNotice';
import { MeasurementField } from '../../components/form/MeasurementField';
import { TextField } from '../../components/form/TextField';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { useForm, type FieldProps } from '../../components/form/useForm';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { updateProfile } from '../../database/operations/profileOperations';
import { useProfile, useRecords } from '../../database/useJournal';
import { toLocalDate, type LocalDate } from '../../domain/dates/epochDay';
import { getWeightInputUnits, parseWeightInput } from '../../domain/forms/weightInput';
import { getWeighInDay } from '../../domain/records/weighIn';
import { findStartWeighIn } from '../../domain/weight/goal';
import { getDecimalUnit } from '../../domain/weight/units';
import type { ModalProps } from '../../navigation/routes';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import {
  applyGoalValues,
  createGoalValues,
  suggestMaintenanceSettings,
  validateGoalValues,
  type GoalSettings,
} from './goalForm';

const GOAL_MODE_OPTIONS = [
  { value: 'reach', label: 'Reach a goal' },
  { value: 'maintain', label: 'Maintain' },
] as const;

function StartDateSection({ value, onChange }: FieldProps<LocalDate | undefined>): ReactNode {
  const today = useToday();
  const { formatDateWithYear, formatWeight } = useFormatter();
  const startWeighIn = findStartWeighIn(useRecords('weighIns'), { startDate: value });
  const startText = startWeighIn
    ? `${formatWeight(startWeighIn.weightKg)} on ${formatDateWithYear(getWeighInDay(startWeighIn))}`
    : 'your next weigh-in';

  return (
    <Section title="Starting point">
      <ListGroup>
        <SwitchRow
          title="Choose a start date"
          isOn={value !== undefined}
          onToggle={(isOn) => onChange(isOn ? toLocalDate(today) : undefined)}
        />
        {value !== undefined && (
          <DateRow title="Start date" value={value} maxDay={today} onChange={onChange} />
        )}
      </ListGroup>
      <Text preset="detail" color="textMuted">
        Progress and milestones count from {startText}.
      </Text>
    </Section>
  );
}

export function GoalEditor({ isStartingMaintenance }: ModalProps<'goalEditor'>): ReactNode {
  const profile = useProfile();
  const formatter = useFormatter();
  const writeAndClose = useEditorWrite();
  const latestWeightKg = useRecords('weighIns').at(-1)?.weightKg;
  const [initialSettings] = useState<GoalSettings>(
    isStartingMaintenance ? suggestMaintenanceSettings(profile, latestWeightKg) : profile,
  );
  const form = useForm({
    initialValues: createGoalValues(initialSettings, formatter),
    validateValues: (values) => validateGoalValues(values, formatter),
    onSubmit: (values) => {
      const settings = applyGoalValues(values, initialSettings, formatter);
      return writeAndClose((transaction) => updateProfile(transaction, settings), 'Goal saved');
    },
  });
  const isMaintaining = form.values.goalMode === 'maintain';

  return (
    <EditorScreen title="Goal" form={form}>
      <SegmentedControl
        label="Kind of goal"
        options={GOAL_MODE_OPTIONS}
        {...form.getFieldProps('goalMode')}
      />
      <MeasurementField
        label={isMaintaining ? 'Weight to maintain' : 'Goal weight'}
        hint={isMaintaining ? undefined : 'Leave it empty to journal without a goal.'}
        units={getWeightInputUnits(profile.unit)}
        {...form.getFieldProps('goal')}
      />
      {isMaintaining && (
        <TextField
          label="Range above and below"
          hint="Weight moves from day to day. Anywhere in this range counts as steady."
          inputMode="decimal"
          suffix={getDecimalUnit(profile.unit)}
          {...form.getFieldProps('range')}
        />
      )}
      <LowGoalNotice
        goalKg={parseWeightInput(form.values.goal, profile.unit)}
        heightCm={profile.heightCm}
      />
      <StartDateSection {...form.getFieldProps('startDate')} />
    </EditorScreen>
  );
}
