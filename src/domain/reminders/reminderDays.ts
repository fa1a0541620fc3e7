import { getWeekday } from '../dates/calendar';
import { listDays, toEpochDay, type EpochDay } from '../dates/epochDay';
import { getLocalTime, type Timestamp } from '../dates/timestamp';
import { getDailyLogDay } from '../doses/dayRecords';
import { getDoseSchedule, getEffectiveStopDay } from '../doses/doseSchedule';
import { getInjectionDay } from '../records/injection';
import type { Journal } from '../records/journal';
import type { Reminder, ReminderKind, ReminderSchedule } from '../records/reminder';
import { getWeighInDay } from '../records/weighIn';
import { getCurrentTaper, isCheckInOffered, type DoseHistory } from '../taper/taperStatus';

const LOOKAHEAD_DAY_COUNT = 365;

/** The records that decide on which days a reminder is due. */
export interface ReminderHistory extends DoseHistory, Pick<Journal, 'weighIns' | 'taperCheckIns'> {
  doseIntervalDays: number;
}

export type ReminderRule = Pick<Reminder, 'kind' | 'schedule' | 'time'>;

/** Repeats at each multiple of the interval, so an unlogged injection does not end the series. */
function isDoseIntervalDay(history: ReminderHistory, day: EpochDay): boolean {
  const lastInjection = history.injections.at(-1);
  if (!lastInjection) {
    return false;
  }
  const { intervalDays } = getDoseSchedule(history, history.doseIntervalDays, day);
  const elapsedDayCount = day - getInjectionDay(lastInjection);
  return elapsedDayCount > 0 && elapsedDayCount % intervalDays === 0;
}

function isScheduledDay(
  schedule: ReminderSchedule,
  history: ReminderHistory,
  day: EpochDay,
): boolean {
  switch (schedule.type) {
    case 'daily':
      return true;
    case 'weekly':
      return getWeekday(day) === schedule.weekday;
    case 'doseInterval':
      return isDoseIntervalDay(history, day);
  }
}

/** `records` are oldest first, so the search for today or a later `day` ends at once. */
function hasRecordOnDay<Item>(
  records: readonly Item[],
  day: EpochDay,
  getDay: (record: Item) => EpochDay,
): boolean {
  const latestRecord = records.findLast((record) => getDay(record) <= day);
  return latestRecord !== undefined && getDay(latestRecord) === day;
}

/** True if an entry of `kind` applies to `day` and does not exist yet. */
function isEntryPending(kind: ReminderKind, history: ReminderHistory, day: EpochDay): boolean {
  switch (kind) {
    case 'weighIn':
      return !hasRecordOnDay(history.weighIns, day, getWeighInDay);
    case 'shot':
      return (
        day <= (getEffectiveStopDay(history, day) ?? Infinity) &&
        !hasRecordOnDay(history.injections, day, getInjectionDay)
      );
    case 'taper':
      return (
        isCheckInOffered(getCurrentTaper(history, day)) &&
        !hasRecordOnDay(history.taperCheckIns, day, getDailyLogDay)
      );
  }
}

/** Returns the days on which `rule` is due, from `today` to a year later. */
export function listReminderDays(
  rule: ReminderRule,
  history: ReminderHistory,
  today: EpochDay,
): EpochDay[] {
  return listDays({ startDay: today, endDay: today + LOOKAHEAD_DAY_COUNT }).filter(
    (day) => isScheduledDay(rule.schedule, history, day) && isEntryPending(rule.kind, history, day),
  );
}

export function findNextReminderDay(
  rule: ReminderRule,
  history: ReminderHistory,
  now: Timestamp,
): EpochDay | undefined {
  const today = toEpochDay(now);
  return listReminderDays(rule, history, today).find(
    (day) => day > today || rule.time > getLocalTime(now),
  );
}
