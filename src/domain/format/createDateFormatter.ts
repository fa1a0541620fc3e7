import { formatEpochDay, getYear, getYearRange } from '../dates/calendar';
import { DAYS_PER_WEEK, isDayInRange, type DayRange, type EpochDay } from '../dates/epochDay';
import type { LocalTime } from '../dates/timestamp';
import type { Region } from './region';

const MAX_RELATIVE_DAY_COUNT = 13;
const MAX_RELATIVE_WEEK_COUNT = 12;

export interface DateFormatter {
  /** `Jan 8`, with the year if it is not the current one. */
  formatDate: (day: EpochDay) => string;
  /** `Jan 8, 2027`. */
  formatDateWithYear: (day: EpochDay) => string;
  /** `Jan 8` in any year. */
  formatDateWithoutYear: (day: EpochDay) => string;
  /** `January 8`, with the year if it is not the current one. */
  formatLongDate: (day: EpochDay) => string;
  /** `Friday, January 8`, with the year if it is not the current one. */
  formatDateWithWeekday: (day: EpochDay) => string;
  /** `Today`, `Yesterday`, `Tomorrow`, or as formatDate. */
  formatRelativeDate: (day: EpochDay) => string;
  /** `Today`, `Yesterday`, `3 days ago`, `5 weeks ago`, or as formatDate. */
  formatElapsedDays: (day: EpochDay) => string;
  /** `January 2027`. */
  formatMonth: (day: EpochDay) => string;
  /** `Dec 1 to Dec 31, 2026` or `Jan 1 to today`. */
  formatDateRange: (range: DayRange) => string;
  /** `7:12 AM` or `07:12`. */
  formatTime: (time: LocalTime) => string;
}

export function createDateFormatter(region: Region, today: EpochDay): DateFormatter {
  const currentYearRange = getYearRange(getYear(today));
  const relativeDayNames = new Map([
    [today - 1, 'Yesterday'],
    [today, 'Today'],
    [today + 1, 'Tomorrow'],
  ]);

  function formatInRegion(day: EpochDay, monthToken: 'MMM' | 'MMMM', hasYear: boolean): string {
    const template = region.isMonthFirst
      ? `${monthToken} D${hasYear ? ', YYYY' : ''}`
      : `D ${monthToken}${hasYear ? ' YYYY' : ''}`;
    return formatEpochDay(day, template);
  }

  function formatDate(day: EpochDay): string {
    return formatInRegion(day, 'MMM', !isDayInRange(day, currentYearRange));
  }

  function formatLongDate(day: EpochDay): string {
    return formatInRegion(day, 'MMMM', !isDayInRange(day, currentYearRange));
  }

  function formatRelativeDate(day: EpochDay): string {
    return relativeDayNames.get(day) ?? formatDate(day);
  }

  function formatElapsedDays(day: EpochDay): string {
    const dayCount = today - day;
    const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
    if (dayCount <= 1 || weekCount > MAX_RELATIVE_WEEK_COUNT) {
      return formatRelativeDate(day);
    }
    return dayCount <= MAX_RELATIVE_DAY_COUNT ? `${dayCount} days ago` : `${weekCount} weeks ago`;
  }

  function formatDateRange({ startDay, endDay }: DayRange): string {
    if (startDay === endDay) {
      return formatDate(startDay);
    }
    if (endDay === today) {
      return `${formatDate(startDay)} to today`;
    }
    const spansYears = getYear(startDay) !== getYear(endDay);
    const endText = spansYears ? formatInRegion(endDay, 'MMM', true) : formatDate(endDay);
    return `${formatInRegion(startDay, 'MMM', spansYears)} to ${endText}`;
  }

  function formatTime(time: LocalTime): string {
    if (region.uses24HourClock) {
      return time;
    }
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  return {
    formatDate,
    formatDateWithYear: (day) => formatInRegion(day, 'MMM', true),
    formatDateWithoutYear: (day) => formatInRegion(day, 'MMM', false),
    formatLongDate,
    formatDateWithWeekday: (day) => `${formatEpochDay(day, 'dddd')}, ${formatLongDate(day)}`,
    formatRelativeDate,
    formatElapsedDays,
    formatMonth: (day) => formatEpochDay(day, 'MMMM YYYY'),
    formatDateRange,
    formatTime,
  };
}
