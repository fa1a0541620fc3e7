import {
  encodeBackupHeader,
  ITERATION_COUNT,
  NONCE_LENGTH,
  SALT_LENGTH,
  type BackupEnvelope,
  type CipherParameters,
} from '../../domain/backup/backupEnvelope';
import { BackupError } from '../../domain/backup/BackupError';
import {
  encodeBackupPayload,
  parseBackupPayload,
  type Backup,
} from '../../domain/backup/backupPayload';
import { normalizePassphrase } from '../../domain/backup/passphrase';
import type { CryptoProvider } from '../../services/CryptoProvider';
import type { Bytes } from '../../services/FileStore';

async function deriveBackupKey(
  { subtle }: CryptoProvider,
  passphrase: string,
  { iterationCount, salt }: CipherParameters,
): Promise<CryptoKey> {
  const passphraseBytes = new TextEncoder().encode(normalizePassphrase(passphrase));
  const baseKey = await subtle.importKey('raw', passphraseBytes, 'PBKDF2', false, ['deriveKey']);
  return subtle.deriveKey(
    { name: 'PBKDF2', hash: 'SHA-256', iterations: iterationCount, salt },
    baseKey,
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
}

/** Returns the content of a backup file, with a new salt and nonce. */
export async function encryptBackup(
  cryptoProvider: CryptoProvider,
  backup: Backup,
  passphrase: string,
): Promise<Bytes> {
  const parameters = {
    iterationCount: ITERATION_COUNT,
    salt: cryptoProvider.getRandomValues(new Uint8Array(SALT_LENGTH)),
    nonce: cryptoProvider.getRandomValues(new Uint8Array(NONCE_LENGTH)),
  };
  const header = encodeBackupHeader(parameters);
  const ciphertext = await cryptoProvider.subtle.encrypt(
    { name: 'AES-GCM', iv: parameters.nonce, additionalData: header },
    await deriveBackupKey(cryptoProvider, passphrase, parameters),
    encodeBackupPayload(backup),
  );

  const bytes = new Uint8Array(header.length + ciphertext.byteLength);
  bytes.set(header);
  bytes.set(new Uint8Array(ciphertext), header.length);
  return bytes;
}

/** Returns the validated backup, or rejects with a BackupError. */
export async function decryptBackup(
  cryptoProvider: CryptoProvider,
  envelope: BackupEnvelope,
  passphrase: string,
): Promise<Backup> {
  const { ciphertext, header, nonce } = envelope;
  const key = await deriveBackupKey(cryptoProvider, passphrase, envelope);
  const payload = await cryptoProvider.subtle
    .decrypt({ name: 'AES-GCM', iv: nonce, additionalData: header }, key, ciphertext)
    .catch(() => {
      throw new BackupError('decryptionFailed', 'The authentication tag of ciphertext is invalid');
    });
  return parseBackupPayload(new Uint8Array(payload));
}
