import { MS_PER_DAY, type EpochDay } from '../../dates/epochDay';
import { readWallClockMs } from '../../dates/readWallClockMs';
import { MONTH_BY_NAME, WEEKDAY_WORDS } from '../vocabulary/calendarNames';
import { DAY_PART_WORDS } from '../vocabulary/words';
import { normalizeCell } from './cellText';
import { parseTime, type TimeOfDay } from './parseTime';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

interface ParsedDate {
  day: EpochDay;
  time: TimeOfDay | undefined;
}

const MAX_CELL_LENGTH = 80;
const MIN_YEAR = 1900;
/** As in POSIX `strptime`, 69 is 1969 and 68 is 2068. */
const CENTURY_PIVOT = 69;
const SECONDS_PER_DAY = MS_PER_DAY / 1000;
/** A spreadsheet's serial number for 1970-01-01. */
const EPOCH_SERIAL_NUMBER = 25_569;

/** The fast path for the most common format. It omits the days that a month can lack. */
const PLAIN_ISO_PATTERN =
  /^20\d\d-(?!02-29|02-30)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|30)[T ](?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?Z?$/;
/** Ten digits of seconds, alone or continued as milliseconds, microseconds or nanoseconds. */
const EPOCH_PATTERN = /^([12]\d{9})(?:\d{3}){0,3}(?:\.\d+)?$/;
const SERIAL_NUMBER_PATTERN = /^(?:3[7-9]|[45]\d)\d{3}(?:[.,]\d+)?$/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[t _]?(\d\d)(\d\d)(\d\d)?)?(?!\d)(?:\.0$)?/;
const TIME_PREFIX_PATTERN = /^[ ,._@-]*(?:t(?=\d)|at |um |om |a las? |a )?/;
const LEADING_TIME_PATTERN = /^(\d\d?:[\d:]+(?: ?[ap]m)?),? +(.+)$/;
const LEADING_WORD_PATTERN = /^([a-z]+)[., ]+/;
const YEAR_FIRST_PATTERN = /^\d{4}/;
const DAY_AND_MONTH_PATTERN = /^(?:\d\d?:[\d:]+\D)?\D*(\d\d?)[-/.\s]+(\d\d?)[-/.\s]/;

/** Each pattern captures the three parts of the date, then the rest of the cell. */
const DATE_FORMATS: { pattern: RegExp; order?: DateOrder | 'ymd' }[] = [
  { pattern: /^(\d{4})[-/. ]+(\d\d?|[a-z]+)[-/. ]+(\d\d?)(?![\d:])(.*)$/, order: 'ymd' },
  { pattern: /^(\d\d?)[-/. ] ?(\d\d?)[-/. ][ ']?(\d{4}|\d\d)(?![\d:])(.*)$/ },
  {
    pattern:
      /^(\d\d?)(?:st|nd|rd|th|er)?[-/. ]*(?:de |of )?([a-z]+)[-/.,' ]*(?:del? )?(\d{4}|\d\d)(?![\d:])(.*)$/,
    order: 'dmy',
  },
  {
    pattern: /^([a-z]+)[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/.,' ]+(\d{4}|\d\d)(?![\d:])(.*)$/,
    order: 'mdy',
  },
];

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) {
    return year;
  }
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

function parseCalendarDay(yearText = '', monthText = '', dayText = ''): EpochDay | undefined {
  const year = parseYear(yearText);
  const month = Number(monthText) || (MONTH_BY_NAME.get(monthText) ?? 0);
  const dayOfMonth = Number(dayText);
  if (year < MIN_YEAR || month < 1 || month > 12 || dayOfMonth < 1) {
    return undefined;
  }
  const epochMs = Date.UTC(year, month - 1, dayOfMonth);
  return dayOfMonth <= 28 || epochMs < Date.UTC(year, month, 1) ? epochMs / MS_PER_DAY : undefined;
}

function isWeekdayOrDayPart(text: string): boolean {
  const word = text.replace(/[().]/g, '');
  return WEEKDAY_WORDS.has(word) || DAY_PART_WORDS.has(word);
}

function parseFormattedDate(text: string, dateOrder: DateOrder): ParsedDate | undefined {
  for (const { pattern, order = dateOrder } of DATE_FORMATS) {
    const match = pattern.exec(text);
    if (match) {
      const day = parseCalendarDay(
        match[order.indexOf('y') + 1],
        match[order.indexOf('m') + 1],
        match[order.indexOf('d') + 1],
      );
      const timeText = match[4] && match[4].replace(TIME_PREFIX_PATTERN, '');
      const time = timeText ? parseTime(timeText) : undefined;
      const isRestValid = !timeText || time || isWeekdayOrDayPart(timeText);
      return day !== undefined && isRestValid ? { day, time } : undefined;
    }
  }
  return undefined;
}

function splitSeconds(totalSeconds: number, offsetMinutes: number | undefined): ParsedDate {
  return {
    day: Math.floor(totalSeconds / SECONDS_PER_DAY),
    time: { secondOfDay: totalSeconds % SECONDS_PER_DAY, offsetMinutes },
  };
}

function parseNumericDate(text: string): ParsedDate | undefined {
  const epoch = EPOCH_PATTERN.exec(text);
  if (epoch) {
    return splitSeconds(Number(epoch[1]), 0);
  }
  if (!SERIAL_NUMBER_PATTERN.test(text)) {
    return undefined;
  }
  const day = Number(text.replace(',', '.')) - EPOCH_SERIAL_NUMBER;
  return Number.isInteger(day)
    ? { day, time: undefined }
    : splitSeconds(Math.round(day * SECONDS_PER_DAY), undefined);
}

function removeWeekday(text: string): string {
  return text.replace(LEADING_WORD_PATTERN, (prefix, word: string) =>
    WEEKDAY_WORDS.has(word) ? '' : prefix,
  );
}

/** Adds separators to `20260314` and `20260314T0705`. */
function expandCompactDate(text: string): string {
  const match = COMPACT_PATTERN.exec(text);
  if (!match) {
    return text;
  }
  const timeText = match.slice(4).filter(Boolean).join(':');
  return `${match.slice(1, 4).join('-')} ${timeText}${text.slice(match[0].length)}`;
}

/** Reads a date with an optional time. `dateOrder` applies only to dates such as `03/04/2026`. */
export function parseDate(cell: string, dateOrder: DateOrder): ParsedDate | undefined {
  if (PLAIN_ISO_PATTERN.test(cell)) {
    return splitSeconds(readWallClockMs(cell) / 1000, cell.endsWith('Z') ? 0 : undefined);
  }
  if (cell.length > MAX_CELL_LENGTH) {
    return undefined;
  }
  const text = normalizeCell(cell);
  return (
    parseFormattedDate(text, dateOrder) ??
    parseNumericDate(text) ??
    parseFormattedDate(expandCompactDate(text), dateOrder) ??
    parseFormattedDate(removeWeekday(text), dateOrder) ??
    parseFormattedDate(text.replace(LEADING_TIME_PATTERN, '$2 $1'), dateOrder)
  );
}

/** Returns the first two numbers of a date whose meaning depends on the DateOrder. */
export function readDayAndMonth(cell: string): [number, number] | undefined {
  const match = !YEAR_FIRST_PATTERN.test(cell) && DAY_AND_MONTH_PATTERN.exec(normalizeCell(cell));
  return match ? [Number(match[1]), Number(match[2])] : undefined;
}

export function isDateCell(cell: string): boolean {
  return DATE_ORDERS.some((dateOrder) => parseDate(cell, dateOrder) !== undefined);
}
