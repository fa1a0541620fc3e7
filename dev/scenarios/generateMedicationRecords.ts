import { getInjectionDay, type Injection } from '../../src/domain/records/injection';
import type { SideEffectLog } from '../../src/domain/records/sideEffectLog';
import type { TaperCheckIn } from '../../src/domain/records/taperCheckIn';
import type { ScenarioContext } from './scenarioContext';

const SITES = ['Left belly', 'Right thigh', 'Left thigh', 'Right arm', 'Left arm', 'Right belly'];

/** Typical severity on each of the seven days from an injection. */
const SEVERITY_CURVES = {
  'glp1-nausea': [0.8, 2.2, 1.5, 0.5, 0.1, 0, 0],
  'glp1-fatigue': [0.5, 1.6, 1.1, 0.5, 0.1, 0, 0],
  'glp1-food-noise': [0.5, 0, 0, 0.1, 0.8, 1.5, 2],
};

export function generateInjections(
  context: ScenarioContext,
  {
    daysAgo,
    drug,
    getDoseMg,
  }: { daysAgo: readonly number[]; drug: string; getDoseMg: (daysAgo: number) => number },
): Injection[] {
  return daysAgo.map((dayOffset, index) => ({
    id: context.createId(),
    injectedAt: context.getTimestamp(dayOffset, '20:05'),
    drug,
    doseMg: getDoseMg(dayOffset),
    site: SITES[index % SITES.length],
    note: '',
    updatedAt: context.getTimestamp(dayOffset, '20:05'),
  }));
}

/** `injections` must be at least seven days apart. */
export function generateSideEffectLogs(
  context: ScenarioContext,
  injections: readonly Injection[],
): SideEffectLog[] {
  return injections.flatMap((injection) =>
    [0, 1, 2, 3, 4, 5, 6].flatMap((dayIndex) => {
      const daysAgo = context.today - getInjectionDay(injection) - dayIndex;
      if (daysAgo < 1 || context.getRandom() > (dayIndex === 1 ? 0.95 : 0.3)) {
        return [];
      }
      const date = context.getDate(daysAgo);
      const symptoms = Object.entries(SEVERITY_CURVES).map(([key, curve]) => ({
        key,
        severity: Math.floor((curve[dayIndex] ?? 0) + context.getRandom()),
      }));
      return {
        id: date,
        date,
        symptoms,
        note: '',
        updatedAt: context.getTimestamp(daysAgo, '21:00'),
      };
    }),
  );
}

export function generateTaperCheckIns(
  context: ScenarioContext,
  daysAgo: readonly number[],
): TaperCheckIn[] {
  return daysAgo.map((dayOffset) => ({
    id: context.getDate(dayOffset),
    date: context.getDate(dayOffset),
    hunger: 1 + Math.floor(context.getRandom() * 1.8 + context.getRandom() * 1.8),
    stability: context.getRandom() < 0.8 ? 'stable' : 'up',
    note: dayOffset % 8 === 2 ? 'Hungrier in the evening. A bigger lunch helped.' : '',
    updatedAt: context.getTimestamp(dayOffset, '21:00'),
  }));
}
