import type { Tag } from '../../domain/records/tag';
import { findTagByLabel, isTagInUse } from '../../domain/tags/tagRules';
import type { Transaction } from '../createTransaction';

/** Adding a tag with the label of an archived one restores that tag, with its history. */
export async function saveTag(
  transaction: Transaction,
  draft: Pick<Tag, 'id' | 'category' | 'label'>,
): Promise<void> {
  const { tags } = transaction.getJournal();
  const tag = tags.find(({ id }) => id === draft.id) ??
    findTagByLabel(tags, draft) ?? { ...draft, builtIn: false };
  await transaction.upsertRecords('tags', [
    { ...tag, label: draft.label, isArchived: false, updatedAt: transaction.now },
  ]);
}

/** Archives a tag that is in use. A built-in one is archived too, so a merge cannot revive it. */
export async function deleteTag(transaction: Transaction, tag: Tag): Promise<void> {
  if (tag.builtIn || isTagInUse(transaction.getJournal(), tag.id)) {
    await transaction.upsertRecords('tags', [
      { ...tag, isArchived: true, updatedAt: transaction.now },
    ]);
  } else {
    await transaction.deleteRecords('tags', [tag.id]);
  }
}
