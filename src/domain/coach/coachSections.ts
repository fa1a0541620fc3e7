import { computeWeightSeries } from '../weight/weightSeries';
import type { CoachRecords } from './coachRecords';
import { listNotes } from './listNotes';

/** The chart and the notes follow the sections they draw on, so hiding them moves no pressed chip. */
export const COACH_SECTIONS = [
  'weights',
  'averages',
  'chart',
  'doses',
  'sideEffects',
  'taperCheckIns',
  'notes',
] as const;

export type CoachSection = (typeof COACH_SECTIONS)[number];
export type SectionFlags = Record<CoachSection, boolean>;

export const SECTION_LABELS: Record<CoachSection, string> = {
  chart: 'Chart',
  weights: 'Weights',
  averages: 'Averages',
  doses: 'Doses',
  sideEffects: 'Side effects',
  taperCheckIns: 'Taper check-ins',
  notes: 'Notes',
};

/** Notes are written for nobody else, so sharing them takes a deliberate choice. */
export const DEFAULT_SECTIONS: SectionFlags = {
  chart: true,
  weights: true,
  averages: true,
  doses: true,
  sideEffects: true,
  taperCheckIns: true,
  notes: false,
};

/** Empties each section that is left out. Its notes go with it, since they could reveal it. */
export function selectSections(records: CoachRecords, sections: SectionFlags): CoachRecords {
  return {
    ...records,
    ...(!sections.weights && { weighIns: [], series: computeWeightSeries([]) }),
    ...(!sections.averages && { averages: [] }),
    ...(!sections.doses && { injections: [], dosePeriods: [] }),
    ...(!sections.sideEffects && { sideEffectLogs: [] }),
    ...(!sections.taperCheckIns && { taperCheckIns: [] }),
  };
}

export function findSectionsWithData(records: CoachRecords): SectionFlags {
  return {
    chart: records.series.dailyMeans.length > 1 || records.averages.length > 1,
    weights: records.weighIns.length > 0,
    averages: records.averages.length > 0,
    doses: records.injections.length > 0,
    sideEffects: records.sideEffectLogs.length > 0,
    taperCheckIns: records.taperCheckIns.length > 0,
    notes: listNotes(records).length > 0,
  };
}
