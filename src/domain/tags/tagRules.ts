import { normalizeForSearch } from '../format/normalizeForSearch';
import type { Journal } from '../records/journal';
import { TAG_CATEGORIES, type Tag, type TagCategory } from '../records/tag';
import type { WeighIn } from '../records/weighIn';

const SUGGESTED_TAG_COUNT = 6;
const RECENT_WEIGH_IN_COUNT = 60;
const STARTER_TAG_IDS = [
  'mood-proud',
  'mood-calm',
  'meals-high-protein',
  'training-walk',
  'training-strength',
  'glp1-food-noise',
  'mood-tired',
];

export const TAG_CATEGORY_LABELS: Record<TagCategory, string> = {
  mood: 'Mood',
  meals: 'Meals',
  training: 'Training',
  glp1: 'GLP-1 symptoms',
};

export function getVisibleCategories(glp1Mode: boolean): TagCategory[] {
  return TAG_CATEGORIES.filter((category) => glp1Mode || category !== 'glp1');
}

export function findTagByLabel(
  tags: readonly Tag[],
  { category, label }: Pick<Tag, 'category' | 'label'>,
): Tag | undefined {
  const normalizedLabel = normalizeForSearch(label);
  return tags.find(
    (tag) => tag.category === category && normalizeForSearch(tag.label) === normalizedLabel,
  );
}

export function isTagInUse(
  { weighIns, sideEffectLogs }: Pick<Journal, 'weighIns' | 'sideEffectLogs'>,
  tagId: string,
): boolean {
  return (
    weighIns.some(({ tagIds }) => tagIds.includes(tagId)) ||
    sideEffectLogs.some(({ symptoms }) => symptoms.some(({ key }) => key === tagId))
  );
}

/** Returns the elements of `tags` that `tagIds` names, in the order of `tagIds`. */
export function selectTagsByIds(tags: readonly Tag[], tagIds: readonly string[]): Tag[] {
  return tagIds.flatMap((tagId) => tags.find(({ id }) => id === tagId) ?? []);
}

/** Returns the elements of `tags` that `weighIns` use, most frequent first. */
export function rankTagsByUsage(tags: readonly Tag[], weighIns: readonly WeighIn[]): Tag[] {
  const usageCounts = new Map<string, number>();
  for (const tagId of weighIns.flatMap(({ tagIds }) => tagIds)) {
    usageCounts.set(tagId, (usageCounts.get(tagId) ?? 0) + 1);
  }
  const rankedIds = [...usageCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([tagId]) => tagId);
  return selectTagsByIds(tags, rankedIds);
}

/** Returns the recently most used tags, completed with common ones. */
export function suggestTags(tags: readonly Tag[], weighIns: readonly WeighIn[]): Tag[] {
  const activeTags = tags.filter(({ isArchived }) => !isArchived);
  const candidates = new Set([
    ...rankTagsByUsage(activeTags, weighIns.slice(-RECENT_WEIGH_IN_COUNT)),
    ...selectTagsByIds(activeTags, STARTER_TAG_IDS),
  ]);
  return [...candidates].slice(0, SUGGESTED_TAG_COUNT);
}
