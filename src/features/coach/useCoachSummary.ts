import { useMemo, useState } from 'react';
import { useProfile, useRecords, useWeightSeries } from '../../database/useJournal';
import {
  useDoseHistory,
  useMedicationRecords,
  useVisibleTags,
} from '../../database/useVisibleRecords';
import { getPresetViewport, type RangePreset } from '../../domain/charts/viewport';
import {
  getJournalRange,
  sliceCoachRecords,
  type CoachRecords,
  type CoachSource,
} from '../../domain/coach/coachRecords';
import {
  COACH_SECTIONS,
  DEFAULT_SECTIONS,
  findSectionsWithData,
  selectSections,
  type CoachSection,
  type SectionFlags,
} from '../../domain/coach/coachSections';
import type { DayRange } from '../../domain/dates/epochDay';
import { useToday } from '../../services/useToday';

export type RangeChoice = RangePreset | DayRange;

interface CoachSummary {
  journalRange: DayRange;
  rangeChoice: RangeChoice;
  setRangeChoice: (choice: RangeChoice) => void;
  /** Everything within the chosen range, whatever `sections` holds. */
  records: CoachRecords;
  sections: SectionFlags;
  /** The sections that have something to show. Empty for a range without records. */
  offeredSections: CoachSection[];
  toggleSection: (section: CoachSection) => void;
  hasContent: boolean;
}

function useCoachSource(): CoachSource {
  const { doseIntervalDays } = useProfile();
  const weighIns = useRecords('weighIns');
  const series = useWeightSeries();
  const history = useDoseHistory();
  const sideEffectLogs = useMedicationRecords('sideEffectLogs');
  const taperCheckIns = useMedicationRecords('taperCheckIns');
  const tags = useVisibleTags();
  return useMemo(
    () => ({ ...history, doseIntervalDays, series, sideEffectLogs, tags, taperCheckIns, weighIns }),
    [history, doseIntervalDays, series, sideEffectLogs, tags, taperCheckIns, weighIns],
  );
}

export function useCoachSummary(): CoachSummary {
  const source = useCoachSource();
  const today = useToday();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>('3M');
  const [sections, setSections] = useState(DEFAULT_SECTIONS);

  const journalRange = getJournalRange(source, today);
  const { startDay, endDay } =
    typeof rangeChoice === 'string'
      ? getPresetViewport(rangeChoice, journalRange, today)
      : rangeChoice;
  const records = useMemo(
    () => sliceCoachRecords(source, { startDay, endDay }),
    [source, startDay, endDay],
  );

  // The chart and the notes draw on the other sections, so they depend on the selection.
  const selectedData = findSectionsWithData(selectSections(records, sections));
  const isOffered = {
    ...findSectionsWithData(records),
    chart: selectedData.chart,
    notes: selectedData.notes,
  };

  return {
    journalRange,
    rangeChoice,
    setRangeChoice,
    records,
    sections,
    offeredSections: COACH_SECTIONS.filter((section) => isOffered[section]),
    toggleSection: (section) => setSections({ ...sections, [section]: !sections[section] }),
    hasContent: Object.values(selectedData).includes(true),
  };
}
