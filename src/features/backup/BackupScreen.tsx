import { useState, type ReactNode } from 'react';
import { useDatabase } from '../../database/useJournal';
import { createBackup, type Backup } from '../../domain/backup/backupPayload';
import { getCurrentTimestamp } from '../../services/Clock';
import type { CachedFile } from '../../services/FileStore';
import { useServices } from '../../services/useServices';
import { BackupExportStep } from './BackupExportStep';
import { writeBackupFile } from './backupFiles';
import { BackupPassphraseStep } from './BackupPassphraseStep';

export function BackupScreen(): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const [result, setResult] = useState<{ backup: Backup; file: CachedFile }>();

  async function createBackupFile(passphrase: string): Promise<void> {
    const backup = createBackup(database.getJournal(), getCurrentTimestamp(services.clock));
    setResult({ backup, file: await writeBackupFile(services, backup, passphrase) });
  }

  return result ? (
    <BackupExportStep {...result} />
  ) : (
    <BackupPassphraseStep onSubmit={createBackupFile} />
  );
}
