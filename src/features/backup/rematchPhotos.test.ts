import { createFakePhotoLibrary } from '../../../dev/fakes/createFakePhotoLibrary';
import { EARLIER } from '../../../test/backup/backupBuilders';
import { buildPhoto, buildWeighIn, getTimestampDaysAgo } from '../../../test/builders';
import { openTestDatabase } from '../../../test/testDatabase';
import type { PhotoReference } from '../../domain/records/weighIn';
import { detectStaleAssetIds, rematchPhotos } from './rematchPhotos';

const OLDEST_PHOTO = buildPhoto({ takenAt: getTimestampDaysAgo(9) });
const NEWEST_PHOTO = buildPhoto({ takenAt: getTimestampDaysAgo(5) });
const RENUMBERED_PHOTO = { ...OLDEST_PHOTO, assetId: 'new' };
const WEIGH_INS = [OLDEST_PHOTO, NEWEST_PHOTO].map((photo) =>
  buildWeighIn({ measuredAt: photo.takenAt, photos: [photo], updatedAt: EARLIER }),
);

async function openWithLibrary(libraryPhotos: PhotoReference[], weighIns = WEIGH_INS) {
  const { clock, database } = await openTestDatabase({ weighIns });
  const photoLibrary = createFakePhotoLibrary(clock);
  photoLibrary.state.photos = libraryPhotos;
  return { database, photoLibrary };
}

describe('rematchPhotos', () => {
  it('changes nothing but the asset id', async () => {
    const { database, photoLibrary } = await openWithLibrary([RENUMBERED_PHOTO]);

    await rematchPhotos(database, photoLibrary);

    expect(database.getJournal().weighIns).toEqual([
      { ...WEIGH_INS[0], photos: [RENUMBERED_PHOTO] },
      WEIGH_INS[1],
    ]);
  });

  it('counts a match beyond the first page of the library', async () => {
    const newerPhotos = Array.from({ length: 2500 }, () => buildPhoto());
    const { database, photoLibrary } = await openWithLibrary([...newerPhotos, RENUMBERED_PHOTO]);

    expect(await rematchPhotos(database, photoLibrary)).toEqual({ matchedCount: 1, totalCount: 2 });
  });
});

describe('detectStaleAssetIds', () => {
  it.each([
    [false, 'every id is valid', [OLDEST_PHOTO, NEWEST_PHOTO]],
    [false, 'only an older photo was deleted', [NEWEST_PHOTO]],
    [true, 'the newest photo is missing', [OLDEST_PHOTO]],
    [true, 'the newest photo has a new id', [OLDEST_PHOTO, { ...NEWEST_PHOTO, assetId: 'new' }]],
    [true, 'only an older photo has a new id', [RENUMBERED_PHOTO, NEWEST_PHOTO]],
  ])('returns %s when %s', async (expected, _, libraryPhotos) => {
    const { database, photoLibrary } = await openWithLibrary(libraryPhotos);

    expect(await detectStaleAssetIds(database, photoLibrary)).toBe(expected);
  });

  it('returns true when only the oldest of 20 photos has a new id', async () => {
    const newerPhotos = Array.from({ length: 19 }, () => buildPhoto());
    const { database, photoLibrary } = await openWithLibrary(
      [RENUMBERED_PHOTO, ...newerPhotos],
      [WEIGH_INS[0], buildWeighIn({ photos: newerPhotos })],
    );

    expect(await detectStaleAssetIds(database, photoLibrary)).toBe(true);
  });
});
