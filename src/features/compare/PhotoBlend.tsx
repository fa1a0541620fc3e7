import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Photo } from '../../components/photos/Photo';
import { useLayoutSize } from '../../components/useLayoutSize';
import type { PhotoReference } from '../../domain/records/weighIn';
import { COLORS_BY_SCHEME, RADII } from '../../theme/tokens';
import { useSliderControl } from './useSliderControl';

const { surface: HANDLE_COLOR, text: HANDLE_ICON_COLOR } = COLORS_BY_SCHEME.light;
const HANDLE_SIZE = 40;
const HANDLE_SHADOW = '0 1px 6px rgba(15, 20, 18, 0.35)';
const TRACK_INSET = 44;
const TRACK_BOTTOM = 104;

export type BlendMode = 'slider' | 'overlay';

interface PhotoBlendProps {
  mode: BlendMode;
  beforePhoto: PhotoReference;
  afterPhoto: PhotoReference;
}

/** Stacks two photos. A drag moves the divider in `slider` mode, and cross-fades in `overlay`. */
export function PhotoBlend({ mode, beforePhoto, afterPhoto }: PhotoBlendProps): ReactNode {
  const { width, onLayout } = useLayoutSize();
  const isSlider = mode === 'slider';
  const trackInset = isSlider ? 0 : TRACK_INSET;
  const trackWidth = width - 2 * trackInset;
  const { fraction, gesture, accessibilityProps } = useSliderControl(trackWidth);

  const beforeStyle = useAnimatedStyle(() => ({
    width: isSlider ? width * fraction.get() : width,
    opacity: isSlider ? 1 : 1 - fraction.get(),
  }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: trackInset + trackWidth * fraction.get() - HANDLE_SIZE / 2 }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...accessibilityProps}
        aria-label={isSlider ? 'Divider between the photos' : 'Fade from before to after'}
        onLayout={onLayout}
        style={styles.fill}
      >
        <Photo photo={afterPhoto} fit="banner" style={StyleSheet.absoluteFill} />
        <Animated.View needsOffscreenAlphaCompositing style={[styles.beforeLayer, beforeStyle]}>
          {width > 0 && <Photo photo={beforePhoto} fit="banner" style={[styles.fill, { width }]} />}
        </Animated.View>
        {!isSlider && <View style={styles.track} />}
        <Animated.View
          style={[styles.control, isSlider ? styles.fullHeight : styles.onTrack, handleStyle]}
        >
          {isSlider && <View style={styles.divider} />}
          <View style={styles.handle}>
            <ChevronsLeftRight color={HANDLE_ICON_COLOR} size={20} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beforeLayer: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  control: { position: 'absolute', left: 0, alignItems: 'center', justifyContent: 'center' },
  fullHeight: { top: 0, bottom: 0 },
  onTrack: { bottom: TRACK_BOTTOM - HANDLE_SIZE / 2 },
  divider: { position: 'absolute', width: 2, height: '100%', backgroundColor: HANDLE_COLOR },
  track: {
    position: 'absolute',
    left: TRACK_INSET,
    right: TRACK_INSET,
    bottom: TRACK_BOTTOM - 2,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: HANDLE_COLOR,
    boxShadow: HANDLE_SHADOW,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: HANDLE_COLOR,
    boxShadow: HANDLE_SHADOW,
  },
});
