import type {
  ImportedInjection,
  ImportedRecords,
  ImportedWeighIn,
} from '../import/importedRecords';
import { createInjectionIndex } from './createInjectionIndex';
import { createWeighInIndex } from './createWeighInIndex';
import type { RecordTime } from './recordTime';

export interface UniqueRecords extends ImportedRecords {
  duplicateCount: number;
}

/** Each function returns whether its record is new. */
interface DuplicateFilter {
  /** Remembers an accepted weigh-in, so that later duplicates of it are rejected. */
  acceptWeighIn: (weighIn: ImportedWeighIn, time?: RecordTime) => boolean;
  /** Compares with stored injections only: a split dose is two equal injections. */
  acceptInjection: (injection: ImportedInjection) => boolean;
}

export function createDuplicateFilter(storedRecords: ImportedRecords): DuplicateFilter {
  const { findDuplicate } = createInjectionIndex(storedRecords.injections);
  return {
    acceptWeighIn: createWeighInIndex(storedRecords.weighIns).addIfUnique,
    acceptInjection: (injection) => !findDuplicate(injection),
  };
}

/** Returns the new `candidates` in their order. Of equal weigh-ins, the first is kept. */
export function removeDuplicates(
  candidates: ImportedRecords,
  storedRecords: ImportedRecords,
): UniqueRecords {
  const { acceptWeighIn, acceptInjection } = createDuplicateFilter(storedRecords);
  const weighIns = candidates.weighIns.filter((weighIn) => acceptWeighIn(weighIn));
  const injections = candidates.injections.filter(acceptInjection);
  const candidateCount = candidates.weighIns.length + candidates.injections.length;
  return {
    weighIns,
    injections,
    duplicateCount: candidateCount - weighIns.length - injections.length,
  };
}
