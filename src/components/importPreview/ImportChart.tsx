import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportedRecords } from '../../domain/import/importedRecords';
import { computeWeightSeries } from '../../domain/weight/weightSeries';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { TrendLine } from '../TrendLine';

/** The trend of `weighIns` with its first and last weight. Renders nothing for a single day. */
export function ImportChart({ weighIns }: Pick<ImportedRecords, 'weighIns'>): ReactNode {
  const { formatWeight } = useFormatter();
  const { dailyMeans } = useMemo(() => computeWeightSeries(weighIns), [weighIns]);
  const first = dailyMeans[0];
  const last = dailyMeans.at(-1);
  if (!first || !last || first === last) {
    return null;
  }

  const firstText = formatWeight(first.weightKg);
  const lastText = formatWeight(last.weightKg);
  return (
    <View accessible role="img" aria-label={`Weight from ${firstText} to ${lastText}`}>
      <TrendLine weights={dailyMeans} height={68} />
      <View style={styles.labels}>
        <Text preset="caption" color="textMuted">
          {firstText}
        </Text>
        <Text preset="caption" color="textMuted">
          {lastText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
});
