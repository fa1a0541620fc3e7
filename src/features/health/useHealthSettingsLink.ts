import { useConfirmation } from '../../components/sheets/useConfirmation';
import { useServices } from '../../services/useServices';

/** Returns a function that opens the health store's own app, and gives directions if it cannot. */
export function useHealthSettingsLink(): () => Promise<void> {
  const { healthStore, linking } = useServices();
  const requestConfirmation = useConfirmation();

  return async () => {
    try {
      await healthStore.openPermissionSettings();
    } catch {
      const shouldOpenSettings = await requestConfirmation({
        title: `Couldn’t open ${healthStore.displayName}`,
        message: 'You can also change access in your phone’s privacy settings.',
        confirmLabel: 'Open Settings',
      });
      if (shouldOpenSettings) {
        await linking.openSystemSettings();
      }
    }
  };
}
