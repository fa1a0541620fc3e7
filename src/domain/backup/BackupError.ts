export type BackupErrorCode =
  | 'emptyFile'
  | 'oversizedFile'
  | 'unknownFileType'
  | 'truncatedFile'
  | 'newerFormat'
  | 'invalidIterationCount'
  | 'decryptionFailed'
  | 'invalidContent';

/** A file that cannot be restored. `code` selects the message that the user sees. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
