import type { ReactNode } from 'react';
import {
  toEpochDay,
  toLocalDate,
  type EpochDay,
  type LocalDate,
} from '../../domain/dates/epochDay';
import { useFormatter } from '../../services/useFormatter';
import type { CalendarTone } from '../calendar/DayCell';
import { ListRow } from '../ListRow';
import { useDatePicker } from '../sheets/useDatePicker';

interface DateRowProps {
  title: string;
  value: LocalDate | undefined;
  onChange: (date: LocalDate) => void;
  initialDay?: EpochDay;
  minDay?: EpochDay;
  maxDay?: EpochDay;
  tone?: CalendarTone;
}

/** A ListGroup row that opens the calendar. */
export function DateRow({ title, value, onChange, ...calendarProps }: DateRowProps): ReactNode {
  const pickDate = useDatePicker();
  const { formatDateWithYear } = useFormatter();
  const selectedDay = value === undefined ? undefined : toEpochDay(value);
  const valueText = selectedDay === undefined ? 'Choose' : formatDateWithYear(selectedDay);

  async function changeDate(): Promise<void> {
    const day = await pickDate({ title, selectedDay, ...calendarProps });
    if (day !== undefined) {
      onChange(toLocalDate(day));
    }
  }
  return <ListRow title={title} value={valueText} onPress={changeDate} />;
}
