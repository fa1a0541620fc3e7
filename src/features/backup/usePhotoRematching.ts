import { useEffect, useRef } from 'react';
import { usePhotoState } from '../../components/photos/PhotoStateProvider';
import { useDatabase } from '../../database/useJournal';
import { canReadPhotos, type PhotoPermission } from '../../services/PhotoLibrary';
import { useServices } from '../../services/useServices';
import { detectStaleAssetIds, rematchPhotos } from './rematchPhotos';

/** Matches photos again when photo access changes, and at launch if their ids are stale. */
export function usePhotoRematching(): void {
  const database = useDatabase();
  const { photoLibrary } = useServices();
  const { permission } = usePhotoState();
  const previousPermissionRef = useRef<PhotoPermission>(undefined);

  useEffect(() => {
    const hasPermissionChanged = previousPermissionRef.current !== undefined;
    previousPermissionRef.current = permission;

    async function rematchIfNeeded(): Promise<void> {
      if (hasPermissionChanged || (await detectStaleAssetIds(database, photoLibrary))) {
        await rematchPhotos(database, photoLibrary);
      }
    }
    if (canReadPhotos(permission)) {
      // After a failure the photos offer Relink, and the next launch tries again.
      void Promise.allSettled([rematchIfNeeded()]);
    }
  }, [database, permission, photoLibrary]);
}
