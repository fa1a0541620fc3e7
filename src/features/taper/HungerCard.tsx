import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { DAYS_PER_WEEK } from '../../domain/dates/epochDay';
import { getDailyLogDay } from '../../domain/doses/dayRecords';
import { computeHungerTrend, HUNGER_BUCKET_COUNT } from '../../domain/taper/computeHungerTrend';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { SPACING } from '../../theme/tokens';
import { HungerBars } from './HungerBars';

const DAILY_PERIOD = { daysPerBucket: 1, label: `${HUNGER_BUCKET_COUNT} days` };
const WEEKLY_PERIOD = { daysPerBucket: DAYS_PER_WEEK, label: `${HUNGER_BUCKET_COUNT} weeks` };
const PERIOD_OPTIONS = [DAILY_PERIOD, WEEKLY_PERIOD].map((value) => ({
  value,
  label: value.label,
}));

/** Renders nothing before the first check-in. */
export function HungerCard(): ReactNode {
  const checkIns = useMedicationRecords('taperCheckIns');
  const today = useToday();
  const { formatDecimal } = useFormatter();
  const [period, setPeriod] = useState(DAILY_PERIOD);
  const [firstCheckIn] = checkIns;
  if (!firstCheckIn) {
    return null;
  }
  const trend = computeHungerTrend(checkIns, period.daysPerBucket, today);
  const hasOlderCheckIns = getDailyLogDay(firstCheckIn) <= today - HUNGER_BUCKET_COUNT;

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" preset="bodyStrong">
          Hunger, last {period.label}
        </Text>
        <Text preset="label" color="textMuted">
          {trend.meanHunger === undefined
            ? 'No check-ins'
            : `Average ${formatDecimal(trend.meanHunger, 1)}`}
        </Text>
      </View>
      <HungerBars trend={trend} />
      {hasOlderCheckIns && (
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={setPeriod}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
