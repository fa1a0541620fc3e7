import { openAsync } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { SqlDriver } from '../services/SqlDriver';

const DATABASE_FILE_NAME = 'journal.sqlite';

/** Not in `Application Support`, because excludeFromBackupKey fails on a path with a space. */
async function createBackupExcludedDirectory(): Promise<string> {
  const directory = `${BlobUtil.fs.dirs.LibraryDir}/Journal`;
  if (!(await BlobUtil.fs.exists(directory))) {
    await BlobUtil.fs.mkdir(directory);
  }
  await BlobUtil.ios.excludeFromBackupKey(directory);
  return directory;
}

/** On Android, the manifest excludes op-sqlite's default directory from backups. */
export async function openNativeSqlDriver(): Promise<SqlDriver> {
  const database = await openAsync(
    Platform.OS === 'ios'
      ? { name: DATABASE_FILE_NAME, location: await createBackupExcludedDirectory() }
      : { name: DATABASE_FILE_NAME },
  );
  // SQLite can spill a large statement to a temporary file, for which Android has no directory.
  await database.execute('PRAGMA temp_store = MEMORY');
  return {
    executeStatement: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
    closeConnection: () => database.closeAsync(),
  };
}
