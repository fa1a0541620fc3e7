import type { EpochDay } from '../dates/epochDay';
import { getLocalTime } from '../dates/timestamp';
import type { Formatter } from '../format/createFormatter';
import type { Injection } from '../records/injection';
import type { DayCounter } from './doseSchedule';

export const DAY_COUNTER_LABELS: Record<DayCounter['kind'], string> = {
  sinceLastShot: 'since last shot',
  offGlp1: 'off GLP-1',
};

/** `Day 3 since last shot` or `Day 24 off GLP-1`. */
export function formatDayCounter({ kind, dayNumber }: DayCounter, formatter: Formatter): string {
  return `Day ${formatter.formatInteger(dayNumber)} ${DAY_COUNTER_LABELS[kind]}`;
}

/** `Every day` or `Every 10 days`. */
export function formatInterval(intervalDays: number): string {
  return intervalDays === 1 ? 'Every day' : `Every ${intervalDays} days`;
}

/** `Zepbound 7.5 mg`. */
export function formatDrugAndDose({ drug, doseMg }: Injection, formatter: Formatter): string {
  return `${drug} ${formatter.formatDose(doseMg)}`;
}

/** `8:05 PM · Left arm`. Empty for an injection with neither a time nor a site. */
export function formatTimeAndSite(
  { injectedAt, isDateOnly, site }: Injection,
  formatter: Formatter,
): string {
  const timeText = isDateOnly ? undefined : formatter.formatTime(getLocalTime(injectedAt));
  return [timeText, site].filter(Boolean).join(' · ');
}

/** `next Jan 13` or `next one today`. Undefined after `nextDay`: no dose is called late. */
export function formatNextInjection(
  nextDay: EpochDay | undefined,
  today: EpochDay,
  formatter: Formatter,
): string | undefined {
  if (nextDay === undefined || nextDay < today) {
    return undefined;
  }
  const dateText = formatter.formatRelativeDate(nextDay);
  return nextDay <= today + 1 ? `next one ${dateText.toLowerCase()}` : `next ${dateText}`;
}
