import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldProps } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  formatEpochDay,
  getWeekday,
  getWeekStart,
  type Weekday,
} from '../../domain/dates/calendar';
import { DAYS_PER_WEEK, listDays } from '../../domain/dates/epochDay';
import { useRegion } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const SELECTED_TEXT_COLORS = { primary: 'onPrimary', dose: 'onDose' } as const;

interface WeekdayFieldProps extends FieldProps<Weekday> {
  tone: keyof typeof SELECTED_TEXT_COLORS;
}

export function WeekdayField({ value, onChange, tone }: WeekdayFieldProps): ReactNode {
  const { colors } = useTheme();
  const startDay = getWeekStart(useToday(), useRegion().firstWeekday);

  return (
    <View role="radiogroup" aria-label="Day of the week" style={styles.row}>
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
            style={styles.target}
          >
            <View style={[styles.circle, { backgroundColor }]}>
              <Text
                preset="label"
                color={isSelected ? SELECTED_TEXT_COLORS[tone] : 'text'}
                maxScale={1.3}
              >
                {formatEpochDay(day, 'dd')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a 320-point screen, the seven touch targets extend into the screen's padding.
  row: {
    width: '100%',
    minWidth: MIN_TOUCH_SIZE * DAYS_PER_WEEK,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
