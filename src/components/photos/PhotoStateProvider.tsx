import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useProfile } from '../../database/useJournal';
import type { PhotoReference } from '../../domain/records/weighIn';
import type { PhotoPermission } from '../../services/PhotoLibrary';
import { useDeviceQuery } from '../../services/useDeviceQuery';
import { useRequiredContext } from '../../services/useRequiredContext';
import { useServices } from '../../services/useServices';

const NO_ASSET_IDS: ReadonlySet<string> = new Set();

interface PhotoState {
  /** Undefined until the first reply. */
  permission: PhotoPermission | undefined;
  requestPermission: () => Promise<PhotoPermission>;
  /** True once a load has failed. The stored reference is never dropped automatically. */
  isPhotoMissing: (photo: PhotoReference) => boolean;
  isPhotoBlurred: (photo: PhotoReference) => boolean;
  markPhotoMissing: (photo: PhotoReference) => void;
  revealPhoto: (photo: PhotoReference) => void;
}

const PhotoStateContext = createContext<PhotoState | undefined>(undefined);

export function usePhotoState(): PhotoState {
  return useRequiredContext(PhotoStateContext, 'PhotoStateContext');
}

/** Leaving the app blurs revealed photos again, and returning to it retries missing ones. */
export function PhotoStateProvider({ children }: PropsWithChildren): ReactNode {
  const { appLifecycle, photoLibrary } = useServices();
  const { blurPhotos } = useProfile();
  const { value, hasFailed, reloadValue } = useDeviceQuery(photoLibrary.getPermission);
  const permission = hasFailed ? 'undetermined' : value;
  const [missingIds, setMissingIds] = useState(NO_ASSET_IDS);
  const [revealedIds, setRevealedIds] = useState(NO_ASSET_IDS);

  useEffect(
    () => appLifecycle.subscribeToForeground(() => setMissingIds(NO_ASSET_IDS)),
    [appLifecycle],
  );
  useEffect(
    () => appLifecycle.subscribeToDeactivation(() => setRevealedIds(NO_ASSET_IDS)),
    [appLifecycle],
  );

  const photoState = useMemo<PhotoState>(
    () => ({
      isPhotoMissing: ({ assetId }) =>
        missingIds.has(assetId) || photoLibrary.getImageUri(assetId) === undefined,
      isPhotoBlurred: ({ assetId }) => blurPhotos && !revealedIds.has(assetId),
      markPhotoMissing: ({ assetId }) => setMissingIds((ids) => new Set(ids).add(assetId)),
      revealPhoto: ({ assetId }) => setRevealedIds((ids) => new Set(ids).add(assetId)),
      permission,
      requestPermission: async () => {
        const newPermission = await photoLibrary.requestPermission();
        reloadValue();
        setMissingIds(NO_ASSET_IDS);
        return newPermission;
      },
    }),
    [blurPhotos, missingIds, permission, photoLibrary, reloadValue, revealedIds],
  );
  return <PhotoStateContext value={photoState}>{children}</PhotoStateContext>;
}
