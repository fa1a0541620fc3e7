import { createTaskQueue } from '../domain/createTaskQueue';
import type { Journal } from '../domain/records/journal';
import { getCurrentTimestamp } from '../services/Clock';
import { createEmitter } from '../services/createEmitter';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createJournalCache, type JournalCache } from './createJournalCache';
import { createTransaction, type Transaction } from './createTransaction';
import { openConnection, type Connection } from './openConnection';

export type DatabaseServices = Pick<Services, 'clock' | 'crypto' | 'openSqlDriver'>;

type Operation<Result> = (transaction: Transaction) => Promise<Result>;

export interface JournalDatabase {
  /** Returns the committed records. An unchanged collection keeps its array identity. */
  getJournal: () => Journal;
  /** Calls `listener` once after each transaction that commits a change. */
  subscribeToCommits: (listener: () => void) => Unsubscribe;
  /** Runs `operation` after all earlier ones, and stores all of its writes or none. */
  runTransaction: <Result>(operation: Operation<Result>) => Promise<Result>;
  closeDatabase: () => Promise<void>;
}

interface LoadedConnection extends Connection {
  cache: JournalCache;
}

async function loadConnection(services: DatabaseServices): Promise<LoadedConnection> {
  const connection = await openConnection(services);
  try {
    return { ...connection, cache: await createJournalCache(connection.collections) };
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
}

export async function openJournalDatabase(services: DatabaseServices): Promise<JournalDatabase> {
  const enqueueTask = createTaskQueue();
  const commitEmitter = createEmitter();
  let connection: LoadedConnection | undefined = await loadConnection(services);
  let committedJournal = connection.cache.getJournal();
  let isClosed = false;

  async function releaseConnection(): Promise<void> {
    const releasedConnection = connection;
    connection = undefined;
    await releasedConnection?.closeConnection();
  }

  function publishJournal(journal: Journal): void {
    if (journal !== committedJournal) {
      committedJournal = journal;
      commitEmitter.emitEvent();
    }
  }

  async function commitOperation<Result>(operation: Operation<Result>): Promise<Result> {
    if (isClosed) {
      throw new Error('runTransaction was called after closeDatabase');
    }
    connection ??= await loadConnection(services);
    const { cache, collections, driver } = connection;
    const transaction = createTransaction(collections, cache, {
      now: getCurrentTimestamp(services.clock),
      createId: () => services.crypto.randomUUID(),
    });

    let result: Result;
    try {
      await driver.executeStatement('BEGIN IMMEDIATE');
      result = await operation(transaction);
      await driver.executeStatement('COMMIT');
    } catch (error) {
      // Closing makes SQLite roll back, and discards rxdb's caches, which hold the failed writes.
      // The next transaction opens a new connection.
      await releaseConnection();
      throw error;
    }
    publishJournal(cache.getJournal());
    return result;
  }

  return {
    getJournal: () => committedJournal,
    subscribeToCommits: commitEmitter.addListener,
    runTransaction: (operation) => enqueueTask(() => commitOperation(operation)),
    closeDatabase: () =>
      enqueueTask(async () => {
        isClosed = true;
        await releaseConnection();
      }),
  };
}
