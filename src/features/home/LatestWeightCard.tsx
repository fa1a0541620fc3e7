import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoButton } from '../../components/photos/PhotoButton';
import { usePhotoState } from '../../components/photos/PhotoStateProvider';
import { Scrim } from '../../components/photos/Scrim';
import { ScrimPill } from '../../components/photos/ScrimPill';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { TrendLine } from '../../components/TrendLine';
import { useIsCompactLayout } from '../../components/useIsCompactLayout';
import { useRecords, useWeightSeries } from '../../database/useJournal';
import { findChapter } from '../../domain/chapters/findChapter';
import { listWeighInsOnDay } from '../../domain/compare/weighInSelection';
import { getLocalTime } from '../../domain/dates/timestamp';
import { listWeighInPhotos, type WeighInPhoto } from '../../domain/photos/photoLists';
import { getWeighInDay, type WeighIn } from '../../domain/records/weighIn';
import { selectTrendWeights } from '../../domain/weight/selectTrendWeights';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

/** Shows `weighIn` over a photo from its day, or over the trend line if that day has none. */
export function LatestWeightCard({ weighIn }: { weighIn: WeighIn }): ReactNode {
  const { isPhotoMissing } = usePhotoState();
  const sameDayWeighIns = listWeighInsOnDay(useRecords('weighIns'), getWeighInDay(weighIn));
  const cover = listWeighInPhotos(sameDayWeighIns.reverse()).find(
    ({ photo }) => !isPhotoMissing(photo),
  );
  return cover ? <PhotoCard weighIn={weighIn} cover={cover} /> : <TrendCard weighIn={weighIn} />;
}

function LatestWeight({
  weighIn,
  isOnPhoto,
}: {
  weighIn: WeighIn;
  isOnPhoto?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { formatRelativeDate, formatTime, formatWeight, getWeightParts } = useFormatter();
  const day = getWeighInDay(weighIn);
  const showsTime = day === useToday() && !weighIn.isDateOnly;
  const dateText = showsTime
    ? formatTime(getLocalTime(weighIn.measuredAt))
    : formatRelativeDate(day);
  return (
    <View
      accessible
      role="group"
      style={styles.latestWeight}
      aria-label={`Latest: ${formatWeight(weighIn.weightKg)}, ${dateText}`}
    >
      <Text preset="label" color={isOnPhoto ? 'onScrim' : 'primary'}>
        Latest · {dateText}
      </Text>
      <Quantity
        preset="display"
        color={isOnPhoto ? 'onScrim' : 'text'}
        parts={getWeightParts(weighIn.weightKg)}
      />
    </View>
  );
}

function PhotoCard({ weighIn, cover }: { weighIn: WeighIn; cover: WeighInPhoto }): ReactNode {
  const styles = useStyles();
  const { openModal } = useNavigation();
  const chapter = findChapter(useRecords('chapters'), getWeighInDay(weighIn));
  return (
    <View style={styles.photoCard}>
      <PhotoButton
        photo={cover.photo}
        fit="banner"
        label="Latest photo"
        onPress={() => openModal({ name: 'photoViewer', photoKey: cover.key })}
        style={StyleSheet.absoluteFill}
      />
      <Scrim style={styles.photoCaption}>
        <LatestWeight isOnPhoto weighIn={weighIn} />
        {chapter && (
          <Touchable
            aria-label={`Open chapter ${chapter.title}`}
            onPress={() => openModal({ name: 'chapter', chapterId: chapter.id })}
            style={styles.chapterLink}
          >
            <ScrimPill label={chapter.title} trailingIcon={ChevronRight} />
          </Touchable>
        )}
      </Scrim>
    </View>
  );
}

function TrendCard({ weighIn }: { weighIn: WeighIn }): ReactNode {
  const styles = useStyles();
  const { openModal } = useNavigation();
  const isCompact = useIsCompactLayout();
  const weights = selectTrendWeights(useWeightSeries());
  return (
    <View style={styles.trendCard}>
      <LatestWeight weighIn={weighIn} />
      {weights.length > 1 ? (
        <TrendLine hasEndDot weights={weights} height={52} />
      ) : (
        <Text preset="detail" color="textMuted">
          Weigh in on another day to see your trend here.
        </Text>
      )}
      <View style={styles.photoAction}>
        <TextButton
          icon={ImagePlus}
          label={isCompact ? 'Add a photo' : 'Add a photo to this weigh-in'}
          onPress={() => openModal({ name: 'weighInEditor', weighInId: weighIn.id })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  latestWeight: { pointerEvents: 'none' },
  photoCard: {
    minHeight: 272,
    // Keeps the top of the photo clear of the scrim when the caption wraps.
    paddingTop: 72,
    justifyContent: 'flex-end',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  photoCaption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  chapterLink: { maxWidth: '100%', justifyContent: 'center' },
  trendCard: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryMuted,
  },
  photoAction: { alignItems: 'flex-start' },
}));
