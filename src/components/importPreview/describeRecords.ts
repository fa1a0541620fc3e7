import { formatEpochDay } from '../../domain/dates/calendar';
import { toEpochDay } from '../../domain/dates/epochDay';
import type { Formatter } from '../../domain/format/createFormatter';
import type { ImportedRecords } from '../../domain/import/importedRecords';

const MAX_EXACT_RANGE_DAY_COUNT = 92;

/** `412 weigh-ins`, `3 shots` or `412 weigh-ins and 3 shots`. */
export function formatRecordCounts(
  { weighIns, injections }: ImportedRecords,
  { formatCount }: Formatter,
): string {
  const weighInText = formatCount(weighIns.length, 'weigh-in');
  const injectionText = formatCount(injections.length, 'shot');
  if (injections.length === 0) {
    return weighInText;
  }
  // The no-break space keeps the second count on the line of its noun.
  return weighIns.length === 0
    ? injectionText
    : `${weighInText} and ${injectionText.replace(' ', '\u00a0')}`;
}

/** `Mar 2024 to Jan 2027`, with days for a short range. Undefined without records. */
export function formatRecordRange(
  { weighIns, injections }: ImportedRecords,
  { formatDateRange }: Formatter,
): string | undefined {
  const timestamps = weighIns
    .map(({ measuredAt }) => measuredAt)
    .concat(injections.map(({ injectedAt }) => injectedAt));
  if (timestamps.length === 0) {
    return undefined;
  }
  const startDay = toEpochDay(timestamps.reduce((min, next) => (next < min ? next : min)));
  const endDay = toEpochDay(timestamps.reduce((max, next) => (next > max ? next : max)));
  return endDay - startDay < MAX_EXACT_RANGE_DAY_COUNT
    ? formatDateRange({ startDay, endDay })
    : `${formatEpochDay(startDay, 'MMM YYYY')} to ${formatEpochDay(endDay, 'MMM YYYY')}`;
}
