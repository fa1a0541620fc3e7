import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { buildDotsPath } from '../../components/buildDotsPath';
import { Text } from '../../components/Text';
import type { CoachRecords } from '../../domain/coach/coachRecords';
import { layoutCoachChart, type CoachChartLayout } from '../../domain/coach/layoutCoachChart';
import { useFormatter, useRegion } from '../../services/useFormatter';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ChartLegend, DOT_OPACITY } from './ChartLegend';
import { DoseBands } from './DoseBands';

const PLOT_HEIGHT = 190;
const MAX_LARGE_DOT_COUNT = 35;
const TIME_LABEL_WIDTH = 56;
const { fontSize, lineHeight } = TYPOGRAPHY.caption;

interface CardChartProps {
  records: CoachRecords;
  width: number;
}

function Plot({ layout }: { layout: CoachChartLayout }): ReactNode {
  const { colors } = useTheme();
  const { plotWidth, valueTicks, dots, linePath, areaPath } = layout;
  const dotRadius = dots.length <= MAX_LARGE_DOT_COUNT ? 4 : 2.5;
  return (
    <Svg width={plotWidth} height={PLOT_HEIGHT}>
      {valueTicks.map(({ y }) => (
        <Line key={y} x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Path d={areaPath} fill={colors.primary} fillOpacity={0.07} />
      <Path d={buildDotsPath(dots, dotRadius)} fill={colors.primary} fillOpacity={DOT_OPACITY} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** Axis labels are Text elements, because SVG text loses its font in a capture. */
export function CardChart({ records, width }: CardChartProps): ReactNode {
  const formatter = useFormatter();
  const { firstWeekday } = useRegion();
  const layout = layoutCoachChart(records, {
    width,
    plotHeight: PLOT_HEIGHT,
    fontSize,
    firstWeekday,
    formatter,
  });
  const weights = records.weighIns.length > 0 ? records.series.dailyMeans : records.averages;
  const endTexts = [...weights.slice(0, 1), ...weights.slice(-1)].map(({ weightKg }) =>
    formatter.formatWeight(weightKg),
  );

  return (
    <View accessible role="img" aria-label={`Weight chart, from ${endTexts.join(' to ')}`}>
      <ChartLegend layout={layout} />
      <View>
        <Plot layout={layout} />
        {layout.valueTicks.map(({ y, label }) => (
          <Text
            key={label}
            preset="caption"
            color="textMuted"
            style={[styles.valueLabel, { top: y - lineHeight / 2 }]}
          >
            {label}
          </Text>
        ))}
      </View>
      {layout.doseBands.length > 0 && <DoseBands bands={layout.doseBands} />}
      <View style={styles.timeAxis}>
        {layout.timeTicks.map(({ x, label }) => (
          <Text
            key={x}
            preset="caption"
            color="textMuted"
            align="center"
            style={[styles.timeLabel, { left: x - TIME_LABEL_WIDTH / 2 }]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', right: 0 },
  timeAxis: { height: lineHeight, marginTop: SPACING.xs },
  timeLabel: { position: 'absolute', width: TIME_LABEL_WIDTH },
});
