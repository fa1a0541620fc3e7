import type { EpochDay } from '../../domain/dates/epochDay';
import { MonthCalendar, type MonthCalendarProps } from '../calendar/MonthCalendar';
import { Sheet } from './Sheet';
import { useSheet } from './SheetHost';

interface DateRequest extends Omit<MonthCalendarProps, 'onSelectDay'> {
  title: string;
}

export function useDatePicker(): (request: DateRequest) => Promise<EpochDay | undefined> {
  const showSheet = useSheet();
  return ({ title, ...calendarProps }) =>
    showSheet<EpochDay>((closeSheet) => (
      <Sheet title={title} onDismiss={closeSheet}>
        <MonthCalendar hasFixedHeight {...calendarProps} onSelectDay={closeSheet} />
      </Sheet>
    ));
}
