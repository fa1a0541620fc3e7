import type { EpochDay } from '../dates/epochDay';
import { EPSILON } from '../math';
import { getWeighInDay, type WeighIn } from '../records/weighIn';
import { sliceByDayRange } from '../sortedArrays';

const NEIGHBOR_WINDOW_DAYS = 14;
const MAX_PLAUSIBLE_CHANGE_FRACTION = 0.1;

/** Returns the nearest other weigh-in within 14 days if `weightKg` is more than 10% from it. */
export function findImplausibleNeighbor(
  weighIns: readonly WeighIn[],
  { id, day, weightKg }: { id: string; day: EpochDay; weightKg: number },
): WeighIn | undefined {
  const range = { startDay: day - NEIGHBOR_WINDOW_DAYS, endDay: day + NEIGHBOR_WINDOW_DAYS };
  const getDistance = (weighIn: WeighIn): number => Math.abs(getWeighInDay(weighIn) - day);
  const neighbor = sliceByDayRange(weighIns, range, getWeighInDay)
    .filter((weighIn) => weighIn.id !== id)
    .sort((first, second) => getDistance(second) - getDistance(first))
    .at(-1);
  if (!neighbor) {
    return undefined;
  }
  const changeFraction = Math.abs(weightKg - neighbor.weightKg) / neighbor.weightKg;
  return changeFraction > MAX_PLAUSIBLE_CHANGE_FRACTION + EPSILON ? neighbor : undefined;
}
