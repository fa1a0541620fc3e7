import { screen } from '@testing-library/react-native';
import {
  buildInjection,
  buildTaperPlan,
  buildWeighIn,
  getTimestampDaysAgo,
} from '../../../test/builders';
import { buildReminder } from '../../../test/reminderBuilders';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../../../test/screenActions';

const TWO_HOURS_MS = 7_200_000;
const WEIGH_IN_ID = 'weighIn/2027-01-08T10:00';

/** Launches with a daily 10:00 reminder of each kind, and no entry today. */
async function renderWithReminders(options = {}) {
  const { services } = await renderApp({
    profile: { glp1Mode: true },
    reminders: ['weighIn', 'shot', 'taper'].map((kind) => buildReminder({ kind })),
    weighIns: [buildWeighIn({ measuredAt: getTimestampDaysAgo(1) })],
    injections: [buildInjection({ injectedAt: getTimestampDaysAgo(7) })],
    taperPlans: [buildTaperPlan()],
    configureServices: ({ notifications }) => {
      notifications.state.permission = 'granted';
    },
    ...options,
  });
  return services;
}

function listIds(notifications) {
  return notifications.map(({ id }) => id);
}

describe('scheduling', () => {
  it('names no drug, dose or weight', async () => {
    const { notifications } = await renderWithReminders();

    expect(notifications.listPendingNotifications().slice(0, 3)).toMatchObject([
      { title: 'Time to weigh in', body: 'Tap to add today’s entry.' },
      { title: 'Your shot reminder', body: 'Tap to log it in your journal.' },
      { title: 'Time to check in', body: 'Tap to note how today is going.' },
    ]);
  });

  it('cancels the pending notification once the entry of the day is saved', async () => {
    const { notifications } = await renderWithReminders({ reminders: [buildReminder()] });

    await pressButtons('Add weigh-in', 'Save');

    expect(notifications.listPendingNotifications()[0].id).toBe('weighIn/2027-01-09T10:00');
  });

  it('clears only the delivered notification whose entry is saved', async () => {
    const { clock, notifications } = await renderWithReminders();
    await runAndSettle(() => clock.advanceTime(TWO_HOURS_MS));

    await pressButtons('Add weigh-in', 'Save');

    expect(listIds(notifications.listDeliveredNotifications())).toEqual([
      'shot/2027-01-08T10:00',
      'taper/2027-01-08T10:00',
    ]);
  });

  it('extends the schedule when the date changes', async () => {
    const { clock, notifications } = await renderWithReminders({ reminders: [buildReminder()] });

    await runAndSettle(() => clock.advanceDays(1));

    expect(notifications.listPendingNotifications().at(-1).id).toBe('weighIn/2027-03-09T10:00');
  });

  it('keeps the wall-clock time after a change of time zone', async () => {
    const { appLifecycle, clock, notifications } = await renderWithReminders();

    clock.setTimeZone('America/New_York');
    await runAndSettle(appLifecycle.emitForeground);

    expect(notifications.listPendingNotifications()[0].epochMs).toBe(
      Date.parse('2027-01-08T10:00:00-05:00'),
    );
  });

  it('keeps only weigh-in notifications when GLP-1 mode is switched off', async () => {
    const { notifications } = await renderWithReminders();

    await openTab('Settings');
    await pressControl('switch', 'GLP-1 mode');

    const titles = notifications.listPendingNotifications().map(({ title }) => title);
    expect(new Set(titles)).toEqual(new Set(['Time to weigh in']));
  });

  it('removes every notification when the journal is erased', async () => {
    const { clock, notifications } = await renderWithReminders();
    await runAndSettle(() => clock.advanceTime(TWO_HOURS_MS));

    await openTab('Settings', /^Erase all data/);
    await enterText(/ERASE/, 'ERASE');
    await pressButtons(/^Erase/);

    expect(await notifications.listNotificationIds()).toEqual([]);
  });
});

describe('a tap', () => {
  it.each([
    ['weighIn', 'New weigh-in'],
    ['shot', 'Log shot'],
    ['taper', 'Taper check-in'],
  ])('on a %s notification opens "%s"', async (kind, expectedTitle) => {
    const { notifications } = await renderWithReminders();

    await runAndSettle(() => notifications.tapNotification(`${kind}/2027-01-08T10:00`));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('opens the editor when it launches the app', async () => {
    await renderWithReminders({
      configureServices: ({ notifications }) => notifications.tapNotification(WEIGH_IN_ID),
    });

    expect(screen.getByRole('heading', { name: 'New weigh-in' })).toBeOnTheScreen();
  });

  it('opens no shot editor while GLP-1 mode is off', async () => {
    const { notifications } = await renderWithReminders({ profile: { glp1Mode: false } });

    await runAndSettle(() => notifications.tapNotification('shot/2027-01-08T10:00'));

    expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  });
});
