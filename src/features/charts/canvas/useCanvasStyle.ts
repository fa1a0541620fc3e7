import { useFont, type SkFont } from '@shopify/react-native-skia';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import labelTypeface from '../../../../assets/fonts/Inter-Medium.ttf';
import { SPACING, type Colors } from '../../../theme/tokens';
import { useFontStyle, useTheme } from '../../../theme/useTheme';

const MAX_LABEL_SCALE = 1.25;
/** The padding of a Screen, and the border and padding of a Card. */
const CARD_CONTENT_INSET = SPACING.xl + 1 + SPACING.lg;

/** A Skia canvas has its own React tree without the app's contexts, so it takes these as props. */
export interface CanvasStyle {
  colors: Colors;
  /** Null until the typeface has loaded. */
  font: SkFont | null;
}

export function useLabelFontSize(): number {
  return useFontStyle('caption', MAX_LABEL_SCALE).fontSize;
}

export function useCanvasStyle(): CanvasStyle {
  const { colors } = useTheme();
  const font = useFont(labelTypeface, useLabelFontSize());
  // Skia otherwise rounds each glyph's advance to a whole point, which spaces letters unevenly.
  font?.setLinearMetrics(true);
  font?.setSubpixel(true);
  return { colors, font };
}

/** Derived rather than measured, so that a chart draws in its first frame. */
export function useCanvasWidth(): number {
  return useSafeAreaFrame().width - 2 * CARD_CONTENT_INSET;
}
