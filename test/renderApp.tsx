import { webcrypto } from 'node:crypto';
import { cleanup, configure, render, screen } from '@testing-library/react-native';
import { createFakeClock } from '../dev/fakes/createFakeClock';
import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import { completeJournal, type JournalSeed } from '../dev/scenarios/completeJournal';
import { seedDatabase } from '../dev/scenarios/seedDatabase';
import { App } from '../src/app/App';
import { openJournalDatabase } from '../src/database/openJournalDatabase';
import type { RegionSettings } from '../src/domain/format/region';
import { NOW, US_SETTINGS, WRITE_CONTEXT } from './builders';
import { waitForIdle } from './screenActions';
import { createDatabaseFile, registerCleanup } from './testDatabase';

configure({ asyncUtilTimeout: 20_000 });

// The whole app runs on real timers, and FlashList and victory-native set state from theirs at any
// moment. Testing Library still enables the act environment for the duration of each act() call.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export interface RenderOptions extends JournalSeed {
  /** Starts without a profile, at the disclaimer. */
  isFreshInstall?: boolean;
  now?: string;
  timeZoneName?: string;
  regionSettings?: RegionSettings;
  /** Sets up the fakes before the app launches. */
  configureServices?: (services: FakeServices) => unknown;
}

/** Launches the real app on a real database that holds the given records. */
export async function renderApp({
  isFreshInstall = false,
  now = NOW,
  timeZoneName,
  regionSettings = US_SETTINGS,
  configureServices,
  ...seed
}: RenderOptions = {}) {
  const services = createFakeServices({
    clock: createFakeClock(Date.parse(now), timeZoneName),
    crypto: webcrypto,
    openSqlDriver: createDatabaseFile().openSqlDriver,
    regionSettings,
  });
  registerCleanup(closeApp);
  services.photoLibrary.state.photos = seed.weighIns?.flatMap(({ photos }) => photos) ?? [];
  if (!isFreshInstall) {
    await seedDatabase(services, completeJournal(seed, WRITE_CONTEXT));
  }
  await configureServices?.(services);

  async function closeApp() {
    await cleanup();
    while (services.sqlFaults.hasOpenConnection()) {
      await waitForIdle();
    }
  }

  async function launchApp() {
    await closeApp();
    await render(<App services={services} />);
    while (screen.queryAllByRole('heading').length === 0) {
      await waitForIdle();
    }
    await waitForIdle();
  }

  /** Closes the app, and returns what its database file holds. */
  async function readStoredJournal() {
    await closeApp();
    const database = await openJournalDatabase(services);
    await database.closeDatabase();
    return database.getJournal();
  }

  await launchApp();
  return { services, readStoredJournal, relaunchApp: launchApp };
}
