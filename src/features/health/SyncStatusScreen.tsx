import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Heart from 'lucide-react-native/icons/heart';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { Stat, StatRow } from '../../components/Stat';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/ToastHost';
import { useWrite } from '../../components/useWrite';
import { disableHealthSync } from '../../database/operations/healthOperations';
import { useRecords } from '../../database/useJournal';
import type { Timestamp } from '../../domain/dates/timestamp';
import { useCurrentModal } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { formatLastSync } from './formatLastSync';
import { HealthScreen } from './HealthScreen';
import { SyncRules } from './SyncRules';
import { useHealthSettingsLink } from './useHealthSettingsLink';
import { useHealthSync, useHealthSyncStatus } from './useHealthSync';

interface SyncStatusScreenProps {
  lastSyncedAt: Timestamp | undefined;
}

function SyncNowButton(): ReactNode {
  const { runSync } = useHealthSync();
  const status = useHealthSyncStatus();
  const { formatCount } = useFormatter();
  const showToast = useToast();

  async function syncAndConfirm(): Promise<void> {
    const addedCount = await runSync();
    if (addedCount !== undefined) {
      showToast(addedCount > 0 ? `${formatCount(addedCount, 'weigh-in')} added` : 'Up to date');
    }
  }
  return (
    <Button
      label="Sync now"
      icon={RefreshCw}
      isBusy={status === 'running'}
      onPress={syncAndConfirm}
    />
  );
}

function SyncedCounts(): ReactNode {
  const { formatInteger } = useFormatter();
  const weighInCount = useRecords('weighIns').filter(({ source }) => source === 'health').length;
  const heartRateDayCount = useRecords('heartRateSamples').length;
  return (
    <Card>
      <StatRow>
        <Stat label="Weigh-ins synced" value={formatInteger(weighInCount)} color="primary" />
        <Stat label="Days of heart rate" value={formatInteger(heartRateDayCount)} />
      </StatRow>
    </Card>
  );
}

export function SyncStatusScreen({ lastSyncedAt }: SyncStatusScreenProps): ReactNode {
  const { permissionInstructions } = useServices().healthStore;
  const formatter = useFormatter();
  const status = useHealthSyncStatus();
  const openHealthSettings = useHealthSettingsLink();
  const requestConfirmation = useConfirmation();
  const runWrite = useWrite();
  const { closeModal } = useCurrentModal();

  async function disableSync(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Turn off sync?',
      message: 'Everything already in your journal stays. You can turn sync back on at any time.',
      confirmLabel: 'Turn off',
    });
    if (isConfirmed) {
      // With sync disabled, this route would start a first read.
      closeModal();
      await runWrite(disableHealthSync, 'Sync turned off');
    }
  }

  return (
    <HealthScreen footer={<SyncNowButton />}>
      {status === 'failed' && (
        <Notice
          icon={CircleAlert}
          title="The last sync didn’t finish"
          message="Nothing was lost, and your journal is safe. Tap Sync now to try again."
        />
      )}
      <SyncedCounts />
      <ListGroup>
        <SwitchRow
          icon={Heart}
          title="Sync"
          subtitle={formatLastSync(lastSyncedAt, formatter)}
          isOn
          onToggle={disableSync}
        />
        <ListRow
          icon={ShieldCheck}
          title="Check access"
          subtitle={permissionInstructions}
          onPress={openHealthSettings}
        />
      </ListGroup>
      <SyncRules />
    </HealthScreen>
  );
}
