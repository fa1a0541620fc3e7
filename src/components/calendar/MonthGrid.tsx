import type { ReactNode } from 'react';
import { View } from 'react-native';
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
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const MONTHS_PER_YEAR = 12;

interface MonthGridProps {
  visibleDay: EpochDay;
  selectableRange: DayRange;
  onSelectMonth: (firstDay: EpochDay) => void;
}

export function MonthGrid({
  visibleDay,
  selectableRange,
  onSelectMonth,
}: MonthGridProps): ReactNode {
  const styles = useStyles();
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
            style={[styles.month, isVisibleMonth && styles.visibleMonth]}
          >
            <Text preset="label" color={isVisibleMonth ? 'background' : 'text'}>
              {formatEpochDay(month.startDay, 'MMM')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.sm },
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  visibleMonth: { backgroundColor: colors.text },
}));
