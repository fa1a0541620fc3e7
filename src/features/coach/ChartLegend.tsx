import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { CoachChartLayout } from '../../domain/coach/layoutCoachChart';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

export const DOT_OPACITY = 0.4;

export function ChartLegend({ layout }: { layout: CoachChartLayout }): ReactNode {
  const styles = useStyles();
  const { unit } = useFormatter();
  const entries = [
    { label: 'Weigh-ins', markerStyle: styles.dot, isShown: layout.dots.length > 0 },
    { label: '7-day average', markerStyle: styles.line, isShown: layout.isAverageLine },
    { label: 'Dose in mg', markerStyle: styles.band, isShown: layout.doseBands.length > 0 },
  ].filter(({ isShown }) => isShown);

  return (
    <View style={styles.legend}>
      {entries.map(({ label, markerStyle }) => (
        <View key={label} style={styles.entry}>
          <View style={markerStyle} />
          <Text preset="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
      {unit !== 'st' && (
        <Text preset="caption" color="textMuted" align="right" style={styles.unit}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { flexDirection: 'row', gap: SPACING.lg, marginBottom: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    opacity: DOT_OPACITY,
    backgroundColor: colors.primary,
  },
  line: { width: 16, height: 3, borderRadius: 1.5, backgroundColor: colors.primary },
  band: { width: 16, height: 8, borderRadius: 3, backgroundColor: colors.dose },
  unit: { flex: 1 },
}));
