import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { getMetricFormat, getPaceParts } from '../../domain/charts/chartMetrics';
import type { ChartModel } from '../../domain/charts/chartModel';
import { computeMetricChange } from '../../domain/charts/metricSeries';
import type { Viewport } from '../../domain/charts/viewport';
import { getYear } from '../../domain/dates/calendar';
import type { Formatter } from '../../domain/format/createFormatter';
import { joinQuantityParts, type QuantityPart } from '../../domain/format/createWeightFormatter';
import { useFormatter } from '../../services/useFormatter';
import type { ColorName } from '../../theme/tokens';
import { useFontStyle } from '../../theme/useTheme';
import { useCanvasWidth } from './canvas/useCanvasStyle';
import { useProgressCheck } from './useProgressCheck';

/** The width that three columns need, in multiples of the figures' font size. */
const THREE_COLUMN_WIDTH_EM = 13;
const MAX_LINE_TEXT_SCALE = 1.5;

interface ScopedFigure {
  label: string;
  value: readonly QuantityPart[] | undefined;
  /** Says what the figure covers, since the figures cover different periods. */
  scope: string;
  color?: ColorName;
}

interface RangeStatsProps {
  model: ChartModel;
  viewport: Viewport;
}

/** Returns the goal date, or the latest value where there is no date to show. */
function describeOutlook(
  { goal, points, metric, today }: ChartModel,
  formatter: Formatter,
): ScopedFigure {
  if (goal?.status === 'dated') {
    const goalYear = getYear(goal.goalDay);
    return {
      label: 'Goal date',
      value: [{ value: formatter.formatDateWithoutYear(goal.goalDay) }],
      scope: goalYear === getYear(today) ? 'at 4-week pace' : `in ${goalYear}`,
    };
  }
  if (goal?.status === 'reached') {
    return {
      label: 'Goal',
      value: [{ value: 'Reached' }],
      scope: formatter.formatWeight(goal.goalKg),
    };
  }
  const latestPoint = points.at(-1);
  return {
    label: 'Latest',
    value: latestPoint && getMetricFormat(metric, formatter).getValueParts(latestPoint.value),
    scope: formatter.formatRelativeDate(latestPoint?.day ?? today),
  };
}

function FigureColumn({ scope, ...statProps }: ScopedFigure): ReactNode {
  return (
    <View style={styles.column}>
      <Stat {...statProps} />
      <Text preset="caption" color="textMuted">
        {scope}
      </Text>
    </View>
  );
}

function FigureLine({ label, value = [], scope }: ScopedFigure): ReactNode {
  return (
    <Text preset="caption" color="textMuted" maxScale={MAX_LINE_TEXT_SCALE} style={styles.line}>
      {`${label}: `}
      <Text preset="caption" maxScale={MAX_LINE_TEXT_SCALE}>
        {joinQuantityParts(value)}
      </Text>
      {` · ${scope}`}
    </Text>
  );
}

export function RangeStats({ model, viewport }: RangeStatsProps): ReactNode {
  const formatter = useFormatter();
  const isProgress = useProgressCheck(model.metric);
  const { fontSize } = useFontStyle('heading');
  const hasThreeColumns = useCanvasWidth() >= THREE_COLUMN_WIDTH_EM * fontSize;
  const { getChangeParts } = getMetricFormat(model.metric, formatter);
  const change = computeMetricChange(model, viewport, formatter.unit);
  const outlook = describeOutlook(model, formatter);

  return (
    <StatRow>
      <FigureColumn
        label="Change"
        value={change && getChangeParts(change.difference)}
        color={change && isProgress(change.difference) ? 'primary' : 'text'}
        scope="in this range"
      />
      <FigureColumn
        label="Pace"
        value={change?.pace && getPaceParts(change.pace, getChangeParts)}
        scope="in this range"
      />
      {hasThreeColumns ? <FigureColumn {...outlook} /> : <FigureLine {...outlook} />}
    </StatRow>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  line: { width: '100%' },
});
