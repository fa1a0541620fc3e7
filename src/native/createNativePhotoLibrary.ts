import {
  CameraRoll,
  type GetPhotosParams,
  type PhotoIdentifier,
} from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera } from 'react-native-image-picker';
import { createTimestampAtInstant, toEpochMs, UTC } from '../domain/dates/timestamp';
import type { PhotoReference } from '../domain/records/weighIn';
import type { CaptureResult, PhotoLibrary, PhotoPage, PhotoQuery } from '../services/PhotoLibrary';
import { createPhotoPermissions } from './createPhotoPermissions';
import { toFilePath } from './fileUri';
import { NativeCameraAccess } from './specs/NativeCameraAccess';

const MS_PER_SECOND = 1000;

/** `saveAsset` and `getPhotos` describe an asset with the same native code on each platform. */
function toPhotoReference({ node: { image, timestamp } }: PhotoIdentifier): PhotoReference {
  return {
    assetId: image.uri,
    takenAt: createTimestampAtInstant(Math.floor(timestamp) * MS_PER_SECOND, UTC),
    width: image.width,
    height: image.height,
  };
}

/**
 * `fromTime` is exclusive, `toTime` is inclusive, and iOS truncates both to whole seconds. These
 * bounds are therefore a second wider than `takenWithin`, and matchesQuery trims the result.
 */
function toTimeBounds({ takenWithin }: PhotoQuery): Pick<GetPhotosParams, 'fromTime' | 'toTime'> {
  if (!takenWithin) {
    return {};
  }
  const { startEpochMs, endEpochMs } = takenWithin;
  return { fromTime: startEpochMs - MS_PER_SECOND, toTime: endEpochMs + MS_PER_SECOND };
}

function matchesQuery({ takenAt }: PhotoReference, query: PhotoQuery): boolean {
  const { startEpochMs = -Infinity, endEpochMs = Infinity } = query.takenWithin ?? {};
  return toEpochMs(takenAt) >= startEpochMs && toEpochMs(takenAt) < endEpochMs;
}

/** Android reports a size of -1 for a file that it cannot decode, which no record accepts. */
function isDecodable({ width, height }: PhotoReference): boolean {
  return width > 0 && height > 0;
}

async function listPhotos(query: PhotoQuery): Promise<PhotoPage> {
  const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
    assetType: 'Photos',
    include: ['imageSize'],
    first: query.pageSize,
    after: query.cursor,
    ...toTimeBounds(query),
  });
  return {
    // Android orders by the date added.
    photos: edges
      .map(toPhotoReference)
      .filter((photo) => isDecodable(photo) && matchesQuery(photo, query))
      .sort((first, second) => toEpochMs(second.takenAt) - toEpochMs(first.takenAt)),
    // iOS sets `end_cursor` on the last page too.
    nextCursor: pageInfo.has_next_page ? pageInfo.end_cursor : undefined,
  };
}

async function capturePhoto(): Promise<CaptureResult> {
  if (NativeCameraAccess && !(await NativeCameraAccess.requestAccess())) {
    return { status: 'denied' };
  }
  // With `saveToPhotos`, the reply would not identify the new asset.
  const { assets, didCancel } = await launchCamera({
    mediaType: 'photo',
    presentationStyle: 'fullScreen',
    saveToPhotos: false,
  });
  const temporaryUri = assets?.[0]?.uri;
  if (temporaryUri === undefined) {
    return { status: didCancel ? 'cancelled' : 'unavailable' };
  }
  try {
    const asset = await CameraRoll.saveAsset(temporaryUri, { type: 'photo' });
    return { status: 'captured', photo: toPhotoReference(asset) };
  } finally {
    await BlobUtil.fs.unlink(toFilePath(temporaryUri));
  }
}

export function createNativePhotoLibrary(): PhotoLibrary {
  const assetIdPrefix = Platform.OS === 'ios' ? 'ph://' : 'content://media/';
  return {
    ...createPhotoPermissions(),
    listPhotos,
    capturePhoto,
    // A restored `assetId` can be any text, and `<Image>` would fetch a web address.
    getImageUri: (assetId) => (assetId.startsWith(assetIdPrefix) ? assetId : undefined),
  };
}
