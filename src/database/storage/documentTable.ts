import { INTERNAL_STORAGE_NAME, type RxDocumentData } from 'rxdb/plugins/core';
import type { SqlDriver, SqlValue } from '../../services/SqlDriver';

/** Limits the size of the JSON parameter, and so the memory that one statement needs. */
const WRITE_BATCH_SIZE = 5000;

/** The SQL for one collection. Documents reach SQLite only as bound parameters. */
interface DocumentTable<Document> {
  selectByIds: (ids: readonly string[]) => Promise<RxDocumentData<Document>[]>;
  /** Returns every document, including tombstones, in insertion order. */
  selectAll: () => Promise<RxDocumentData<Document>[]>;
  writeDocuments: (documents: readonly RxDocumentData<Document>[]) => Promise<void>;
  deleteTombstones: (maxLastWriteTime: number) => Promise<void>;
  dropTable: () => Promise<void>;
}

/**
 * `weighIns` becomes `main.weigh_ins`. rxdb's internal collection lasts only for the connection,
 * because rxdb refuses a database in which another major version or schema hash is recorded.
 */
function toTableIdentifier(collectionName: string): string {
  const schemaName = collectionName === INTERNAL_STORAGE_NAME ? 'temp' : 'main';
  return `${schemaName}.${collectionName.replace(/[A-Z]/g, '_$&').toLowerCase()}`;
}

export async function openDocumentTable<Document>(
  driver: SqlDriver,
  collectionName: string,
  primaryPath: string,
): Promise<DocumentTable<Document>> {
  const table = toTableIdentifier(collectionName);
  await driver.executeStatement(
    `CREATE TABLE IF NOT EXISTS ${table} (
      id TEXT PRIMARY KEY NOT NULL,
      is_deleted INTEGER NOT NULL,
      last_write_time REAL NOT NULL,
      document_json TEXT NOT NULL
    )`,
  );

  async function selectDocuments(
    fromClause: string,
    parameters?: SqlValue[],
  ): Promise<RxDocumentData<Document>[]> {
    const sql = `SELECT document_json FROM ${fromClause}`;
    const rows = await driver.executeStatement(sql, parameters);
    return rows.map((row) => JSON.parse(String(row.document_json)) as RxDocumentData<Document>);
  }

  return {
    selectByIds: (ids) =>
      selectDocuments(`json_each(?) JOIN ${table} ON ${table}.id = value`, [JSON.stringify(ids)]),

    selectAll: () => selectDocuments(`${table} ORDER BY rowid`),

    writeDocuments: async (documents) => {
      for (let startIndex = 0; startIndex < documents.length; startIndex += WRITE_BATCH_SIZE) {
        const batch = documents.slice(startIndex, startIndex + WRITE_BATCH_SIZE);
        // Without a WHERE clause, SQLite parses ON as part of a join.
        await driver.executeStatement(
          `INSERT INTO ${table}
           SELECT value->>?, value->>'_deleted', value->>'$._meta.lwt', value
           FROM json_each(?) WHERE true
           ON CONFLICT (id) DO UPDATE SET
             is_deleted = excluded.is_deleted,
             last_write_time = excluded.last_write_time,
             document_json = excluded.document_json`,
          [primaryPath, JSON.stringify(batch)],
        );
      }
    },

    deleteTombstones: async (maxLastWriteTime) => {
      await driver.executeStatement(
        `DELETE FROM ${table} WHERE is_deleted = 1 AND last_write_time <= ?`,
        [maxLastWriteTime],
      );
    },

    dropTable: async () => {
      await driver.executeStatement(`DROP TABLE ${table}`);
    },
  };
}
