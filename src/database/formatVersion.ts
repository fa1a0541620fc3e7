import { FORMAT_VERSION } from '../domain/records/journal';
import type { SqlDriver } from '../services/SqlDriver';

export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(`user_version must be at most ${FORMAT_VERSION}, got ${storedVersion}`);
  }
}

/** Marks a new file with the current format, and rejects a file from a later release. */
export async function ensureFormatVersion(driver: SqlDriver): Promise<void> {
  const [row] = await driver.executeStatement('PRAGMA user_version');
  const storedVersion = Number(row?.user_version);
  if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(storedVersion);
  }
  if (storedVersion === 0) {
    await driver.executeStatement(`PRAGMA user_version = ${FORMAT_VERSION}`);
  }
}
