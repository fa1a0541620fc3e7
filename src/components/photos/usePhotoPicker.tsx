import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { togglePhoto } from '../../domain/photos/photoLists';
import type { PhotoReference } from '../../domain/records/weighIn';
import { canReadPhotos } from '../../services/PhotoLibrary';
import { useForegroundCount } from '../../services/useForegroundCount';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';
import { useSheet } from '../sheets/SheetHost';
import { LibraryGrid } from './LibraryGrid';
import { PhotoAccessNotice } from './PhotoAccessNotice';
import { usePhotoState } from './PhotoStateProvider';

interface PhotoRequest {
  title: string;
  /** Enables multiple selection. Without it, the first photo that is pressed closes the sheet. */
  initialSelection?: PhotoReference[];
}

interface PhotoPickerSheetProps extends PhotoRequest {
  onClose: (photos?: PhotoReference[]) => void;
}

function PhotoPickerSheet({ title, initialSelection, onClose }: PhotoPickerSheetProps): ReactNode {
  const { permission } = usePhotoState();
  const foregroundCount = useForegroundCount();
  const [selectedPhotos, setSelectedPhotos] = useState(initialSelection ?? []);

  function selectPhoto(photo: PhotoReference): void {
    if (initialSelection) {
      setSelectedPhotos(togglePhoto(selectedPhotos, photo));
    } else {
      onClose([photo]);
    }
  }

  return (
    <Sheet
      title={title}
      isScrollable={false}
      onDismiss={onClose}
      footer={initialSelection && <Button label="Done" onPress={() => onClose(selectedPhotos)} />}
    >
      <View style={styles.notice}>
        <PhotoAccessNotice />
      </View>
      {canReadPhotos(permission) && (
        <LibraryGrid
          key={foregroundCount}
          selectedPhotos={selectedPhotos}
          onTogglePhoto={selectPhoto}
        />
      )}
    </Sheet>
  );
}

export function usePhotoPicker(): (request: PhotoRequest) => Promise<PhotoReference[] | undefined> {
  const showSheet = useSheet();
  return (request) =>
    showSheet<PhotoReference[]>((closeSheet) => (
      <PhotoPickerSheet {...request} onClose={closeSheet} />
    ));
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
});
