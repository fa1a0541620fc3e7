import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../theme/tokens';

const ENTRANCE_TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/**
 * Slides a view in when it mounts. Reanimated's `entering` would hide the view for its first
 * frame, and a hidden view cannot take the focus.
 */
export function useEntranceStyle(
  edge: 'bottom' | 'right',
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const offsetPercent = useSharedValue(useReducedMotion() ? 0 : 100);
  useEffect(() => offsetPercent.set(withTiming(0, ENTRANCE_TIMING)), [offsetPercent]);
  return useAnimatedStyle<ViewStyle>(() => {
    const offset = `${offsetPercent.get()}%` as const;
    return { transform: [edge === 'bottom' ? { translateY: offset } : { translateX: offset }] };
  });
}
