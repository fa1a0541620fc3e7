import {
  assertBackupSize,
  MIN_BACKUP_LENGTH,
  parseBackupEnvelope,
  type BackupEnvelope,
} from '../../domain/backup/backupEnvelope';
import type { Backup } from '../../domain/backup/backupPayload';
import { getLocalDate } from '../../domain/dates/timestamp';
import type { CachedFile, FileStore } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import { decryptBackup, encryptBackup } from './backupCipher';

export interface PickedBackupFile {
  name: string;
  envelope: BackupEnvelope;
}

/** Resolves only after the written file has been read back, decrypted and validated. */
export async function writeBackupFile(
  { crypto, fileStore }: Pick<Services, 'crypto' | 'fileStore'>,
  backup: Backup,
  passphrase: string,
): Promise<CachedFile> {
  const file = await fileStore.writeCacheFile({
    name: `weight-journal-${getLocalDate(backup.createdAt)}.wjbackup`,
    mimeType: 'application/octet-stream',
    bytes: await encryptBackup(crypto, backup, passphrase),
  });
  await decryptBackup(crypto, parseBackupEnvelope(await fileStore.readCacheFile(file)), passphrase);
  return file;
}

/** Resolves to undefined when the user cancels. */
export async function pickBackupFile(fileStore: FileStore): Promise<PickedBackupFile | undefined> {
  const file = await fileStore.pickFile();
  if (!file) {
    return undefined;
  }
  // Reading all of a large file of another kind, such as a video, can exhaust the heap on Android.
  assertBackupSize(file.sizeBytes);
  parseBackupEnvelope(await file.readBytes(MIN_BACKUP_LENGTH));
  return { name: file.name, envelope: parseBackupEnvelope(await file.readBytes()) };
}
