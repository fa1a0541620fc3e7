import type { ReactNode } from 'react';

interface SelectControlProps<Value extends string> {
  label: string;
  options: readonly Value[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

export function SelectControl<Value extends string>({
  label,
  options,
  initialValue,
  onChange,
}: SelectControlProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select
        defaultValue={initialValue}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
