import { INTERNAL_STORAGE_NAME, type RxDocumentData } from 'rxdb/plugins/core';
import type { SqlDriver, SqlValue } from '../../services/SqlDriver';

/** Limits the size of the JSON parameter, and so the memory that one statement needs. */
const WRITE_BATCH_SIZE = 5000;

/** The SQL for one collection. Documents reach SQLite only as bound parameters. */
interface DocumentTable<Document> {
  selectByIds: (ids: readonly string[]) => Promise<RxDocumentData<Document>[]>;
  /** Returns every document, including tombstones, ordered by id. */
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
  getId: (document: RxDocumentData<Document>) => string,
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
    clause: string,
    parameters?: SqlValue[],
  ): Promise<RxDocumentData<Document>[]> {
    const sql = `SELECT document_json FROM ${table} ${clause}`;
    const rows = await driver.executeStatement(sql, parameters);
    return rows.map((row) => JSON.parse(String(row.document_json)) as RxDocumentData<Document>);
  }

  return {
    selectByIds: (ids) =>
      selectDocuments('WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]),

    selectAll: () => selectDocuments('ORDER BY id'),

    writeDocuments: async (documents) => {
      for (let startIndex = 0; startIndex < documents.length; startIndex += WRITE_BATCH_SIZE) {
        const rows = documents
          .slice(startIndex, startIndex + WRITE_BATCH_SIZE)
          .map((document) => [
            getId(document),
            Number(document._deleted),
            document._meta.lwt,
            JSON.stringify(document),
          ]);
        await driver.executeStatement(
          `INSERT OR REPLACE INTO ${table}
           SELECT value->>0, value->>1, value->>2, value->>3 FROM json_each(?)`,
          [JSON.stringify(rows)],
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
