import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ProgressBar } from '../../components/ProgressBar';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import type { ChartModel } from '../../domain/charts/chartModel';
import type { GoalOutlook } from '../../domain/charts/goalOutlook';
import { DAYS_PER_WEEK } from '../../domain/dates/epochDay';
import type { Formatter } from '../../domain/format/createFormatter';
import { weightKgSchema } from '../../domain/records/weighIn';
import {
  getProjectedWeight,
  getProjectionWindow,
  MIN_PROJECTION_DAY_COUNT,
} from '../../domain/weight/projection';
import { getDailyMeans } from '../../domain/weight/weightSeries';
import { useFormatter } from '../../services/useFormatter';
import { useProgressCheck } from './useProgressCheck';

const PROJECTED_WEEK_COUNTS = [4, 8, 12];

function describeGoal(goal: GoalOutlook, { formatDate, formatWeight }: Formatter): string {
  const goalText = formatWeight(goal.goalKg);
  switch (goal.status) {
    case 'dated':
      return `On pace for ${goalText} around ${formatDate(goal.goalDay)}.`;
    case 'reached':
      return `You have reached your goal of ${goalText}.`;
    case 'reachedByTrend':
      return `Your trend has reached your goal of ${goalText}.`;
    case 'maintaining':
      return `Your goal is to stay around ${goalText}.`;
    case 'belowHealthyBmi':
      return 'There is no date for a goal below a BMI of 18.5.';
    case 'undated':
      return `A date for ${goalText} appears when your pace would reach it within two years.`;
  }
}

function MissingProjectionCard({ model }: { model: ChartModel }): ReactNode {
  const dayCount = getDailyMeans(model.series, getProjectionWindow(model.today)).length;
  const needsMoreDays = dayCount < MIN_PROJECTION_DAY_COUNT;
  return (
    <Card>
      <CardHeader title="Projection" value="Not enough data" />
      {needsMoreDays && (
        <ProgressBar
          label="Days logged for a projection"
          percent={(dayCount / MIN_PROJECTION_DAY_COUNT) * 100}
        />
      )}
      <Text preset="detail" color="textMuted">
        {needsMoreDays
          ? `It takes weigh-ins on ${MIN_PROJECTION_DAY_COUNT} days within four weeks. You have ${dayCount} of ${MIN_PROJECTION_DAY_COUNT}.`
          : 'It takes two 7-day averages. Weigh in on three days in one week to add them.'}
      </Text>
    </Card>
  );
}

export function ProjectionCard({ model }: { model: ChartModel }): ReactNode {
  const formatter = useFormatter();
  const isProgress = useProgressCheck('weightKg');
  const { projection, goal, today } = model;
  if (!projection) {
    return <MissingProjectionCard model={model} />;
  }

  const weeklyChangeKg = projection.slopeKgPerDay * DAYS_PER_WEEK;
  return (
    <Card>
      <CardHeader
        title="Projection"
        value={`${formatter.formatWeightChange(weeklyChangeKg)} a week`}
        valueColor={isProgress(weeklyChangeKg) ? 'primary' : 'textMuted'}
      />
      <StatRow>
        {PROJECTED_WEEK_COUNTS.map((weekCount) => {
          const weightKg = getProjectedWeight(projection, today + weekCount * DAYS_PER_WEEK);
          const isValidWeight = weightKgSchema.safeParse(weightKg).success;
          return (
            <Stat
              key={weekCount}
              label={`In ${weekCount} weeks`}
              value={isValidWeight ? formatter.getWeightParts(weightKg) : undefined}
            />
          );
        })}
      </StatRow>
      {goal && <Text preset="detail">{describeGoal(goal, formatter)}</Text>}
      <Text preset="caption" color="textMuted">
        An estimate from your pace over the last four weeks.
      </Text>
    </Card>
  );
}
