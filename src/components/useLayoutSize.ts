import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
}

/** Returns the size of the view that receives `onLayout`. It is 0 by 0 before the first layout. */
export function useLayoutSize(): LayoutSize & { onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    setWidth(nativeEvent.layout.width);
    setHeight(nativeEvent.layout.height);
  }, []);
  return { width, height, onLayout };
}
