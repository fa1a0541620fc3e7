import { Database } from 'node-sqlite3-wasm';
import type { SqlDriver } from '../../src/services/SqlDriver';

/** Real SQLite for Jest and the benchmarks. */
export async function openNodeSqlDriver(filePath: string): Promise<SqlDriver> {
  const database = new Database(filePath);
  return {
    executeStatement: async (sql, parameters) => database.all(sql, parameters),
    closeConnection: async () => database.close(),
  };
}
