import { sliceCoachRecords, type CoachSource } from '../src/domain/coach/coachRecords';
import { BUILT_IN_TAGS } from '../src/domain/tags/builtInTags';
import { computeWeightSeries } from '../src/domain/weight/weightSeries';
import { buildInjection, buildWeighInSequence, getDateDaysAgo, NOW, TODAY } from './builders';

export function buildDailyLog<Fields>(daysAgo: number, fields: Fields) {
  const date = getDateDaysAgo(daysAgo);
  return { id: date, date, note: '', updatedAt: NOW, ...fields };
}

/** Has a record and a note for every section. Its only 7-day average is 82.4 kg, today. */
export const COACH_JOURNAL = {
  weighIns: buildWeighInSequence([83.7, 82.2, 81.3]).map((weighIn) => ({
    ...weighIn,
    bodyFatPct: 31.5,
    leanKg: 55.6,
    tagIds: ['mood-stressed', 'glp1-vomiting'],
    note: weighIn.weightKg === 81.3 ? 'Weigh-in note' : '',
  })),
  injections: [buildInjection({ doseMg: 7.5, site: 'Left thigh', note: 'Injection note' })],
  sideEffectLogs: [
    buildDailyLog(0, { symptoms: [{ key: 'glp1-nausea', severity: 2 }], note: 'Symptom note' }),
  ],
  taperCheckIns: [
    buildDailyLog(0, { hunger: 4, stability: 'stable' as const, note: 'Check-in note' }),
  ],
};

/** Matches any text through which a section of COACH_JOURNAL shows on the card or in the CSV. */
export const SECTION_PATTERNS = {
  weights: /83\.7|82\.2|81\.3|179\.2|31\.5|55\.6|−2\.4|Weigh-in note/,
  averages: /82\.4|181\.7|7-day average/,
  doses: /Zepbound|7\.5|thigh|dose|shot|Injection note/i,
  sideEffects: /Nausea|Side effects|Symptom note/,
  taperCheckIns: /taper|hunger|stable|Check-in note/i,
  notes: /note/i,
};

/** Returns the records of the last `dayCount` days. */
export function buildCoachRecords(source: Partial<CoachSource>, dayCount = 90) {
  return sliceCoachRecords(
    {
      weighIns: [],
      injections: [],
      sideEffectLogs: [],
      taperCheckIns: [],
      taperPlans: [],
      tags: BUILT_IN_TAGS,
      doseIntervalDays: 7,
      series: computeWeightSeries(source.weighIns ?? []),
      ...source,
    },
    { startDay: TODAY - dayCount + 1, endDay: TODAY },
  );
}
