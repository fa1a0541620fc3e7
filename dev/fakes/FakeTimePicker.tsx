import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { TimePickerProps } from '../../src/services/TimePicker';

/** Takes `HH:mm` as text. */
export function FakeTimePicker({ time, onChangeTime }: TimePickerProps): ReactNode {
  return <TextInput aria-label="Time of day" value={time} onChangeText={onChangeTime} />;
}
