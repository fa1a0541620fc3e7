import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Gradient } from '../Gradient';
import { useLayoutSize } from '../useLayoutSize';

/** At this opacity, white text has a contrast of 4.5:1 over a white image. */
const TEXT_OPACITY = 0.58;
const FADE_OPACITIES = [0, 0.06, 0.22, 0.44, TEXT_OPACITY];
const BOTTOM_OPACITY = 0.82;
const INITIAL_FADE_FRACTION = 0.45;

interface ScrimProps {
  /** The height over which the scrim fades in above `children`. */
  fadeHeight?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Darkens the bottom of a photo behind `children`, which use the `onScrim` color. */
export function Scrim({ fadeHeight = 72, style, children }: ScrimProps): ReactNode {
  const color = useTheme().colors.scrim;
  const { height, onLayout } = useLayoutSize();
  const fadeFraction = height > 0 ? fadeHeight / height : INITIAL_FADE_FRACTION;
  const fadeStops = FADE_OPACITIES.map((opacity, index) => ({
    color,
    opacity,
    offset: (fadeFraction * index) / (FADE_OPACITIES.length - 1),
  }));

  return (
    <View onLayout={onLayout} style={[styles.scrim, style, { paddingTop: fadeHeight }]}>
      <Gradient stops={[...fadeStops, { color, opacity: BOTTOM_OPACITY }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { pointerEvents: 'box-none' },
});
