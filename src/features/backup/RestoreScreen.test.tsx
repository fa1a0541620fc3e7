import { screen } from '@testing-library/react-native';
import type { JournalSeed } from '../../../dev/scenarios/completeJournal';
import {
  chooseBackupFile,
  confirmReplacement,
  openBackupFromSettings,
  unlockBackup,
} from '../../../test/backup/backupActions';
import { buildBackupBytes, EARLIER } from '../../../test/backup/backupBuilders';
import { buildInjection, buildPhoto, buildWeighIn, NOW } from '../../../test/builders';
import { buildReminder } from '../../../test/reminderBuilders';
import { renderApp, type RenderOptions } from '../../../test/renderApp';
import { pressButtons, pressControl, runAndSettle } from '../../../test/screenActions';
import { createHealthSyncState } from '../../domain/records/healthSyncState';
import type { PhotoPermission } from '../../services/PhotoLibrary';

const OLD_PHOTO = buildPhoto({ assetId: 'old', takenAt: EARLIER });
const NEW_PHOTO = { ...OLD_PHOTO, assetId: 'new' };
const MISSING_PHOTO = buildPhoto();
const STORED_WEIGH_IN = buildWeighIn();
const INCOMING_WEIGH_IN = buildWeighIn({
  measuredAt: EARLIER,
  weightKg: 81.5,
  photos: [OLD_PHOTO, MISSING_PHOTO],
});
const ENABLED_SYNC_STATE = { ...createHealthSyncState(NOW), isEnabled: true };
const BACKUP_SEED = { weighIns: [INCOMING_WEIGH_IN], injections: [buildInjection()] };

async function openPreview(options: RenderOptions = {}, backupSeed: JournalSeed = BACKUP_SEED) {
  const app = await renderApp({ weighIns: [STORED_WEIGH_IN], ...options });
  await openBackupFromSettings(app.services, await buildBackupBytes(backupSeed));
  await unlockBackup();
  return app;
}

describe('Restore', () => {
  it('names the cause when a file is refused', async () => {
    const { services } = await renderApp();
    await pressButtons(/^Restore a backup/);

    await chooseBackupFile(services, Buffer.from('Date,Weight'));

    expect(screen.getByRole('heading', { name: 'This file isn’t a backup' })).toBeOnTheScreen();
  });

  it('opens the file picker from the passphrase step', async () => {
    const { services } = await renderApp();
    await pressButtons(/^Restore a backup/);
    await chooseBackupFile(services, await buildBackupBytes());
    services.fileStore.state.pickedFile.name = 'another.wjbackup';

    await pressButtons('Choose another file');

    expect(screen.getByText('another.wjbackup')).toBeOnTheScreen();
  });

  it('counts the records of a backup with GLP-1 mode off, without medication', async () => {
    await openPreview();

    expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
      'Weigh-ins: 1',
      'Chapters: 1',
      'Photo links: 2',
    ]);
  });

  it('merges by default', async () => {
    const { readStoredJournal } = await openPreview();

    await pressButtons('Merge into my journal');

    expect((await readStoredJournal()).weighIns).toEqual([INCOMING_WEIGH_IN, STORED_WEIGH_IN]);
  });

  it('replaces nothing when the confirmation is cancelled', async () => {
    const { readStoredJournal } = await openPreview();
    await pressControl('radio', /^Replace/);

    await pressButtons('Replace my journal', 'Cancel');

    expect((await readStoredJournal()).weighIns).toEqual([STORED_WEIGH_IN]);
  });

  it('can be retried after a failed write', async () => {
    const { readStoredJournal, services } = await openPreview();
    services.sqlFaults.failNextWrite();
    await confirmReplacement();
    await screen.findByText('Couldn’t restore');

    await pressButtons('Try again');
    await screen.findByText(/photos matched$/);

    expect((await readStoredJournal()).weighIns).toEqual([INCOMING_WEIGH_IN]);
  });

  it('leads from onboarding to Home with the restored journal', async () => {
    const { services } = await renderApp({ isFreshInstall: true });
    await pressButtons('I understand', /Restore a backup/);
    await chooseBackupFile(services, await buildBackupBytes(BACKUP_SEED));
    await unlockBackup();

    await pressButtons('Restore my journal', 'Open my journal');

    expect(screen.getByText('Latest · Jan 5')).toBeOnTheScreen();
  });

  it('offers notifications to a journal with a reminder', async () => {
    await openPreview({}, { reminders: [buildReminder()] });

    await confirmReplacement();

    expect(screen.getByRole('button', { name: 'Turn on notifications' })).toBeOnTheScreen();
  });

  it('syncs as soon as health access is allowed on the result screen', async () => {
    const { readStoredJournal } = await openPreview(
      { configureServices: ({ healthStore }) => healthStore.upsertSample('weight', { value: 79 }) },
      { healthSyncStates: [ENABLED_SYNC_STATE] },
    );
    await confirmReplacement();

    await pressButtons('Allow Apple Health');

    expect((await readStoredJournal()).weighIns).toMatchObject([{ weightKg: 79 }]);
  });

  it('syncs a weigh-in again that the backup lacks', async () => {
    const { readStoredJournal } = await openPreview({
      healthSyncStates: [ENABLED_SYNC_STATE],
      configureServices: ({ healthStore }) => {
        healthStore.state.permission = 'granted';
        healthStore.upsertSample('weight', { value: 79 });
      },
    });

    await confirmReplacement();

    expect((await readStoredJournal()).weighIns).toMatchObject([
      { weightKg: 81.5 },
      { weightKg: 79 },
    ]);
  });
});

