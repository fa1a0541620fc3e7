import { usePhotoState, type PhotoAccess } from './PhotoStateProvider';

export function usePhotoPermission(): PhotoAccess {
  const { permission, requestPermission } = usePhotoState();
  return { permission, requestPermission };
}
