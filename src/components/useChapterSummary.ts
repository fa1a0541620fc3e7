import { useMemo } from 'react';
import { useRecords, useWeightSeries } from '../database/useJournal';
import { formatChapterOverline } from '../domain/chapters/formatChapterOverline';
import { listWeighInPhotos, type WeighInPhoto } from '../domain/photos/photoLists';
import { getChapterRange, type Chapter } from '../domain/records/chapter';
import { getWeighInDay, type PhotoReference, type WeighIn } from '../domain/records/weighIn';
import { sliceByDayRange } from '../domain/sortedArrays';
import { computePeriodChange } from '../domain/weight/computePeriodChange';
import { getDailyMeans, type DailyWeight } from '../domain/weight/weightSeries';
import { useFormatter } from '../services/useFormatter';
import { useToday } from '../services/useToday';
import { usePhotoState } from './photos/PhotoStateProvider';

/** Each list is oldest first. */
export interface ChapterSummary {
  overline: string;
  weighIns: WeighIn[];
  dailyMeans: DailyWeight[];
  changeKg: number | undefined;
  photos: WeighInPhoto[];
  /** The chapter's first photo that can be loaded. */
  coverPhoto: PhotoReference | undefined;
}

export function useChapterSummary(chapter: Chapter): ChapterSummary {
  const allWeighIns = useRecords('weighIns');
  const series = useWeightSeries();
  const formatter = useFormatter();
  const { isPhotoMissing } = usePhotoState();

  const contents = useMemo(() => {
    const range = getChapterRange(chapter);
    const weighIns = sliceByDayRange(allWeighIns, range, getWeighInDay);
    return {
      weighIns,
      dailyMeans: getDailyMeans(series, range),
      changeKg: computePeriodChange(series, range, formatter.unit)?.changeKg,
      photos: listWeighInPhotos(weighIns),
    };
  }, [allWeighIns, chapter, formatter.unit, series]);

  return {
    ...contents,
    overline: formatChapterOverline(useRecords('chapters'), chapter, formatter, useToday()),
    coverPhoto: contents.photos.find(({ photo }) => !isPhotoMissing(photo))?.photo,
  };
}
