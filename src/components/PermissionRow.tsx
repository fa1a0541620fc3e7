import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useServices } from '../services/useServices';
import { Chip } from './Chip';
import { ListRow } from './ListRow';
import { TextButton } from './TextButton';
import { useIsCompactLayout } from './useIsCompactLayout';

interface PermissionRowProps {
  icon: LucideIcon;
  title: string;
  reason: string;
  status: 'undetermined' | 'granted' | 'denied';
  onRequest: () => void;
  /** Defaults to opening this app's page in the system settings. */
  onOpenSettings?: () => void;
}

/** A ListGroup row that offers one optional permission with its reason. */
export function PermissionRow({
  icon,
  title,
  reason,
  status,
  onRequest,
  onOpenSettings,
}: PermissionRowProps): ReactNode {
  const { linking } = useServices();
  const isCompact = useIsCompactLayout();
  const accessories = {
    undetermined: (
      <TextButton label="Allow" accessibilityLabel={`Allow ${title}`} onPress={onRequest} />
    ),
    granted: <Chip label="On" icon={Check} tone="primary" />,
    denied: (
      <TextButton
        label="Settings"
        accessibilityLabel={`Allow ${title} in Settings`}
        onPress={onOpenSettings ?? linking.openSystemSettings}
      />
    ),
  };
  return (
    <ListRow
      icon={isCompact ? undefined : icon}
      title={title}
      subtitle={reason}
      accessory={accessories[status]}
    />
  );
}
