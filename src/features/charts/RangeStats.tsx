import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { getMetricFormat, getPaceParts } from '../../domain/charts/chartMetrics';
import type { ChartModel } from '../../domain/charts/chartModel';
import { computeMetricChange } from '../../domain/charts/metricSeries';
import type { Viewport } from '../../domain/charts/viewport';
import { getYear } from '../../domain/dates/calendar';
import { useFormatter } from '../../services/useFormatter';
import { useFontStyle } from '../../theme/useTheme';
import { useCanvasWidth } from './canvas/useCanvasStyle';
import { useProgressCheck } from './useProgressCheck';

/**
 * In multiples of the figures' font size. Reserved widths keep the row from wrapping differently for
 * each range, which would move the plot.
 */
const CHANGE_WIDTH_EM = 3.8;
const PACE_WIDTH_EM = 4.4;
const COMPACT_PACE_WIDTH_EM = 3.2;
/** A narrower row names the pace's period in the label instead of the unit. */
const MIN_FULL_ROW_WIDTH_EM = 13;

interface StatColumnProps extends ComponentProps<typeof Stat> {
  /** Says what the figure covers, since the columns cover different periods. */
  scope: string;
  widthEm?: number;
}

function StatColumn({ scope, widthEm = 0, ...statProps }: StatColumnProps): ReactNode {
  const { fontSize } = useFontStyle('heading');
  return (
    <View style={[styles.column, { minWidth: widthEm * fontSize }]}>
      <Stat {...statProps} />
      <Text preset="caption" color="textMuted">
        {scope}
      </Text>
    </View>
  );
}

/** The goal date, or the latest value where there is no date to show. */
function OutlookStat({ model, isCompact }: { model: ChartModel; isCompact: boolean }): ReactNode {
  const formatter = useFormatter();
  if (model.goal?.status === 'dated') {
    const { goalDay } = model.goal;
    const yearText =
      getYear(goalDay) === getYear(model.today) ? undefined : String(getYear(goalDay));
    return (
      <StatColumn
        label="Goal date"
        scope={isCompact ? '4-week pace' : 'at 4-week pace'}
        value={[{ value: formatter.formatDateWithoutYear(goalDay), unit: yearText }]}
      />
    );
  }
  if (model.goal?.status === 'reached') {
    return (
      <StatColumn label="Goal" value="Reached" scope={formatter.formatWeight(model.goal.goalKg)} />
    );
  }
  const latestPoint = model.points.at(-1);
  const { getValueParts } = getMetricFormat(model.metric, formatter);
  return (
    latestPoint && (
      <StatColumn
        label="Latest"
        value={getValueParts(latestPoint.value)}
        scope={formatter.formatRelativeDate(latestPoint.day)}
      />
    )
  );
}

export function RangeStats({
  model,
  viewport,
}: {
  model: ChartModel;
  viewport: Viewport;
}): ReactNode {
  const formatter = useFormatter();
  const { getChangeParts } = getMetricFormat(model.metric, formatter);
  const isProgress = useProgressCheck(model.metric);
  const { fontSize } = useFontStyle('heading');
  const isCompact = useCanvasWidth() < MIN_FULL_ROW_WIDTH_EM * fontSize;
  const scope = isCompact ? 'this range' : 'in this range';

  const change = computeMetricChange(model, viewport, formatter.unit);
  const pace = change?.pace;

  return (
    <StatRow>
      <StatColumn
        label="Change"
        value={change && getChangeParts(change.difference)}
        color={change && isProgress(change.difference) ? 'primary' : 'text'}
        scope={scope}
        widthEm={CHANGE_WIDTH_EM}
      />
      <StatColumn
        label={isCompact ? `Per ${pace?.period ?? 'week'}` : 'Pace'}
        value={pace && (isCompact ? getChangeParts(pace.rate) : getPaceParts(pace, getChangeParts))}
        scope={scope}
        widthEm={isCompact ? COMPACT_PACE_WIDTH_EM : PACE_WIDTH_EM}
      />
      <OutlookStat model={model} isCompact={isCompact} />
    </StatRow>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
});
