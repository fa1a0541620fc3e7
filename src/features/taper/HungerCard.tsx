import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { DAYS_PER_WEEK } from '../../domain/dates/epochDay';
import { getDailyLogDay } from '../../domain/doses/dayRecords';
import { computeHungerTrend, HUNGER_BUCKET_COUNT } from '../../domain/taper/computeHungerTrend';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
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
      <CardHeader
        title={`Hunger, last ${period.label}`}
        value={
          trend.meanHunger === undefined
            ? 'No check-ins'
            : `Average ${formatDecimal(trend.meanHunger, 1)}`
        }
      />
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
