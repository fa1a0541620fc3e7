import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { useNavigation } from '../../navigation/useNavigation';
import type { HealthPermission } from '../../services/HealthStore';
import { useServices } from '../../services/useServices';
import { AccessInstructions } from './AccessInstructions';
import { HealthScreen } from './HealthScreen';
import { SyncRules } from './SyncRules';
import { useHealthSettingsLink } from './useHealthSettingsLink';

const MANUAL_ENTRY_MESSAGE = 'You can still log your weight by hand or import a file.';

interface HealthAccessScreenProps {
  permission: Exclude<HealthPermission, 'granted'>;
  onRequest: () => void;
}

export function HealthAccessScreen({ permission, onRequest }: HealthAccessScreenProps): ReactNode {
  const { displayName } = useServices().healthStore;
  const openHealthSettings = useHealthSettingsLink();
  const { openModal } = useNavigation();
  const noAccessBadge = <IconBadge icon={HeartOff} tone="neutral" size={64} />;

  switch (permission) {
    case 'undetermined':
      return (
        <HealthScreen footer={<Button label="Continue" onPress={onRequest} />}>
          <EmptyState
            illustration={<IconBadge icon={Heart} size={64} />}
            title={`Connect ${displayName}`}
            message="Bring in weight, body fat, lean mass and heart rate from your scale, watch and other apps."
          />
          <SyncRules />
        </HealthScreen>
      );
    case 'denied':
      return (
        <HealthScreen
          footer={<Button label={`Open ${displayName}`} onPress={openHealthSettings} />}
        >
          <EmptyState
            illustration={noAccessBadge}
            title="Access is off"
            message={MANUAL_ENTRY_MESSAGE}
          />
          <AccessInstructions />
        </HealthScreen>
      );
    case 'unavailable':
      return (
        <HealthScreen
          footer={
            <Button
              label="Import a file"
              onPress={() => openModal({ name: 'import', opensFilePicker: true })}
            />
          }
        >
          <EmptyState
            illustration={noAccessBadge}
            title="Not available on this phone"
            message={MANUAL_ENTRY_MESSAGE}
          />
        </HealthScreen>
      );
  }
}
