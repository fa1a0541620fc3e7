import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../components/photos/Photo';
import { Scrim } from '../../components/photos/Scrim';
import { ScrimPill } from '../../components/photos/ScrimPill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TrendLine } from '../../components/TrendLine';
import { useChangeColor } from '../../components/useChangeColor';
import { useChapterSummary } from '../../components/useChapterSummary';
import type { Chapter } from '../../domain/records/chapter';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

interface ChapterCoverProps {
  chapter: Chapter;
  /** Omits the photo and the trend line, so that more search results fit on the screen. */
  isCompact: boolean;
}

/** A chapter's heading in the Timeline: its photo, or its trend line on a tinted card. */
export function ChapterCover({ chapter, isCompact }: ChapterCoverProps): ReactNode {
  const styles = useStyles();
  const { openModal } = useNavigation();
  const { formatWeightChange } = useFormatter();
  const getChangeColor = useChangeColor();
  const summary = useChapterSummary(chapter);
  const { overline, changeKg, dailyMeans } = summary;
  const coverPhoto = isCompact ? undefined : summary.coverPhoto;
  const changeText = changeKg === undefined ? undefined : formatWeightChange(changeKg);

  const caption = (
    <>
      <Text preset="caption" color={coverPhoto ? 'onScrim' : 'primary'} maxScale={1.4}>
        {overline}
      </Text>
      <View style={styles.titleLine}>
        <Text
          preset="heading"
          color={coverPhoto ? 'onScrim' : 'text'}
          numberOfLines={2}
          maxScale={1.2}
          style={styles.title}
        >
          {chapter.title}
        </Text>
        {changeText !== undefined &&
          (coverPhoto ? (
            <ScrimPill label={changeText} />
          ) : (
            <Text preset="label" color={getChangeColor(changeKg)}>
              {changeText}
            </Text>
          ))}
      </View>
    </>
  );

  return (
    <Touchable
      aria-label={[chapter.title, overline, changeText].filter(Boolean).join(', ')}
      onPress={() => openModal({ name: 'chapter', chapterId: chapter.id })}
      style={[styles.cover, coverPhoto && styles.photoCover]}
    >
      {coverPhoto ? (
        <>
          <Photo photo={coverPhoto} fit="banner" style={StyleSheet.absoluteFill} />
          <Scrim fadeHeight={56} style={styles.caption}>
            {caption}
          </Scrim>
        </>
      ) : (
        <>
          {!isCompact && dailyMeans.length > 1 && (
            <View style={styles.trend}>
              <TrendLine weights={dailyMeans} height={44} />
            </View>
          )}
          <View style={styles.caption}>{caption}</View>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    justifyContent: 'flex-end',
    marginBottom: SPACING.md,
    paddingTop: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryMuted,
    overflow: 'hidden',
  },
  photoCover: { minHeight: 200 },
  trend: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  caption: { gap: 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  titleLine: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  title: { flex: 1 },
}));
