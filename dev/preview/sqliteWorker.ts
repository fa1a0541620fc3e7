import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '../../src/services/SqlDriver';

export type WorkerRequest =
  | { type: 'open'; isPersistent: boolean }
  | { type: 'execute'; sql: string; parameters?: SqlValue[] }
  | { type: 'close' };

export type WorkerResponse = { rows: SqlRow[] } | { errorMessage: string };

const sqlitePromise = initializeSqlite();
let database: Database | undefined;

async function openDatabase(isPersistent: boolean): Promise<Database> {
  const sqlite = await sqlitePromise;
  if (!isPersistent) {
    // The default file system is in memory. Unlike `:memory:`, its files outlive a connection.
    return new sqlite.oo1.DB('/journal.sqlite');
  }
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  return new pool.OpfsSAHPoolDb('/journal.sqlite');
}

async function handleRequest(request: WorkerRequest): Promise<SqlRow[]> {
  if (request.type === 'open') {
    database = await openDatabase(request.isPersistent);
    return [];
  }
  if (!database) {
    throw new Error(`Request ${request.type} requires an open database`);
  }
  if (request.type === 'close') {
    database.close();
    database = undefined;
    return [];
  }
  return database.selectObjects(request.sql, request.parameters);
}

self.onmessage = ({ data, ports: [replyPort] }: MessageEvent<WorkerRequest>) => {
  handleRequest(data).then(
    (rows) => replyPort?.postMessage({ rows }),
    (error) => replyPort?.postMessage({ errorMessage: String(error) }),
  );
};
