import type { PhotoReference } from '../domain/records/weighIn';

export type PhotoPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface PhotoQuery {
  pageSize: number;
  /** The previous page's `nextCursor`. */
  cursor?: string;
  /** Capture time bounds: `startEpochMs` is inclusive and `endEpochMs` is exclusive. */
  takenWithin?: { startEpochMs: number; endEpochMs: number };
}

export interface PhotoPage {
  /** Newest first. */
  photos: PhotoReference[];
  /** Undefined on the last page. */
  nextCursor: string | undefined;
}

export type CaptureResult =
  | { status: 'captured'; photo: PhotoReference }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoLibrary {
  /** Never shows a prompt. */
  getPermission: () => Promise<PhotoPermission>;
  requestPermission: () => Promise<PhotoPermission>;
  /** Call only with granted or limited permission: otherwise iOS shows its prompt. */
  listPhotos: (query: PhotoQuery) => Promise<PhotoPage>;
  /** Opens the camera and saves the photo to the library. Requires photo permission. */
  capturePhoto: () => Promise<CaptureResult>;
  /**
   * Returns the URI for `<Image>`, or undefined if `assetId` cannot be an asset of this library.
   * Loading the URI fails if the asset is deleted or outside limited access.
   */
  getImageUri: (assetId: string) => string | undefined;
}

export function canReadPhotos(permission: PhotoPermission | undefined): boolean {
  return permission === 'granted' || permission === 'limited';
}
