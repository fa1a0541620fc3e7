import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useHealthPermission } from '../../components/health/useHealthPermission';
import { ListRow } from '../../components/ListRow';
import { useRecords } from '../../database/useJournal';
import { useNavigation } from '../../navigation/useNavigation';
import { isHealthSyncOffered } from '../../services/HealthStore';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { formatLastSync } from './formatLastSync';
import { useHealthSyncStatus } from './useHealthSync';

const STATUS_LABELS = { idle: 'On', running: 'Syncing…', failed: 'Couldn’t sync' };

export function HealthSyncRow(): ReactNode {
  const { displayName } = useServices().healthStore;
  const { permission } = useHealthPermission();
  const { openModal } = useNavigation();
  const formatter = useFormatter();
  const [state] = useRecords('healthSyncStates');
  const status = useHealthSyncStatus();
  if (!isHealthSyncOffered(permission)) {
    return null;
  }

  const enabledLabel = permission === 'granted' ? STATUS_LABELS[status] : 'Needs access';
  return (
    <ListRow
      icon={Heart}
      tone="neutral"
      title={displayName}
      value={state?.isEnabled ? enabledLabel : 'Off'}
      subtitle={state?.isEnabled ? formatLastSync(state.lastSyncedAt, formatter) : undefined}
      onPress={() => openModal({ name: 'healthImport' })}
    />
  );
}
