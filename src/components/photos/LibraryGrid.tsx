import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { includesPhoto } from '../../domain/photos/photoLists';
import type { PhotoReference } from '../../domain/records/weighIn';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { PhotoLoadFailure } from './PhotoLoadFailure';
import { SelectablePhoto } from './SelectablePhoto';
import { usePhotoPages } from './usePhotoPages';

interface LibraryGridProps {
  selectedPhotos: readonly PhotoReference[];
  onTogglePhoto: (photo: PhotoReference) => void;
}

export function LibraryGrid({ selectedPhotos, onTogglePhoto }: LibraryGridProps): ReactNode {
  const { colors } = useTheme();
  const { photos, hasFailed, loadNextPage } = usePhotoPages();

  return (
    <FlashList
      data={photos}
      numColumns={3}
      keyExtractor={(photo) => photo.assetId}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
      renderItem={({ item: photo }) => (
        <View style={styles.cell}>
          <SelectablePhoto
            isRevealed
            photo={photo}
            isSelected={includesPhoto(selectedPhotos, photo)}
            onToggle={() => onTogglePhoto(photo)}
            style={styles.photo}
          />
        </View>
      )}
      ListFooterComponent={
        <View style={styles.cell}>
          {hasFailed && <PhotoLoadFailure onRetry={loadNextPage} />}
          {!hasFailed && !photos && (
            <ActivityIndicator aria-label="Loading photos" color={colors.primary} />
          )}
          {photos?.length === 0 && (
            <Text color="textMuted">There are no photos in your library yet.</Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl - SPACING.xs },
  cell: { padding: SPACING.xs },
  photo: { aspectRatio: 1 },
});
