import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddWeighInButton } from '../../components/AddWeighInButton';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useChangeColor } from '../../components/useChangeColor';
import type { ChapterSummary } from '../../components/useChapterSummary';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { getChapterRange, type Chapter } from '../../domain/records/chapter';
import { getInjectionDay } from '../../domain/records/injection';
import { sliceByDayRange } from '../../domain/sortedArrays';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { PhotoTile } from './PhotoTile';

const PHOTO_HEIGHT = 132;

interface ChapterOverviewProps {
  chapter: Chapter;
  summary: ChapterSummary;
}

function ChapterStats({ chapter, summary }: ChapterOverviewProps): ReactNode {
  const { formatInteger, getWeightChangeParts } = useFormatter();
  const getChangeColor = useChangeColor();
  const injections = useMedicationRecords('injections');
  const injectionCount = sliceByDayRange(
    injections,
    getChapterRange(chapter),
    getInjectionDay,
  ).length;
  const { changeKg, photos, weighIns } = summary;
  return (
    <StatRow>
      <Stat
        label="Change"
        value={changeKg === undefined ? undefined : getWeightChangeParts(changeKg)}
        color={getChangeColor(changeKg)}
      />
      <Stat label="Weigh-ins" value={formatInteger(weighIns.length)} />
      {photos.length > 0 && <Stat label="Photos" value={formatInteger(photos.length)} />}
      {injectionCount > 0 && <Stat label="Shots" value={formatInteger(injectionCount)} />}
    </StatRow>
  );
}

function ReflectionCard({ chapter: { id, reflection } }: ChapterOverviewProps): ReactNode {
  const { openModal } = useNavigation();
  const openEditor = (): void =>
    openModal({ name: 'chapterEditor', chapterId: id, focusesReflection: true });
  const label = reflection === '' ? 'Add' : 'Edit';
  return (
    <Card style={styles.reflectionCard}>
      <Section
        title="Reflection"
        action={{ label, accessibilityLabel: `${label} reflection`, onPress: openEditor }}
      >
        <Text preset="reflection" color={reflection === '' ? 'textMuted' : 'text'}>
          {reflection || 'What would you like to remember about this chapter?'}
        </Text>
      </Section>
    </Card>
  );
}

/** Everything between a chapter's hero and its rows. */
export function ChapterOverview(props: ChapterOverviewProps): ReactNode {
  const { openModal } = useNavigation();
  const { photos, weighIns } = props.summary;
  const storyAction = {
    label: 'Play story',
    onPress: () => openModal({ name: 'story', chapterId: props.chapter.id }),
  };

  return (
    <View style={styles.overview}>
      <ChapterStats {...props} />
      <ReflectionCard {...props} />
      {photos.length > 0 && (
        <Section title="Photos" action={storyAction}>
          <View style={styles.photoStrip}>
            <FlashList
              horizontal
              data={photos}
              keyExtractor={(item) => item.key}
              renderItem={({ item }) => <PhotoTile item={item} style={styles.photo} />}
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.photoStripContent}
            />
          </View>
        </Section>
      )}
      <Section title="Weigh-ins" action={photos.length > 0 ? undefined : storyAction}>
        {weighIns.length === 0 && (
          <Card style={styles.emptyCard}>
            <Text color="textMuted">Weigh-ins from these dates will gather here.</Text>
            <AddWeighInButton />
          </Card>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
  reflectionCard: { paddingTop: SPACING.sm },
  photoStrip: { height: PHOTO_HEIGHT, marginHorizontal: -SPACING.xl },
  photoStripContent: { paddingLeft: SPACING.xl, paddingRight: SPACING.md },
  photo: { width: 104, height: PHOTO_HEIGHT, marginRight: SPACING.sm },
  emptyCard: { marginBottom: SPACING.md },
});
