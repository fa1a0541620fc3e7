import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now as getWriteTime,
  RXDB_VERSION,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxStorage,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import { createTaskQueue, type EnqueueTask } from '../../domain/createTaskQueue';
import type { SqlDriver } from '../../services/SqlDriver';
import { openDocumentTable } from './documentTable';

async function createStorageInstance<Document>(
  driver: SqlDriver,
  enqueueTask: EnqueueTask,
  parameters: RxStorageInstanceCreationParams<Document, unknown>,
): Promise<RxStorageInstance<Document, unknown, unknown, RxStorageDefaultCheckpoint>> {
  const { collectionName, databaseName, schema } = parameters;
  const primaryPath = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  const changes = new Subject<
    EventBulk<RxStorageChangeEvent<Document>, RxStorageDefaultCheckpoint>
  >();
  const table = await enqueueTask(() =>
    openDocumentTable<Document>(driver, collectionName, primaryPath),
  );

  function getId(document: RxDocumentData<Document>): string {
    return String(document[primaryPath]);
  }

  async function writeRows(
    rows: BulkWriteRow<Document>[],
    context: string,
  ): Promise<RxStorageBulkWriteResponse<Document>> {
    const storedDocuments = await table.selectByIds(rows.map((row) => getId(row.document)));
    const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } =
      categorizeBulkWriteRows<Document>(
        instance,
        primaryPath as StringKeys<Document>,
        new Map(storedDocuments.map((document) => [getId(document), document])),
        rows,
        context,
      );
    await table.writeDocuments([...bulkInsertDocs, ...bulkUpdateDocs].map((row) => row.document));

    // rxdb requires the event before bulkWrite resolves.
    if (newestRow && eventBulk.events.length > 0) {
      const checkpoint = { id: getId(newestRow.document), lwt: newestRow.document._meta.lwt };
      changes.next({ ...eventBulk, checkpoint });
    }
    return { error: errors };
  }

  async function queryDocuments({
    query,
  }: PreparedQuery<Document>): Promise<RxDocumentData<Document>[]> {
    const documents = await enqueueTask(table.selectAll);
    return documents
      .filter(getQueryMatcher(schema, query))
      .sort(getSortComparator(schema, query))
      .slice(query.skip, query.skip + (query.limit ?? Infinity));
  }

  const instance: RxStorageInstance<Document, unknown, unknown, RxStorageDefaultCheckpoint> = {
    collectionName,
    databaseName,
    schema,
    internals: {},
    options: {},
    bulkWrite: (rows, context) => enqueueTask(() => writeRows(rows, context)),
    findDocumentsById: async (ids, withDeleted) => {
      const documents = await enqueueTask(() => table.selectByIds(ids));
      return documents.filter((document) => withDeleted || !document._deleted);
    },
    query: async (preparedQuery) => ({ documents: await queryDocuments(preparedQuery) }),
    count: async (preparedQuery) => ({
      count: (await queryDocuments(preparedQuery)).length,
      mode: 'fast',
    }),
    getAttachmentData: () => Promise.reject(new Error('SQLite storage has no attachments')),
    changeStream: () => changes.asObservable(),
    cleanup: async (minimumDeletedTimeMs) => {
      await enqueueTask(() => table.deleteTombstones(getWriteTime() - minimumDeletedTimeMs));
      return true;
    },
    close: () => enqueueTask(async () => changes.complete()),
    remove: async () => {
      await enqueueTask(table.dropTable);
      await instance.close();
    },
  };
  return instance;
}

/** An RxStorage with one table per collection. The caller owns `driver` and its transactions. */
export function createSqliteStorage(driver: SqlDriver): RxStorage<unknown, unknown> {
  const enqueueTask = createTaskQueue();
  return {
    name: 'weight-journal-sqlite',
    rxdbVersion: RXDB_VERSION,
    createStorageInstance: (parameters) => createStorageInstance(driver, enqueueTask, parameters),
  };
}
