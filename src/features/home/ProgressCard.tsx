import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useChangeColor } from '../../components/useChangeColor';
import { useProfile, useRecords, useWeightSeries } from '../../database/useJournal';
import type { WeighIn } from '../../domain/records/weighIn';
import { findStartWeighIn } from '../../domain/weight/goal';
import { computeWeightChange } from '../../domain/weight/units';
import { computeRecentWeeklyTrend } from '../../domain/weight/weeklyTrend';
import { getSevenDayAverage } from '../../domain/weight/weightSeries';
import { useFormatter, useRegion } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { GoalProgress } from './GoalProgress';
import { MaintenanceRange } from './MaintenanceRange';

const TREND_HINT = 'Weigh in two weeks in a row to see your weekly change.';
const AVERAGE_HINT = 'Three days in one week give you an average.';

export function ProgressCard({ latestWeighIn }: { latestWeighIn: WeighIn }): ReactNode {
  const today = useToday();
  const profile = useProfile();
  const series = useWeightSeries();
  const getChangeColor = useChangeColor();
  const { getWeightChangeParts, getWeightParts } = useFormatter();

  const trend = computeRecentWeeklyTrend(series, today, useRegion().firstWeekday);
  const averageKg = getSevenDayAverage(series, today);
  const currentKg = latestWeighIn.weightKg;
  const startKg = findStartWeighIn(useRecords('weighIns'), profile)?.weightKg ?? currentKg;
  const totalChangeKg = computeWeightChange(startKg, currentKg, profile.unit);

  return (
    <Card>
      <StatRow>
        <Stat
          label={trend?.isCurrentWeek === false ? 'Last week' : 'This week'}
          value={trend && getWeightChangeParts(trend.changeKg)}
          color={getChangeColor(trend?.changeKg)}
        />
        <Stat
          label={averageKg === undefined ? 'Start weight' : '7-day average'}
          value={getWeightParts(averageKg ?? startKg)}
        />
        <Stat
          label="Since start"
          value={getWeightChangeParts(totalChangeKg)}
          color={getChangeColor(totalChangeKg)}
        />
      </StatRow>
      {trend === undefined && (
        <Text preset="caption" color="textMuted">
          {averageKg === undefined ? `${TREND_HINT} ${AVERAGE_HINT}` : TREND_HINT}
        </Text>
      )}
      {profile.goalMode === 'maintain' && profile.goalKg !== undefined ? (
        <MaintenanceRange
          currentKg={currentKg}
          goalKg={profile.goalKg}
          rangeKg={profile.maintenanceRangeKg}
        />
      ) : (
        <GoalProgress startKg={startKg} currentKg={currentKg} />
      )}
    </Card>
  );
}
