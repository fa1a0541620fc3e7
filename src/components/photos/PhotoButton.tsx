import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../Touchable';
import { Photo, type PhotoProps } from './Photo';
import { usePhotoState } from './PhotoStateProvider';

interface PhotoButtonProps extends Pick<PhotoProps, 'photo' | 'fit' | 'style'> {
  label: string;
  onPress: () => void;
}

/** With "Blur photos" on, the first press reveals the photo and the next calls `onPress`. */
export function PhotoButton({ photo, fit, label, onPress, style }: PhotoButtonProps): ReactNode {
  const { isPhotoBlurred, revealPhoto } = usePhotoState();
  const isBlurred = isPhotoBlurred(photo);
  return (
    <Touchable
      aria-label={isBlurred ? `${label}, blurred` : label}
      onPress={() => (isBlurred ? revealPhoto(photo) : onPress())}
      style={[styles.frame, style]}
    >
      <Photo photo={photo} fit={fit} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
