import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths, getMonthRange, getYear, getYearRange } from '../../domain/dates/calendar';
import { toEpochDay, type EpochDay } from '../../domain/dates/epochDay';
import { clampValue } from '../../domain/math';
import { MIN_DATE } from '../../domain/records/fields';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { CalendarTone } from './DayCell';
import { DayGrid, type DayGridProps } from './DayGrid';
import { MonthGrid, MONTHS_PER_YEAR } from './MonthGrid';

/** The header, the weekday labels and six weeks. */
const MAX_CALENDAR_HEIGHT = 340;

export interface MonthCalendarProps extends Pick<
  DayGridProps,
  'selectedDay' | 'onSelectDay' | 'getDayMarking'
> {
  /** The day whose month opens when no day is selected. Defaults to today. */
  initialDay?: EpochDay;
  minDay?: EpochDay;
  maxDay?: EpochDay;
  tone?: CalendarTone;
  /** Keeps the header in one position in a bottom sheet, whatever the month's number of weeks. */
  hasFixedHeight?: boolean;
}

/** A month of days. Pressing its title shows a grid for jumping to any month and year. */
export function MonthCalendar({
  initialDay,
  minDay = toEpochDay(MIN_DATE),
  maxDay = Infinity,
  tone = 'primary',
  hasFixedHeight = false,
  ...dayGridProps
}: MonthCalendarProps): ReactNode {
  const today = useToday();
  const { formatMonth } = useFormatter();
  const [visibleDay, setVisibleDay] = useState(
    dayGridProps.selectedDay ?? clampValue(initialDay ?? today, minDay, maxDay),
  );
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  const selectableRange = { startDay: minDay, endDay: maxDay };
  const year = getYear(visibleDay);
  const page = isChoosingMonth
    ? { noun: 'year', title: String(year), range: getYearRange(year), monthCount: MONTHS_PER_YEAR }
    : {
        noun: 'month',
        title: formatMonth(visibleDay),
        range: getMonthRange(visibleDay),
        monthCount: 1,
      };

  function movePage(direction: -1 | 1): void {
    setVisibleDay(clampValue(addMonths(visibleDay, direction * page.monthCount), minDay, maxDay));
  }

  function showMonth(day: EpochDay): void {
    setVisibleDay(day);
    setIsChoosingMonth(false);
  }

  return (
    <View style={hasFixedHeight && styles.fixedHeight}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${page.title}, choose month and year`}
          aria-expanded={isChoosingMonth}
          onPress={() => setIsChoosingMonth(!isChoosingMonth)}
          style={styles.title}
        >
          <Text preset="bodyStrong" maxScale={1.3}>
            {page.title}
          </Text>
          <Icon icon={isChoosingMonth ? ChevronUp : ChevronDown} color="textMuted" size={16} />
        </Touchable>
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${page.noun}`}
          hasBackground={false}
          isDisabled={page.range.startDay <= minDay}
          onPress={() => movePage(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={`Next ${page.noun}`}
          hasBackground={false}
          isDisabled={page.range.endDay >= maxDay}
          onPress={() => movePage(1)}
        />
      </View>
      {isChoosingMonth ? (
        <MonthGrid
          visibleDay={visibleDay}
          selectableRange={selectableRange}
          tone={tone}
          onSelectMonth={showMonth}
        />
      ) : (
        <DayGrid
          {...dayGridProps}
          month={page.range}
          selectableRange={selectableRange}
          tone={tone}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fixedHeight: { minHeight: MAX_CALENDAR_HEIGHT },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
