import { getWeighInDay, type PhotoReference, type WeighIn } from '../records/weighIn';
import type { SelectionPair } from './computeComparison';
import type { WeighInSelection } from './weighInSelection';

/**
 * Selects the first and the latest photo, or the first or latest weigh-in where fewer than two
 * days have one. Returns undefined with fewer than two days. `weighIns` is oldest first.
 */
export function selectDefaultPair(
  weighIns: readonly WeighIn[],
  isPhotoMissing: (photo: PhotoReference) => boolean,
): SelectionPair | undefined {
  function findPhoto({ photos }: WeighIn): PhotoReference | undefined {
    return photos.find((photo) => !isPhotoMissing(photo));
  }

  function selectWeighIn(weighIn: WeighIn): WeighInSelection {
    return { weighInId: weighIn.id, assetId: findPhoto(weighIn)?.assetId };
  }

  const firstWithPhoto = weighIns.find(findPhoto);
  const latestWithPhoto = weighIns.findLast(findPhoto);
  const candidatePairs = [
    [firstWithPhoto, latestWithPhoto],
    [firstWithPhoto, weighIns.at(-1)],
    [weighIns[0], latestWithPhoto],
    [weighIns[0], weighIns.at(-1)],
  ];
  for (const [before, after] of candidatePairs) {
    if (before && after && getWeighInDay(before) < getWeighInDay(after)) {
      return [selectWeighIn(before), selectWeighIn(after)];
    }
  }
  return undefined;
}
