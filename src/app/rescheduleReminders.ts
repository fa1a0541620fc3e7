import type { DatabaseServices } from '../database/openJournalDatabase';
import { toEpochDay } from '../domain/dates/epochDay';
import { syncNotifications } from '../features/reminders/syncNotifications';
import { getCurrentTimestamp } from '../services/Clock';
import type { Services } from '../services/Services';
import { acquireDatabase, releaseDatabase } from './sharedDatabase';

/** Schedules the stored reminders in the current time zone, with or without a mounted app. */
export async function rescheduleReminders(
  services: DatabaseServices & Pick<Services, 'notifications'>,
): Promise<void> {
  try {
    const database = await acquireDatabase(services);
    const today = toEpochDay(getCurrentTimestamp(services.clock));
    await syncNotifications(services, database.getJournal(), today);
  } finally {
    await releaseDatabase();
  }
}
