import {
  useHealthPermission,
  type HealthAccess,
} from '../../components/health/useHealthPermission';
import { useHealthSync } from './useHealthSync';

/** As useHealthPermission. A grant also resumes sync that was enabled without permission. */
export function useHealthAccess(): HealthAccess {
  const { permission, requestPermission } = useHealthPermission();
  const { runSync } = useHealthSync();
  return {
    permission,
    requestPermission: async () => {
      await requestPermission();
      await runSync();
    },
  };
}
