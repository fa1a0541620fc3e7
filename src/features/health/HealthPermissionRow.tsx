import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useHealthPermission } from '../../components/health/useHealthPermission';
import { PermissionRow } from '../../components/PermissionRow';
import { useServices } from '../../services/useServices';
import { useHealthSettingsLink } from './useHealthSettingsLink';

export function HealthPermissionRow(): ReactNode {
  const { displayName } = useServices().healthStore;
  const { permission, requestPermission } = useHealthPermission();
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
