import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SELECTED_TEXT_COLORS, type CalendarTone } from '../../components/calendar/DayCell';
import type { FieldProps } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsCompactLayout } from '../../components/useIsCompactLayout';
import {
  formatEpochDay,
  getWeekday,
  getWeekStart,
  type Weekday,
} from '../../domain/dates/calendar';
import { DAYS_PER_WEEK, listDays } from '../../domain/dates/epochDay';
import { useRegion } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface WeekdayFieldProps extends FieldProps<Weekday> {
  tone: CalendarTone;
}

export function WeekdayField({ value, onChange, tone }: WeekdayFieldProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const startDay = getWeekStart(useToday(), useRegion().firstWeekday);

  return (
    <View
      role="radiogroup"
      aria-label="Day of the week"
      style={isCompact ? styles.twoRows : styles.row}
    >
      {listDays({ startDay, endDay: startDay + DAYS_PER_WEEK - 1 }).map((day) => {
        const isSelected = getWeekday(day) === value;
        const backgroundColor = colors[isSelected ? tone : 'surfaceMuted'];
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatEpochDay(day, 'dddd')}
            onPress={() => onChange(getWeekday(day))}
            style={[styles.target, isCompact && styles.wideTarget]}
          >
            <View style={[styles.option, { backgroundColor }]}>
              <Text
                preset="label"
                color={isSelected ? SELECTED_TEXT_COLORS[tone] : 'text'}
                maxScale={1.3}
              >
                {formatEpochDay(day, isCompact ? 'ddd' : 'dd')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  twoRows: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  target: { padding: 2 },
  wideTarget: { width: '25%' },
  option: { height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
