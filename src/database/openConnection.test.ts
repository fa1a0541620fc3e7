import { webcrypto } from 'node:crypto';
import { createDatabaseFile, registerCleanup } from '../../test/testDatabase';
import { openConnection } from './openConnection';

const TEMP_STORE_MEMORY = 2;

it('keeps temporary tables and statement journals in memory', async () => {
  const { openSqlDriver } = createDatabaseFile();
  const { driver, closeConnection } = await openConnection({ crypto: webcrypto, openSqlDriver });
  registerCleanup(closeConnection);

  expect(await driver.executeStatement('PRAGMA temp_store')).toEqual([
    { temp_store: TEMP_STORE_MEMORY },
  ]);
});
