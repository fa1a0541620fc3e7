import type { PhotoPermission } from '../../services/PhotoLibrary';
import { useDeviceQuery } from '../../services/useDeviceQuery';
import { useServices } from '../../services/useServices';
import { usePhotoState } from './PhotoStateProvider';

export interface PhotoAccess {
  /** Undefined until the first reply. */
  permission: PhotoPermission | undefined;
  requestPermission: () => Promise<PhotoPermission>;
}

export function usePhotoPermission(): PhotoAccess {
  const { photoLibrary } = useServices();
  const { retryMissingPhotos } = usePhotoState();
  const { value, hasFailed, reloadValue } = useDeviceQuery(photoLibrary.getPermission);

  return {
    permission: hasFailed ? 'undetermined' : value,
    requestPermission: async () => {
      const permission = await photoLibrary.requestPermission();
      reloadValue();
      retryMissingPhotos();
      return permission;
    },
  };
}
