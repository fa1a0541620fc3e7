import { useEffect, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { useServices } from './useServices';

/** Moves screen reader focus to the view that holds the returned ref, when it mounts. */
export function useInitialFocus(): RefObject<HostInstance | null> {
  const { screenReader } = useServices();
  const viewRef = useRef<HostInstance>(null);
  useEffect(() => {
    if (viewRef.current) {
      screenReader.focusView(viewRef.current);
    }
  }, [screenReader]);
  return viewRef;
}
