import { createContext, useSyncExternalStore } from 'react';
import type { CollectionName, Journal } from '../domain/records/journal';
import type { Profile } from '../domain/records/profile';
import type { WeighIn } from '../domain/records/weighIn';
import { computeWeightSeries, type WeightSeries } from '../domain/weight/weightSeries';
import { useRequiredContext } from '../services/useRequiredContext';
import type { JournalDatabase } from './openJournalDatabase';

export const DatabaseContext = createContext<JournalDatabase | undefined>(undefined);

/** Provided once the disclaimer is accepted. Erasing the profile unmounts its consumers. */
export const ProfileContext = createContext<Profile | undefined>(undefined);

const seriesByWeighIns = new WeakMap<readonly WeighIn[], WeightSeries>();

export function useDatabase(): JournalDatabase {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}

/** Returns a collection's sorted records, and renders again when that collection changes. */
export function useRecords<Name extends CollectionName>(collectionName: Name): Journal[Name] {
  const database = useDatabase();
  return useSyncExternalStore(
    database.subscribeToCommits,
    () => database.getJournal()[collectionName],
  );
}

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

/** Computed once per change of the weigh-ins, and shared by every caller. */
export function useWeightSeries(): WeightSeries {
  const weighIns = useRecords('weighIns');
  const series = seriesByWeighIns.get(weighIns) ?? computeWeightSeries(weighIns);
  seriesByWeighIns.set(weighIns, series);
  return series;
}

/** Renders again after every commit. A screen uses useRecords instead. */
export function useJournal(): Journal {
  const { getJournal, subscribeToCommits } = useDatabase();
  return useSyncExternalStore(subscribeToCommits, getJournal);
}
