import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Photo } from '../../components/photos/Photo';
import { useLayoutSize } from '../../components/useLayoutSize';
import type { PhotoReference } from '../../domain/records/weighIn';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { HANDLE_SIZE, SliderHandle } from './SliderHandle';
import { useSliderControl } from './useSliderControl';

interface PhotoStackProps {
  beforePhoto: PhotoReference;
  afterPhoto: PhotoReference;
  /** Rendered above the photos. */
  children: ReactNode;
}

/** A drag moves a divider between the two photos. */
export function SliderPhotoStack({
  beforePhoto,
  afterPhoto,
  children,
}: PhotoStackProps): ReactNode {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const { fraction, gesture, accessibilityProps } = useSliderControl(width);
  const clipStyle = useAnimatedStyle(() => ({ width: width * fraction.get() }));

  return (
    <View style={styles.pane}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...accessibilityProps}
          aria-label="Divider between the photos"
          onLayout={onLayout}
          style={styles.fill}
        >
          <Photo photo={afterPhoto} fit="banner" style={StyleSheet.absoluteFill} />
          <Animated.View style={[styles.clip, clipStyle]}>
            {width > 0 && (
              <Photo photo={beforePhoto} fit="banner" style={[styles.fill, { width }]} />
            )}
          </Animated.View>
          <SliderHandle hasDivider fraction={fraction} trackWidth={width} />
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}

/** A drag cross-fades the two photos. The track is beneath them, so it covers neither. */
export function OverlayPhotoStack({
  beforePhoto,
  afterPhoto,
  children,
}: PhotoStackProps): ReactNode {
  const styles = useStyles();
  const { width: trackWidth, onLayout } = useLayoutSize();
  const { fraction, gesture, accessibilityProps } = useSliderControl(trackWidth);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - fraction.get() }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.overlay}>
        <View style={styles.pane}>
          <Photo photo={afterPhoto} fit="banner" style={StyleSheet.absoluteFill} />
          <Animated.View needsOffscreenAlphaCompositing style={[styles.fill, fadeStyle]}>
            <Photo photo={beforePhoto} fit="banner" style={styles.fill} />
          </Animated.View>
          {children}
        </View>
        <View
          {...accessibilityProps}
          aria-label="Fade from before to after"
          onLayout={onLayout}
          style={styles.slider}
        >
          <View style={styles.track} />
          <SliderHandle fraction={fraction} trackWidth={trackWidth} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  pane: { width: '100%', aspectRatio: 7 / 8, borderRadius: RADII.card, overflow: 'hidden' },
  clip: { flex: 1, overflow: 'hidden' },
  overlay: { gap: SPACING.sm, marginBottom: -SPACING.xs },
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center', marginHorizontal: HANDLE_SIZE / 2 },
  track: { height: 4, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
