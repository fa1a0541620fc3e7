import type { ReactNode } from 'react';
import { TextField } from '../form/TextField';
import type { FieldProps } from '../form/useForm';

export function IntervalField(field: FieldProps<string> & { hint?: string }): ReactNode {
  return <TextField selectTextOnFocus label="Days between shots" inputMode="numeric" {...field} />;
}
