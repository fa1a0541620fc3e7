import type { ReactNode } from 'react';
import {
  getPartLabel,
  type MeasurementInput,
  type MeasurementUnit,
} from '../../domain/forms/measurementInput';
import { Field } from './Field';
import { InputBox } from './InputBox';
import type { FieldProps } from './useForm';

interface MeasurementFieldProps extends FieldProps<MeasurementInput> {
  label: string;
  hint?: string;
  /** One input per unit, such as `['st', 'lb']`. */
  units: readonly MeasurementUnit[];
}

export function MeasurementField({
  label,
  hint,
  units,
  value,
  onChange,
  error,
}: MeasurementFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      {units.map((unit) => (
        <InputBox
          key={unit}
          aria-label={getPartLabel(label, unit)}
          inputMode="decimal"
          suffix={unit}
          hasError={error !== undefined}
          value={value[unit] ?? ''}
          onChangeText={(text) => onChange({ ...value, [unit]: text })}
        />
      ))}
    </Field>
  );
}
