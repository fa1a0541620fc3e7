import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS_BY_SCHEME } from '../../theme/tokens';

/** In drawing order, with lengths as fractions of the fan's width. */
const FRAME_POSITIONS = [
  { name: 'left', left: 0.03, top: 0.05, rotate: '-9deg' },
  { name: 'right', left: 0.55, top: 0.05, rotate: '9deg' },
  { name: 'center', left: 0.29, top: 0, rotate: '0deg' },
] as const;

interface PhotoFanProps {
  width: number;
  /** Each picture must fill its parent. */
  left?: ReactNode;
  center?: ReactNode;
  right?: ReactNode;
}

/** Up to three overlapping prints. */
export function PhotoFan({ width, ...pictures }: PhotoFanProps): ReactNode {
  const borderRadius = width * 0.05;
  const padding = width * 0.015;
  const frameSize = { width: width * 0.42, height: width * 0.56, borderRadius, padding };

  return (
    <View aria-hidden style={{ width, height: width * 0.66 }}>
      {FRAME_POSITIONS.filter(({ name }) => Boolean(pictures[name])).map(
        ({ name, left, top, rotate }) => (
          <View
            key={name}
            style={[
              styles.frame,
              frameSize,
              { left: left * width, top: top * width, transform: [{ rotate }] },
            ]}
          >
            <View style={[styles.picture, { borderRadius: borderRadius - padding }]}>
              {pictures[name]}
            </View>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    backgroundColor: COLORS_BY_SCHEME.light.surface,
    boxShadow: '0 8px 20px rgba(31, 36, 33, 0.18)',
  },
  picture: { flex: 1, overflow: 'hidden' },
});
