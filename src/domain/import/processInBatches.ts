const BATCH_SIZE = 2500;

/** Receives a fraction from 0 to 1. Work resumes when it resolves, so a screen can render first. */
export type ReportProgress = (fraction: number) => Promise<void>;

export const ignoreProgress: ReportProgress = async () => undefined;

/** Reports progress between batches. Items that `processBatch` appends to `items` are included. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => unknown,
  reportProgress: ReportProgress,
): Promise<void> {
  let processedCount = 0;
  while (processedCount < items.length) {
    if (processedCount >= BATCH_SIZE) {
      await reportProgress(processedCount / items.length);
    }
    const batch = items.slice(processedCount, processedCount + BATCH_SIZE);
    await processBatch(batch);
    processedCount += batch.length;
  }
}
