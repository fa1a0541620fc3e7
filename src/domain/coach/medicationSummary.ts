import { toEpochDay } from '../dates/epochDay';
import { formatSeverity, getSeverity, listSymptomTags } from '../doses/symptoms';
import { computeMean } from '../math';
import { getInjectionDay } from '../records/injection';
import { MAX_HUNGER, type TaperCheckIn } from '../records/taperCheckIn';
import type { CoachRecords } from './coachRecords';
import { SECTION_LABELS } from './coachSections';
import type { SummaryFormatter, SummaryTable } from './summaryTable';

/** Keeps the card readable at a glance for any range. The CSV has every record. */
const MAX_ROW_COUNT = 5;

/** Lists the latest dose periods, oldest first. */
export function buildDoseTable(
  { dosePeriods, injections }: CoachRecords,
  formatter: SummaryFormatter,
): SummaryTable | undefined {
  const lastInjection = injections.at(-1);
  if (!lastInjection) {
    return undefined;
  }
  const { formatCount, formatDose, formatSummaryDate, formatSummaryRange } = formatter;
  const omittedCount = dosePeriods.length - MAX_ROW_COUNT;
  return {
    title: SECTION_LABELS.doses,
    caption: `Last shot ${formatSummaryDate(getInjectionDay(lastInjection))}`,
    rows: dosePeriods.slice(-MAX_ROW_COUNT).map((period) => ({
      label: `${period.drug} ${formatDose(period.doseMg)}`,
      detail: formatSummaryRange(period),
      value: formatCount(period.injectionCount, 'shot'),
    })),
    footnote:
      omittedCount > 0
        ? `${formatCount(omittedCount, 'earlier dose period')} in the CSV`
        : undefined,
  };
}

/** Lists symptoms by their worst severity, so that a rare severe one is never cut off. */
export function buildSideEffectTable(
  { sideEffectLogs, tags }: CoachRecords,
  { formatCount }: SummaryFormatter,
): SummaryTable | undefined {
  if (sideEffectLogs.length === 0) {
    return undefined;
  }
  const symptoms = listSymptomTags(tags)
    .map(({ id, label }) => {
      const severities = sideEffectLogs
        .map((log) => getSeverity(log.symptoms, id) ?? 0)
        .filter((severity) => severity > 0);
      const maxSeverity = Math.max(0, ...new Set(severities));
      return {
        label,
        dayCount: severities.length,
        maxSeverity,
        maxSeverityDayCount: severities.filter((severity) => severity === maxSeverity).length,
      };
    })
    .filter(({ dayCount }) => dayCount > 0)
    .sort(
      (first, second) => second.maxSeverity - first.maxSeverity || second.dayCount - first.dayCount,
    );

  const table = {
    title: SECTION_LABELS.sideEffects,
    caption: `${formatCount(sideEffectLogs.length, 'day')} logged`,
    rows: symptoms.slice(0, MAX_ROW_COUNT).map((symptom) => ({
      label: symptom.label,
      detail: `${formatSeverity(symptom.maxSeverity)} on ${formatCount(symptom.maxSeverityDayCount, 'day')}`,
      value: `${formatCount(symptom.dayCount, 'day')} in all`,
      barFraction: symptom.dayCount / sideEffectLogs.length,
    })),
  };
  const omittedCount = symptoms.length - MAX_ROW_COUNT;
  if (omittedCount > 0) {
    return { ...table, footnote: `${formatCount(omittedCount, 'more symptom')} in the CSV` };
  }
  return symptoms.length === 0 ? { ...table, footnote: 'None on the days logged' } : table;
}

export function buildCheckInTable(
  { taperCheckIns }: CoachRecords,
  formatter: SummaryFormatter,
): SummaryTable | undefined {
  const lastCheckIn = taperCheckIns.at(-1);
  if (!lastCheckIn) {
    return undefined;
  }
  const { formatCount, formatDecimal, formatSummaryDate } = formatter;
  const meanHunger = computeMean(taperCheckIns.map(({ hunger }) => hunger));
  const formatDayCount = (answer: TaperCheckIn['stability']): string =>
    formatCount(taperCheckIns.filter(({ stability }) => stability === answer).length, 'day');

  return {
    title: SECTION_LABELS.taperCheckIns,
    caption: `${formatCount(taperCheckIns.length, 'day')} logged`,
    rows: [
      {
        label: 'Average hunger',
        detail: `Latest ${lastCheckIn.hunger}, on ${formatSummaryDate(toEpochDay(lastCheckIn.date))}`,
        value: `${formatDecimal(meanHunger, 1)} of ${MAX_HUNGER}`,
      },
      {
        label: 'Weight stable',
        detail: `Up ${formatDayCount('up')}, down ${formatDayCount('down')}`,
        value: formatDayCount('stable'),
      },
    ],
  };
}
