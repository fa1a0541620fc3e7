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

  const statusTexts = {
    idle: formatLastSync(state?.lastSyncedAt, formatter),
    running: 'Syncing…',
    failed: 'Couldn’t sync',
  };
  const statusText = permission === 'granted' ? statusTexts[status] : 'Needs access on this phone';
  const needsAttention = permission !== 'granted' || status === 'failed';
  return (
    <ListRow
      icon={Heart}
      tone={state?.isEnabled && needsAttention ? 'notice' : 'neutral'}
      title={displayName}
      value={state?.isEnabled ? undefined : 'Off'}
      subtitle={state?.isEnabled ? statusText : undefined}
      onPress={() => openModal({ name: 'healthImport' })}
    />
  );
}
