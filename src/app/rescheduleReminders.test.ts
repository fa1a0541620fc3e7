import { webcrypto } from 'node:crypto';
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications';
import { completeJournal } from '../../dev/scenarios/completeJournal';
import { seedDatabase } from '../../dev/scenarios/seedDatabase';
import { WRITE_CONTEXT } from '../../test/builders';
import { buildReminder } from '../../test/reminderBuilders';
import { createTestStorage, registerCleanup } from '../../test/testDatabase';
import { saveReminder } from '../database/operations/reminderOperations';
import { rescheduleReminders } from './rescheduleReminders';
import { acquireDatabase, releaseDatabase } from './sharedDatabase';

const NEW_YORK_EPOCH_MS = Date.parse('2027-01-08T10:00:00-05:00');

/** Schedules a daily 10:00 reminder at 09:00 in UTC, then sets the clock to `timeZoneName`. */
async function createServicesAfterTravel(timeZoneName = 'America/New_York') {
  const { clock, sqlFaults } = createTestStorage();
  const notifications = createFakeNotifications(clock);
  notifications.state.permission = 'granted';
  const { openSqlDriver } = sqlFaults;
  const services = { clock, crypto: webcrypto, notifications, openSqlDriver, sqlFaults };
  await seedDatabase(services, completeJournal({ reminders: [buildReminder()] }, WRITE_CONTEXT));
  await rescheduleReminders(services);
  clock.setTimeZone(timeZoneName);
  return services;
}

function acquireAppDatabase(services) {
  registerCleanup(releaseDatabase);
  return acquireDatabase(services);
}

function getNextDeliveryEpochMs({ notifications }) {
  return notifications.listPendingNotifications()[0].epochMs;
}

it('keeps the wall-clock time while the app is not running', async () => {
  const services = await createServicesAfterTravel();

  await rescheduleReminders(services);

  expect(getNextDeliveryEpochMs(services)).toBe(NEW_YORK_EPOCH_MS);
});

it('keeps the wall-clock time while the app holds the database', async () => {
  const services = await createServicesAfterTravel();
  await acquireAppDatabase(services);

  await rescheduleReminders(services);

  expect(getNextDeliveryEpochMs(services)).toBe(NEW_YORK_EPOCH_MS);
});

it('skips an occurrence whose time has passed in the new time zone', async () => {
  const services = await createServicesAfterTravel('Asia/Tokyo');

  await rescheduleReminders(services);

  expect(getNextDeliveryEpochMs(services)).toBe(Date.parse('2027-01-09T10:00:00+09:00'));
});

it('closes the database while the app is not running', async () => {
  const services = await createServicesAfterTravel();

  await rescheduleReminders(services);

  expect(services.sqlFaults.hasOpenConnection()).toBe(false);
});

it('leaves the database writable for an app that launches meanwhile', async () => {
  const services = await createServicesAfterTravel();

  const [, database] = await Promise.all([
    rescheduleReminders(services),
    acquireAppDatabase(services),
  ]);
  await database.runTransaction((transaction) => saveReminder(transaction, buildReminder()));

  expect(database.getJournal().reminders).toHaveLength(2);
});

it('releases its reference when the database fails to open', async () => {
  const services = await createServicesAfterTravel();
  const openSqlDriver = () => Promise.reject(new Error('SQLITE_CANTOPEN'));
  await Promise.allSettled([rescheduleReminders({ ...services, openSqlDriver })]);

  await rescheduleReminders(services);

  expect(services.sqlFaults.hasOpenConnection()).toBe(false);
});
