import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoReference } from '../../domain/records/weighIn';
import { ChipButton } from '../Chip';
import { usePhotoState } from './PhotoStateProvider';

/** Centered over photos on which a tap has another meaning. Renders nothing unless one is blurred. */
export function RevealPhotosButton({ photos }: { photos: readonly PhotoReference[] }): ReactNode {
  const { isPhotoBlurred, revealPhoto } = usePhotoState();
  return (
    photos.some(isPhotoBlurred) && (
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        <ChipButton
          label="Show"
          accessibilityLabel={photos.length === 1 ? 'Show photo' : 'Show photos'}
          icon={Eye}
          onPress={() => photos.forEach(revealPhoto)}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
