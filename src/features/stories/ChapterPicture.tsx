import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getLandscapePalette } from '../../components/landscape/landscapePalettes';
import { TrendLandscape } from '../../components/landscape/TrendLandscape';
import { Photo } from '../../components/photos/Photo';
import { useChapterSummary } from '../../components/useChapterSummary';
import { useRecords } from '../../database/useJournal';
import type { Chapter } from '../../domain/records/chapter';

interface ChapterPictureProps {
  chapter: Chapter;
  groundHeight?: number;
}

/** Fills its parent with the cover photo, or without one with a landscape of the chapter's trend. */
export function ChapterPicture({ chapter, groundHeight }: ChapterPictureProps): ReactNode {
  const { coverPhoto, dailyMeans } = useChapterSummary(chapter);
  const palette = getLandscapePalette(useRecords('chapters').indexOf(chapter));
  return coverPhoto ? (
    <Photo photo={coverPhoto} style={StyleSheet.absoluteFill} />
  ) : (
    <TrendLandscape weights={dailyMeans} palette={palette} groundHeight={groundHeight} />
  );
}