describe('photo rematching', () => {
  async function restoreWithPermission(permission: PhotoPermission, isListingFailing = false) {
    const app = await openPreview({
      configureServices: ({ photoLibrary }) =>
        Object.assign(photoLibrary.state, { isListingFailing, permission, photos: [NEW_PHOTO] }),
    });
    await confirmReplacement();
    return app;
  }

  it('shows the count after a restore', async () => {
    await restoreWithPermission('granted');

    expect(screen.getByText('1 of 2 photos matched')).toBeOnTheScreen();
  });

  it('starts when access is allowed on the result screen', async () => {
    await restoreWithPermission('undetermined');

    await pressButtons('Allow photo access');

    expect(screen.getByText('1 of 2 photos matched')).toBeOnTheScreen();
  });

  it('can be retried after the library fails', async () => {
    const { services } = await restoreWithPermission('granted', true);
    services.photoLibrary.state.isListingFailing = false;

    await pressButtons('Try again');

    expect(screen.getByText('1 of 2 photos matched')).toBeOnTheScreen();
  });

  it('starts when access is allowed later in the weigh-in editor', async () => {
    const { readStoredJournal } = await restoreWithPermission('undetermined');

    await pressButtons('Open my journal', 'Add weigh-in', 'Allow photo access');

    expect((await readStoredJournal()).weighIns[0].photos).toEqual([NEW_PHOTO, MISSING_PHOTO]);
  });

  it('starts when access is allowed later in the system settings', async () => {
    const { readStoredJournal, services } = await restoreWithPermission('denied');
    await pressButtons('Open my journal');

    services.photoLibrary.state.permission = 'granted';
    await runAndSettle(services.appLifecycle.emitForeground);

    expect((await readStoredJournal()).weighIns[0].photos).toEqual([NEW_PHOTO, MISSING_PHOTO]);
  });

  it('starts at launch when the newest id belongs to another photo', async () => {
    const { readStoredJournal } = await renderApp({
      weighIns: [buildWeighIn({ photos: [OLD_PHOTO] })],
      configureServices: ({ photoLibrary }) => {
        photoLibrary.state.photos = [buildPhoto({ assetId: 'old' }), NEW_PHOTO];
      },
    });

    expect((await readStoredJournal()).weighIns[0].photos).toEqual([NEW_PHOTO]);
  });
});
