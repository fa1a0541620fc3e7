import { screen } from '@testing-library/react-native';
import {
  confirmReplacement,
  createBackupFile,
  openBackupFromSettings,
  submitErasure,
  unlockBackup,
} from '../backup/backupActions';
import { buildWeighInSequence } from '../builders';
import { renderApp } from '../renderApp';
import { enterText, pressButtons } from '../screenActions';

describe('Acceptance check 10: a backup opens only with its passphrase', () => {
  const weighIns = buildWeighInSequence([82, 81.5, 81]);

  /** Exports with passphrase A, starts a journal with one weigh-in of 200 lb, and picks the file. */
  async function openExportedBackup() {
    const app = await renderApp({ weighIns });
    await createBackupFile('passphrase A');
    await pressButtons('Save to Files');
    await submitErasure();
    await pressButtons('I understand', 'Skip', 'Add weigh-in');
    await enterText('Weight in pounds', '200');
    await pressButtons('Save');
    await openBackupFromSettings(app.services, app.services.fileStore.state.exportedFiles[0].bytes);
    return app;
  }

  it('shows "Could not decrypt" for passphrase B', async () => {
    await openExportedBackup();

    await unlockBackup('passphrase B');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not decrypt/);
  });

  it('leaves the data unchanged after passphrase B', async () => {
    const { readStoredJournal } = await openExportedBackup();

    await unlockBackup('passphrase B');

    expect((await readStoredJournal()).weighIns).toMatchObject([{ weightKg: 90.72 }]);
  });

  it('restores the records with passphrase A', async () => {
    const { readStoredJournal } = await openExportedBackup();
    await unlockBackup('passphrase B');

    await unlockBackup('passphrase A');
    await confirmReplacement();

    expect((await readStoredJournal()).weighIns).toEqual(weighIns);
  });
});
