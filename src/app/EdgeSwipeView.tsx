import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPACING, TRANSITION_DURATION_MS } from '../theme/tokens';

const ACTIVATION_DISTANCE = 8;
const COMPLETION_DISTANCE = 100;
const COMPLETION_VELOCITY = 700;

interface EdgeSwipeViewProps {
  onSwipe: () => void;
  children: ReactNode;
}

/** The iOS swipe from the left edge. On Android the system turns that swipe into Back. */
export function EdgeSwipeView({ onSwipe, children }: EdgeSwipeViewProps): ReactNode {
  const offsetX = useSharedValue(0);
  const gesture = usePanGesture({
    testID: 'edge-swipe',
    activeOffsetX: ACTIVATION_DISTANCE,
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(Math.max(translationX, 0));
    },
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      'worklet';
      const isComplete =
        !canceled && (translationX > COMPLETION_DISTANCE || velocityX > COMPLETION_VELOCITY);
      // After a complete swipe the view returns only if the modal has stayed open.
      offsetX.set(withDelay(isComplete ? TRANSITION_DURATION_MS : 0, withTiming(0)));
      if (isComplete) {
        scheduleOnRN(onSwipe);
      }
    },
  });
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <Animated.View style={[styles.content, position]}>
      {children}
      {Platform.OS === 'ios' && (
        <View style={styles.edge}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.content} />
          </GestureDetector>
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SPACING.xl },
});
