import { memo, type Dispatch, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ChartAction } from '../../domain/charts/chartView';
import { useServices } from '../../services/useServices';
import type { PlotLayout } from './canvas/usePlotLayout';

/** A drag pans if it covers this distance horizontally first, and scrolls the page otherwise. */
const DRAG_THRESHOLD = 8;
const MOMENTUM_DECELERATION = 0.995;

interface ChartGesturesProps {
  layout: PlotLayout;
  dispatch: Dispatch<ChartAction>;
}

/** Covers the canvas. It is memoized, so the start of a gesture does not reconfigure the recognizers. */
export const ChartGestures = memo(({ layout, dispatch }: ChartGesturesProps): ReactNode => {
  const { haptics } = useServices();
  const { left, right, top, bottom } = layout.plot;
  const plotWidth = right - left;
  const momentumX = useSharedValue(0);

  useAnimatedReaction(
    () => momentumX.get(),
    (currentX, previousX) => {
      if (previousX !== null && currentX !== previousX) {
        scheduleOnRN(dispatch, {
          type: 'momentumPan',
          widthFraction: (currentX - previousX) / plotWidth,
        });
      }
    },
  );

  function startMomentum(velocity: number): void {
    momentumX.set(
      // Reanimated also calls back when the animation is cancelled or skipped for Reduce Motion.
      withDecay({ velocity, deceleration: MOMENTUM_DECELERATION }, () => {
        'worklet';
        scheduleOnRN(dispatch, { type: 'endGesture' });
      }),
    );
  }

  const panGesture = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: () => cancelAnimation(momentumX),
    onUpdate: ({ changeX }) => dispatch({ type: 'pan', widthFraction: changeX / plotWidth }),
    onDeactivate: ({ canceled, velocityX }) => startMomentum(canceled ? 0 : velocityX),
  });
  const pinchGesture = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX }) =>
      dispatch({ type: 'zoom', scale: scaleChange, focalFraction: (focalX - left) / plotWidth }),
    onDeactivate: () => dispatch({ type: 'endGesture' }),
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x, y }) => {
      haptics.playSelection();
      dispatch({
        type: 'tap',
        xFraction: (x - left) / plotWidth,
        yFraction: (bottom - y) / (bottom - top),
      });
    },
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(panGesture, pinchGesture),
    tapGesture,
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
