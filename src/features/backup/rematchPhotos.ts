import type { JournalDatabase } from '../../database/openJournalDatabase';
import { updatePhotoAssetIds } from '../../database/operations/updatePhotoAssetIds';
import { MS_PER_MINUTE, toEpochMs } from '../../domain/dates/timestamp';
import { createPhotoMatcher, type PhotoMatch } from '../../domain/photos/photoMatching';
import type { PhotoReference } from '../../domain/records/weighIn';
import type { PhotoLibrary, PhotoPage, PhotoQuery } from '../../services/PhotoLibrary';

const PAGE_SIZE = 1000;
const SAMPLE_COUNT = 8;

export interface PhotoMatchCounts {
  matchedCount: number;
  totalCount: number;
}

function listReferences(database: JournalDatabase): PhotoReference[] {
  return database.getJournal().weighIns.flatMap(({ photos }) => photos);
}

async function listLibraryPhotos(
  photoLibrary: PhotoLibrary,
  takenWithin?: PhotoQuery['takenWithin'],
): Promise<PhotoReference[]> {
  const photos: PhotoReference[] = [];
  let cursor: string | undefined;
  do {
    const page: PhotoPage = await photoLibrary.listPhotos({
      pageSize: PAGE_SIZE,
      cursor,
      takenWithin,
    });
    photos.push(...page.photos);
    cursor = page.nextCursor;
  } while (cursor !== undefined);
  return photos;
}

/**
 * Stores the current asset id of each linked photo. It lists the whole library, which is the only
 * way to learn that an old id now belongs to another photo. Requires permission to read photos.
 */
export async function rematchPhotos(
  database: JournalDatabase,
  photoLibrary: PhotoLibrary,
): Promise<PhotoMatchCounts> {
  const references = listReferences(database);
  if (references.length === 0) {
    return { matchedCount: 0, totalCount: 0 };
  }
  const matchPhoto = createPhotoMatcher(references, await listLibraryPhotos(photoLibrary));
  await database.runTransaction((transaction) => updatePhotoAssetIds(transaction, matchPhoto));
  return {
    matchedCount: references.filter((reference) => matchPhoto(reference).isMatched).length,
    totalCount: references.length,
  };
}

async function matchSinglePhoto(
  photoLibrary: PhotoLibrary,
  reference: PhotoReference,
): Promise<PhotoMatch> {
  const startEpochMs = toEpochMs(reference.takenAt);
  const takenWithin = { startEpochMs, endEpochMs: startEpochMs + MS_PER_MINUTE };
  const matchPhoto = createPhotoMatcher(
    [reference],
    await listLibraryPhotos(photoLibrary, takenWithin),
  );
  return matchPhoto(reference);
}

/**
 * Returns true if the newest reference does not match, or if a sampled one has a new id. The sample
 * finds stale ids behind a photo that was linked on this phone, without listing the whole library.
 */
export async function detectStaleAssetIds(
  database: JournalDatabase,
  photoLibrary: PhotoLibrary,
): Promise<boolean> {
  const references = listReferences(database).reverse();
  const sampleInterval = Math.ceil(references.length / SAMPLE_COUNT);
  // The sample includes the oldest photo, which a library that is still syncing can receive last.
  const sample = references.filter(
    (_, index) => index % sampleInterval === 0 || index === references.length - 1,
  );
  for (const reference of sample) {
    const { assetId, isMatched } = await matchSinglePhoto(photoLibrary, reference);
    if (assetId !== reference.assetId || (!isMatched && reference === references[0])) {
      return true;
    }
  }
  return false;
}
