import { normalizeCell } from './cellText';

const MAX_OFFSET_HOURS = 14;

const CLOCK_PATTERN =
  /^(\d\d?)(?:(?:[:.]| ?[hu] ?)(\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)? *(?:([ap])\.? ?m\b\.?|(uhr|uur|hrs|h|u)\b)? *(.*)$/;
const OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-])(\d\d?)(?::?([0-5]\d))?(?: ?[([].*)?$/;
const UTC_PATTERN = /^(?:z|utc|gmt)$/;
/** Abbreviations such as `CST` name several zones, so the time is kept as wall-clock time. */
const ZONE_ABBREVIATION_PATTERN = /^(?:[a-z]{1,2}[sd]t|[cew]et|mes?z)$/;

export interface TimeOfDay {
  secondOfDay: number;
  /** Undefined for wall-clock time, and 0 for UTC. */
  offsetMinutes: number | undefined;
}

/** Reads `Z`, `+0530`, `-04:00` or `UTC+05:30` as minutes east of Greenwich. */
export function parseUtcOffset(cell: string): number | undefined {
  const text = normalizeCell(cell);
  const match = OFFSET_PATTERN.exec(text);
  if (!match || Number(match[2]) > MAX_OFFSET_HOURS) {
    return UTC_PATTERN.test(text) ? 0 : undefined;
  }
  const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0);
  return match[1] === '-' ? -minutes : minutes;
}

function convertTo24Hours(hour: number, meridiem: string | undefined): number | undefined {
  if (meridiem === 'a') {
    return hour <= 12 ? hour % 12 : undefined;
  }
  if (hour > 23) {
    return undefined;
  }
  return meridiem === 'p' ? (hour % 12) + 12 : hour;
}

/** Reads `07:05:27.250`, `7:05 AM`, `7h05` or `6:48 Uhr`, with an optional offset. */
export function parseTime(cell: string): TimeOfDay | undefined {
  const match = CLOCK_PATTERN.exec(normalizeCell(cell));
  // A bare number is no time, and `0.25` is a spreadsheet's fraction of a day.
  if (!match || !(match[2] ?? match[4] ?? match[5]) || cell.startsWith('0.')) {
    return undefined;
  }
  const hour = convertTo24Hours(Number(match[1]), match[4]);
  const minute = Number(match[2] ?? 0);
  const second = Number(match[3] ?? 0);
  if (hour === undefined || minute > 59 || second > 59) {
    return undefined;
  }

  const zoneText = match[6]?.replace(/^\((.+)\)$/, '$1');
  const offsetMinutes = zoneText ? parseUtcOffset(zoneText) : undefined;
  if (zoneText && offsetMinutes === undefined && !ZONE_ABBREVIATION_PATTERN.test(zoneText)) {
    return undefined;
  }
  return { secondOfDay: (hour * 60 + minute) * 60 + second, offsetMinutes };
}
