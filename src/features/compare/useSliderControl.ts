import { useState } from 'react';
import type { ViewProps } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampValue } from '../../domain/math';

const INITIAL_FRACTION = 0.5;
const ACCESSIBILITY_STEP = 0.1;
const ACTIVATION_DISTANCE = 4;
const SCROLL_DISTANCE = 12;

interface SliderControl {
  /** From 0 at the left end to 1 at the right. */
  fraction: SharedValue<number>;
  gesture: ReturnType<typeof usePanGesture>;
  accessibilityProps: ViewProps;
}

/** A value that follows a horizontal drag over `trackWidth` points, or a screen reader's steps. */
export function useSliderControl(trackWidth: number): SliderControl {
  const fraction = useSharedValue(INITIAL_FRACTION);
  const [settledFraction, setSettledFraction] = useState(INITIAL_FRACTION);

  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onUpdate: ({ changeX }) => {
      'worklet';
      fraction.set(Math.min(Math.max(fraction.get() + changeX / trackWidth, 0), 1));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setSettledFraction, fraction.get());
    },
  });

  function moveByStep(direction: -1 | 1): void {
    const nextFraction = clampValue(settledFraction + direction * ACCESSIBILITY_STEP, 0, 1);
    fraction.set(nextFraction);
    setSettledFraction(nextFraction);
  }

  return {
    fraction,
    gesture,
    accessibilityProps: {
      accessible: true,
      role: 'slider',
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(settledFraction * 100),
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction: ({ nativeEvent }) =>
        moveByStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    },
  };
}
