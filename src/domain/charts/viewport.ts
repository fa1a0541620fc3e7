import { addMonths } from '../dates/calendar';
import { DAYS_PER_WEEK, type DayRange, type EpochDay } from '../dates/epochDay';
import { clampValue } from '../math';

export const MIN_VIEWPORT_DAYS = DAYS_PER_WEEK;
/** The days of projection that a preset shows, relative to its days of history. */
const PROJECTION_TO_HISTORY_RATIO = 0.25;

const RANGE_PRESETS = ['1M', '3M', '6M', '1Y', 'All'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];
export const PRESET_OPTIONS = RANGE_PRESETS.map((preset) => ({ value: preset, label: preset }));

const PRESET_MONTH_COUNTS = { '1M': 1, '3M': 3, '6M': 6, '1Y': 12 };

/** The visible days. Both ends can be fractional. */
export type Viewport = DayRange;

export function getSpanDays({ startDay, endDay }: Viewport): number {
  return endDay - startDay;
}

/** `fraction` is 0 at the left edge and 1 at the right edge. */
export function getDayAtFraction(viewport: Viewport, fraction: number): number {
  return viewport.startDay + fraction * getSpanDays(viewport);
}

export function getPresetViewport(
  preset: RangePreset,
  bounds: DayRange,
  today: EpochDay,
): Viewport {
  if (preset === 'All') {
    return bounds;
  }
  const startDay = Math.max(addMonths(today, -PRESET_MONTH_COUNTS[preset]), bounds.startDay);
  const projectionDayCount = Math.round((today - startDay) * PROJECTION_TO_HISTORY_RATIO);
  return { startDay, endDay: Math.min(today + projectionDayCount, bounds.endDay) };
}

/** An end that reaches a bound equals it exactly, so rounding never hides the day on that bound. */
function fitIntoBounds(startDay: number, spanDays: number, bounds: DayRange): Viewport {
  if (spanDays >= getSpanDays(bounds)) {
    return bounds;
  }
  if (startDay + spanDays >= bounds.endDay) {
    return { startDay: bounds.endDay - spanDays, endDay: bounds.endDay };
  }
  const fittedStartDay = Math.max(startDay, bounds.startDay);
  return { startDay: fittedStartDay, endDay: fittedStartDay + spanDays };
}

/** A positive `dayCount` moves to later days. */
export function shiftViewport(viewport: Viewport, dayCount: number, bounds: DayRange): Viewport {
  return fitIntoBounds(viewport.startDay + dayCount, getSpanDays(viewport), bounds);
}

/** A `scale` above 1 zooms in. The day at `focalFraction` of the width keeps its position. */
export function zoomViewport(
  viewport: Viewport,
  { scale, focalFraction }: { scale: number; focalFraction: number },
  bounds: DayRange,
): Viewport {
  const spanDays = clampValue(
    getSpanDays(viewport) / scale,
    MIN_VIEWPORT_DAYS,
    getSpanDays(bounds),
  );
  const focalDay = getDayAtFraction(viewport, focalFraction);
  return fitIntoBounds(focalDay - focalFraction * spanDays, spanDays, bounds);
}

/** Moves `viewport` the shortest distance at which it includes `day`. */
export function revealDay(viewport: Viewport, day: EpochDay): Viewport {
  const spanDays = getSpanDays(viewport);
  if (day < viewport.startDay) {
    return { startDay: day, endDay: day + spanDays };
  }
  return day > viewport.endDay ? { startDay: day - spanDays, endDay: day } : viewport;
}
