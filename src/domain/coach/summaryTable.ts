import type { DayRange, EpochDay } from '../dates/epochDay';
import type { Formatter } from '../format/createFormatter';

const DAYS_PER_YEAR = 365;

export interface SummaryRow {
  label: string;
  detail: string;
  value: string;
  /** From 0 to 1. Draws a bar beside the value. */
  barFraction?: number;
}

export interface SummaryTable {
  title: string;
  caption?: string;
  rows: SummaryRow[];
  footnote?: string;
}

export interface SummaryFormatter extends Formatter {
  formatSummaryDate: (day: EpochDay) => string;
  formatSummaryRange: (range: DayRange) => string;
}

export function joinDateRange(
  { startDay, endDay }: DayRange,
  formatDay: (day: EpochDay) => string,
): string {
  return startDay === endDay
    ? formatDay(startDay)
    : `${formatDay(startDay)} to ${formatDay(endDay)}`;
}

/**
 * The card is read on a later day, so its dates are never relative to today. They have a year when
 * `range`, which the card's header states in full, does not determine it.
 */
export function createSummaryFormatter(formatter: Formatter, range: DayRange): SummaryFormatter {
  const formatSummaryDate =
    range.endDay - range.startDay < DAYS_PER_YEAR
      ? formatter.formatDateWithoutYear
      : formatter.formatDateWithYear;
  return {
    ...formatter,
    formatSummaryDate,
    formatSummaryRange: (dayRange) => joinDateRange(dayRange, formatSummaryDate),
  };
}
