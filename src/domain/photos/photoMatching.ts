import { appendToBucket } from '../duplicates/appendToBucket';
import type { PhotoReference } from '../records/weighIn';
import { deduplicatePhotos } from './photoLists';

/** No library resolves an id with this prefix, so its photo shows the placeholder and Relink. */
const UNMATCHED_PREFIX = 'unmatched:';

export interface PhotoMatch {
  /** The id to store in the reference. */
  assetId: string;
  isMatched: boolean;
}

export type PhotoMatcher = (reference: PhotoReference) => PhotoMatch;

/** Identifies a photo independently of its asset id. The frames of a burst can share a key. */
export function getCaptureKey({ takenAt, width, height }: PhotoReference): string {
  // The platforms disagree on whether a rotated photo reports its stored or its displayed size.
  return `${takenAt} ${Math.min(width, height)}x${Math.max(width, height)}`;
}

function removeUnmatchedPrefix(reference: PhotoReference): PhotoReference {
  return { ...reference, assetId: reference.assetId.replace(UNMATCHED_PREFIX, '') };
}

/** Returns a function that lists the distinct assets of `photos` with a given capture key. */
function createCaptureIndex(
  photos: readonly PhotoReference[],
): (photo: PhotoReference) => PhotoReference[] {
  const photosByKey = new Map<string, PhotoReference[]>();
  photos.forEach((photo) => appendToBucket(photosByKey, getCaptureKey(photo), photo));
  return (photo) => deduplicatePhotos(photosByKey.get(getCaptureKey(photo)) ?? []);
}

/** `references` is every photo of the journal, and `libraryPhotos` every accessible asset. */
export function createPhotoMatcher(
  references: readonly PhotoReference[],
  libraryPhotos: readonly PhotoReference[],
): PhotoMatcher {
  const assetsById = new Map(libraryPhotos.map((photo) => [photo.assetId, photo]));
  const listCandidates = createCaptureIndex(libraryPhotos);
  const listEquivalentReferences = createCaptureIndex(references.map(removeUnmatchedPrefix));

  return (reference) => {
    const asset = assetsById.get(removeUnmatchedPrefix(reference).assetId);
    // Cropping changes an asset's size, but neither its id nor its capture time.
    if (asset?.takenAt === reference.takenAt) {
      return { assetId: asset.assetId, isMatched: true };
    }

    const [candidate, ...otherCandidates] = listCandidates(reference);
    const isAmbiguous =
      otherCandidates.length > 0 || listEquivalentReferences(reference).length > 1;
    if (candidate && !isAmbiguous) {
      return { assetId: candidate.assetId, isMatched: true };
    }
    // Android numbers its assets, so the id from another phone can belong to an unrelated photo.
    return {
      assetId: asset ? UNMATCHED_PREFIX + asset.assetId : reference.assetId,
      isMatched: false,
    };
  };
}
