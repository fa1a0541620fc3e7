import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { useIsScreenVisible } from '../navigation/useNavigation';
import { useLastPressedViewRef } from './useFocusRestoration';
import { useServices } from './useServices';

/**
 * Moves screen reader focus to the view that holds the returned ref: when it mounts, and when a
 * modal above it closes whose opener no longer exists, such as the row of a deleted record.
 */
export function useInitialFocus(): RefObject<HostInstance | null> {
  const { screenReader } = useServices();
  const isVisible = useIsScreenVisible();
  const lastPressedViewRef = useLastPressedViewRef();
  const viewRef = useRef<HostInstance>(null);
  const focusView = useEffectEvent(() => {
    if (viewRef.current) {
      screenReader.focusView(viewRef.current);
    }
  });

  useEffect(() => focusView(), []);
  useEffect(() => {
    if (isVisible && lastPressedViewRef.current?.isConnected === false) {
      focusView();
    }
  }, [isVisible, lastPressedViewRef]);
  return viewRef;
}
