import { useEffect } from 'react';
import { useRecords } from '../../database/useJournal';
import { useForegroundCount } from '../../services/useForegroundCount';
import { useHealthSync } from './useHealthSync';

/** Syncs at launch, on each return to the foreground, on enabling, and after a restore. */
export function useAutomaticHealthSync(): void {
  const { runSync } = useHealthSync();
  const [state] = useRecords('healthSyncStates');
  const isEnabled = state?.isEnabled;
  // A restore clears the anchors.
  const hasAnchors = Object.keys(state?.anchors ?? {}).length > 0;
  const foregroundCount = useForegroundCount();
  useEffect(() => {
    if (isEnabled) {
      void runSync();
    }
  }, [foregroundCount, hasAnchors, isEnabled, runSync]);
}
