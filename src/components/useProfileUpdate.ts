import { updateProfile } from '../database/operations/profileOperations';
import type { Profile } from '../domain/records/profile';
import { useWrite } from './useWrite';

/** Returns a function that saves a setting at once, for switches and pickers. */
export function useProfileUpdate(): (changes: Partial<Profile>) => Promise<boolean> {
  const runWrite = useWrite();
  return (changes) => runWrite((transaction) => updateProfile(transaction, changes));
}
