import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { PermissionRow } from '../../components/PermissionRow';
import { usePhotoState } from '../../components/photos/PhotoStateProvider';

export function PhotoPermissionRow(): ReactNode {
  const { permission = 'undetermined', requestPermission } = usePhotoState();
  return (
    <PermissionRow
      icon={Images}
      title="Photos"
      reason="Suggests photos from the day of a weigh-in. They are linked, never copied."
      status={permission === 'limited' ? 'granted' : permission}
      onRequest={requestPermission}
    />
  );
}
