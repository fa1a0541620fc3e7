import { useEffect } from 'react';
import { useIsScreenVisible } from '../../navigation/useNavigation';
import type { HealthPermission } from '../../services/HealthStore';
import { useDeviceQuery } from '../../services/useDeviceQuery';
import { useServices } from '../../services/useServices';
import { useConfirmation } from '../sheets/useConfirmation';
import { useExclusiveTask } from '../useExclusiveTask';

export interface HealthAccess {
  /** Undefined until the first reply. */
  permission: HealthPermission | undefined;
  /** Reports a failure to the user and offers a retry. */
  requestPermission: () => Promise<void>;
}

export function useHealthPermission(): HealthAccess {
  const { healthStore } = useServices();
  const { value, hasFailed, reloadValue } = useDeviceQuery(healthStore.getPermission);
  const requestConfirmation = useConfirmation();
  const { runTask } = useExclusiveTask();

  // The prompt may have been answered on a screen that covered this one.
  const isScreenVisible = useIsScreenVisible();
  useEffect(() => {
    if (isScreenVisible) {
      reloadValue();
    }
  }, [isScreenVisible, reloadValue]);

  async function showPrompt(): Promise<void> {
    try {
      await healthStore.requestPermission();
      reloadValue();
    } catch {
      const shouldRetry = await requestConfirmation({
        title: `Couldn’t reach ${healthStore.displayName}`,
        message: 'Nothing was changed. You can still log weigh-ins by hand.',
        confirmLabel: 'Try again',
        cancelLabel: 'Not now',
      });
      if (shouldRetry) {
        await showPrompt();
      }
    }
  }

  return {
    permission: hasFailed ? 'unavailable' : value,
    requestPermission: () => runTask(showPrompt),
  };
}
