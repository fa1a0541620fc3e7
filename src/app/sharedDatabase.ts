import {
  openJournalDatabase,
  type DatabaseServices,
  type JournalDatabase,
} from '../database/openJournalDatabase';
import { createTaskQueue } from '../domain/createTaskQueue';

// rxdb allows one open database per process. On Android, a recreated activity and a Headless JS
// task can need it while the app holds it.
const enqueueTask = createTaskQueue();
let sharedDatabase: JournalDatabase | undefined;
let referenceCount = 0;

/** Opens the database unless it is open. Each call needs a releaseDatabase, even if it rejects. */
export function acquireDatabase(services: DatabaseServices): Promise<JournalDatabase> {
  return enqueueTask(async () => {
    referenceCount += 1;
    sharedDatabase ??= await openJournalDatabase(services);
    return sharedDatabase;
  });
}

/** Closes the database when the last reference is released. */
export function releaseDatabase(): Promise<void> {
  return enqueueTask(async () => {
    referenceCount -= 1;
    if (referenceCount === 0) {
      const database = sharedDatabase;
      sharedDatabase = undefined;
      await database?.closeDatabase();
    }
  });
}
