import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useChapterSummary } from '../../components/useChapterSummary';
import { useRecords } from '../../database/useJournal';
import type { Chapter } from '../../domain/records/chapter';
import { RADII, SPACING } from '../../theme/tokens';
import { ChapterPicture } from './ChapterPicture';

const PRECEDING_ROW_COUNT = 3;

interface ChapterListProps {
  selectedIndex: number;
  onSelect: (chapterIndex: number) => void;
}

interface ChapterRowProps {
  chapter: Chapter;
  isSelected: boolean;
  onPress: () => void;
}

function ChapterRow({ chapter, isSelected, onPress }: ChapterRowProps): ReactNode {
  const { overline } = useChapterSummary(chapter);
  return (
    <Touchable
      aria-label={`${chapter.title}, ${overline}${isSelected ? ', selected' : ''}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        <ChapterPicture chapter={chapter} />
      </View>
      <View style={styles.text}>
        <Text preset="bodyStrong" numberOfLines={2}>
          {chapter.title}
        </Text>
        <Text preset="detail" color="textMuted">
          {overline}
        </Text>
      </View>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Touchable>
  );
}

export function ChapterList({ selectedIndex, onSelect }: ChapterListProps): ReactNode {
  return (
    <FlashList
      data={useRecords('chapters')}
      keyExtractor={({ id }) => id}
      initialScrollIndex={Math.max(selectedIndex - PRECEDING_ROW_COUNT, 0)}
      renderItem={({ item, index }) => (
        <ChapterRow
          chapter={item}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  thumbnail: { width: 52, height: 64, borderRadius: RADII.thumbnail, overflow: 'hidden' },
  text: { flex: 1 },
});
