import type { CachedFile, ExportOutcome } from './FileStore';

export interface ShareSheet {
  /** Android reports `completed` only if the receiving app returns a result, which few do. */
  shareFiles: (files: readonly CachedFile[]) => Promise<ExportOutcome>;
}
