import { fireEvent, screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '../../src/domain/dates/timestamp';
import { buildWeighIn, NOW } from '../builders';
import { buildDoseHistory, buildInjectionDaysAgo, GLP1_PROFILE } from '../doseBuilders';
import { renderApp } from '../renderApp';
import { openTab, pressButtons, pressControl, runAndSettle, waitForIdle } from '../screenActions';

async function logInjection(drug: string, doseText: string) {
  await pressButtons('Log shot', /^Medication/);
  await pressControl('radio', drug);
  await pressControl('radio', doseText);
  await pressButtons('Save');
}

async function enterLastStepText(label: string, text: string) {
  await fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await waitForIdle();
}

function expectText(text: string) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

describe('Acceptance check 6: logging an injection today', () => {
  beforeEach(async () => {
    await renderApp({ weighIns: [buildWeighIn()] });
    await openTab('Settings');
    await pressControl('switch', 'GLP-1 mode');
    await openTab('Home');
    await logInjection('Zepbound', '2.5 mg');
  });

  it('marks today on the Doses calendar', async () => {
    await openTab('Doses');

    expect(screen.getByLabelText('Friday, January 8, 1 shot')).toBeOnTheScreen();
  });

  it('pins the injection to the Timeline row', async () => {
    await openTab('Timeline');

    expect(screen.getByLabelText('Friday, January 8, 80.0 kg, shot of 2.5 mg')).toBeOnTheScreen();
  });

  it('starts the counter on Home', () => {
    expectText('Day 1 since last shot');
  });
});

describe('Acceptance check 7: a taper with a stop date 3 days ago', () => {
  it('shows day 4 on Home', async () => {
    await renderApp({ profile: GLP1_PROFILE, ...buildDoseHistory({ stopDaysAgo: 3 }) });

    expectText('Day 4 off GLP-1');
  });
});

it.each([
  ['Day 2 since last shot', { injectionDaysAgo: 0 }],
  ['Day 2 off GLP-1', { injectionDaysAgo: 7, stopDaysAgo: 0 }],
])('advances to "%s" at midnight with the app open', async (expectedText, options) => {
  const { services } = await renderApp({
    now: '2027-01-08T23:59:00-08:00',
    timeZoneName: 'America/Los_Angeles',
    profile: GLP1_PROFILE,
    ...buildDoseHistory(options),
  });
  expect(screen.queryByText(expectedText)).not.toBeOnTheScreen();

  await runAndSettle(() => services.clock.advanceTime(MS_PER_MINUTE));

  expectText(expectedText);
});

it('logs the usual injection with two taps from Home', async () => {
  const injections = [buildInjectionDaysAgo(7, { doseMg: 7.5, site: 'Left arm', note: 'New pen' })];
  const { readStoredJournal } = await renderApp({ profile: GLP1_PROFILE, injections });

  await pressButtons('Log shot', 'Save');

  expect((await readStoredJournal()).injections[1]).toEqual({
    id: expect.any(String),
    injectedAt: NOW,
    drug: 'Zepbound',
    doseMg: 7.5,
    note: '',
    updatedAt: NOW,
  });
});

it('follows a user from the first injection through a taper to a restart', async () => {
  const { services } = await renderApp({ profile: GLP1_PROFILE });
  const advanceDays = (dayCount: number) =>
    runAndSettle(() => services.clock.advanceDays(dayCount));

  await logInjection('Compounded semaglutide', '1 mg');
  expectText('1 mg · next Jan 15');

  await advanceDays(7);
  await logInjection('Compounded tirzepatide', '7.5 mg');
  expectText('7.5 mg · next Jan 22');

  await advanceDays(7);
  await openTab('Doses', 'Taper, No plan', 'Create a plan');
  await enterLastStepText('Dose in mg', '5');
  await enterLastStepText('Days between shots', '10');
  await pressButtons('Add a step', /^Step 2 starts/, 'Next month', 'Monday, February 1');
  await enterLastStepText('Dose in mg', '5');
  await enterLastStepText('Days between shots', '14');
  await pressButtons(/^Stop date/, 'Monday, February 15', 'Save', 'Back');
  await openTab('Home', 'Log shot', 'Save');
  expectText('5 mg · next Feb 1');

  await advanceDays(10);
  await pressButtons('Log shot', 'Save');
  expectText('5 mg · next Feb 15');

  await advanceDays(14);
  await pressButtons('Log shot', 'Save');
  expectText('Your taper ends today');

  await advanceDays(29);
  expectText('Day 30 off GLP-1');

  await openTab('Doses', 'Log shot', 'Save');
  expectText('Compounded tirzepatide 5 mg');
  expectText('Shots resumed');
  await openTab('Home');
  expectText('Day 1 since last shot');
});
