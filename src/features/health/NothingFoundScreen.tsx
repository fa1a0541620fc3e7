import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { useServices } from '../../services/useServices';
import { AccessInstructions } from './AccessInstructions';
import { HealthScreen } from './HealthScreen';
import { useHealthSettingsLink } from './useHealthSettingsLink';

interface NothingFoundScreenProps {
  isEnabling: boolean;
  onEnableSync: () => void;
}

/** On iOS this is also what denied access looks like. */
export function NothingFoundScreen({
  isEnabling,
  onEnableSync,
}: NothingFoundScreenProps): ReactNode {
  const { displayName } = useServices().healthStore;
  const openHealthSettings = useHealthSettingsLink();
  return (
    <HealthScreen
      footer={
        <>
          <Button label={`Open ${displayName}`} onPress={openHealthSettings} />
          <Button
            label="Turn on sync anyway"
            variant="text"
            isBusy={isEnabling}
            onPress={onEnableSync}
          />
        </>
      }
    >
      <EmptyState
        illustration={<IconBadge icon={SearchX} tone="neutral" size={64} />}
        title="No weights found"
        message="If you expected some, check that access to Weight is on."
      />
      <AccessInstructions />
    </HealthScreen>
  );
}
