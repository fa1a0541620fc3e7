import type { EpochDay } from '../domain/dates/epochDay';

/** Each `day` defaults to today. */
export type DoseRoute =
  | { name: 'injectionEditor'; injectionId?: string; day?: EpochDay }
  | { name: 'injectionList' }
  | { name: 'sideEffectEditor'; day?: EpochDay }
  | { name: 'doseIntervalEditor' }
  | { name: 'taper' }
  | { name: 'taperPlanEditor'; planId?: string }
  | { name: 'taperCheckInEditor'; day?: EpochDay }
  | { name: 'taperCheckInList' };
