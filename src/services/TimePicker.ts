import type { ComponentType } from 'react';
import type { LocalTime } from '../domain/dates/timestamp';

export interface TimePickerProps {
  time: LocalTime;
  uses24HourClock: boolean;
  /** An inline picker calls it on every change, and a dialog once, on confirmation. */
  onChangeTime: (time: LocalTime) => void;
  /** Called when a dialog is cancelled. */
  onDismiss: () => void;
}

export interface TimePicker {
  /** iOS draws a wheel where `Component` is mounted. Android opens its own dialog on mount. */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<TimePickerProps>;
}
