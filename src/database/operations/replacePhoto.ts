import { deduplicatePhotos, type WeighInPhoto } from '../../domain/photos/photoLists';
import type { PhotoReference } from '../../domain/records/weighIn';
import type { Transaction } from '../createTransaction';
import { saveWeighIn } from './weighInOperations';

/** Replaces one photo reference of a weigh-in. An empty `replacements` removes it. */
export async function replacePhoto(
  transaction: Transaction,
  target: Pick<WeighInPhoto, 'weighIn' | 'photo'>,
  replacements: readonly PhotoReference[],
): Promise<void> {
  const weighIn =
    transaction.getJournal().weighIns.find(({ id }) => id === target.weighIn.id) ?? target.weighIn;
  const photos = weighIn.photos.flatMap((photo) =>
    photo.assetId === target.photo.assetId ? replacements : [photo],
  );
  await saveWeighIn(transaction, { ...weighIn, photos: deduplicatePhotos(photos) });
}
