import type { PhotoReference, WeighIn } from '../records/weighIn';

export interface WeighInPhoto {
  /** Unique even when two weigh-ins link the same asset. */
  key: string;
  weighIn: WeighIn;
  photo: PhotoReference;
}

/** Returns every linked photo, in the order of `weighIns`. */
export function listWeighInPhotos(weighIns: readonly WeighIn[]): WeighInPhoto[] {
  return weighIns
    .filter(({ photos }) => photos.length > 0)
    .flatMap((weighIn) =>
      weighIn.photos.map((photo) => ({ key: `${weighIn.id}/${photo.assetId}`, weighIn, photo })),
    );
}

export function includesPhoto(photos: readonly PhotoReference[], photo: PhotoReference): boolean {
  return photos.some(({ assetId }) => assetId === photo.assetId);
}

export function togglePhoto(
  photos: readonly PhotoReference[],
  photo: PhotoReference,
): PhotoReference[] {
  return includesPhoto(photos, photo)
    ? photos.filter(({ assetId }) => assetId !== photo.assetId)
    : [...photos, photo];
}

/** Keeps each asset once, at the index of its first occurrence. */
export function deduplicatePhotos(photos: readonly PhotoReference[]): PhotoReference[] {
  return [...new Map(photos.map((photo) => [photo.assetId, photo])).values()];
}
