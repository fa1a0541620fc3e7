import type { Journal } from '../../records/journal';
import type { Tag } from '../../records/tag';
import { findTagByLabel } from '../../tags/tagRules';
import { selectLaterRecord } from './mergeRecords';

interface MergedTags {
  tags: Tag[];
  /** Maps the id of each incoming tag that was not added to the stored tag with its label. */
  replacementIds: ReadonlyMap<string, string>;
}

/** Takes the later version of each stored tag, unless that would repeat another tag's label. */
function updateStoredTags(storedTags: readonly Tag[], incomingTags: readonly Tag[]): Tag[] {
  function getLaterVersion(storedTag: Tag): Tag {
    const incomingTag = incomingTags.find(({ id }) => id === storedTag.id);
    return selectLaterRecord(storedTag, incomingTag ?? storedTag);
  }

  const laterTags = storedTags.map(getLaterVersion);
  const hasConflict = (tag: Tag): boolean =>
    laterTags.includes(tag) &&
    findTagByLabel(
      laterTags.filter(({ id }) => id !== tag.id),
      tag,
    ) !== undefined;
  // A tag that keeps its stored label can conflict with another renamed tag in turn.
  return incomingTags.some(hasConflict)
    ? updateStoredTags(
        storedTags,
        incomingTags.filter((tag) => !hasConflict(tag)),
      )
    : laterTags;
}

/** Every stored id is kept, so only the incoming records need replaceTagIds. */
export function mergeTags(storedTags: readonly Tag[], incomingTags: readonly Tag[]): MergedTags {
  const tags = updateStoredTags(storedTags, incomingTags);
  const storedIds = new Set(storedTags.map(({ id }) => id));
  const replacementIds = new Map<string, string>();
  for (const incomingTag of incomingTags.filter(({ id }) => !storedIds.has(id))) {
    const equivalentTag = findTagByLabel(tags, incomingTag);
    if (equivalentTag) {
      replacementIds.set(incomingTag.id, equivalentTag.id);
    } else {
      tags.push(incomingTag);
    }
  }
  return { tags, replacementIds };
}

export function replaceTagIds(
  journal: Journal,
  replacementIds: MergedTags['replacementIds'],
): Journal {
  const resolveId = (tagId: string): string => replacementIds.get(tagId) ?? tagId;
  return {
    ...journal,
    weighIns: journal.weighIns.map((weighIn) => ({
      ...weighIn,
      tagIds: [...new Set(weighIn.tagIds.map(resolveId))],
    })),
    sideEffectLogs: journal.sideEffectLogs.map((log) => {
      const severities = new Map(
        log.symptoms.map(({ key, severity }) => [resolveId(key), severity]),
      );
      return { ...log, symptoms: [...severities].map(([key, severity]) => ({ key, severity })) };
    }),
  };
}
