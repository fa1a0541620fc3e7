import type { ImportedRecords } from '../import/importedRecords';
import { createInjectionIndex } from './createInjectionIndex';
import { createWeighInIndex } from './createWeighInIndex';

export interface UniqueRecords extends ImportedRecords {
  duplicateCount: number;
}

/**
 * Returns the `candidates` that are not in `storedRecords`, in their order. Of weigh-ins that
 * duplicate each other, the first is kept. Equal injections are all kept: a split dose is two.
 */
export function removeDuplicates(
  candidates: ImportedRecords,
  storedRecords: ImportedRecords,
): UniqueRecords {
  const weighIns = candidates.weighIns.filter(
    createWeighInIndex(storedRecords.weighIns).addIfUnique,
  );
  const { findDuplicate } = createInjectionIndex(storedRecords.injections);
  const injections = candidates.injections.filter((injection) => !findDuplicate(injection));
  const candidateCount = candidates.weighIns.length + candidates.injections.length;
  return {
    weighIns,
    injections,
    duplicateCount: candidateCount - weighIns.length - injections.length,
  };
}
