import { addMonths, formatEpochDay, getWeekStart, getYear, type Weekday } from '../dates/calendar';
import { isDayInRange, type EpochDay } from '../dates/epochDay';
import type { AxisTick } from './valueAxis';
import { getSpanDays, type Viewport } from './viewport';

const DAY_STEPS = [1, 2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6];
const MONTHS_PER_YEAR = 12;
const MEAN_DAYS_PER_MONTH = 365.25 / MONTHS_PER_YEAR;

/** The widest label (`May 28`, or `2028` among months) plus a margin, in multiples of the font size. */
const DAY_LABEL_WIDTH_EM = 4.6;
const MONTH_LABEL_WIDTH_EM = 3.2;

interface TimeTickOptions {
  /** The width of the axis, in multiples of the font size. */
  axisWidthEm: number;
  firstWeekday: Weekday;
  formatDay: (day: EpochDay) => string;
}

/** Returns the multiples of `step` from the last one up to `minimum` to the first one from `maximum`. */
function listEnclosingMultiples(step: number, minimum: number, maximum: number): number[] {
  const firstFactor = Math.floor(minimum / step);
  const length = Math.ceil(maximum / step) - firstFactor + 1;
  return Array.from({ length }, (_, index) => (firstFactor + index) * step);
}

function listDayTicks(viewport: Viewport, stepDays: number, options: TimeTickOptions): AxisTick[] {
  const originDay = getWeekStart(0, options.firstWeekday);
  return listEnclosingMultiples(
    stepDays,
    viewport.startDay - originDay,
    viewport.endDay - originDay,
  ).map((offset) => ({ value: originDay + offset, label: options.formatDay(originDay + offset) }));
}

function listMonthTicks({ startDay, endDay }: Viewport, minStepDays: number): AxisTick[] {
  const minStepMonths = minStepDays / MEAN_DAYS_PER_MONTH;
  const stepMonths =
    MONTH_STEPS.find((step) => step >= minStepMonths) ??
    Math.ceil(minStepMonths / MONTHS_PER_YEAR) * MONTHS_PER_YEAR;
  return listEnclosingMultiples(
    stepMonths,
    startDay / MEAN_DAYS_PER_MONTH,
    endDay / MEAN_DAYS_PER_MONTH,
  ).map((monthsSinceEpoch) => {
    const day = addMonths(0, monthsSinceEpoch);
    const isJanuary = monthsSinceEpoch % MONTHS_PER_YEAR === 0;
    return { value: day, label: isJanuary ? String(getYear(day)) : formatEpochDay(day, 'MMM') };
  });
}

/** Returns the densest calendar ticks whose labels do not overlap. Panning keeps them on their days. */
export function listTimeTicks(viewport: Viewport, options: TimeTickOptions): AxisTick[] {
  const daysPerEm = getSpanDays(viewport) / options.axisWidthEm;
  const stepDays = DAY_STEPS.find((step) => step >= daysPerEm * DAY_LABEL_WIDTH_EM);
  const ticks =
    stepDays === undefined
      ? listMonthTicks(viewport, daysPerEm * MONTH_LABEL_WIDTH_EM)
      : listDayTicks(viewport, stepDays, options);
  return ticks.filter(({ value }) => isDayInRange(value, viewport));
}
