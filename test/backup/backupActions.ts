import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../../dev/fakes/createFakeFileServices';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { enterText, openTab, pressButtons, pressControl, waitForIdle } from '../screenActions';
import { PASSPHRASE } from './backupBuilders';

export async function submitNewPassphrase(passphrase = PASSPHRASE, confirmation = passphrase) {
  await enterText('Passphrase', passphrase);
  await enterText('Repeat passphrase', confirmation);
  await pressButtons('Create backup');
}

/** Leads from any tab to the screen that offers the file. */
export async function createBackupFile(passphrase = PASSPHRASE) {
  await openTab('Settings', /^Backup/);
  await submitNewPassphrase(passphrase);
  await screen.findByText('Now save a copy');
}

/** Starts on the first screen of Restore. */
export async function chooseBackupFile(services: FakeServices, bytes: Uint8Array) {
  services.fileStore.state.pickedFile = createPickedFile({ name: 'journal.wjbackup', bytes });
  await pressButtons('Choose backup file');
}

export async function openBackupFromSettings(services: FakeServices, bytes: Uint8Array) {
  await openTab('Settings', /^Backup/, /^Restore a backup/);
  await chooseBackupFile(services, bytes);
}

/** Resolves once the preview or the decryption error is shown. */
export async function unlockBackup(passphrase = PASSPHRASE) {
  await enterText('Passphrase', passphrase);
  await pressButtons('Unlock');
  await screen.findByText(/^(Inside this backup|Could not decrypt)/);
  await waitForIdle();
}

export async function confirmReplacement() {
  await pressControl('radio', /^Replace/);
  await pressButtons('Replace my journal', 'Replace');
}

export async function submitErasure(confirmation = 'ERASE') {
  await openTab('Settings', 'Erase all data');
  await enterText('Type ERASE to confirm', confirmation);
  await pressButtons('Erase everything');
}
