import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { TrendLine } from '../../components/TrendLine';
import { useWeightSeries } from '../../database/useJournal';
import type { EpochDay } from '../../domain/dates/epochDay';
import {
  compareWithStopWeight,
  formatStopWeightChange,
  formatStopWeightLabel,
  isRegain,
  type StopWeightComparison,
} from '../../domain/taper/stopWeight';
import { getDailyMeans } from '../../domain/weight/weightSeries';
import { useFormatter } from '../../services/useFormatter';

function getComparisonMessage(comparison: StopWeightComparison | undefined): string | undefined {
  if (!comparison) {
    return 'A weigh-in within two weeks of your stop date gives you a weight to compare with.';
  }
  if (!comparison.change) {
    return 'Your next weigh-in will show here, beside your weight at stopping.';
  }
  return isRegain(comparison.change.changeKg)
    ? 'This takes nothing away from how far you’ve come. If you have questions, your provider can help.'
    : undefined;
}

export function StopWeightCard({ stopDay }: { stopDay: EpochDay }): ReactNode {
  const series = useWeightSeries();
  const formatter = useFormatter();
  const { getWeightParts, formatRelativeDate } = formatter;
  const comparison = compareWithStopWeight(series, stopDay, formatter.unit);
  const change = comparison?.change;
  const message = getComparisonMessage(comparison);

  return (
    <Card>
      <Text role="heading" preset="bodyStrong">
        {change ? formatStopWeightChange(change, formatter) : 'Weight since stopping'}
      </Text>
      {comparison && (
        <StatRow>
          <Stat
            label={formatStopWeightLabel(comparison.stopWeight, stopDay, formatter)}
            value={getWeightParts(comparison.stopWeight.weightKg)}
          />
          {change && (
            <Stat
              label={`Latest · ${formatRelativeDate(change.last.day)}`}
              value={getWeightParts(change.last.weightKg)}
            />
          )}
        </StatRow>
      )}
      {change && (
        <TrendLine
          hasEndDot
          height={44}
          weights={getDailyMeans(series, { startDay: change.first.day, endDay: change.last.day })}
        />
      )}
      {message !== undefined && (
        <Text preset="detail" color="textMuted">
          {message}
        </Text>
      )}
    </Card>
  );
}
