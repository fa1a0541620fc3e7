import type { DayRange, EpochDay } from '../dates/epochDay';
import { getEffectiveStopDay } from '../doses/doseSchedule';
import { getInjectionDay } from '../records/injection';
import type { DoseHistory } from '../taper/taperStatus';
import type { MedicationMilestone } from './milestone';

const INJECTION_COUNTS = [1, 10, 25, 50, 100];
const OFF_GLP1_DAY_NUMBERS = [30, 100, 365];

function createMilestone(
  kind: MedicationMilestone['kind'],
  count: number,
  range: DayRange,
): MedicationMilestone {
  return { id: `${kind}-${count}`, category: 'medication', kind, count, range };
}

function listInjectionMilestones({ injections }: DoseHistory): MedicationMilestone[] {
  const [firstInjection] = injections;
  return INJECTION_COUNTS.flatMap((count) => {
    const injection = injections[count - 1];
    if (!firstInjection || !injection) {
      return [];
    }
    const range = { startDay: getInjectionDay(firstInjection), endDay: getInjectionDay(injection) };
    return createMilestone('injectionCount', count, range);
  });
}

/** The stop date counts as Day 1. */
function listOffGlp1Milestones(history: DoseHistory, today: EpochDay): MedicationMilestone[] {
  const stopDay = getEffectiveStopDay(history, today);
  if (stopDay === undefined) {
    return [];
  }
  return OFF_GLP1_DAY_NUMBERS.map((count) =>
    createMilestone('daysOffGlp1', count, { startDay: stopDay, endDay: stopDay + count - 1 }),
  ).filter(({ range }) => range.endDay <= today);
}

export function listMedicationMilestones(
  history: DoseHistory,
  today: EpochDay,
): MedicationMilestone[] {
  return [...listInjectionMilestones(history), ...listOffGlp1Milestones(history, today)];
}
