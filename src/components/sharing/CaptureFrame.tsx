import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { COLORS_BY_SCHEME, RADII } from '../../theme/tokens';
import { useLayoutSize } from '../useLayoutSize';
import { CARD_WIDTH, type CardCapture } from './useCardCapture';

interface CaptureFrameProps {
  capture: CardCapture;
  children: ReactNode;
}

/**
 * Lays `children` out CARD_WIDTH points wide, in the light scheme at the default text size, and
 * shows them scaled to the available width.
 */
export function CaptureFrame({ capture, children }: CaptureFrameProps): ReactNode {
  const { cardRef, minHeight, cardHeight, onCardLayout } = capture;
  const { width, onLayout } = useLayoutSize();

  // The scale and the rounded corners belong to ancestors, which a capture ignores.
  return (
    <View onLayout={onLayout} style={[styles.frame, { aspectRatio: CARD_WIDTH / cardHeight }]}>
      <View style={styles.clip}>
        <View style={[styles.scaledLayer, { transform: [{ scale: width / CARD_WIDTH }] }]}>
          <View
            ref={cardRef}
            testID="captured-card"
            collapsable={false}
            onLayout={onCardLayout}
            style={[styles.card, { minHeight }]}
          >
            <ThemeProvider colorScheme="light" fontScale={1}>
              {children}
            </ThemeProvider>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    borderRadius: RADII.field,
    boxShadow: '0 10px 16px -6px rgba(31, 36, 33, 0.3)',
  },
  clip: { flex: 1, borderRadius: RADII.field, overflow: 'hidden' },
  scaledLayer: { position: 'absolute', width: CARD_WIDTH, transformOrigin: 'top left' },
  card: { backgroundColor: COLORS_BY_SCHEME.light.surface },
});
