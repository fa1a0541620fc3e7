import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddWeighInButton } from '../../components/AddWeighInButton';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { SceneFan } from '../../components/photos/SceneFan';
import { useRecords } from '../../database/useJournal';
import { useVisibleTags } from '../../database/useVisibleRecords';
import { searchSections } from '../../domain/timeline/searchSections';
import {
  buildTimelineRows,
  groupIntoSections,
  type TimelineRow,
} from '../../domain/timeline/timelineSections';
import { useTabReselection } from '../../navigation/useTabReselection';
import { SPACING } from '../../theme/tokens';
import { ChapterCover } from './ChapterCover';
import { EntryListRow } from './EntryListRow';
import { NoChapterHeading } from './NoChapterHeading';
import { useTimelineEntries } from './useTimelineEntries';

function renderRow(row: TimelineRow, isSearching: boolean): ReactElement {
  switch (row.kind) {
    case 'chapter':
      return <ChapterCover chapter={row.chapter} isCompact={isSearching} />;
    case 'noChapter':
      return <NoChapterHeading range={row.range} />;
    case 'entry':
      return <EntryListRow row={row} opensChapter />;
  }
}

function EmptyTimeline({ query }: { query: string }): ReactNode {
  if (query.trim() !== '') {
    return (
      <EmptyState
        illustration={<IconBadge icon={SearchX} tone="neutral" size={64} />}
        title="Nothing found"
        message={`No note, tag or chapter mentions “${query.trim()}”.`}
      />
    );
  }
  return (
    <EmptyState
      illustration={<SceneFan scenes={['meal', 'dusk', 'beach']} />}
      title="Your story starts here"
      message="Weigh-ins and their photos gather into chapters, one for each month until you name your own."
    >
      <AddWeighInButton />
    </EmptyState>
  );
}

export function TimelineList({ query }: { query: string }): ReactNode {
  const entries = useTimelineEntries();
  const chapters = useRecords('chapters');
  const tags = useVisibleTags();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const rows = useMemo(
    () => buildTimelineRows(searchSections(groupIntoSections(entries, chapters), tags, query)),
    [chapters, entries, query, tags],
  );
  const isSearching = query.trim() !== '';
  const renderItem = useCallback(
    ({ item }: { item: TimelineRow }) => renderRow(item, isSearching),
    [isSearching],
  );
  useEffect(() => listRef.current?.scrollToTop(), [query]);
  useTabReselection(() => listRef.current?.scrollToTop());

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderItem}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // A new first row must come into view instead of being added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={<EmptyTimeline query={query} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
});
