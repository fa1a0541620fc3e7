import { screen } from '@testing-library/react-native';
import { buildProfile, buildWeighIn, TODAY } from '../../../test/builders';
import { buildHealthSample } from '../../../test/openSyncedDatabase';
import { renderApp, type RenderOptions } from '../../../test/renderApp';
import { openTab, pressButtons, pressControl, runAndSettle } from '../../../test/screenActions';

const SOURCE_ROW = /^Read from Apple Health/;

function renderWithSamples(storeState = {}, options: RenderOptions = {}) {
  return renderApp({
    ...options,
    configureServices: ({ healthStore }) => {
      healthStore.upsertSample('weight', buildHealthSample('earlier', 81, 3));
      healthStore.upsertSample('weight', buildHealthSample('latest', 80));
      healthStore.state.heartRates.resting = [{ day: TODAY, bpm: 60 }];
      Object.assign(healthStore.state, { permission: 'granted', ...storeState });
    },
  });
}

describe('permission', () => {
  it('shows the preview once access is granted', async () => {
    await renderWithSamples({ permission: 'undetermined' });

    await pressButtons(SOURCE_ROW, 'Continue');

    expect(screen.getByRole('heading', { name: '2 weigh-ins ready' })).toBeOnTheScreen();
  });

  it('says where to change access after a denial', async () => {
    await renderWithSamples({ permission: 'undetermined', promptAnswer: 'denied' });

    await pressButtons(SOURCE_ROW, 'Continue');

    expect(screen.getByText(/In the Health app, tap your picture/)).toBeOnTheScreen();
  });

  it('hides the row on Home after a denial', async () => {
    await renderWithSamples({ permission: 'undetermined', promptAnswer: 'denied' });

    await pressButtons(SOURCE_ROW, 'Continue', 'Back');

    expect(screen.queryByRole('button', { name: SOURCE_ROW })).not.toBeOnTheScreen();
  });

  it('hides the row on Home without a health store', async () => {
    await renderWithSamples({ permission: 'unavailable' });

    expect(screen.queryByRole('button', { name: SOURCE_ROW })).not.toBeOnTheScreen();
  });

  it('reports a prompt that fails to open', async () => {
    await renderWithSamples({ permission: 'undetermined', promptAnswer: 'failed' });

    await pressButtons(SOURCE_ROW, 'Continue');

    expect(screen.getByText('Couldn’t reach Apple Health')).toBeOnTheScreen();
  });

  it('is offered in onboarding', async () => {
    const { services } = await renderApp({ profile: buildProfile({ isOnboarded: false }) });
    await pressButtons('Continue');
    await pressControl('radio', /^No/);

    await pressButtons('Continue', 'Allow Apple Health');

    expect(services.healthStore.state.permission).toBe('granted');
  });
});

describe('the first read', () => {
  it('stores nothing before the confirmation', async () => {
    const { readStoredJournal } = await renderWithSamples();

    await pressButtons(SOURCE_ROW, 'Back');

    expect(await readStoredJournal()).toMatchObject({
      weighIns: [],
      heartRateSamples: [],
      healthSyncStates: [],
    });
  });

  it('shows progress while it reads', async () => {
    const { services } = await renderWithSamples();
    services.healthStore.pauseReads();

    await pressButtons(SOURCE_ROW);

    expect(screen.getByRole('heading', { name: 'Reading your history' })).toBeOnTheScreen();
  });

  it('counts a sample that duplicates a weigh-in', async () => {
    await renderWithSamples({}, { weighIns: [buildWeighIn({ weightKg: 80 })] });

    await openTab('Settings', 'Apple Health, Off');

    expect(screen.getByLabelText('Duplicates: 1')).toBeOnTheScreen();
  });

  it('says that a 0 kg sample will be left out', async () => {
    const { services } = await renderWithSamples();
    services.healthStore.upsertSample('weight', buildHealthSample('zero', 0, 1));

    await pressButtons(SOURCE_ROW);

    expect(screen.getByText('The weight or the date can’t be right.')).toBeOnTheScreen();
  });

  it('retries after a failure between pages', async () => {
    const { services } = await renderWithSamples({ pageSize: 1, remainingReadCount: 1 });
    await pressButtons(SOURCE_ROW);

    services.healthStore.state.remainingReadCount = Infinity;
    await pressButtons('Try again');

    expect(screen.getByRole('heading', { name: '2 weigh-ins ready' })).toBeOnTheScreen();
  });

  it('says where to check access when nothing is found', async () => {
    const { services } = await renderWithSamples();
    services.healthStore.clearSamples();

    await pressButtons(SOURCE_ROW);

    expect(screen.getByText(/check that access to Weight is on/)).toBeOnTheScreen();
  });

  it('reads again on return from the permission settings', async () => {
    const { services } = await renderWithSamples();
    services.healthStore.clearSamples();
    await pressButtons(SOURCE_ROW, 'Open Apple Health');

    services.healthStore.upsertSample('weight', buildHealthSample('allowed', 80));
    await runAndSettle(services.appLifecycle.emitForeground);

    expect(await screen.findByRole('heading', { name: '1 weigh-in ready' })).toBeOnTheScreen();
  });

  it('can enable sync with an empty health store', async () => {
    const { services } = await renderWithSamples();
    services.healthStore.clearSamples();

    await pressButtons(SOURCE_ROW, 'Turn on sync anyway');

    expect(screen.getByRole('switch', { name: /^Sync/ })).toBeChecked();
  });
});

describe('the import', () => {
  it('shows the latest weight on Home', async () => {
    await renderWithSamples();

    await pressButtons(SOURCE_ROW, 'Import 2 weigh-ins', 'Done');

    expect(screen.getByLabelText(/^Latest: 80\.0 kg/)).toBeOnTheScreen();
  });

  it('can be retried after a failed write', async () => {
    const { services } = await renderWithSamples();
    await pressButtons(SOURCE_ROW);
    services.sqlFaults.failNextWrite();
    await pressButtons('Import 2 weigh-ins');
    await screen.findByText('Couldn’t save');

    await pressButtons('Try again');

    expect(await screen.findByRole('heading', { name: '2 weigh-ins imported' })).toBeOnTheScreen();
  });

  it('is reverted completely by Undo', async () => {
    const { readStoredJournal } = await renderWithSamples();

    await pressButtons(SOURCE_ROW, 'Import 2 weigh-ins', 'Undo import');

    expect(await readStoredJournal()).toMatchObject({
      weighIns: [],
      chapters: [],
      heartRateSamples: [],
      healthSyncStates: [{ isEnabled: false }],
    });
  });

  it('is offered again after Undo', async () => {
    await renderWithSamples();

    await pressButtons(SOURCE_ROW, 'Import 2 weigh-ins', 'Undo import');

    expect(await screen.findByRole('button', { name: 'Import 2 weigh-ins' })).toBeOnTheScreen();
  });
});
