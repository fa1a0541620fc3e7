import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEpochDay, getWeekStart } from '../../domain/dates/calendar';
import {
  DAYS_PER_WEEK,
  isDayInRange,
  listDays,
  type DayRange,
  type EpochDay,
} from '../../domain/dates/epochDay';
import { useRegion } from '../../services/useFormatter';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { DayCell, type CalendarTone, type DayMarking } from './DayCell';

export const MIN_DAY_GRID_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE;

export interface DayGridProps {
  month: DayRange;
  selectableRange: DayRange;
  selectedDay?: EpochDay;
  onSelectDay: (day: EpochDay) => void;
  getDayMarking?: (day: EpochDay) => DayMarking | undefined;
  tone: CalendarTone;
}

function listWeekDays(startDay: EpochDay): EpochDay[] {
  return listDays({ startDay, endDay: startDay + DAYS_PER_WEEK - 1 });
}

export function DayGrid({
  month,
  selectableRange,
  selectedDay,
  onSelectDay,
  getDayMarking,
  tone,
}: DayGridProps): ReactNode {
  const gridStartDay = getWeekStart(month.startDay, useRegion().firstWeekday);
  const weekCount = Math.ceil((month.endDay - gridStartDay + 1) / DAYS_PER_WEEK);
  const weeks = Array.from({ length: weekCount }, (_, weekIndex) =>
    listWeekDays(gridStartDay + weekIndex * DAYS_PER_WEEK),
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdayLabels]}>
        {listWeekDays(gridStartDay).map((day) => (
          <Text
            key={day}
            preset="caption"
            color="textMuted"
            align="center"
            maxScale={1.3}
            style={styles.column}
          >
            {formatEpochDay(day, 'dd').charAt(0)}
          </Text>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {isDayInRange(day, month) && (
                <DayCell
                  day={day}
                  tone={tone}
                  marking={getDayMarking?.(day)}
                  isSelected={day === selectedDay}
                  isDisabled={!isDayInRange(day, selectableRange)}
                  onPress={() => onSelectDay(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // In a narrower parent, the grid extends equally into the padding on both sides.
  grid: { width: '100%', minWidth: MIN_DAY_GRID_WIDTH, alignSelf: 'center' },
  week: { flexDirection: 'row' },
  weekdayLabels: { paddingVertical: SPACING.xs },
  column: { flex: 1 },
});
