import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../components/Gradient';
import { getLandscapePalette } from '../../components/landscape/landscapePalettes';
import { Photo } from '../../components/photos/Photo';
import { RevealPhotosButton } from '../../components/photos/RevealPhotosButton';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/SheetHost';
import { useChapterSummary } from '../../components/useChapterSummary';
import { useRecords } from '../../database/useJournal';
import type { Chapter } from '../../domain/records/chapter';
import type { ModalProps } from '../../navigation/routes';
import { useCloseWhenMissing, useCurrentModal } from '../../navigation/useNavigation';
import { useTheme } from '../../theme/useTheme';
import { ChapterList } from './ChapterList';
import { ChapterPage } from './ChapterPage';
import { StoryPager } from './StoryPager';

const HEADER_TEXT_BOTTOM = 52;
/** Up to offset 0.5 the header's white text has a contrast of 4.5:1 over a white photo. */
const HEADER_SCRIM_STOPS = [
  { offset: 0, opacity: 0.7 },
  { offset: 0.5, opacity: 0.58 },
  { offset: 0.62, opacity: 0.42 },
  { offset: 0.76, opacity: 0.19 },
  { offset: 0.88, opacity: 0.05 },
  { offset: 1, opacity: 0 },
];

interface ChapterStoryProps {
  chapter: Chapter;
  onChapterChange: (chapterId: string | undefined) => void;
}

function HeaderScrim(): ReactNode {
  const color = useTheme().colors.scrim;
  const height = 2 * (useSafeAreaInsets().top + HEADER_TEXT_BOTTOM);
  return (
    <View style={[styles.headerScrim, { height }]}>
      <Gradient stops={HEADER_SCRIM_STOPS.map((stop) => ({ ...stop, color }))} />
    </View>
  );
}

function CoverPhoto({ chapter }: { chapter: Chapter }): ReactNode {
  const { coverPhoto } = useChapterSummary(chapter);
  return coverPhoto && <Photo photo={coverPhoto} style={StyleSheet.absoluteFill} />;
}

function ChapterStory({ chapter, onChapterChange }: ChapterStoryProps): ReactNode {
  const chapters = useRecords('chapters');
  const summary = useChapterSummary(chapter);
  const showSheet = useSheet();
  const { requestClose } = useCurrentModal();
  const pageIndex = chapters.indexOf(chapter);
  const palette = getLandscapePalette(pageIndex);
  const showPage = (index: number): void => onChapterChange(chapters[index]?.id);

  async function chooseChapter(): Promise<void> {
    const chosenIndex = await showSheet<number>((closeSheet) => (
      <Sheet title="Chapters" isScrollable={false} onDismiss={closeSheet}>
        <ChapterList selectedIndex={pageIndex} onSelect={closeSheet} />
      </Sheet>
    ));
    showPage(chosenIndex ?? pageIndex);
  }

  // The next chapter's photo loads beneath the current one, so a page turn shows no blank frame.
  const photos = chapters
    .slice(pageIndex, pageIndex + 2)
    .reverse()
    .map((item) => <CoverPhoto key={item.id} chapter={item} />);

  return (
    <StoryPager
      title={summary.overline}
      titleAction={{ hint: 'choose a chapter', onPress: chooseChapter }}
      pageIndex={pageIndex}
      pageCount={chapters.length}
      onPageChange={showPage}
      onFinish={requestClose}
      background={
        <>
          {photos}
          {summary.coverPhoto ? (
            <HeaderScrim />
          ) : (
            <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.sky[0] }]} />
          )}
        </>
      }
      overlay={summary.coverPhoto && <RevealPhotosButton photos={[summary.coverPhoto]} />}
    >
      <ChapterPage chapter={chapter} summary={summary} palette={palette} />
    </StoryPager>
  );
}

export function StoryScreen({ chapterId }: ModalProps<'story'>): ReactNode {
  const chapters = useRecords('chapters');
  const [currentId, setCurrentId] = useState(chapterId);
  const chapter = chapters.find(({ id }) => id === currentId) ?? chapters[0];
  useCloseWhenMissing(chapter);
  return chapter && <ChapterStory chapter={chapter} onChapterChange={setCurrentId} />;
}

const styles = StyleSheet.create({
  headerScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
});
