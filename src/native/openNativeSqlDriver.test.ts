import { openAsync } from '@op-engineering/op-sqlite';
import BlobUtil from 'react-native-blob-util';
import { mockAndroidPlatform } from '../../test/mockAndroidPlatform';
import { openNativeSqlDriver } from './openNativeSqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({ openAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { LibraryDir: '/app/Library' }, exists: jest.fn(), mkdir: jest.fn() },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const database = { execute: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  openAsync.mockResolvedValue(database);
});

it('opens the iOS database in a directory that is excluded from backup', async () => {
  await openNativeSqlDriver();

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith('/app/Library/Journal');
  expect(openAsync.mock.lastCall[0].location).toBe('/app/Library/Journal');
});

it('opens no database when the backup exclusion fails', async () => {
  BlobUtil.ios.excludeFromBackupKey.mockRejectedValueOnce(new Error('EUNSPECIFIED'));

  await expect(openNativeSqlDriver()).rejects.toThrow('EUNSPECIFIED');
  expect(openAsync).not.toHaveBeenCalled();
});

it('does not create an existing directory, for which mkdir rejects', async () => {
  BlobUtil.fs.exists.mockResolvedValueOnce(true);

  await openNativeSqlDriver();

  expect(BlobUtil.fs.mkdir).not.toHaveBeenCalled();
});

it('omits the location on Android, because op-sqlite throws for an undefined one', async () => {
  mockAndroidPlatform();

  await openNativeSqlDriver();

  expect(openAsync.mock.lastCall[0]).toStrictEqual({ name: 'journal.sqlite' });
});

it('returns the rows of a statement', async () => {
  const driver = await openNativeSqlDriver();
  database.execute.mockResolvedValueOnce({ rowsAffected: 0, rows: [{ user_version: 1 }] });

  expect(await driver.executeStatement('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});
