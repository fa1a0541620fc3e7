import type { PhotoMatcher } from '../../domain/photos/photoMatching';
import type { Transaction } from '../createTransaction';

/** Leaves `updatedAt` and `isEdited` unchanged, since a new asset id is not an edit by the user. */
export async function updatePhotoAssetIds(
  transaction: Transaction,
  matchPhoto: PhotoMatcher,
): Promise<void> {
  const { weighIns } = transaction.getJournal();
  const changedWeighIns = weighIns
    .filter(({ photos }) => photos.some((photo) => matchPhoto(photo).assetId !== photo.assetId))
    .map((weighIn) => ({
      ...weighIn,
      photos: weighIn.photos.map((photo) => ({ ...photo, assetId: matchPhoto(photo).assetId })),
    }));
  await transaction.upsertRecords('weighIns', changedWeighIns);
}
