import { createTimestampAtInstant, toEpochMs, UTC } from '../../src/domain/dates/timestamp';
import type { PhotoReference } from '../../src/domain/records/weighIn';
import type { Clock } from '../../src/services/Clock';
import {
  canReadPhotos,
  type CaptureResult,
  type PhotoLibrary,
  type PhotoPermission,
  type PhotoQuery,
} from '../../src/services/PhotoLibrary';

/** An `<Image>` with this URI raises `onError`, as it does on a phone for a deleted asset. */
export const BROKEN_IMAGE_URI = 'data:,';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** Mutable. */
  state: {
    photos: PhotoReference[];
    permission: PhotoPermission;
    /** The user's answer to the permission prompt. */
    promptAnswer: PhotoPermission;
    captureStatus: CaptureResult['status'];
    isListingFailing: boolean;
  };
  deletePhoto: (assetId: string) => void;
}

/** The asset id names the sample image that the preview shows for it. */
export function createFakePhoto(imageName: string, takenAtEpochMs: number): PhotoReference {
  return {
    assetId: `fake://${imageName}/${takenAtEpochMs}`,
    takenAt: createTimestampAtInstant(takenAtEpochMs, UTC),
    width: 900,
    height: 1200,
  };
}

function matchesQuery({ takenAt }: PhotoReference, { takenWithin }: PhotoQuery): boolean {
  const epochMs = toEpochMs(takenAt);
  return !takenWithin || (epochMs >= takenWithin.startEpochMs && epochMs < takenWithin.endEpochMs);
}

export function createFakePhotoLibrary(
  clock: Clock,
  resolveImageUri: (assetId: string) => string | undefined = (assetId) => assetId,
): FakePhotoLibrary {
  const deletedAssetIds = new Set<string>();
  const state: FakePhotoLibrary['state'] = {
    photos: [],
    permission: 'granted',
    promptAnswer: 'granted',
    captureStatus: 'captured',
    isListingFailing: false,
  };

  return {
    state,
    getPermission: async () => state.permission,
    requestPermission: async () => {
      if (state.permission === 'undetermined') {
        state.permission = state.promptAnswer;
      }
      return state.permission;
    },
    listPhotos: async (query) => {
      if (!canReadPhotos(state.permission) || state.isListingFailing) {
        throw new Error(`listPhotos failed with permission ${state.permission}`);
      }
      const photos = state.photos
        .filter((photo) => matchesQuery(photo, query))
        .sort((first, second) => toEpochMs(second.takenAt) - toEpochMs(first.takenAt));
      const startIndex = Number(query.cursor ?? 0);
      const endIndex = startIndex + query.pageSize;
      return {
        photos: photos.slice(startIndex, endIndex),
        nextCursor: endIndex < photos.length ? String(endIndex) : undefined,
      };
    },
    capturePhoto: async () => {
      if (state.captureStatus !== 'captured') {
        return { status: state.captureStatus };
      }
      const photo = createFakePhoto('progress-8', clock.getEpochMs() + state.photos.length);
      state.photos = [...state.photos, photo];
      return { status: 'captured', photo };
    },
    getImageUri: (assetId) =>
      deletedAssetIds.has(assetId) || state.permission === 'denied'
        ? BROKEN_IMAGE_URI
        : resolveImageUri(assetId),
    deletePhoto: (assetId) => {
      deletedAssetIds.add(assetId);
      state.photos = state.photos.filter((photo) => photo.assetId !== assetId);
    },
  };
}
