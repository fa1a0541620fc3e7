import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { ModalHeader } from '../../components/ModalHeader';
import { useChapterSummary } from '../../components/useChapterSummary';
import { useRecords } from '../../database/useJournal';
import type { Chapter } from '../../domain/records/chapter';
import { buildChapterSection, buildEntryRows } from '../../domain/timeline/timelineSections';
import type { ModalProps } from '../../navigation/routes';
import {
  useCloseWhenMissing,
  useIsScreenVisible,
  useNavigation,
} from '../../navigation/useNavigation';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { ChapterHero } from './ChapterHero';
import { ChapterOverview } from './ChapterOverview';
import { EntryListRow } from './EntryListRow';
import { useTimelineEntries } from './useTimelineEntries';

/** The scroll offset from which the header has a background and a title. */
const OPAQUE_HEADER_OFFSET = 48;

export function ChapterScreen({ chapterId }: ModalProps<'chapter'>): ReactNode {
  const chapter = useRecords('chapters').find(({ id }) => id === chapterId);
  useCloseWhenMissing(chapter);
  return chapter && <ChapterDetail chapter={chapter} />;
}

function ChapterDetail({ chapter }: { chapter: Chapter }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isVisible = useIsScreenVisible();
  const { openModal } = useNavigation();
  const summary = useChapterSummary(chapter);
  const entries = useTimelineEntries();
  const rows = useMemo(
    () => buildEntryRows(buildChapterSection(entries, chapter)),
    [chapter, entries],
  );
  const [isScrolled, setIsScrolled] = useState(false);
  const openEditor = (): void => openModal({ name: 'chapterEditor', chapterId: chapter.id });

  return (
    <View style={styles.screen}>
      {isVisible && !isScrolled && summary.coverPhoto && <StatusBar barStyle="light-content" />}
      <View style={[styles.header, isScrolled && styles.opaqueHeader, { paddingTop: insets.top }]}>
        <ModalHeader
          title={isScrolled ? chapter.title : undefined}
          action={<IconButton icon={Pencil} label="Edit chapter" onPress={openEditor} />}
        />
      </View>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            <EntryListRow row={row} />
          </View>
        )}
        ListHeaderComponent={
          <>
            <ChapterHero title={chapter.title} summary={summary} />
            <ChapterOverview chapter={chapter} summary={summary} />
          </>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaqueHeader: { backgroundColor: colors.background },
  row: { paddingHorizontal: SPACING.xl },
}));
