import { screen } from '@testing-library/react-native';
import { buildInjection, GERMAN_SETTINGS } from '../../../test/builders';
import { buildReminder } from '../../../test/reminderBuilders';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  openTab,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../../../test/screenActions';

const BANNER_TEXT = /Notifications are off/;

async function openSettings({ notificationState = {}, ...options } = {}) {
  const app = await renderApp({
    configureServices: ({ notifications }) => Object.assign(notifications.state, notificationState),
    ...options,
  });
  await openTab('Settings');
  return app;
}

async function openReminders(options = {}) {
  const app = await openSettings(options);
  await pressButtons(/^Reminders/);
  return app;
}

describe('the reminder editor', () => {
  it('stores a weekly reminder at the chosen time', async () => {
    const { readStoredJournal } = await openReminders();

    await pressButtons('Add reminder', /^Change time/);
    await enterText('Time of day', '07:15');
    await pressButtons('Done');
    await pressControl('radio', 'Weekly');
    await pressControl('radio', 'Monday');
    await pressButtons('Save');

    expect((await readStoredJournal()).reminders).toMatchObject([
      { kind: 'weighIn', schedule: { type: 'weekly', weekday: 1 }, time: '07:15', enabled: true },
    ]);
  });

  it('schedules the first reminder once the permission prompt is accepted', async () => {
    const { services } = await openReminders();

    await pressButtons('Add reminder', 'Save');

    expect(services.notifications.listPendingNotifications()[0].id).toBe(
      'weighIn/2027-01-09T08:00',
    );
  });

  it('starts a shot reminder on the dose interval', async () => {
    const profile = { glp1Mode: true, doseIntervalDays: 10 };
    await openReminders({ profile, injections: [buildInjection()] });

    await pressButtons('Add reminder');
    await pressControl('radio', 'Shot');

    expect(screen.getByText('Next: Jan 18')).toBeOnTheScreen();
  });

  it('replaces the dose interval when a shot reminder changes its kind', async () => {
    const reminders = [buildReminder({ kind: 'shot', schedule: { type: 'doseInterval' } })];
    const { readStoredJournal } = await openReminders({ profile: { glp1Mode: true }, reminders });

    await pressButtons(/^Shot,/);
    await pressControl('radio', 'Weigh-in');
    await pressButtons('Save');

    expect((await readStoredJournal()).reminders).toMatchObject([
      { kind: 'weighIn', schedule: { type: 'daily' } },
    ]);
  });

  it('mentions no medication while GLP-1 mode is off', async () => {
    await openReminders();

    await pressButtons('Add reminder');

    expect(screen.queryByText(/shot|taper/i)).not.toBeOnTheScreen();
  });

  it('deletes a reminder after a confirmation', async () => {
    const { readStoredJournal } = await openReminders({ reminders: [buildReminder()] });

    await pressButtons(/^Weigh-in,/, 'Delete reminder', 'Delete');

    expect((await readStoredJournal()).reminders).toEqual([]);
  });
});

describe('the reminder list', () => {
  it('shows the time on the clock of the region', async () => {
    const reminders = [buildReminder({ time: '20:30' })];
    await openReminders({ reminders, regionSettings: GERMAN_SETTINGS });

    expect(screen.getByText('20:30')).toBeOnTheScreen();
  });

  it('hides medication reminders while GLP-1 mode is off', async () => {
    await openReminders({
      reminders: [buildReminder({ kind: 'shot' }), buildReminder({ kind: 'taper' })],
    });

    expect(screen.queryByText(/shot|taper/i)).not.toBeOnTheScreen();
  });

  it('cancels the notifications of a reminder that is switched off', async () => {
    const notificationState = { permission: 'granted' };
    const { services } = await openReminders({ notificationState, reminders: [buildReminder()] });

    await pressControl('switch', 'Weigh-in reminder at 10:00 AM');

    expect(services.notifications.listPendingNotifications()).toEqual([]);
  });

  it('retries after a scheduling failure', async () => {
    const notificationState = { permission: 'granted', isSchedulingFailing: true };
    const { services } = await openReminders({ notificationState, reminders: [buildReminder()] });
    services.notifications.state.isSchedulingFailing = false;

    await pressButtons('Try again');

    expect(services.notifications.listPendingNotifications()).toHaveLength(60);
  });
});

describe('Settings', () => {
  it('counts the enabled reminders', async () => {
    await openSettings({ reminders: [buildReminder(), buildReminder({ enabled: false })] });

    expect(screen.getByRole('button', { name: 'Reminders, 1 on' })).toBeOnTheScreen();
  });

  it('shows no banner before the permission is needed', async () => {
    await openSettings();

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it('links to the system settings while the permission is denied', async () => {
    const { services } = await openSettings({ notificationState: { permission: 'denied' } });

    await pressButtons('Turn on notifications');

    expect(services.linking.getSettingsOpenCount()).toBe(1);
  });

  it('removes the banner once the permission is granted in the system settings', async () => {
    const { services } = await openSettings({ notificationState: { permission: 'denied' } });

    services.notifications.state.permission = 'granted';
    await runAndSettle(services.appLifecycle.emitForeground);

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  it('offers the prompt for restored reminders', async () => {
    const { services } = await openSettings({ reminders: [buildReminder()] });

    await pressButtons('Turn on notifications');

    expect(services.notifications.listPendingNotifications()).toHaveLength(60);
  });
});

it('requests the permission from onboarding', async () => {
  const { services } = await renderApp({ isFreshInstall: true });
  await pressButtons('I understand', 'Continue');
  await pressControl('radio', /^No/);

  await pressButtons('Continue', 'Allow Notifications');

  expect(services.notifications.state.permission).toBe('granted');
});
