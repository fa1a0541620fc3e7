import type { ReactNode } from 'react';
import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import type { FieldProps } from './useForm';

interface TextFieldProps
  extends
    FieldProps<string>,
    Omit<InputBoxProps, 'aria-label' | 'value' | 'onChange' | 'onChangeText' | 'hasError'> {
  label: string;
  hint?: string;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        {...inputProps}
        aria-label={label}
        hasError={error !== undefined}
        onChangeText={onChange}
      />
    </Field>
  );
}
