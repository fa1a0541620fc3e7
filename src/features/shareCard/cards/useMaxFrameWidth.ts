import type { LayoutChangeEvent } from 'react-native';
import { useLayoutSize } from '../../../components/useLayoutSize';

/** A wider frame would crop the head from a portrait. */
const MAX_ASPECT_RATIO = 0.8;
/** Applies before the first layout, because iOS requests a photo at the size of its frame. */
const INITIAL_MAX_WIDTH = 270;

interface MaxFrameWidth {
  maxWidth: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the width limit of a photo's frame in the row that receives `onLayout`. */
export function useMaxFrameWidth(): MaxFrameWidth {
  const { height, onLayout } = useLayoutSize();
  return { maxWidth: height > 0 ? height * MAX_ASPECT_RATIO : INITIAL_MAX_WIDTH, onLayout };
}
