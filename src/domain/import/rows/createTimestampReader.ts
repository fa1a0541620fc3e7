import type { EpochDay } from '../../dates/epochDay';
import { MS_PER_MINUTE, type Timestamp, type TimeZone } from '../../dates/timestamp';
import {
  createRecordTime,
  MINUTES_PER_DAY,
  toRecordTime,
  type RecordTime,
} from '../../duplicates/recordTime';
import { parseDate } from '../cells/parseDate';
import { parseTime, parseUtcOffset, type TimeOfDay } from '../cells/parseTime';
import { findPreset } from '../mapping/findPreset';
import type { Mapping } from '../mapping/mapping';
import { memoizeByKey } from '../memoizeByKey';
import { hasWordFrom } from '../table/columns';
import type { Row, Table } from '../table/table';
import { UTC_WORDS } from '../vocabulary/words';
import { createOffsetResolver, createTimestampFormatter } from './cachedTimestamps';
import { createCellError, type CellError } from './cellError';
import { createColumnReader } from './createColumnReader';

const NOON_MINUTE = MINUTES_PER_DAY / 2;
const DIGIT_PATTERN = /[\d０-９]/;

export interface TimeContext {
  now: Timestamp;
  timeZone: TimeZone;
}

interface RecordTimestamp {
  timestamp: Timestamp;
  isDateOnly: boolean;
  recordTime: RecordTime;
}

/** `timeCell` is used if `dateCell` has no time of its own, or midnight. */
export type ReadTimestamp = (
  row: Row,
  dateCell: string,
  timeCell: string,
) => RecordTimestamp | CellError;

export function createTimestampReader(
  table: Table,
  { columns, dateOrder }: Mapping,
  { now, timeZone }: TimeContext,
): ReadTimestamp {
  const currentTime = toRecordTime(now);
  const isUtc =
    findPreset(table)?.isUtc ||
    [columns.date, columns.time].some((column) => column && hasWordFrom(column, UTC_WORDS));
  const getTime = memoizeByKey(parseTime);
  const readRowOffset = createColumnReader(columns.utcOffset, parseUtcOffset);
  const getPhoneOffset = createOffsetResolver(timeZone);
  const formatTimestamp = createTimestampFormatter();

  /** A UTC time takes the offset of its row, or else that of the phone. */
  function resolveRecordTime(row: Row, day: EpochDay, time: TimeOfDay | undefined): RecordTime {
    const writtenMinute =
      day * MINUTES_PER_DAY + (time ? Math.floor(time.secondOfDay / 60) : NOON_MINUTE);
    const rowOffset = readRowOffset(row);
    if (time && (time.offsetMinutes === 0 || (isUtc && time.offsetMinutes === undefined))) {
      const offsetMinutes =
        rowOffset ?? timeZone.getUtcOffsetMinutes(writtenMinute * MS_PER_MINUTE);
      return createRecordTime(writtenMinute + offsetMinutes, offsetMinutes, false);
    }
    const offsetMinutes = time?.offsetMinutes ?? rowOffset ?? getPhoneOffset(day, writtenMinute);
    return createRecordTime(writtenMinute, offsetMinutes, !time);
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

    const recordTime = resolveRecordTime(row, date.day, time);
    if (
      recordTime.localDay > currentTime.localDay &&
      recordTime.utcMinute > currentTime.utcMinute
    ) {
      return createCellError(dateCell, 'is in the future.');
    }
    const timestamp = formatTimestamp(recordTime, (time?.secondOfDay ?? 0) % 60);
    return { timestamp, isDateOnly: !time, recordTime };
  };
}

export function createDateError(cell: string): CellError {
  return cell === ''
    ? { message: 'The date is missing.' }
    : createCellError(cell, 'isn’t a valid date with a day, month and year.');
}
