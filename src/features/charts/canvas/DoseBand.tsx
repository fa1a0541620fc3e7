import { Group, Path, Points, Skia } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { EpochDay } from '../../../domain/dates/epochDay';
import { findDosePeriod, type DosePeriod } from '../../../domain/doses/dosePeriods';
import { clampValue } from '../../../domain/math';
import { CanvasLabel, measureLabelWidth } from './CanvasLabel';
import type { PlotContext } from './plotContext';
import { MARKER_INSET } from './usePlotLayout';

const MARKER_OFFSET = 8;
const MIN_MARKER_DIAMETER = 2;
const MAX_MARKER_DIAMETER = 6.5;
/** The fraction of the mean distance between markers that one marker fills. */
const MARKER_FILL_RATIO = 0.7;
const BAR_HEIGHT = 19;
const BAR_RADIUS = 6;
const BAR_GAP = 2;
const LABEL_PADDING = 2;

interface DosePeriodBarsProps extends PlotContext {
  periods: readonly DosePeriod[];
  barColor: string;
  labelColor: string;
}

/** Returns the dose with its unit, without it, or undefined, whichever fits in `barWidth`. */
function findFittingLabel(
  doseMg: number,
  barWidth: number,
  { layout, formatter, font }: PlotContext,
): string | undefined {
  const maxWidth = barWidth - 2 * LABEL_PADDING;
  // Skips measuring for the many narrow bars of a long viewport.
  if (maxWidth < layout.fontSize) {
    return undefined;
  }
  return [formatter.formatDose(doseMg), formatter.formatNumber(doseMg)].find(
    (text) => measureLabelWidth(text, font) <= maxWidth,
  );
}

/** The bars share one path, so the number of Skia nodes does not grow with `periods`. */
function DosePeriodBars({
  periods,
  barColor,
  labelColor,
  ...context
}: DosePeriodBarsProps): ReactNode {
  const { layout, xScale, font } = context;
  const top = layout.timeAxisTop - BAR_HEIGHT;
  const bars = periods
    .map(({ startDay, endDay, doseMg }) => {
      const left = Math.max(xScale(startDay), layout.plot.left - MARKER_INSET);
      const right = Math.min(xScale(endDay + 1) - BAR_GAP, layout.plot.right + MARKER_INSET);
      return { doseMg, rect: { x: left, y: top, width: right - left, height: BAR_HEIGHT } };
    })
    .filter(({ rect }) => rect.width > 0);
  const pathBuilder = Skia.PathBuilder.Make();
  bars.forEach(({ rect }) => pathBuilder.addRRect({ rect, rx: BAR_RADIUS, ry: BAR_RADIUS }));

  return (
    <Group color={labelColor}>
      <Path path={pathBuilder.build()} color={barColor} />
      {bars.map(({ doseMg, rect }, index) => {
        const label = findFittingLabel(doseMg, rect.width, context);
        return label === undefined ? null : (
          <CanvasLabel
            key={index}
            text={label}
            x={rect.x + rect.width / 2}
            align="center"
            centerY={top + BAR_HEIGHT / 2}
            font={font}
          />
        );
      })}
    </Group>
  );
}

function InjectionMarkers({ frame, layout, xScale, colors }: PlotContext): ReactNode {
  const markers = frame.injections.points.map(({ day }) => ({
    x: xScale(day),
    y: layout.plot.bottom + MARKER_OFFSET,
  }));
  const firstMarker = markers[0];
  const lastMarker = markers.at(-1);
  if (!firstMarker || !lastMarker) {
    return null;
  }
  const extent = lastMarker.x - firstMarker.x;
  const meanDistance = extent > 0 ? extent / (markers.length - 1) : Infinity;
  const diameter = clampValue(
    meanDistance * MARKER_FILL_RATIO,
    MIN_MARKER_DIAMETER,
    MAX_MARKER_DIAMETER,
  );
  return (
    <Points
      mode="points"
      points={markers}
      color={colors.dose}
      style="stroke"
      strokeCap="round"
      strokeWidth={diameter}
    />
  );
}

/** Draws a marker per injection above the periods. It highlights the period of `selectedDay` or today. */
export function DoseBand({
  selectedDay,
  ...context
}: PlotContext & { selectedDay: EpochDay | undefined }): ReactNode {
  const { colors } = context;
  const { dosePeriods } = context.frame;
  const highlightedPeriod = findDosePeriod(dosePeriods, selectedDay ?? context.model.today);
  return (
    <>
      <InjectionMarkers {...context} />
      <DosePeriodBars
        {...context}
        periods={dosePeriods.filter((period) => period !== highlightedPeriod)}
        barColor={colors.doseMuted}
        labelColor={colors.dose}
      />
      {highlightedPeriod && (
        <DosePeriodBars
          {...context}
          periods={[highlightedPeriod]}
          barColor={colors.dose}
          labelColor={colors.onDose}
        />
      )}
    </>
  );
}
