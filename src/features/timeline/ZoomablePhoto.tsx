import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Photo } from '../../components/photos/Photo';
import { useLayoutSize } from '../../components/useLayoutSize';
import type { PhotoReference } from '../../domain/records/weighIn';

const MAX_ZOOM = 4;
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_COMPLETION_DISTANCE = 60;

interface ZoomablePhotoProps {
  photo: PhotoReference;
  /** Receives 1 for a swipe to the left, and -1 for a swipe to the right. */
  onSwipe: (offset: number) => void;
}

/** A pinch zooms around the fingers for as long as they are down. */
export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps): ReactNode {
  const { width, height, onLayout } = useLayoutSize();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      const zoom = Math.min(Math.max(event.scale, 1), MAX_ZOOM);
      scale.set(zoom);
      offsetX.set((width / 2 - event.focalX) * (zoom - 1));
      offsetY.set((height / 2 - event.focalY) * (zoom - 1));
    },
    onDeactivate: () => {
      'worklet';
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    },
  });
  const swipeGesture = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX);
    },
    onDeactivate: ({ canceled, translationX }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) > SWIPE_COMPLETION_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
        offsetX.set(-translationX);
      }
      offsetX.set(withTiming(0));
    },
  });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={useCompetingGestures(pinchGesture, swipeGesture)}>
      <View accessible role="img" aria-label="Photo" onLayout={onLayout} style={styles.frame}>
        <Animated.View style={[styles.photo, transformStyle]}>
          <Photo isRevealed photo={photo} fit="contain" style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: 'transparent' },
});
