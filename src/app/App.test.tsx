import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildWeighIn } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  pressElement,
  runAndSettle,
} from '../../test/screenActions';

describe('a database that cannot open', () => {
  function renderFailingApp() {
    return renderApp({
      weighIns: [buildWeighIn({ weightKg: 81.5 })],
      configureServices: ({ sqlFaults }) => sqlFaults.failStatementOnce(() => true),
    });
  }

  it('shows the error screen', async () => {
    await renderFailingApp();

    expect(screen.getByText('Your journal couldn’t be opened')).toBeOnTheScreen();
  });

  it('shows the stored journal after Retry', async () => {
    await renderFailingApp();

    await pressButtons('Retry');

    expect(await screen.findByLabelText(/^Latest: 81.5 kg/)).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  async function acceptDisclaimer(options = {}) {
    const app = await renderApp({ isFreshInstall: true, ...options });
    await pressButtons('I understand');
    return app;
  }

  it('stores the answers', async () => {
    const { readStoredJournal } = await acceptDisclaimer();

    await pressControl('radio', 'Kilograms');
    await enterText('Goal weight in kilograms', '75');
    await enterText('Height in centimeters', '170');
    await pressButtons('Continue');
    await pressControl('radio', /^Yes/);
    await pressButtons('Continue', 'Start my journal');

    expect((await readStoredJournal()).profiles).toMatchObject([
      { unit: 'kg', goalKg: 75, heightCm: 170, glp1Mode: true, isOnboarded: true },
    ]);
  });

  it('keeps the chosen unit after Skip', async () => {
    const { readStoredJournal } = await acceptDisclaimer();
    await pressControl('radio', 'Stones');

    await pressButtons('Skip');

    expect((await readStoredJournal()).profiles).toMatchObject([{ unit: 'st' }]);
  });

  it('converts a typed goal when the unit changes', async () => {
    await acceptDisclaimer();
    await enterText('Goal weight in pounds', '200');

    await pressControl('radio', 'Kilograms');

    expect(screen.getByLabelText('Goal weight in kilograms')).toHaveDisplayValue('90.7');
  });

  it('requests photo permission when it is allowed', async () => {
    const { services } = await acceptDisclaimer({
      configureServices: ({ photoLibrary }) => {
        photoLibrary.state.permission = 'undetermined';
      },
    });

    await pressButtons('Continue', 'Continue', 'Allow Photos');

    expect(services.photoLibrary.state.permission).toBe('granted');
  });

  it('resumes after the disclaimer on the next launch', async () => {
    const { relaunchApp } = await acceptDisclaimer();

    await relaunchApp();

    expect(screen.getByText('Make it yours')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('closes one modal on Android Back', async () => {
    const { services } = await renderApp();
    await openTab('Settings', 'Tags', 'Edit Proud');

    await runAndSettle(services.backButton.pressBack);

    expect(screen.getByRole('heading', { name: 'Tags' })).toBeOnTheScreen();
  });

  it('closes a sheet before the modal beneath it', async () => {
    const { services } = await renderApp();
    await pressButtons('Add weigh-in', /^Date/);

    await runAndSettle(services.backButton.pressBack);

    expect(screen.getByRole('heading', { name: 'New weigh-in' })).toBeOnTheScreen();
  });

  it('dismisses a sheet when a deep link opens an editor', async () => {
    const { services } = await renderApp();
    await openTab('Settings', /^Units/);

    await runAndSettle(() => services.linking.openLink('weightjournal://weigh-in'));

    expect(screen.getByRole('heading', { name: 'New weigh-in' })).toBeOnTheScreen();
  });

  it('returns from another tab to Home on Android Back', async () => {
    const { services } = await renderApp();
    await openTab('Settings');

    await runAndSettle(services.backButton.pressBack);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('leaves Android Back on Home to the system', async () => {
    const { services } = await renderApp();

    expect(services.backButton.pressBack()).toBe(false);
  });

  it.each([
    [60, 'Tags'],
    [160, 'Settings'],
  ])('after an edge swipe of %i points shows %s', async (translationX, expectedHeading) => {
    await renderApp();
    await openTab('Settings', 'Tags');

    await runAndSettle(() =>
      fireGestureHandler(getByGestureTestId('edge-swipe'), [
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX },
      ]),
    );

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('opens one editor for a double tap', async () => {
    await renderApp();
    await pressElement(screen.getByRole('button', { name: 'Add weigh-in' }), { tapCount: 2 });

    await pressButtons('Close');

    expect(screen.getByText('Log your first weigh-in.')).toBeOnTheScreen();
  });
});

describe('the current date', () => {
  it('changes at local midnight', async () => {
    const { services } = await renderApp({
      now: '2027-01-08T23:59:59+05:30',
      timeZoneName: 'Asia/Kolkata',
    });

    await runAndSettle(() => services.clock.advanceTime(1000));

    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
  });

  it('moves an untouched editor to the new date', async () => {
    const { services } = await renderApp();
    await pressButtons('Add weigh-in');

    await runAndSettle(() => services.clock.advanceDays(1));

    expect(screen.getByRole('button', { name: 'Date, Today' })).toBeOnTheScreen();
  });

  it('keeps the date of an editor that has input', async () => {
    const { services } = await renderApp();
    await pressButtons('Add weigh-in');
    await enterText('Weight in kilograms', '80');

    await runAndSettle(() => services.clock.advanceDays(1));

    expect(screen.getByRole('button', { name: 'Date, Yesterday' })).toBeOnTheScreen();
  });

  it('follows a time zone change on return to the foreground', async () => {
    const { services } = await renderApp();
    services.clock.setTimeZone('Pacific/Honolulu');

    await runAndSettle(services.appLifecycle.emitForeground);

    expect(screen.getByText('Thursday, January 7')).toBeOnTheScreen();
  });
});
