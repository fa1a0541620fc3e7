import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text, type TextProps } from '../../components/Text';
import { toEpochDay, type EpochDay } from '../../domain/dates/epochDay';
import { formatInterval } from '../../domain/doses/doseText';
import type { TaperStep } from '../../domain/records/taperPlan';
import { isOffGlp1, type CurrentTaper } from '../../domain/taper/taperStatus';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { SPACING, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MAX_COLUMNS_PER_ROW = 4;
const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 10;
const STOP_BAR_HEIGHT = 4;

interface Column {
  title: string;
  subtitle?: string;
  day: EpochDay;
  barHeight: number;
  barColor: ColorName;
}

/** A longer interval at the same dose also draws as a step down. */
function getRelativeHeight({ doseMg, intervalDays }: TaperStep): number {
  return doseMg / intervalDays;
}

function getBarColor(step: TaperStep, taper: CurrentTaper, today: EpochDay): ColorName {
  if (step === taper.currentStep) {
    return 'dose';
  }
  const isFinished = taper.status !== 'cancelled' && toEpochDay(step.startDate) <= today;
  return isFinished || taper.status === 'planned' ? 'doseMuted' : 'surfaceMuted';
}

function ColumnText(textProps: TextProps): ReactNode {
  return <Text preset="caption" color="textMuted" align="center" maxScale={1.2} {...textProps} />;
}

function StepColumn({ title, subtitle, day, barHeight, barColor }: Column): ReactNode {
  const { colors } = useTheme();
  const { formatDateWithoutYear, formatLongDate } = useFormatter();
  const label = [title, subtitle, formatLongDate(day)].filter(Boolean).join(', ');
  return (
    <View accessible role="img" aria-label={label}>
      <ColumnText preset="label" color="text">
        {title}
      </ColumnText>
      {subtitle !== undefined && <ColumnText>{subtitle}</ColumnText>}
      <View style={[styles.bar, { height: barHeight, backgroundColor: colors[barColor] }]} />
      <ColumnText>{formatDateWithoutYear(day)}</ColumnText>
    </View>
  );
}

export function StepChart({ taper }: { taper: CurrentTaper }): ReactNode {
  const today = useToday();
  const { formatCount, formatDose } = useFormatter();
  const { steps, stopDate } = taper.plan;
  const hasOneInterval = steps.every(({ intervalDays }) => intervalDays === steps[0].intervalDays);
  const heightScale = MAX_BAR_HEIGHT / Math.max(...steps.map(getRelativeHeight));
  const columns: Column[] = [
    ...steps.map((step) => ({
      title: formatDose(step.doseMg),
      subtitle: hasOneInterval ? undefined : formatCount(step.intervalDays, 'day'),
      day: toEpochDay(step.startDate),
      barHeight: Math.max(getRelativeHeight(step) * heightScale, MIN_BAR_HEIGHT),
      barColor: getBarColor(step, taper, today),
    })),
    {
      title: 'Stop',
      day: toEpochDay(stopDate),
      barHeight: STOP_BAR_HEIGHT,
      barColor: isOffGlp1(taper) ? 'dose' : 'surfaceMuted',
    },
  ];
  const rowCount = Math.ceil(columns.length / MAX_COLUMNS_PER_ROW);
  const widthPercent = Math.floor(100 / Math.ceil(columns.length / rowCount));

  return (
    <Card>
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <View key={index} style={{ width: `${widthPercent}%` }}>
            <StepColumn {...column} />
          </View>
        ))}
      </View>
      <Text preset="caption" color="textMuted" align="center">
        {hasOneInterval
          ? `A shot ${formatInterval(steps[0].intervalDays).toLowerCase()}`
          : 'Each step’s dose and days between shots'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: SPACING.lg,
    marginHorizontal: -SPACING.xs,
  },
  bar: { margin: SPACING.xs, borderRadius: 10 },
});
