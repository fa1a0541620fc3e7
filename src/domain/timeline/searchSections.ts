import { normalizeForSearch } from '../format/normalizeForSearch';
import type { Tag } from '../records/tag';
import type { TimelineEntry } from './buildTimelineEntries';
import type { TimelineSection } from './timelineSections';

/**
 * Keeps the entries whose note or tag contains `query`. A chapter whose title contains it keeps
 * all of its entries, and one whose reflection contains it is kept even without entries.
 */
export function searchSections(
  sections: readonly TimelineSection[],
  tags: readonly Tag[],
  query: string,
): readonly TimelineSection[] {
  const normalizedQuery = normalizeForSearch(query);
  if (normalizedQuery === '') {
    return sections;
  }

  const containsQuery = (text = ''): boolean =>
    text !== '' && normalizeForSearch(text).includes(normalizedQuery);
  const matchingTagIds = new Set(
    tags.filter((tag) => containsQuery(tag.label)).map(({ id }) => id),
  );

  function matchesEntry(entry: TimelineEntry): boolean {
    if (entry.kind === 'injection') {
      return containsQuery(entry.injection.note);
    }
    return (
      entry.weighIn.tagIds.some((tagId) => matchingTagIds.has(tagId)) ||
      containsQuery(entry.weighIn.note) ||
      entry.injections.some(({ note }) => containsQuery(note))
    );
  }

  return sections.flatMap((section) => {
    if (containsQuery(section.chapter?.title)) {
      return section;
    }
    const entries = section.entries.filter(matchesEntry);
    const isMatch = entries.length > 0 || containsQuery(section.chapter?.reflection);
    return isMatch ? { ...section, entries } : [];
  });
}
