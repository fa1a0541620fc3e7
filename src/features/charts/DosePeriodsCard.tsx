import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { getPaceParts } from '../../domain/charts/chartMetrics';
import type { ChartModel } from '../../domain/charts/chartModel';
import { computePace } from '../../domain/charts/computePace';
import { DAYS_PER_WEEK } from '../../domain/dates/epochDay';
import type { DosePeriod } from '../../domain/doses/dosePeriods';
import type { Formatter } from '../../domain/format/createFormatter';
import { joinQuantityParts } from '../../domain/format/createWeightFormatter';
import { computePeriodChange } from '../../domain/weight/computePeriodChange';
import type { WeightSeries } from '../../domain/weight/weightSeries';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { useProgressCheck } from './useProgressCheck';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

function formatDuration({ startDay, endDay }: DosePeriod, { formatCount }: Formatter): string {
  const dayCount = endDay - startDay + 1;
  return dayCount < DAYS_PER_WEEK
    ? formatCount(dayCount, 'day')
    : formatCount(Math.round(dayCount / DAYS_PER_WEEK), 'week');
}

function DosePeriodRow({
  period,
  series,
}: {
  period: DosePeriod;
  series: WeightSeries;
}): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const isProgress = useProgressCheck('weightKg');
  const change = computePeriodChange(series, period, formatter.unit);

  const doseText = `${period.drug} ${formatter.formatDose(period.doseMg)}`;
  const countsText = `${formatDuration(period, formatter)} · ${formatter.formatCount(period.injectionCount, 'shot')}`;
  const datesText = formatter.formatDateRange(period);
  const changeText = change && formatter.formatWeightChange(change.changeKg);
  const pace = change && computePace(change);
  const paceText = pace && joinQuantityParts(getPaceParts(pace, formatter.getWeightChangeParts));
  const noteText = change ? paceText : 'Too few weigh-ins';

  return (
    <View
      accessible
      role="group"
      aria-label={[doseText, datesText, countsText, changeText, noteText]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text preset="bodyStrong" color="dose" style={styles.wrappingText}>
          {doseText}
        </Text>
        <Text
          preset="bodyStrong"
          color={change && isProgress(change.changeKg) ? 'primary' : 'text'}
          style={styles.trailingText}
        >
          {changeText}
        </Text>
      </View>
      <View style={styles.line}>
        <Text preset="detail">{countsText}</Text>
        <Text preset="detail" color="textMuted" style={styles.trailingText}>
          {noteText}
        </Text>
      </View>
      <Text preset="caption" color="textMuted">
        {datesText}
      </Text>
    </View>
  );
}

/** Lists the periods newest first. It renders nothing without an injection. */
export function DosePeriodsCard({ model }: { model: ChartModel }): ReactNode {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { dosePeriods, series } = model;
  if (dosePeriods.length === 0) {
    return null;
  }

  const listedPeriods = dosePeriods.slice(-rowCount).reverse();
  return (
    <Card>
      <CardHeader title="By dose" value="Weight change" />
      {listedPeriods.map((period, index) => (
        <DosePeriodRow key={index} period={period} series={series} />
      ))}
      {dosePeriods.length > rowCount && (
        <View style={styles.action}>
          <TextButton
            label="Show earlier doses"
            color="dose"
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 2, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  trailingText: { marginLeft: 'auto' },
  wrappingText: { flexShrink: 1 },
  action: { alignItems: 'flex-start', marginVertical: -SPACING.sm },
}));
