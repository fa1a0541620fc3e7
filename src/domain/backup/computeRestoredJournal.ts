import { createHealthSyncState } from '../records/healthSyncState';
import type { Journal } from '../records/journal';
import type { WriteContext } from '../records/writeContext';
import { mergeJournals } from './merge/mergeJournals';

export type RestoreMode = 'merge' | 'replace';

/**
 * Clears the anchors, so that the next sync reads the weigh-ins that the backup lacks. A stored
 * `isEnabled` is kept, because it belongs to this phone's health permission.
 */
function resetHealthSync(storedJournal: Journal, journal: Journal): Journal['healthSyncStates'] {
  const [storedState] = storedJournal.healthSyncStates;
  const [state = storedState && createHealthSyncState(storedState.updatedAt)] =
    journal.healthSyncStates;
  return state ? [{ ...state, anchors: {}, isEnabled: (storedState ?? state).isEnabled }] : [];
}

export function computeRestoredJournal(
  storedJournal: Journal,
  incomingJournal: Journal,
  mode: RestoreMode,
  context: WriteContext,
): Journal {
  const journal =
    mode === 'merge' ? mergeJournals(storedJournal, incomingJournal, context) : incomingJournal;
  return { ...journal, healthSyncStates: resetHealthSync(storedJournal, journal) };
}
