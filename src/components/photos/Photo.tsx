import Eye from 'lucide-react-native/icons/eye';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PhotoReference } from '../../domain/records/weighIn';
import { useServices } from '../../services/useServices';
import { RADII } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { usePhotoState } from './PhotoStateProvider';

const BLUR_RADIUS = 40;
const MAX_PORTRAIT_ASPECT_RATIO = 0.85;

export interface PhotoProps {
  photo: PhotoReference;
  /** `banner` is for a frame that is wider than tall: it keeps the upper part of a portrait. */
  fit?: 'cover' | 'contain' | 'banner';
  /** Ignores "Blur photos", where the user has asked to see this photo. */
  isRevealed?: boolean;
  onLoad?: () => void;
  /** Must give the frame a size. */
  style?: StyleProp<ViewStyle>;
}

/** A library photo, or a placeholder if it cannot be loaded. */
export function Photo({ photo, fit = 'cover', isRevealed, onLoad, style }: PhotoProps): ReactNode {
  const styles = useStyles();
  const { photoLibrary } = useServices();
  const { isPhotoBlurred, isPhotoMissing, markPhotoMissing } = usePhotoState();

  if (isPhotoMissing(photo)) {
    return (
      <View style={[styles.frame, style]}>
        <Icon icon={ImageOff} color="textMuted" />
      </View>
    );
  }

  const isBlurred = !isRevealed && isPhotoBlurred(photo);
  const aspectRatio = photo.width / photo.height;
  const isPortraitBanner = fit === 'banner' && aspectRatio < MAX_PORTRAIT_ASPECT_RATIO;
  return (
    <View style={[styles.frame, style]}>
      <Image
        // A recycled list row must not show or report the previous row's image.
        key={photo.assetId}
        testID={`photo-${photo.assetId}`}
        source={{ uri: photoLibrary.getImageUri(photo.assetId) }}
        resizeMode={fit === 'contain' ? 'contain' : 'cover'}
        blurRadius={isBlurred ? BLUR_RADIUS : 0}
        // Android fades in after onLoad, so a card captured meanwhile has a translucent photo.
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        onLoad={onLoad}
        onError={() => markPhotoMissing(photo)}
        style={isPortraitBanner ? [styles.bannerImage, { aspectRatio }] : styles.image}
      />
      {isBlurred && (
        <View style={styles.blurBadge}>
          <Icon icon={Eye} color="onScrim" size={16} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
  bannerImage: {
    position: 'absolute',
    width: '100%',
    top: '16%',
    transform: [{ translateY: '-16%' }],
  },
  blurBadge: { padding: 6, borderRadius: RADII.pill, backgroundColor: 'rgba(15, 20, 18, 0.5)' },
}));
