import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneImage } from '../../components/photos/SceneImage';
import { useLayoutSize } from '../../components/useLayoutSize';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { RADII, SPACING } from '../../theme/tokens';

const FULL_SIZE_WIDTH = 350;

/** The previews are pictures of widgets, so their text scales with the width alone. */
export function Wallpaper({ children }: PropsWithChildren): ReactNode {
  const { width, onLayout } = useLayoutSize();
  const fontScale = width > 0 ? Math.min(width / FULL_SIZE_WIDTH, 1) : 1;
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <SceneImage name="dusk" />
      <View style={styles.content}>
        <ThemeProvider fontScale={fontScale}>{children}</ThemeProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
