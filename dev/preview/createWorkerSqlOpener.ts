import type { SqlDriver, SqlRow } from '../../src/services/SqlDriver';
import type { WorkerRequest, WorkerResponse } from './sqliteWorker';

/** Runs SQLite's WebAssembly build in a worker, which is where OPFS can be used synchronously. */
export function createWorkerSqlOpener(isPersistent: boolean): () => Promise<SqlDriver> {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });

  function sendRequest(request: WorkerRequest): Promise<SqlRow[]> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<WorkerResponse>) => {
        port1.close();
        return 'rows' in data ? resolve(data.rows) : reject(new Error(data.errorMessage));
      };
      worker.postMessage(request, [port2]);
    });
  }

  return async () => {
    await sendRequest({ type: 'open', isPersistent });
    return {
      executeStatement: (sql, parameters) => sendRequest({ type: 'execute', sql, parameters }),
      closeConnection: async () => {
        await sendRequest({ type: 'close' });
      },
    };
  };
}
