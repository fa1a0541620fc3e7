import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IntervalField } from '../../components/doses/IntervalField';
import { TextField } from '../../components/form/TextField';
import type { FieldProps } from '../../components/form/useForm';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import type { LocalDate } from '../../domain/dates/epochDay';
import type { FormErrors } from '../../domain/forms/FormErrors';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { PlanDateRow } from './PlanDateRow';
import { validateSteps, type StepValues } from './taperPlanForm';

/** With less width at the default text size, a step's two inputs stack. */
const MIN_INPUT_WIDTH = 140;

interface StepCardProps {
  stepNumber: number;
  step: StepValues;
  previousDate: LocalDate | undefined;
  errors: FormErrors<StepValues> | undefined;
  onChange: (changes: Partial<StepValues>) => void;
  /** Undefined for a plan's only step. */
  onRemove: (() => void) | undefined;
}

function StepCard({
  stepNumber,
  step,
  previousDate,
  errors,
  onChange,
  onRemove,
}: StepCardProps): ReactNode {
  const inputStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_INPUT_WIDTH * useTheme().fontScale,
  };
  const removeAction = onRemove && {
    label: 'Remove',
    accessibilityLabel: `Remove step ${stepNumber}`,
    onPress: onRemove,
  };

  return (
    <Section title={`Step ${stepNumber}`} action={removeAction}>
      <ListGroup>
        <View style={styles.inputs}>
          <View style={inputStyle}>
            <TextField
              selectTextOnFocus
              label="Dose in mg"
              inputMode="decimal"
              value={step.dose}
              error={errors?.dose}
              onChange={(dose) => onChange({ dose })}
            />
          </View>
          <View style={inputStyle}>
            <IntervalField
              value={step.interval}
              error={errors?.interval}
              onChange={(interval) => onChange({ interval })}
            />
          </View>
        </View>
        <PlanDateRow
          title={`Step ${stepNumber} starts`}
          previousDate={previousDate}
          value={step.startDate}
          error={errors?.startDate}
          onChange={(startDate) => onChange({ startDate })}
        />
      </ListGroup>
    </Section>
  );
}

export function StepsField({ value: steps, onChange, error }: FieldProps<StepValues[]>): ReactNode {
  const formatter = useFormatter();
  const stepErrors = error === undefined ? [] : validateSteps(steps, formatter);

  function updateStep(stepIndex: number, changes: Partial<StepValues>): void {
    onChange(steps.map((step, index) => (index === stepIndex ? { ...step, ...changes } : step)));
  }

  function removeStep(stepIndex: number): void {
    onChange(steps.filter((_, index) => index !== stepIndex));
  }

  function addStep(): void {
    onChange([...steps, { dose: '', interval: steps.at(-1)?.interval ?? '' }]);
  }

  return (
    <>
      {steps.map((step, index) => (
        <StepCard
          key={index}
          stepNumber={index + 1}
          step={step}
          previousDate={steps[index - 1]?.startDate}
          errors={stepErrors[index]}
          onChange={(changes) => updateStep(index, changes)}
          onRemove={steps.length > 1 ? () => removeStep(index) : undefined}
        />
      ))}
      <Button label="Add a step" icon={Plus} variant="doseMuted" onPress={addStep} />
    </>
  );
}

const styles = StyleSheet.create({
  inputs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});
