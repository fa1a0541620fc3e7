import type { EpochDay } from '../dates/epochDay';
import { getInjectionDay, type Injection } from '../records/injection';
import { sliceByDayRange } from '../sortedArrays';

/** `injections` must be oldest first. */
export function getInjectionsOnDay(injections: readonly Injection[], day: EpochDay): Injection[] {
  return sliceByDayRange(injections, { startDay: day, endDay: day }, getInjectionDay);
}
