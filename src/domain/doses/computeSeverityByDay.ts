import { DAYS_PER_WEEK, toEpochDay } from '../dates/epochDay';
import { computeMean } from '../math';
import { getInjectionDay } from '../records/injection';
import type { Journal } from '../records/journal';
import type { Tag } from '../records/tag';
import { sliceByDayRange } from '../sortedArrays';
import { getDailyLogDay } from './dayRecords';
import { getSeverity, listSymptomTags, type LoggedSymptoms } from './symptoms';

const RECENT_INJECTION_COUNT = 12;
const MAX_DAY_COUNT = 14;

export interface SeverityRow {
  tag: Tag;
  /** Index 0 is the day of an injection. Undefined where the symptom was never logged. */
  meanSeverities: (number | undefined)[];
}

export interface SeverityByDay {
  injectionCount: number;
  /** The length of each row: the lesser of 7 and the interval, or up to 14 to cover every log. */
  dayCount: number;
  rows: SeverityRow[];
}

interface IndexedLog {
  /** The number of days from the latest injection on or before the log's date. */
  dayIndex: number;
  symptoms: LoggedSymptoms;
}

type SeverityRecords = Pick<Journal, 'injections' | 'sideEffectLogs' | 'tags'>;

function indexLogs(
  injections: Journal['injections'],
  logs: Journal['sideEffectLogs'],
): IndexedLog[] {
  const injectionDays = injections.map(getInjectionDay);
  return injectionDays.flatMap((startDay, index) => {
    const nextInjectionDay = injectionDays[index + 1] ?? Infinity;
    const endDay = Math.min(nextInjectionDay, startDay + MAX_DAY_COUNT) - 1;
    return sliceByDayRange(logs, { startDay, endDay }, getDailyLogDay).map(
      ({ date, symptoms }) => ({ dayIndex: toEpochDay(date) - startDay, symptoms }),
    );
  });
}

function computeMeanSeverity(logs: IndexedLog[], tag: Tag, dayIndex: number): number | undefined {
  const severities = logs
    .filter((log) => log.dayIndex === dayIndex)
    .flatMap(({ symptoms }) => getSeverity(symptoms, tag.id) ?? []);
  return severities.length > 0 ? computeMean(severities) : undefined;
}

/** Averages each logged symptom by the number of days since an injection, over the last 12. */
export function computeSeverityByDay(
  { injections, sideEffectLogs, tags }: SeverityRecords,
  doseIntervalDays: number,
): SeverityByDay {
  const recentInjections = injections.slice(-RECENT_INJECTION_COUNT);
  const logs = indexLogs(recentInjections, sideEffectLogs);
  const minDayCount = Math.min(doseIntervalDays, DAYS_PER_WEEK);
  const dayCount = Math.max(minDayCount, ...logs.map(({ dayIndex }) => dayIndex + 1));
  const rows = listSymptomTags(tags)
    .map((tag) => ({
      tag,
      meanSeverities: Array.from({ length: dayCount }, (_, dayIndex) =>
        computeMeanSeverity(logs, tag, dayIndex),
      ),
    }))
    .filter(({ meanSeverities }) => meanSeverities.some((severity) => severity !== undefined));
  return { injectionCount: recentInjections.length, dayCount, rows };
}
