import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useNavigation } from '../../navigation/useNavigation';
import { isHealthSyncOffered } from '../../services/HealthStore';
import { useServices } from '../../services/useServices';
import { ListRow } from '../ListRow';
import { useHealthPermission } from './useHealthPermission';

/** A ListGroup row. It renders nothing when the health store is unavailable or denied. */
export function HealthSourceRow(): ReactNode {
  const { displayName } = useServices().healthStore;
  const { permission } = useHealthPermission();
  const { openModal } = useNavigation();
  if (!isHealthSyncOffered(permission)) {
    return null;
  }
  return (
    <ListRow
      icon={Heart}
      title={`Read from ${displayName}`}
      subtitle="Never writes back"
      onPress={() => openModal({ name: 'healthImport' })}
    />
  );
}
