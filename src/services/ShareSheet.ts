import type { CachedFile, ExportOutcome } from './FileStore';

export interface ShareSheet {
  /** Android reports some completed shares as `cancelled`. */
  shareFiles: (files: readonly CachedFile[]) => Promise<ExportOutcome>;
}
