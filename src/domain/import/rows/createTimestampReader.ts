import { MS_PER_DAY, toEpochDay, toLocalDate, type EpochDay } from '../../dates/epochDay';
import {
  formatUtcOffset,
  MS_PER_MINUTE,
  resolveOffsetMinutes,
  toEpochMs,
  type Timestamp,
  type TimeZone,
} from '../../dates/timestamp';
import { parseDate } from '../cells/parseDate';
import { parseTime, parseUtcOffset, type TimeOfDay } from '../cells/parseTime';
import { findPreset } from '../mapping/findPreset';
import type { Mapping } from '../mapping/mapping';
import { memoizeByKey } from '../memoizeByKey';
import { hasWordFrom } from '../table/columns';
import { getCell, type Row, type Table } from '../table/table';
import { UTC_WORDS } from '../vocabulary/words';
import { createCellError, type CellError } from './cellError';

const NOON_MS = MS_PER_DAY / 2;
const DIGIT_PATTERN = /[\d０-９]/;
const TWO_DIGIT_TEXTS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));

export interface TimeContext {
  now: Timestamp;
  timeZone: TimeZone;
}

interface RecordTimestamp {
  timestamp: Timestamp;
  isDateOnly: boolean;
}

/** `timeCell` is used if `dateCell` has no time of its own, or midnight. */
export type ReadTimestamp = (
  row: Row,
  dateCell: string,
  timeCell: string,
) => RecordTimestamp | CellError;

function formatClockTime(secondOfDay: number): string {
  const hours = TWO_DIGIT_TEXTS[Math.floor(secondOfDay / 3600)];
  const minutes = TWO_DIGIT_TEXTS[Math.floor(secondOfDay / 60) % 60];
  return `${hours}:${minutes}:${TWO_DIGIT_TEXTS[secondOfDay % 60]}`;
}

export function createTimestampReader(
  table: Table,
  { columns, dateOrder }: Mapping,
  { now, timeZone }: TimeContext,
): ReadTimestamp {
  const nowMs = toEpochMs(now);
  const tomorrowMs = (toEpochDay(now) + 1) * MS_PER_DAY;
  const isUtc =
    findPreset(table)?.isUtc ||
    [columns.date, columns.time].some((column) => column && hasWordFrom(column, UTC_WORDS));
  const getTime = memoizeByKey(parseTime);
  const getLocalDate = memoizeByKey(toLocalDate);
  const getOffsetText = memoizeByKey(formatUtcOffset);
  const getOffsetMinutes = memoizeByKey(parseUtcOffset);
  const getMidnightOffset = memoizeByKey((day: EpochDay) =>
    resolveOffsetMinutes(day * MS_PER_DAY, timeZone),
  );

  /** A time zone lookup is a platform call, so only a day with a transition has one per row. */
  function getPhoneOffset(wallClockMs: number): number {
    const day = Math.floor(wallClockMs / MS_PER_DAY);
    const offsetMinutes = getMidnightOffset(day);
    return offsetMinutes === getMidnightOffset(day + 1)
      ? offsetMinutes
      : resolveOffsetMinutes(wallClockMs, timeZone);
  }

  /** A UTC time takes the offset of its row, or else that of the phone. */
  function resolveLocalTime(
    row: Row,
    writtenMs: number,
    time: TimeOfDay | undefined,
  ): { wallClockMs: number; offsetMinutes: number } {
    const rowOffset = columns.utcOffset && getOffsetMinutes(getCell(row, columns.utcOffset));
    if (time && (time.offsetMinutes === 0 || (isUtc && time.offsetMinutes === undefined))) {
      const offsetMinutes = rowOffset ?? timeZone.getUtcOffsetMinutes(writtenMs);
      return { wallClockMs: writtenMs + offsetMinutes * MS_PER_MINUTE, offsetMinutes };
    }
    return {
      wallClockMs: writtenMs,
      offsetMinutes: time?.offsetMinutes ?? rowOffset ?? getPhoneOffset(writtenMs),
    };
  }

  return (row, dateCell, timeCell) => {
    const date = dateOrder
      ? parseDate(dateCell, dateOrder)
      : (parseDate(dateCell, 'dmy') ?? parseDate(dateCell, 'mdy'));
    if (!date) {
      return createDateError(dateCell);
    }
    // A time cell without a digit, such as `morning`, leaves the record date-only.
    const usesTimeCell = !date.time?.secondOfDay && DIGIT_PATTERN.test(timeCell);
    const time = usesTimeCell ? getTime(timeCell) : date.time;
    if (usesTimeCell && !time) {
      return createCellError(timeCell, 'isn’t a time of day.');
    }

    const writtenMs = date.day * MS_PER_DAY + (time ? time.secondOfDay * 1000 : NOON_MS);
    const { wallClockMs, offsetMinutes } = resolveLocalTime(row, writtenMs, time);
    if (wallClockMs >= tomorrowMs && wallClockMs - offsetMinutes * MS_PER_MINUTE > nowMs) {
      return createCellError(dateCell, 'is in the future.');
    }
    const day = Math.floor(wallClockMs / MS_PER_DAY);
    const clockText = formatClockTime((wallClockMs - day * MS_PER_DAY) / 1000);
    return {
      timestamp: `${getLocalDate(day)}T${clockText}${getOffsetText(offsetMinutes)}`,
      isDateOnly: !time,
    };
  };
}

export function createDateError(cell: string): CellError {
  return cell === ''
    ? { message: 'The date is missing.' }
    : createCellError(cell, 'isn’t a valid date with a day, month and year.');
}
