import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { LowGoalNotice } from '../../components/form/LowGoalNotice';
import { MeasurementField } from '../../components/form/MeasurementField';
import { useForm } from '../../components/form/useForm';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useProfile } from '../../database/useJournal';
import { createFormatter, type Formatter } from '../../domain/format/createFormatter';
import type { FormErrors } from '../../domain/forms/FormErrors';
import {
  createHeightInput,
  getHeightInputUnits,
  parseHeightInput,
  validateHeightInput,
} from '../../domain/forms/heightInput';
import { isInputEmpty, type MeasurementInput } from '../../domain/forms/measurementInput';
import {
  createWeightInput,
  getWeightInputUnits,
  parseWeightInput,
  validateWeightInput,
  WEIGHT_UNIT_OPTIONS,
} from '../../domain/forms/weightInput';
import type { Profile } from '../../domain/records/profile';
import { weightKgSchema } from '../../domain/records/weighIn';
import type { WeightUnit } from '../../domain/weight/units';
import { useNavigation } from '../../navigation/useNavigation';
import { useRegion } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { OnboardingStep, type StepNavigation } from './OnboardingStep';

type ProfileBasics = Pick<Profile, 'unit' | 'heightCm' | 'goalKg'>;

interface BasicsValues {
  unit: WeightUnit;
  height: MeasurementInput;
  goal: MeasurementInput;
}

function createValues({ heightCm, goalKg }: ProfileBasics, formatter: Formatter): BasicsValues {
  return {
    unit: formatter.unit,
    height: createHeightInput(heightCm, formatter),
    goal: createWeightInput(goalKg, formatter),
  };
}

function parseValues({ unit, height, goal }: BasicsValues): ProfileBasics {
  return { unit, heightCm: parseHeightInput(height, unit), goalKg: parseWeightInput(goal, unit) };
}

function validateValues(
  { height, goal }: BasicsValues,
  formatter: Formatter,
): FormErrors<BasicsValues> {
  return {
    height: validateHeightInput(height, formatter),
    goal: isInputEmpty(goal) ? undefined : validateWeightInput(goal, formatter),
  };
}

export function BasicsStep({ navigation }: { navigation: StepNavigation }): ReactNode {
  const profile = useProfile();
  const region = useRegion();
  const today = useToday();
  const { openModal } = useNavigation();
  const getFormatter = (unit: WeightUnit): Formatter => createFormatter(region, unit, today);
  const form = useForm({
    initialValues: createValues(profile, getFormatter(profile.unit)),
    validateValues: (values) => validateValues(values, getFormatter(values.unit)),
    onSubmit: (values) => navigation.completeStep(parseValues(values)),
  });
  const basics = parseValues(form.values);

  return (
    <OnboardingStep
      navigation={navigation}
      answers={{ ...basics, goalKg: weightKgSchema.safeParse(basics.goalKg).data }}
      title="Make it yours"
      message="Choose how you weigh yourself. You can change all of this later in Settings."
      footer={<Button label="Continue" onPress={form.submitForm} />}
    >
      <SegmentedControl
        label="Unit"
        options={WEIGHT_UNIT_OPTIONS}
        value={basics.unit}
        onChange={(unit) => form.updateValues(createValues(basics, getFormatter(unit)))}
      />
      <MeasurementField
        label="Goal weight"
        hint="Optional. It can be a loss or a gain."
        units={getWeightInputUnits(basics.unit)}
        {...form.getFieldProps('goal')}
      />
      <MeasurementField
        label="Height"
        hint="Optional. Used only to check that a goal is in a healthy range."
        units={getHeightInputUnits(basics.unit)}
        {...form.getFieldProps('height')}
      />
      <LowGoalNotice {...basics} />
      <Button
        variant="text"
        label="New phone? Restore a backup"
        onPress={() => openModal({ name: 'restore' })}
      />
    </OnboardingStep>
  );
}
