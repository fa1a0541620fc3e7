import type { EpochDay } from '../dates/epochDay';
import { getWeighInDay, type PhotoReference, type WeighIn } from '../records/weighIn';
import { findLowerBound, sliceByDayRange } from '../sortedArrays';

/** Identifies a weigh-in and one of its photos. Without `assetId` it is the first photo. */
export interface WeighInSelection {
  weighInId: string;
  assetId?: string;
}

export interface SelectedWeighIn {
  selection: WeighInSelection;
  weighIn: WeighIn;
  day: EpochDay;
  photo: PhotoReference | undefined;
}

export function resolveSelection(
  weighIns: readonly WeighIn[],
  selection: WeighInSelection,
): SelectedWeighIn | undefined {
  const weighIn = weighIns.findLast(({ id }) => id === selection.weighInId);
  if (!weighIn) {
    return undefined;
  }
  const { photos } = weighIn;
  const photo = photos.find(({ assetId }) => assetId === selection.assetId) ?? photos[0];
  return { selection, weighIn, day: getWeighInDay(weighIn), photo };
}

export function listWeighInsOnDay(weighIns: readonly WeighIn[], day: EpochDay): WeighIn[] {
  return sliceByDayRange(weighIns, { startDay: day, endDay: day }, getWeighInDay);
}

/**
 * Selects from the day with a weigh-in that is nearest to `day`: its last weigh-in with a photo,
 * or else its last weigh-in. `weighIns` is oldest first.
 */
export function selectNearestWeighIn(
  weighIns: readonly WeighIn[],
  day: EpochDay,
): WeighInSelection | undefined {
  const nextIndex = findLowerBound(weighIns, (weighIn) => getWeighInDay(weighIn) >= day);
  const [nearestDay = day] = weighIns
    .slice(Math.max(nextIndex - 1, 0), nextIndex + 1)
    .map(getWeighInDay)
    .sort((first, second) => Math.abs(first - day) - Math.abs(second - day));
  const candidates = listWeighInsOnDay(weighIns, nearestDay);
  const weighIn = candidates.findLast(({ photos }) => photos.length > 0) ?? candidates.at(-1);
  return weighIn && { weighInId: weighIn.id };
}
