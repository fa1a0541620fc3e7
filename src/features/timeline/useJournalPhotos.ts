import { useMemo } from 'react';
import { useRecords } from '../../database/useJournal';
import { listWeighInPhotos, type WeighInPhoto } from '../../domain/photos/photoLists';

/** Returns every linked photo, newest weigh-in first. */
export function useJournalPhotos(): WeighInPhoto[] {
  const weighIns = useRecords('weighIns');
  return useMemo(() => listWeighInPhotos([...weighIns].reverse()), [weighIns]);
}
