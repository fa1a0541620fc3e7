import { Points, RoundedRect } from '@shopify/react-native-skia';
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
const LABEL_PADDING = 6;

interface DosePeriodBarProps extends PlotContext {
  period: DosePeriod;
  isHighlighted: boolean;
}

function DosePeriodBar({
  period,
  isHighlighted,
  layout,
  formatter,
  xScale,
  colors,
  font,
}: DosePeriodBarProps): ReactNode {
  const left = Math.max(xScale(period.startDay), layout.plot.left - MARKER_INSET);
  const right = Math.min(xScale(period.endDay + 1) - BAR_GAP, layout.plot.right + MARKER_INSET);
  if (right <= left) {
    return null;
  }
  const top = layout.timeAxisTop - BAR_HEIGHT;
  const label = [formatter.formatDose(period.doseMg), formatter.formatNumber(period.doseMg)].find(
    (text) => measureLabelWidth(text, font) + 2 * LABEL_PADDING <= right - left,
  );
  return (
    <>
      <RoundedRect
        x={left}
        y={top}
        width={right - left}
        height={BAR_HEIGHT}
        r={BAR_RADIUS}
        color={isHighlighted ? colors.dose : colors.doseMuted}
      />
      {label !== undefined && (
        <CanvasLabel
          text={label}
          x={left + LABEL_PADDING}
          centerY={top + BAR_HEIGHT / 2}
          color={isHighlighted ? colors.onDose : colors.dose}
          font={font}
        />
      )}
    </>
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
  const { dosePeriods } = context.frame;
  const highlightedPeriod = findDosePeriod(dosePeriods, selectedDay ?? context.model.today);
  return (
    <>
      <InjectionMarkers {...context} />
      {dosePeriods.map((period, index) => (
        <DosePeriodBar
          key={index}
          {...context}
          period={period}
          isHighlighted={period === highlightedPeriod}
        />
      ))}
    </>
  );
}
