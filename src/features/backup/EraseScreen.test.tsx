import { screen } from '@testing-library/react-native';
import { submitErasure } from '../../../test/backup/backupActions';
import { buildWeighIn, NOW } from '../../../test/builders';
import { buildReminder } from '../../../test/reminderBuilders';
import { renderApp } from '../../../test/renderApp';
import { openTab } from '../../../test/screenActions';
import { createHealthSyncState } from '../../domain/records/healthSyncState';
import { EMPTY_JOURNAL } from '../../domain/records/journal';

function renderJournal() {
  return renderApp({
    weighIns: [buildWeighIn()],
    reminders: [buildReminder()],
    healthSyncStates: [{ ...createHealthSyncState(NOW), isEnabled: true }],
    configureServices: ({ healthStore, notifications }) => {
      healthStore.state.permission = 'granted';
      notifications.state.permission = 'granted';
    },
  });
}

describe('Erase all data', () => {
  it('erases nothing without the typed word', async () => {
    const { readStoredJournal } = await renderJournal();

    await submitErasure('ERAS');

    expect((await readStoredJournal()).weighIns).toHaveLength(1);
  });

  it('empties the database, with the word in any case', async () => {
    const { readStoredJournal } = await renderJournal();

    await submitErasure('Erase ');

    expect(await readStoredJournal()).toEqual(EMPTY_JOURNAL);
  });

  it('returns to the disclaimer', async () => {
    await renderJournal();

    await submitErasure();

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('cancels the scheduled reminders', async () => {
    const { notifications } = (await renderJournal()).services;
    expect(notifications.listPendingNotifications()).not.toEqual([]);

    await submitErasure();

    expect(notifications.listPendingNotifications()).toEqual([]);
  });

  it('clears the widget snapshot', async () => {
    const { widgets } = (await renderJournal()).services;
    expect(widgets.state.snapshot.timeline).not.toEqual([]);

    await submitErasure();

    expect(widgets.state.snapshot).toEqual({ timeline: [] });
  });

  it('deletes the cached files', async () => {
    const { fileStore } = (await renderJournal()).services;
    await openTab('Settings', 'Export CSV', 'Share');
    expect(fileStore.state.cachedFilesByUri.size).toBe(1);

    await submitErasure();

    expect(fileStore.state.cachedFilesByUri.size).toBe(0);
  });

  it('keeps the journal when the cache cannot be cleared', async () => {
    const { readStoredJournal, services } = await renderJournal();
    services.fileStore.clearCache = () => Promise.reject(new Error('EACCES'));

    await submitErasure();
    await screen.findByText(/^Nothing was changed/);

    expect((await readStoredJournal()).weighIns).toHaveLength(1);
  });
});
