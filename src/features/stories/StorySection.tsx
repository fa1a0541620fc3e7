import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LANDSCAPE_PALETTES } from '../../components/landscape/landscapePalettes';
import { TrendLandscape } from '../../components/landscape/TrendLandscape';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useYearPicker } from '../../components/sheets/useYearPicker';
import { Text } from '../../components/Text';
import { useChapterSummary } from '../../components/useChapterSummary';
import { useRecords, useWeightSeries } from '../../database/useJournal';
import { listRecapYears } from '../../domain/recap/listRecapYears';
import type { Chapter } from '../../domain/records/chapter';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { ChapterPicture } from './ChapterPicture';
import { StoryTile } from './StoryTile';

const TILE_GROUND_HEIGHT = 52;

function PlayStoryTile({ firstChapter }: { firstChapter: Chapter }): ReactNode {
  const { openModal } = useNavigation();
  const { formatCount } = useFormatter();
  const { coverPhoto } = useChapterSummary(firstChapter);
  const chapterCount = useRecords('chapters').length;
  return (
    <StoryTile
      title="From the start"
      subtitle={formatCount(chapterCount, 'chapter')}
      picture={<ChapterPicture chapter={firstChapter} groundHeight={TILE_GROUND_HEIGHT} />}
      hasPhoto={coverPhoto !== undefined}
      onPress={() => openModal({ name: 'story' })}
    />
  );
}

function RecapTile(): ReactNode {
  const { openModal } = useNavigation();
  const { dailyMeans } = useWeightSeries();
  const years = listRecapYears(useRecords('weighIns')).map(({ year }) => year);
  const pickYear = useYearPicker();

  async function openRecap(): Promise<void> {
    const year = await pickYear();
    if (year !== undefined) {
      openModal({ name: 'recap', year });
    }
  }

  return (
    <StoryTile
      title="Year in review"
      subtitle={[...new Set([years.at(-1), years[0]])].join(' to ')}
      picture={
        <TrendLandscape
          weights={dailyMeans}
          palette={LANDSCAPE_PALETTES.night}
          groundHeight={TILE_GROUND_HEIGHT}
        />
      }
      onPress={openRecap}
    />
  );
}

export function StorySection(): ReactNode {
  const { openModal } = useNavigation();
  const [firstChapter] = useRecords('chapters');
  return (
    <>
      <Text role="heading" preset="heading" style={styles.heading}>
        Your story
      </Text>
      <View style={styles.tiles}>
        {firstChapter && <PlayStoryTile firstChapter={firstChapter} />}
        <RecapTile />
      </View>
      <ListGroup>
        <ListRow
          icon={Columns2}
          title="Compare two dates"
          subtitle="Then and now, side by side"
          onPress={() => openModal({ name: 'compare' })}
        />
        <ListRow
          icon={Share}
          title="Make a share card"
          subtitle="You choose what it shows"
          onPress={() => openModal({ name: 'shareCard' })}
        />
        <ListRow
          icon={ClipboardList}
          title="Coach summary"
          subtitle="For your provider or coach"
          onPress={() => openModal({ name: 'coach' })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
