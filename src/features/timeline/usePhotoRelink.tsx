import { Button } from '../../components/Button';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/SheetHost';
import { Text } from '../../components/Text';
import { useWrite } from '../../components/useWrite';
import { replacePhoto } from '../../database/operations/replacePhoto';
import type { WeighInPhoto } from '../../domain/photos/photoLists';

/** Returns a function that offers to relink or remove a photo that cannot be loaded. */
export function usePhotoRelink(): (item: WeighInPhoto) => Promise<void> {
  const showSheet = useSheet();
  const pickPhotos = usePhotoPicker();
  const runWrite = useWrite();

  return async (item) => {
    const choice = await showSheet<'relink' | 'remove'>((closeSheet) => (
      <Sheet
        title="Photo not found"
        onDismiss={closeSheet}
        footer={
          <>
            <Button label="Relink" onPress={() => closeSheet('relink')} />
            <Button
              label="Remove photo"
              variant="dangerText"
              onPress={() => closeSheet('remove')}
            />
          </>
        }
      >
        <Text color="textMuted">
          It may have been deleted, it may be stored only in the cloud, or the journal may not have
          access to it. Your weigh-in is safe either way.
        </Text>
      </Sheet>
    ));

    if (choice === 'remove') {
      await runWrite((transaction) => replacePhoto(transaction, item, []), 'Photo removed');
    } else if (choice === 'relink') {
      const photos = await pickPhotos({ title: 'Choose a photo' });
      if (photos) {
        await runWrite((transaction) => replacePhoto(transaction, item, photos), 'Photo relinked');
      }
    }
  };
}
