import { FORMAT_VERSION } from '../records/journal';
import { BackupError } from './BackupError';

export const ITERATION_COUNT = 200_000;
export const SALT_LENGTH = 16;
export const NONCE_LENGTH = 12;
export const MAX_BACKUP_SIZE_MB = 200;

const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;
/** The count is read before it can be authenticated, and key derivation cannot be cancelled. */
const MAX_ITERATION_COUNT = 5_000_000;

// docs/backup-format.md specifies this layout.
const SIGNATURE = new TextEncoder().encode('WJBACKUP');
const VERSION_OFFSET = 8;
const ITERATION_COUNT_OFFSET = 12;
const SALT_OFFSET = 16;
const NONCE_OFFSET = SALT_OFFSET + SALT_LENGTH;
const HEADER_LENGTH = NONCE_OFFSET + NONCE_LENGTH;
const TAG_LENGTH = 16;

export const MIN_BACKUP_LENGTH = HEADER_LENGTH + TAG_LENGTH;

export interface CipherParameters {
  iterationCount: number;
  salt: Uint8Array<ArrayBuffer>;
  nonce: Uint8Array<ArrayBuffer>;
}

/** The parts of a backup file that can be read without its passphrase. */
export interface BackupEnvelope extends CipherParameters {
  /** The additional authenticated data. */
  header: Uint8Array<ArrayBuffer>;
  /** Ends with the authentication tag. */
  ciphertext: Uint8Array<ArrayBuffer>;
}

export function encodeBackupHeader(parameters: CipherParameters): Uint8Array<ArrayBuffer> {
  const header = new Uint8Array(HEADER_LENGTH);
  const view = new DataView(header.buffer);
  header.set(SIGNATURE);
  view.setUint32(VERSION_OFFSET, FORMAT_VERSION);
  view.setUint32(ITERATION_COUNT_OFFSET, parameters.iterationCount);
  header.set(parameters.salt, SALT_OFFSET);
  header.set(parameters.nonce, NONCE_OFFSET);
  return header;
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new BackupError(
      'oversizedFile',
      `sizeBytes must be at most ${MAX_BACKUP_SIZE_BYTES}, got ${sizeBytes}`,
    );
  }
}

/** Throws a BackupError unless `bytes` starts with a header that this release can read. */
export function parseBackupEnvelope(bytes: Uint8Array<ArrayBuffer>): BackupEnvelope {
  assertBackupSize(bytes.length);
  if (bytes.length === 0) {
    throw new BackupError('emptyFile', 'bytes must not be empty');
  }
  if (SIGNATURE.some((byte, index) => bytes[index] !== byte)) {
    throw new BackupError('unknownFileType', 'bytes must start with the signature WJBACKUP');
  }
  if (bytes.length < MIN_BACKUP_LENGTH) {
    throw new BackupError(
      'truncatedFile',
      `bytes.length must be at least ${MIN_BACKUP_LENGTH}, got ${bytes.length}`,
    );
  }

  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const formatVersion = view.getUint32(VERSION_OFFSET);
  if (formatVersion !== FORMAT_VERSION) {
    const code = formatVersion > FORMAT_VERSION ? 'newerFormat' : 'unknownFileType';
    throw new BackupError(code, `formatVersion must be ${FORMAT_VERSION}, got ${formatVersion}`);
  }
  const iterationCount = view.getUint32(ITERATION_COUNT_OFFSET);
  if (iterationCount === 0 || iterationCount > MAX_ITERATION_COUNT) {
    throw new BackupError(
      'invalidIterationCount',
      `iterationCount must be from 1 to ${MAX_ITERATION_COUNT}, got ${iterationCount}`,
    );
  }

  return {
    iterationCount,
    salt: bytes.subarray(SALT_OFFSET, NONCE_OFFSET),
    nonce: bytes.subarray(NONCE_OFFSET, HEADER_LENGTH),
    header: bytes.subarray(0, HEADER_LENGTH),
    ciphertext: bytes.subarray(HEADER_LENGTH),
  };
}
