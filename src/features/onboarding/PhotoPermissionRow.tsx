import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { PermissionRow } from '../../components/PermissionRow';
import { usePhotoPermission } from '../../components/photos/usePhotoPermission';

export function PhotoPermissionRow(): ReactNode {
  const { permission = 'undetermined', requestPermission } = usePhotoPermission();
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
