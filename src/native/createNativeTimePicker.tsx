import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { getLocalTime, type LocalTime } from '../domain/dates/timestamp';
import type { TimePicker, TimePickerProps } from '../services/TimePicker';

// The pickers exchange instants. In UTC, an instant converts to a wall-clock time without the
// offsets that Hermes caches, which are stale after the phone changes its time zone.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' } as const;

function toPickerDate(time: LocalTime): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function fromPickerDate(date: Date): LocalTime {
  return getLocalTime(date.toISOString());
}

function TimeWheel({ time, onChangeTime }: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...PICKER_OPTIONS}
      display="spinner"
      value={toPickerDate(time)}
      onValueChange={(_event, date) => onChangeTime(fromPickerDate(date))}
      style={styles.wheel}
    />
  );
}

/** The library's own Android component resets an open dialog whenever a callback prop changes. */
function TimeDialog({
  time,
  uses24HourClock,
  onChangeTime,
  onDismiss,
}: TimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: toPickerDate(time),
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onChangeTime(fromPickerDate(date)),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);
  return null;
}

export function createNativeTimePicker(): TimePicker {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', Component: TimeWheel }
    : { presentation: 'dialog', Component: TimeDialog };
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
