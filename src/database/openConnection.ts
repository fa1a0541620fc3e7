import {
  createRxDatabase,
  type RxCollection,
  type RxDatabase,
  type RxJsonSchema,
} from 'rxdb/plugins/core';
import { COLLECTION_NAMES, type CollectionName } from '../domain/records/journal';
import type { CryptoProvider } from '../services/CryptoProvider';
import type { Services } from '../services/Services';
import type { SqlDriver } from '../services/SqlDriver';
import { ensureFormatVersion } from './formatVersion';
import { createSqliteStorage } from './storage/createSqliteStorage';

/** With the default of 2 MB, a large import or restore spills pages to disk repeatedly. */
const PAGE_CACHE_KIB = 32_768;

export interface StoredRecord {
  id: string;
}

export type Collections = Record<CollectionName, RxCollection<StoredRecord>>;

export interface Connection {
  driver: SqlDriver;
  collections: Collections;
  closeConnection: () => Promise<void>;
}

/** Declares only the primary key. RECORD_SCHEMAS defines and validates the other fields. */
const COLLECTION_SCHEMA: RxJsonSchema<StoredRecord> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: { id: { type: 'string', maxLength: 200 } },
  required: ['id'],
};

async function computeSha256Hex(crypto: CryptoProvider, input: unknown): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(String(input)));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function openConnection({
  crypto,
  openSqlDriver,
}: Pick<Services, 'crypto' | 'openSqlDriver'>): Promise<Connection> {
  const driver = await openSqlDriver();
  let rxDatabase: RxDatabase<Collections> | undefined;

  async function closeConnection(): Promise<void> {
    try {
      await rxDatabase?.close();
    } finally {
      await driver.closeConnection();
    }
  }

  try {
    await driver.executeStatement('PRAGMA secure_delete = ON');
    // A large write would otherwise copy pages to a temporary file, for which op-sqlite sets no
    // directory on Android.
    await driver.executeStatement('PRAGMA temp_store = MEMORY');
    await driver.executeStatement(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    await driver.executeStatement('BEGIN');
    await ensureFormatVersion(driver);
    rxDatabase = await createRxDatabase<Collections>({
      name: 'journal',
      storage: createSqliteStorage(driver),
      multiInstance: false,
      hashFunction: (input) => computeSha256Hex(crypto, input),
    });
    await rxDatabase.addCollections(
      Object.fromEntries(COLLECTION_NAMES.map((name) => [name, { schema: COLLECTION_SCHEMA }])),
    );
    await driver.executeStatement('COMMIT');
    // A write-ahead log would keep deleted text. This can write, so it follows the version check.
    await driver.executeStatement('PRAGMA journal_mode = DELETE');
    return { driver, collections: rxDatabase.collections, closeConnection };
  } catch (error) {
    await closeConnection();
    throw error;
  }
}
