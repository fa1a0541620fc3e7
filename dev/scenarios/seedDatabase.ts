import { openJournalDatabase, type DatabaseServices } from '../../src/database/openJournalDatabase';
import { upsertJournal } from './upsertJournal';
import type { Journal } from '../../src/domain/records/journal';

/** Writes `journal` and closes the database, so that the app then starts as it does on a phone. */
export async function seedDatabase(services: DatabaseServices, journal: Journal): Promise<void> {
  const database = await openJournalDatabase(services);
  try {
    await database.runTransaction((transaction) => upsertJournal(transaction, journal));
  } finally {
    await database.closeDatabase();
  }
}
