import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useProfile } from '../../database/useJournal';
import { useMedicationRecords, useVisibleTags } from '../../database/useVisibleRecords';
import { computeSeverityByDay } from '../../domain/doses/computeSeverityByDay';
import { preventLineBreaks } from '../../domain/format/preventLineBreaks';
import { SeverityGrid } from './SeverityGrid';

export function SeverityByDayCard(): ReactNode {
  const injections = useMedicationRecords('injections');
  const sideEffectLogs = useMedicationRecords('sideEffectLogs');
  const tags = useVisibleTags();
  const { doseIntervalDays } = useProfile();
  const { injectionCount, dayCount, rows } = useMemo(
    () => computeSeverityByDay({ injections, sideEffectLogs, tags }, doseIntervalDays),
    [doseIntervalDays, injections, sideEffectLogs, tags],
  );
  const periodText = injectionCount === 1 ? 'last shot' : `last ${injectionCount} shots`;

  return (
    <Card>
      <View>
        <Text role="heading" preset="bodyStrong">
          {dayCount === 1 && rows.length > 0 ? 'Side effects on shot days' : 'Days after a shot'}
        </Text>
        <Text preset="detail" color="textMuted">
          {rows.length > 0
            ? `Your average severity, ${preventLineBreaks(periodText)}`
            : 'Log side effects in the days after a shot, and their average by day appears here.'}
        </Text>
      </View>
      {rows.length > 0 && <SeverityGrid dayCount={dayCount} rows={rows} />}
    </Card>
  );
}
