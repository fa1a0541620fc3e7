import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { COLORS_BY_SCHEME, RADII } from '../../theme/tokens';

export const HANDLE_SIZE = 40;

const { surface: HANDLE_COLOR, text: ICON_COLOR } = COLORS_BY_SCHEME.light;

interface SliderHandleProps {
  fraction: SharedValue<number>;
  trackWidth: number;
  hasDivider?: boolean;
}

/** Centered at `fraction` of `trackWidth` from its parent's left edge. */
export function SliderHandle({ fraction, trackWidth, hasDivider }: SliderHandleProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: trackWidth * fraction.get() - HANDLE_SIZE / 2 }],
  }));
  return (
    <Animated.View style={[styles.column, positionStyle]}>
      {hasDivider && <View style={styles.divider} />}
      <View style={styles.handle}>
        <ChevronsLeftRight color={ICON_COLOR} size={20} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: { position: 'absolute', width: 2, height: '100%', backgroundColor: HANDLE_COLOR },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: HANDLE_COLOR,
    boxShadow: '0 1px 6px rgba(15, 20, 18, 0.35)',
  },
});
