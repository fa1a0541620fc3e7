import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateTimeInput } from '../../domain/forms/dateTimeInput';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { SPACING } from '../../theme/tokens';
import type { CalendarTone } from '../calendar/DayCell';
import { ChipButton } from '../Chip';
import { useDatePicker } from '../sheets/useDatePicker';
import { useTimePicker } from '../sheets/useTimePicker';
import type { FieldProps } from './useForm';

interface DateTimeFieldProps extends FieldProps<DateTimeInput> {
  tone?: CalendarTone;
}

/** Two chips for the date and time of an entry. A date after today cannot be chosen. */
export function DateTimeField({ value, onChange, tone }: DateTimeFieldProps): ReactNode {
  const today = useToday();
  const { formatRelativeDate, formatTime } = useFormatter();
  const pickDate = useDatePicker();
  const pickTime = useTimePicker();
  const dateLabel = formatRelativeDate(value.day);
  const timeLabel = value.isDateOnly ? 'Add time' : formatTime(value.time);

  async function changeDate(): Promise<void> {
    const day = await pickDate({ title: 'Date', selectedDay: value.day, maxDay: today, tone });
    if (day !== undefined) {
      onChange({ ...value, day });
    }
  }

  async function changeTime(): Promise<void> {
    const time = await pickTime(value.time);
    if (time !== undefined) {
      onChange({ ...value, time, isDateOnly: false });
    }
  }

  return (
    <View style={styles.row}>
      <ChipButton
        icon={Calendar}
        label={dateLabel}
        accessibilityLabel={`Date, ${dateLabel}`}
        onPress={changeDate}
      />
      <ChipButton
        icon={Clock}
        label={timeLabel}
        accessibilityLabel={`Time, ${timeLabel}`}
        onPress={changeTime}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.sm },
});
