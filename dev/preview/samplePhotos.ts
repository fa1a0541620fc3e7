import { toEpochDay } from '../../src/domain/dates/epochDay';
import { getDayStartEpochMs, MS_PER_MINUTE } from '../../src/domain/dates/timestamp';
import type { Journal } from '../../src/domain/records/journal';
import type { PhotoReference } from '../../src/domain/records/weighIn';
import { getCurrentTimestamp, type Clock } from '../../src/services/Clock';
import { createFakePhoto } from '../fakes/createFakePhotoLibrary';

/** Library photos that no weigh-in links, by the number of days before today. */
const UNLINKED_IMAGE_NAMES = [
  ['beach', 'trail', 'progress-7'],
  ['dusk', 'meal'],
  ['progress-6'],
  [],
  ['progress-5', 'meal'],
  ['progress-4'],
  ['progress-3'],
  ['progress-2', 'progress-1'],
];

export function listLibraryPhotos(journal: Journal | undefined, clock: Clock): PhotoReference[] {
  const today = toEpochDay(getCurrentTimestamp(clock));
  const unlinkedPhotos = UNLINKED_IMAGE_NAMES.flatMap((imageNames, daysAgo) => {
    const dayStartMs = getDayStartEpochMs(today - daysAgo, clock.timeZone);
    return imageNames.map((name, index) =>
      createFakePhoto(name, dayStartMs + (390 + index * 10) * MS_PER_MINUTE),
    );
  });
  return [...(journal?.weighIns.flatMap(({ photos }) => photos) ?? []), ...unlinkedPhotos];
}

export function resolveSampleImageUri(assetId: string): string | undefined {
  const imageName = /^fake:\/\/([\w-]+)\//.exec(assetId)?.[1];
  if (imageName === undefined) {
    return undefined;
  }
  return imageName.startsWith('progress-')
    ? new URL(`./samplePhotos/${imageName}.jpg`, import.meta.url).href
    : new URL(`../../assets/illustrations/${imageName}.jpg`, import.meta.url).href;
}
