import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { joinDateRange } from '../../domain/coach/summaryTable';
import type { KeyFigure } from '../../domain/coach/weightSummary';
import type { DayRange } from '../../domain/dates/epochDay';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';

interface CardHeaderProps {
  range: DayRange;
  figures: readonly KeyFigure[];
}

/** Its text colors assume a `primary` background. */
export function CardHeader({ range, figures }: CardHeaderProps): ReactNode {
  const { formatCount, formatDateWithYear } = useFormatter();
  const dayCount = range.endDay - range.startDay + 1;
  return (
    <>
      <Text preset="label" color="primaryMuted">
        {joinDateRange(range, formatDateWithYear)} · {formatCount(dayCount, 'day')}
      </Text>
      <Text role="heading" preset="title" color="onPrimary">
        Progress summary
      </Text>
      {figures.length > 0 && (
        <View style={styles.figures}>
          {figures.map(({ label, parts, detail }) => (
            <View key={label} accessible style={styles.figure}>
              <Text preset="label" color="primaryMuted">
                {label}
              </Text>
              <Quantity parts={parts} color="onPrimary" />
              <Text preset="detail" color="primaryMuted">
                {detail}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xl },
  figure: { flexGrow: 1, gap: 2 },
});
