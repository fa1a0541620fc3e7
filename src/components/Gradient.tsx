import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  /** From top to bottom. `offset` is from 0 to 1, and defaults to even spacing. */
  stops: readonly { color: string; opacity?: number; offset?: number }[];
}

/** Fills its parent with a vertical gradient. */
export function Gradient({ stops }: GradientProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {/* iOS caches a shape's path, so a Rect sized in percent would not follow a resize. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(({ color, opacity = 1, offset }, index) => (
              <Stop
                key={index}
                offset={offset ?? index / (stops.length - 1)}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
