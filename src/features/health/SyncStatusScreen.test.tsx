import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { createFakeAppLifecycle } from '../../../dev/fakes/systemFakes';
import {
  buildHealthSample,
  ENABLED_SYNC_STATE,
  openSyncedDatabase,
} from '../../../test/openSyncedDatabase';
import { renderApp } from '../../../test/renderApp';
import {
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
  waitForIdle,
} from '../../../test/screenActions';
import { DatabaseContext } from '../../database/useJournal';
import { ServicesContext } from '../../services/useServices';
import { useAutomaticHealthSync } from './useAutomaticHealthSync';

const SETTINGS_ROW = /^Apple Health/;

function renderWithSyncEnabled(storeState = {}) {
  return renderApp({
    healthSyncStates: [ENABLED_SYNC_STATE],
    configureServices: ({ healthStore }) => {
      healthStore.upsertSample('weight', buildHealthSample('first', 81, 1));
      Object.assign(healthStore.state, { permission: 'granted', ...storeState });
    },
  });
}

describe('automatic sync', () => {
  it('runs at launch', async () => {
    await renderWithSyncEnabled();

    expect(await screen.findByLabelText(/^Latest: 81\.0 kg/)).toBeOnTheScreen();
  });

  it('runs on a return to the foreground', async () => {
    const { services } = await renderWithSyncEnabled();

    services.healthStore.upsertSample('weight', buildHealthSample('second', 80));
    await runAndSettle(services.appLifecycle.emitForeground);

    expect(await screen.findByLabelText(/^Latest: 80\.0 kg/)).toBeOnTheScreen();
  });

  it('runs when a restore clears the anchors', async () => {
    const { clock, database, healthStore, getWeightsKg } = await openSyncedDatabase();
    const services = { appLifecycle: createFakeAppLifecycle(), clock, healthStore };
    await renderHook(useAutomaticHealthSync, {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <DatabaseContext value={database}>{children}</DatabaseContext>
        </ServicesContext>
      ),
    });
    await waitForIdle();

    healthStore.upsertSample('weight', buildHealthSample('missing', 80));
    await runAndSettle(() =>
      database.runTransaction((transaction) =>
        transaction.upsertRecords('healthSyncStates', [ENABLED_SYNC_STATE]),
      ),
    );

    await waitFor(() => expect(getWeightsKg()).toEqual([80]));
  });
});

describe('the Settings row', () => {
  it('shows the last sync', async () => {
    await renderWithSyncEnabled();

    await openTab('Settings');

    expect(
      screen.getByRole('button', { name: 'Apple Health, Last sync: Today, 9:00 AM' }),
    ).toBeOnTheScreen();
  });

  it('reports a failed automatic sync', async () => {
    await renderWithSyncEnabled({ remainingReadCount: 0 });

    await openTab('Settings');

    expect(screen.getByRole('button', { name: /^Apple Health, Couldn’t sync/ })).toBeOnTheScreen();
  });

  it.each(['denied', 'unavailable'])(
    'is hidden when the health store is %s',
    async (permission) => {
      await renderWithSyncEnabled({ permission });

      await openTab('Settings');

      expect(screen.queryByRole('button', { name: SETTINGS_ROW })).not.toBeOnTheScreen();
    },
  );

  it('resumes sync in a restored journal once access is granted', async () => {
    await renderWithSyncEnabled({ permission: 'undetermined' });

    await openTab('Settings', /^Apple Health, Needs access/, 'Continue');

    expect(await screen.findByLabelText('Weigh-ins synced: 1')).toBeOnTheScreen();
  });
});

describe('the sync screen', () => {
  it('syncs on request', async () => {
    const { services } = await renderWithSyncEnabled();
    await openTab('Settings', SETTINGS_ROW);

    services.healthStore.upsertSample('weight', buildHealthSample('second', 80));
    await pressButtons('Sync now');

    expect(screen.getByText('1 weigh-in added')).toBeOnTheScreen();
  });

  it('reports a failed request', async () => {
    const { services } = await renderWithSyncEnabled();
    await openTab('Settings', SETTINGS_ROW);

    services.healthStore.state.remainingReadCount = 0;
    await pressButtons('Sync now');

    expect(screen.getByText('The last sync didn’t finish')).toBeOnTheScreen();
  });

  it('clears the failure after a successful retry', async () => {
    const { services } = await renderWithSyncEnabled({ remainingReadCount: 0 });
    await openTab('Settings', SETTINGS_ROW);

    services.healthStore.state.remainingReadCount = Infinity;
    await pressButtons('Sync now');

    expect(screen.queryByText('The last sync didn’t finish')).not.toBeOnTheScreen();
  });

  it('leaves the journal as it is once sync is turned off', async () => {
    const { services, readStoredJournal } = await renderWithSyncEnabled();
    await openTab('Settings', SETTINGS_ROW);
    await pressControl('switch', /^Sync/);
    await pressButtons('Turn off');

    services.healthStore.upsertSample('weight', buildHealthSample('second', 80));
    await runAndSettle(services.appLifecycle.emitForeground);

    expect((await readStoredJournal()).weighIns).toMatchObject([{ weightKg: 81 }]);
  });
});
