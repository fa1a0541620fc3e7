import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import {
  confirmReplacement,
  openBackupFromSettings,
  unlockBackup,
} from '../../../test/backup/backupActions';
import { buildBackupBytes } from '../../../test/backup/backupBuilders';
import { buildInjection, buildWeighInSequence, getTimestampDaysAgo } from '../../../test/builders';
import { buildFile } from '../../../test/importFiles';
import { renderApp, type RenderOptions } from '../../../test/renderApp';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../../../test/screenActions';

const WEIGH_IN_URL = 'weightjournal://weigh-in';
const WEIGHT_FIELD_LABEL = 'Weight in kilograms';

const weighIns = buildWeighInSequence([88.3, 87], 7);
const injections = [buildInjection({ injectedAt: getTimestampDaysAgo(2) })];

function getStoredHeadline({ widgets }: FakeServices) {
  return widgets.state.snapshot?.timeline[0].weight.headline;
}

function failWidgetWrites({ widgets }: FakeServices) {
  widgets.state.shouldFailWrites = true;
}

async function renderWidgetsHelp(options?: RenderOptions) {
  const app = await renderApp(options);
  await openTab('Settings', 'Widgets');
  return app;
}

describe('snapshot', () => {
  it('is written after a save', async () => {
    const { services } = await renderApp({ weighIns });

    await pressButtons('Add weigh-in');
    await enterText(WEIGHT_FIELD_LABEL, '86.4');
    await pressButtons(/^Save/);

    expect(getStoredHeadline(services)).toEqual([{ value: '86.4', unit: 'kg' }]);
  });

  it('is written after a change of unit', async () => {
    const { services } = await renderApp({ weighIns });

    await openTab('Settings', /^Units/);
    await pressControl('radio', /^Pounds/);

    expect(getStoredHeadline(services)).toEqual([{ value: '191.8', unit: 'lb' }]);
  });

  it('is written after an import', async () => {
    const { services } = await renderApp();
    services.fileStore.state.pickedFile = buildFile(['Date,Weight (kg)', '2027-01-07,84.2']);

    await openTab('Settings', 'Import', /^Import a file/, 'Import 1 weigh-in');

    expect(getStoredHeadline(services)).toEqual([{ value: '84.2', unit: 'kg' }]);
  });

  it('is written after a restore', async () => {
    const { services } = await renderApp({ weighIns });
    const backupBytes = await buildBackupBytes({ weighIns: buildWeighInSequence([79.5]) });

    await openBackupFromSettings(services, backupBytes);
    await unlockBackup();
    await confirmReplacement();

    expect(getStoredHeadline(services)).toEqual([{ value: '79.5', unit: 'kg' }]);
  });

  it('is emptied by erasing all data', async () => {
    const { services } = await renderApp({ weighIns });

    await openTab('Settings', /^Erase all data/);
    await enterText(/ERASE/, 'ERASE');
    await pressButtons('Erase everything');
    await screen.findByRole('button', { name: /^I understand/ });

    expect(services.widgets.state.snapshot).toEqual({ timeline: [] });
  });

  it('is written on foregrounding after a failed write', async () => {
    const { services } = await renderApp({ weighIns, configureServices: failWidgetWrites });
    services.widgets.state.shouldFailWrites = false;

    await runAndSettle(services.appLifecycle.emitForeground);

    expect(getStoredHeadline(services)).toEqual([{ value: '87.0', unit: 'kg' }]);
  });
});

describe('deep link', () => {
  function openWeighInLink({ linking }: FakeServices) {
    linking.openLink(WEIGH_IN_URL);
  }

  it('opens the editor at launch', async () => {
    await renderApp({ configureServices: openWeighInLink });

    expect(screen.getByLabelText(WEIGHT_FIELD_LABEL)).toBeOnTheScreen();
  });

  it('does not bypass the disclaimer', async () => {
    await renderApp({ isFreshInstall: true, configureServices: openWeighInLink });

    expect(screen.queryByLabelText(WEIGHT_FIELD_LABEL)).not.toBeOnTheScreen();
  });

  it('keeps the input of an editor that is already open', async () => {
    const { services } = await renderApp({ configureServices: openWeighInLink });
    await enterText(WEIGHT_FIELD_LABEL, '86.4');

    await runAndSettle(() => openWeighInLink(services));

    expect(screen.getByLabelText(WEIGHT_FIELD_LABEL)).toHaveDisplayValue('86.4');
  });

  it('stays on the current screen when it is unknown', async () => {
    const { services } = await renderApp({ weighIns });

    await runAndSettle(() => services.linking.openLink('weightjournal://unknown'));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('help', () => {
  it.each([
    'Latest weight widget: Today, 87.0 kg, −1.3 kg this week',
    'Weekly progress widget: Today, 87.0 kg, −1.3 kg this week',
    'Day counter widget: Day 3 since last shot',
    'Lock screen widgets: 87.0 kg, −1.3 kg this week, Day 3',
  ])('previews "%s"', async (expectedName) => {
    await renderWidgetsHelp({ weighIns, injections, profile: { glp1Mode: true } });

    expect(screen.getByRole('img', { name: expectedName })).toBeOnTheScreen();
  });

  it('previews the empty state without a weigh-in', async () => {
    await renderWidgetsHelp();

    expect(screen.getByRole('img', { name: /^Latest weight widget: Log your/ })).toBeOnTheScreen();
  });

  it('does not mention medication while GLP-1 mode is off', async () => {
    await renderWidgetsHelp({ weighIns, injections, profile: { glp1Mode: false } });

    expect(screen.queryByText(/shot|GLP|Day/)).not.toBeOnTheScreen();
  });

  it('removes the weight from the snapshot when it is hidden', async () => {
    const { services } = await renderWidgetsHelp({ weighIns });

    await pressControl('switch', /^Hide weight in widgets/);

    expect(getStoredHeadline(services)).toEqual([{ value: '−1.3', unit: 'kg' }]);
  });

  it.each([
    ['ios', /Edit and then Add Widget/],
    ['android', /^Tap Widgets, then Weight Journal/],
  ] as const)('gives the steps for %s', async (platform, expectedStep) => {
    await renderWidgetsHelp({
      configureServices: ({ widgets }) => {
        widgets.platform = platform;
      },
    });

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    await renderWidgetsHelp({ configureServices: failWidgetWrites });

    expect(screen.getByText('Couldn’t update your widgets')).toBeOnTheScreen();
  });

  it('writes the snapshot on a retry', async () => {
    const { services } = await renderWidgetsHelp({ weighIns, configureServices: failWidgetWrites });
    services.widgets.state.shouldFailWrites = false;

    await pressButtons('Try again');

    expect(getStoredHeadline(services)).toEqual([{ value: '87.0', unit: 'kg' }]);
  });
});
