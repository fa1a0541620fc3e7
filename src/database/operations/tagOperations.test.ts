import { buildTag, buildWeighIn } from '../../../test/builders';
import { openTestDatabase } from '../../../test/testDatabase';
import { deleteTag } from './tagOperations';

const TAG = buildTag({ label: 'Rowing' });

it.each([
  ['a tag that is in use', TAG, [buildWeighIn({ tagIds: [TAG.id] })]],
  ['an unused built-in tag', { ...TAG, builtIn: true }, []],
])('archives %s on deletion', async (_description, tag, weighIns) => {
  const { database } = await openTestDatabase({ tags: [tag], weighIns });

  await database.runTransaction((transaction) => deleteTag(transaction, tag));

  expect(database.getJournal().tags).toEqual([{ ...tag, isArchived: true }]);
});
