import { useSyncExternalStore } from 'react';
import type { JournalDatabase } from '../../database/openJournalDatabase';
import { useDatabase } from '../../database/useJournal';
import { createTaskQueue } from '../../domain/createTaskQueue';
import { createEmitter } from '../../services/createEmitter';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { useServices } from '../../services/useServices';
import type { HealthServices } from './readHealthChanges';
import { syncHealthStore } from './syncHealthStore';

type SyncStatus = 'idle' | 'running' | 'failed';

interface HealthSync {
  /** As syncHealthStore, after any earlier call. A failure sets the status and does not reject. */
  runSync: () => Promise<number | undefined>;
  getStatus: () => SyncStatus;
  subscribeToStatus: (listener: () => void) => Unsubscribe;
}

const syncByDatabase = new WeakMap<JournalDatabase, HealthSync>();

function createHealthSync(services: HealthServices, database: JournalDatabase): HealthSync {
  const enqueueTask = createTaskQueue();
  const { addListener, emitEvent } = createEmitter();
  let status: SyncStatus = 'idle';

  function setStatus(nextStatus: SyncStatus): void {
    status = nextStatus;
    emitEvent();
  }

  async function syncWithStatus(): Promise<number | undefined> {
    setStatus('running');
    try {
      const addedCount = await syncHealthStore(services, database);
      setStatus('idle');
      return addedCount;
    } catch {
      setStatus('failed');
      return undefined;
    }
  }

  return {
    runSync: () => enqueueTask(syncWithStatus),
    getStatus: () => status,
    subscribeToStatus: addListener,
  };
}

/** Every caller shares one instance, so that Settings can report a failed automatic sync. */
export function useHealthSync(): HealthSync {
  const services = useServices();
  const database = useDatabase();
  const healthSync = syncByDatabase.get(database) ?? createHealthSync(services, database);
  syncByDatabase.set(database, healthSync);
  return healthSync;
}

export function useHealthSyncStatus(): SyncStatus {
  const { getStatus, subscribeToStatus } = useHealthSync();
  return useSyncExternalStore(subscribeToStatus, getStatus);
}
