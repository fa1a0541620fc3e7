import { useEffect } from 'react';
import { useServices } from '../../services/useServices';

/** Runs at launch, because a receiving app can read a file long after the share sheet closes. */
export function useCacheCleanup(): void {
  const { fileStore } = useServices();
  useEffect(() => {
    // The user cannot act on a failure, and the next launch tries again.
    void Promise.allSettled([fileStore.clearCache()]);
  }, [fileStore]);
}
