import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stat, StatRow } from '../../components/Stat';
import { getMetricFormat, toRateParts } from '../../domain/charts/chartMetrics';
import type { ChartModel } from '../../domain/charts/chartModel';
import { computePace } from '../../domain/charts/computePace';
import type { Viewport } from '../../domain/charts/viewport';
import { getYear } from '../../domain/dates/calendar';
import { computePeriodChange } from '../../domain/weight/computePeriodChange';
import { useFormatter } from '../../services/useFormatter';
import { useFontStyle } from '../../theme/useTheme';
import { useCanvasWidth } from './canvas/useCanvasStyle';
import { useProgressCheck } from './useProgressCheck';

/**
 * In multiples of the figures' font size. The figures change during a gesture, and reserved widths
 * keep the row from wrapping and moving the plot under the finger.
 */
const CHANGE_WIDTH_EM = 3.8;
const PACE_WIDTH_EM = 4.4;
const COMPACT_PACE_WIDTH_EM = 3.2;
/** A narrower row names the pace's period in the label instead of the unit. */
const MIN_FULL_ROW_WIDTH_EM = 13;

/** The goal date, or the latest value where there is no date to show. */
function OutlookStat({ model }: { model: ChartModel }): ReactNode {
  const formatter = useFormatter();
  if (model.goal?.status === 'dated') {
    const { goalDay } = model.goal;
    const yearText =
      getYear(goalDay) === getYear(model.today) ? undefined : String(getYear(goalDay));
    return (
      <Stat
        label="Goal date"
        value={[{ value: formatter.formatDateWithoutYear(goalDay), unit: yearText }]}
      />
    );
  }
  if (model.goal?.status === 'reached') {
    return <Stat label="Goal" value="Reached" />;
  }
  const latestPoint = model.points.at(-1);
  const { getValueParts } = getMetricFormat(model.metric, formatter);
  return <Stat label="Latest" value={latestPoint && getValueParts(latestPoint.value)} />;
}

export function RangeStats({
  model,
  viewport,
}: {
  model: ChartModel;
  viewport: Viewport;
}): ReactNode {
  const { getChangeParts } = getMetricFormat(model.metric, useFormatter());
  const isProgress = useProgressCheck(model.metric);
  const { fontSize } = useFontStyle('heading');
  const isCompact = useCanvasWidth() < MIN_FULL_ROW_WIDTH_EM * fontSize;
  const paceWidthEm = isCompact ? COMPACT_PACE_WIDTH_EM : PACE_WIDTH_EM;

  const change = computePeriodChange(model.series, viewport);
  const { rate, period } = computePace(change);
  const paceParts = rate === undefined ? undefined : getChangeParts(rate);

  return (
    <StatRow>
      <View style={[styles.column, { minWidth: CHANGE_WIDTH_EM * fontSize }]}>
        <Stat
          label="Change"
          value={change && getChangeParts(change.changeKg)}
          color={change && isProgress(change.changeKg) ? 'primary' : 'text'}
        />
      </View>
      <View style={[styles.column, { minWidth: paceWidthEm * fontSize }]}>
        {isCompact ? (
          <Stat label={`Per ${period}`} value={paceParts} />
        ) : (
          <Stat label="Pace" value={paceParts && toRateParts(paceParts, period)} />
        )}
      </View>
      <OutlookStat model={model} />
    </StatRow>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
});
