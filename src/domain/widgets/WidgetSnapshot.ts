import type { EpochDay } from '../dates/epochDay';
import type { DayCounter } from '../doses/doseSchedule';
import type { QuantityPart } from '../format/createWeightFormatter';
import type { TrendCurve } from '../weight/buildTrendPath';

// WidgetSnapshot.swift and WidgetSnapshot.kt decode these types from JSON.

export interface WidgetWeight {
  /** The date or period of `headline`: `Today`, `Jan 8` or `This week`. */
  caption: string;
  /** The latest weight or, while that is hidden, the weekly change. */
  headline: QuantityPart[];
  detail: string;
  isDetailHighlighted: boolean;
  /**
   * Quadratic curves in a unit square whose origin is the top left corner. The line starts at the
   * first control point. Empty with fewer than two days of data.
   */
  trendCurves: TrendCurve[];
}

/** The widget computes the day number as `max(today - startDay + 1, 1)`. */
export interface WidgetCounter extends Pick<DayCounter, 'kind' | 'startDay'> {
  label: string;
}

export interface WidgetContent {
  /** The content applies from this day until the next content's `startDay`. */
  startDay: EpochDay;
  weight?: WidgetWeight;
  counter?: WidgetCounter;
  /** Replaces the counter widget's built-in empty text, which does not mention medication. */
  emptyCounterText?: string;
}

export interface WidgetSnapshot {
  /** Ordered by `startDay`. The first also applies to earlier days. Empty without a profile. */
  timeline: WidgetContent[];
}
