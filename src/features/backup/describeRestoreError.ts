import { MAX_BACKUP_SIZE_MB } from '../../domain/backup/backupEnvelope';
import { BackupError, type BackupErrorCode } from '../../domain/backup/BackupError';

export interface ErrorText {
  title: string;
  message: string;
}

const READ_ERROR_TEXT: ErrorText = {
  title: 'Couldn’t read this file',
  message: 'If it’s in cloud storage, download it to this phone and try again.',
};

const ERROR_TEXTS: Record<BackupErrorCode, ErrorText> = {
  emptyFile: {
    title: 'This file is empty',
    message: 'It may not have finished copying. Copy it to this phone again.',
  },
  oversizedFile: {
    title: 'This file is too large',
    message: `A backup can be up to ${MAX_BACKUP_SIZE_MB} MB. Look for a name that ends in .wjbackup.`,
  },
  unknownFileType: {
    title: 'This file isn’t a backup',
    message:
      'A Weight Journal backup has a name that ends in .wjbackup. For a CSV or JSON file, use Import in Settings.',
  },
  truncatedFile: {
    title: 'This backup is incomplete',
    message: 'It may not have finished copying. Copy it to this phone again.',
  },
  newerFormat: {
    title: 'This backup is from a newer version',
    message: 'Update Weight Journal, then try again.',
  },
  invalidIterationCount: {
    title: 'This backup is damaged',
    message: 'Its encryption settings aren’t valid. Try another copy of it.',
  },
  decryptionFailed: {
    title: 'Could not decrypt',
    message:
      'Check the passphrase, including capitals and spaces. If it’s right, the file is damaged.',
  },
  invalidContent: {
    title: 'This backup can’t be restored',
    message: 'The passphrase is right, but some of the records inside aren’t valid.',
  },
};

export function describeRestoreError(error: unknown): ErrorText {
  return error instanceof BackupError ? ERROR_TEXTS[error.code] : READ_ERROR_TEXT;
}
