import { useCallback, useEffect, useState } from 'react';
import { deduplicatePhotos } from '../../domain/photos/photoLists';
import type { PhotoReference } from '../../domain/records/weighIn';
import type { PhotoPage } from '../../services/PhotoLibrary';
import { useServices } from '../../services/useServices';
import { useExclusiveTask } from '../useExclusiveTask';

const PAGE_SIZE = 60;

interface PhotoPages {
  /** Undefined until the first page has loaded. */
  photos: PhotoReference[] | undefined;
  hasFailed: boolean;
  /** Also retries a page that failed. */
  loadNextPage: () => void;
}

/** Pages through the whole library, newest first. Requires permission to read photos. */
export function usePhotoPages(): PhotoPages {
  const { photoLibrary } = useServices();
  const { runTask } = useExclusiveTask();
  const [loadedPage, setLoadedPage] = useState<PhotoPage>();
  const [hasFailed, setHasFailed] = useState(false);

  const appendPage = useCallback(
    (previousPage: PhotoPage | undefined) =>
      runTask(async () => {
        try {
          const cursor = previousPage?.nextCursor;
          const page = await photoLibrary.listPhotos({ pageSize: PAGE_SIZE, cursor });
          // Android's cursor is an offset, so a photo that is added meanwhile repeats an entry.
          const photos = deduplicatePhotos([...(previousPage?.photos ?? []), ...page.photos]);
          setLoadedPage({ photos, nextCursor: page.nextCursor });
          setHasFailed(false);
        } catch {
          setHasFailed(true);
        }
      }),
    [photoLibrary, runTask],
  );
  useEffect(() => {
    void appendPage(undefined);
  }, [appendPage]);

  function loadNextPage(): void {
    if (!loadedPage || loadedPage.nextCursor !== undefined) {
      void appendPage(loadedPage);
    }
  }
  return { photos: loadedPage?.photos, hasFailed, loadNextPage };
}
