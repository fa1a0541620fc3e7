import { fillWithDefaultSettings, normalizeMangoQuery, prepareQuery } from 'rxdb/plugins/core';
import { createDatabaseFile, registerCleanup } from '../../../test/testDatabase';
import { createSqliteStorage } from './createSqliteStorage';

const SCHEMA = fillWithDefaultSettings({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: { id: { type: 'string', maxLength: 10 }, size: { type: 'number' } },
});

function buildDocument(id, overrides = {}) {
  return {
    id,
    size: 1,
    _deleted: false,
    _attachments: {},
    _rev: '1-a',
    _meta: { lwt: 1 },
    ...overrides,
  };
}

async function openInstance(documents = []) {
  const driver = await createDatabaseFile().openSqlDriver();
  registerCleanup(driver.closeConnection);
  const storage = createSqliteStorage(driver);
  const createInstance = (collectionName) =>
    storage.createStorageInstance({ databaseName: 'test', collectionName, schema: SCHEMA });
  const instance = await createInstance('items');
  await instance.bulkWrite(
    documents.map((document) => ({ document })),
    'test',
  );
  return { instance, createInstance };
}

function buildQuery(query) {
  return prepareQuery(SCHEMA, normalizeMangoQuery(SCHEMA, query));
}

describe('bulkWrite', () => {
  const original = buildDocument('a');
  const update = buildDocument('a', { size: 2, _rev: '2-a', _meta: { lwt: 2 } });

  it('replaces a document whose previous revision matches', async () => {
    const { instance } = await openInstance([original]);

    await instance.bulkWrite([{ previous: original, document: update }], 'test');

    expect(await instance.findDocumentsById(['a'], false)).toEqual([update]);
  });

  it.each([
    ['an insert of a stored id', undefined],
    ['an update of a stale revision', { ...original, _rev: '1-b' }],
  ])('reports a conflict for %s', async (_description, previous) => {
    const { instance } = await openInstance([original]);

    const { error } = await instance.bulkWrite([{ previous, document: update }], 'test');

    expect(error).toMatchObject([{ status: 409, documentInDb: original }]);
  });

  it('writes the rows beside a conflicting one', async () => {
    const { instance } = await openInstance([original]);

    await instance.bulkWrite([{ document: update }, { document: buildDocument('b') }], 'test');

    expect(await instance.findDocumentsById(['b'], false)).toHaveLength(1);
  });

  it('accepts only the first of two concurrent inserts', async () => {
    const { instance } = await openInstance();

    const results = await Promise.all(
      [original, update].map((document) => instance.bulkWrite([{ document }], 'test')),
    );

    expect(results.map(({ error }) => error.length)).toEqual([0, 1]);
  });

  it('emits the change before it resolves', async () => {
    const { instance } = await openInstance([original]);
    const eventBulks = [];
    instance.changeStream().subscribe((eventBulk) => eventBulks.push(eventBulk));

    await instance.bulkWrite([{ previous: original, document: update }], 'test');

    expect(eventBulks).toMatchObject([
      { checkpoint: { id: 'a', lwt: 2 }, events: [{ operation: 'UPDATE', documentData: update }] },
    ]);
  });
});

describe('reading', () => {
  const documents = [
    buildDocument('c', { size: 2 }),
    buildDocument('a', { size: 3 }),
    buildDocument('b'),
  ];

  it.each([
    [{}, ['a', 'b', 'c']],
    [{ selector: { size: { $gt: 1 } }, sort: [{ size: 'asc' }] }, ['c', 'a']],
    [{ sort: [{ size: 'desc' }], skip: 1, limit: 1 }, ['c']],
  ])('answers the query %j', async (query, expectedIds) => {
    const { instance } = await openInstance(documents);

    const result = await instance.query(buildQuery(query));

    expect(result.documents.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('counts the matching documents', async () => {
    const { instance } = await openInstance(documents);

    expect((await instance.count(buildQuery({ selector: { size: { $lt: 3 } } }))).count).toBe(2);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('with withDeleted %s finds %i tombstones', async (withDeleted, expectedCount) => {
    const { instance } = await openInstance([buildDocument('a', { _deleted: true })]);

    expect(await instance.findDocumentsById(['a'], withDeleted)).toHaveLength(expectedCount);
  });

  it('keeps collections apart', async () => {
    const { createInstance } = await openInstance(documents);

    const otherInstance = await createInstance('otherItems');

    expect(await otherInstance.findDocumentsById(['a'], true)).toEqual([]);
  });
});

describe('lifecycle', () => {
  it('cleans up only the tombstones that are old enough', async () => {
    const { instance } = await openInstance([
      buildDocument('live'),
      buildDocument('old', { _deleted: true }),
      buildDocument('recent', { _deleted: true, _meta: { lwt: Number.MAX_SAFE_INTEGER } }),
    ]);

    await instance.cleanup(0);

    const documents = await instance.findDocumentsById(['live', 'old', 'recent'], true);
    expect(documents.map(({ id }) => id)).toEqual(['live', 'recent']);
  });

  it('starts empty after remove', async () => {
    const { instance, createInstance } = await openInstance([buildDocument('a')]);

    await instance.remove();

    expect(await (await createInstance('items')).findDocumentsById(['a'], true)).toEqual([]);
  });

  it('completes the change stream on close', async () => {
    const { instance } = await openInstance();
    const observer = { complete: jest.fn() };
    instance.changeStream().subscribe(observer);

    await instance.close();

    expect(observer.complete).toHaveBeenCalledTimes(1);
  });
});
