import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  addMonths,
  formatEpochDay,
  getMonthRange,
  getYear,
  getYearRange,
} from '../../domain/dates/calendar';
import {
  doRangesOverlap,
  isDayInRange,
  type DayRange,
  type EpochDay,
} from '../../domain/dates/epochDay';
import { useFormatter } from '../../services/useFormatter';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SELECTED_TEXT_COLORS, type CalendarTone } from './DayCell';

export const MONTHS_PER_YEAR = 12;

interface MonthGridProps {
  visibleDay: EpochDay;
  selectableRange: DayRange;
  tone: CalendarTone;
  onSelectMonth: (firstDay: EpochDay) => void;
}

export function MonthGrid({
  visibleDay,
  selectableRange,
  tone,
  onSelectMonth,
}: MonthGridProps): ReactNode {
  const { colors } = useTheme();
  const { formatMonth } = useFormatter();
  const yearStartDay = getYearRange(getYear(visibleDay)).startDay;
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    getMonthRange(addMonths(yearStartDay, index)),
  );

  return (
    <View style={styles.grid}>
      {months.map((month) => {
        const isVisibleMonth = isDayInRange(visibleDay, month);
        return (
          <Touchable
            key={month.startDay}
            aria-label={formatMonth(month.startDay)}
            disabled={!doRangesOverlap(month, selectableRange)}
            onPress={() => onSelectMonth(month.startDay)}
            style={[
              styles.month,
              { backgroundColor: colors[isVisibleMonth ? tone : 'surfaceMuted'] },
            ]}
          >
            <Text preset="label" color={isVisibleMonth ? SELECTED_TEXT_COLORS[tone] : 'text'}>
              {formatEpochDay(month.startDay, 'MMM')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.sm },
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});
