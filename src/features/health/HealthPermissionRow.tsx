import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { PermissionRow } from '../../components/PermissionRow';
import { useServices } from '../../services/useServices';
import { useHealthAccess } from './useHealthAccess';
import { useHealthSettingsLink } from './useHealthSettingsLink';

export function HealthPermissionRow(): ReactNode {
  const { displayName } = useServices().healthStore;
  const { permission, requestPermission } = useHealthAccess();
  const openHealthSettings = useHealthSettingsLink();
  if (permission === undefined || permission === 'unavailable') {
    return null;
  }
  return (
    <PermissionRow
      icon={Heart}
      title={displayName}
      reason="Lets you bring in weight and heart rate. Nothing is written back."
      status={permission}
      onRequest={requestPermission}
      onOpenSettings={openHealthSettings}
    />
  );
}
