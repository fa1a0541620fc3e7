import { useEffect } from 'react';
import { useRecords } from '../../database/useJournal';
import { useForegroundCount } from '../../services/useForegroundCount';
import { useHealthSync } from './useHealthSync';

/** Syncs at launch, on each return to the foreground, and when sync becomes enabled. */
export function useAutomaticHealthSync(): void {
  const { runSync } = useHealthSync();
  const isEnabled = useRecords('healthSyncStates')[0]?.isEnabled;
  const foregroundCount = useForegroundCount();
  useEffect(() => {
    if (isEnabled) {
      void runSync();
    }
  }, [foregroundCount, isEnabled, runSync]);
}
