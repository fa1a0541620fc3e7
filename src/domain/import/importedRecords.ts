import type { Injection } from '../records/injection';
import type { WeighIn } from '../records/weighIn';

export type ImportedWeighIn = Omit<WeighIn, 'id' | 'updatedAt' | 'isEdited' | 'tagIds' | 'photos'>;
export type ImportedInjection = Omit<Injection, 'id' | 'updatedAt'>;

/** Records that were read from a file or the health store, and are not stored yet. */
export interface ImportedRecords {
  weighIns: readonly ImportedWeighIn[];
  injections: readonly ImportedInjection[];
}
