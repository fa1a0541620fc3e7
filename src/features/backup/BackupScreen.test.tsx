import { screen } from '@testing-library/react-native';
import { createBackupFile, submitNewPassphrase } from '../../../test/backup/backupActions';
import { PASSPHRASE } from '../../../test/backup/backupBuilders';
import { buildDailyWeighIns, buildInjection, buildWeighIn } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButtons, runAndSettle } from '../../../test/screenActions';

describe('Backup', () => {
  it('shows a mismatch beside the repeated passphrase', async () => {
    await renderApp();
    await openTab('Settings', 'Backup, None yet');

    await submitNewPassphrase(PASSPHRASE, 'something else');

    expect(screen.getByRole('alert')).toHaveTextContent('The two passphrases don’t match.');
  });

  it('reveals the passphrase on request', async () => {
    await renderApp();
    await openTab('Settings', /^Backup/);
    expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', true);

    await pressButtons('Show passphrase');

    expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', false);
  });

  it.each(['Save to Files', 'Share'])('is dated in Settings after %s succeeds', async (label) => {
    await renderApp();
    await createBackupFile();

    await pressButtons(label);

    expect(screen.getByRole('button', { name: 'Backup, Today' })).toBeOnTheScreen();
  });

  it.each(['cancelled', 'failed'] as const)(
    'does not count when the export is %s',
    async (outcome) => {
      const { readStoredJournal, services } = await renderApp();
      services.fileStore.state.exportOutcome = outcome;
      await createBackupFile();

      await pressButtons('Save to Files');

      expect((await readStoredJournal()).profiles[0].lastBackupAt).toBeUndefined();
    },
  );

  it('suggests Save to Files after a share that is reported as cancelled', async () => {
    const { services } = await renderApp();
    services.fileStore.state.exportOutcome = 'cancelled';
    await createBackupFile();

    await pressButtons('Share');

    expect(screen.getByText(/use Save to Files/)).toBeOnTheScreen();
  });

  it('asks before leaving a backup that was not saved', async () => {
    await renderApp();
    await createBackupFile();

    await pressButtons('Back');

    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  it('keeps the passphrase when the file cannot be written', async () => {
    const { services } = await renderApp();
    services.fileStore.writeCacheFile = () => Promise.reject(new Error('ENOSPC'));
    await openTab('Settings', /^Backup/);

    await submitNewPassphrase();
    await screen.findByText(/^Couldn’t create the backup/);

    expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
  });
});

describe('the backup card on Home', () => {
  const CARD_TITLE = 'A good time for a backup';
  const weighIns = buildDailyWeighIns({ dayCount: 30, weightKg: 80, endWeightKg: 81.5 });

  it('disappears after a backup', async () => {
    await renderApp({ weighIns });
    await pressButtons('Back up now');
    await submitNewPassphrase();
    await screen.findByText('Now save a copy');

    await pressButtons('Save to Files');

    expect(screen.queryByText(CARD_TITLE, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it.each([
    [29, 0],
    [30, 1],
  ])('%d days after a dismissal is shown %d times', async (dayCount, expectedCount) => {
    const { services } = await renderApp({ weighIns });
    await pressButtons('Dismiss');

    await runAndSettle(() => services.clock.advanceDays(dayCount));

    expect(screen.queryAllByText(CARD_TITLE)).toHaveLength(expectedCount);
  });
});

describe('Export CSV', () => {
  const records = {
    weighIns: [buildWeighIn({ tagIds: ['glp1-nausea'] })],
    injections: [buildInjection()],
  };

  async function exportCsvLines(glp1Mode: boolean) {
    const { services } = await renderApp({ ...records, profile: { glp1Mode } });
    await openTab('Settings', 'Export CSV', 'Save to Files');
    return new TextDecoder().decode(services.fileStore.state.exportedFiles[0].bytes).split('\r\n');
  }

  it('writes every record in GLP-1 mode', async () => {
    expect(await exportCsvLines(true)).toEqual([
      'Type,Date,Time,UTC offset,Weight (kg),Weight (lb),Drug,Dose (mg),Tags',
      'Weigh-in,2027-01-08,07:00:00,UTC+00:00,80,176.4,,,Nausea',
      'Shot,2027-01-08,08:00:00,UTC+00:00,,,Zepbound,5,',
    ]);
  });

  it('writes nothing about medication with GLP-1 mode off', async () => {
    expect(await exportCsvLines(false)).toEqual([
      'Type,Date,Time,UTC offset,Weight (kg),Weight (lb)',
      'Weigh-in,2027-01-08,07:00:00,UTC+00:00,80,176.4',
    ]);
  });

  it('reports a failed export', async () => {
    const { services } = await renderApp(records);
    services.fileStore.state.exportOutcome = 'failed';

    await openTab('Settings', 'Export CSV', 'Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t export the file/);
  });

  it('keeps its file in the cache only until the next launch', async () => {
    const { relaunchApp, services } = await renderApp(records);
    const { cachedFilesByUri } = services.fileStore.state;
    await openTab('Settings', 'Export CSV', 'Share');
    expect(cachedFilesByUri.size).toBe(1);

    await relaunchApp();

    expect(cachedFilesByUri.size).toBe(0);
  });
});
